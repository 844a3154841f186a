import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** True also while a system prompt covers the app. */
export function useForeground(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== "background");
}
