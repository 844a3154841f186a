import type { Position } from "@kerbhound/domain/geo";
import { useEffect } from "react";

import { useForeground } from "../navigation/use-foreground";
import { useStoreInView } from "../navigation/use-store-in-view";
import { useServices } from "../services/services";
import { createSessionBoundStore } from "../session/session-store";

interface PositionState {
  permission: "unasked" | "asking" | "granted" | "denied";
  position: Position | null;
}

export const usePositionStore = createSessionBoundStore<PositionState>({
  permission: "unasked",
  position: null,
});

/** Null until the first fix, and without permission. */
export function useMyPosition(): Position | null {
  return useStoreInView(usePositionStore, ({ position }) => position);
}

export function useLocationGranted(): boolean {
  return usePositionStore(({ permission }) => permission === "granted");
}

/** Follows the user while the app is in front. It asks once, but notices a later change of mind. */
export function usePositionWatch(): void {
  const { location } = useServices();
  const foreground = useForeground();
  useEffect(() => {
    if (!foreground) return;
    const ask = usePositionStore.getState().permission === "unasked";
    if (ask) usePositionStore.setState({ permission: "asking" });
    const watching = location
      .watch((position) => usePositionStore.setState({ position }), { ask })
      .catch(() => null);
    // A prompt sends an Android app to the background, so a newer watch may have answered first.
    let current = true;
    void watching.then((stop) => {
      if (!current) return;
      usePositionStore.setState(
        stop ? { permission: "granted" } : { permission: "denied", position: null },
      );
    });
    return () => {
      current = false;
      void watching.then((stop) => stop?.());
    };
  }, [location, foreground]);
}
