import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

interface Source<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}

const never = () => (): void => {};

/** Reads a store, but does not render for it while the screen is hidden behind another. */
export function useStoreInView<State, Value>(
  store: Source<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : never, () =>
    select(store.getState()),
  );
}
