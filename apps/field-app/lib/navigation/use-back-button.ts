import { useEffect, useRef } from "react";
import { BackHandler, Platform } from "react-native";

import { useInView } from "./in-view";

/** While `onBack` is given and the screen is in view, Android's back button calls it instead. */
export function useBackButton(onBack: (() => void) | null): void {
  const focused = useInView();
  const latest = useRef(onBack);
  useEffect(() => void (latest.current = onBack), [onBack]);
  // The newest listener is asked first, so listening anew would get ahead of an open sheet's.
  useEffect(() => {
    if (!focused || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      const handle = latest.current;
      handle?.();
      return handle !== null;
    });
    return () => listener.remove();
  }, [focused]);
}
