import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useForeground } from "../navigation/use-foreground";
import { isCutOff, useConnectionStore } from "./connection-store";

/** Stops all polling in the background, and refreshes what is shown when the network changes. */
export function useRefetchTriggers(): void {
  const client = useQueryClient();
  const foreground = useForeground();
  useEffect(() => focusManager.setFocused(foreground), [foreground]);
  useEffect(
    () =>
      useConnectionStore.subscribe((now, before) => {
        const backOnline = isCutOff(before) && now.unansweredCalls === 0;
        if (
          focusManager.isFocused() &&
          (backOnline || now.networkConnected !== before.networkConnected)
        ) {
          void client.invalidateQueries({}, { cancelRefetch: false });
        }
      }),
    [client],
  );
}
