import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is given and the screen is in view, Android's back button calls it instead. */
export function useBackButton(onBack: (() => void) | null): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, focused]);
}
