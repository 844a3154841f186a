import { use, useCallback, useSyncExternalStore } from "react";

import { InViewContext } from "./in-view";

interface Source<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}

/** Reads a store, but does not render for it while the screen is hidden behind another. */
export function useStoreInView<State, Value>(
  store: Source<State>,
  select: (state: State) => Value,
): Value {
  const inView = use(InViewContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const tell = (): void => void (inView.getState() && listener());
      const stops = [store.subscribe(tell), inView.subscribe(tell)];
      return () => stops.forEach((stop) => stop());
    },
    [store, inView],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
