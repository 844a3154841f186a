import { createContext, use } from "react";
import { createStore, useStore } from "zustand";

/** A store and not a value, so that leaving a screen renders only the parts that ask about it. */
export const InViewContext = createContext(createStore<boolean>(() => true));

/**
 * False while the screen is behind another. Use it in place of the router's `useIsFocused`, which
 * renders its caller again at every navigation, on hidden screens too.
 */
export function useInView(): boolean {
  return useStore(use(InViewContext));
}
