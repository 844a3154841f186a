import { useIsFocused } from "expo-router";
import {
  useDeferredValue,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { createStore } from "zustand";

import { InViewContext } from "../../lib/navigation/in-view";

function InViewProvider({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  // A screen that is left hears of it late, so that the one that opens is drawn first.
  const inView = useDeferredValue(focused) || focused;
  const [store] = useState(() => createStore(() => inView));
  useLayoutEffect(() => store.setState(inView), [store, inView]);
  return <InViewContext value={store}>{children}</InViewContext>;
}

/** For a navigator, to tell each of its screens whether it is in view. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <InViewProvider>{children}</InViewProvider>;
}
