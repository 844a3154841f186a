import { SECOND_MS } from "@kerbhound/domain/durations";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useForeground } from "../navigation/use-foreground";
import { useServices } from "../services/services";
import { useSessionStore } from "../session/session-store";
import { useMe } from "../session/use-me";
import { loadFleet, saveFleet } from "./fleet-cache";
import { LIVE_FLEET_KEY, useFleetQuery } from "./use-live-fleet";

export const POLL_MS = 3 * SECOND_MS;
const SAVE_EVERY_MS = 30 * SECOND_MS;

/**
 * Shows the saved fleet, whose cursor spares the whole download. Gives its time, null if there is
 * none, or undefined while it loads.
 */
function useSavedFleet(): number | null | undefined {
  const { storage } = useServices();
  const client = useQueryClient();
  const fleetId = useMe().fleet.id;
  const [savedAtMs, setSavedAtMs] = useState<number | null>();
  useEffect(() => {
    void loadFleet(storage, fleetId).then((fleet) => {
      if (fleet) client.setQueryData(LIVE_FLEET_KEY, fleet);
      setSavedAtMs(fleet?.serverTimeMs ?? null);
    });
  }, [storage, client, fleetId]);
  return savedAtMs;
}

function useFleetSaving(fleet: LiveFleet | undefined, foreground: boolean): void {
  const { storage } = useServices();
  const last = useRef({ atMs: 0, busy: false });
  useEffect(() => {
    const due = !foreground || Date.now() - last.current.atMs > SAVE_EVERY_MS;
    if (!fleet || !due || last.current.busy) return;
    last.current = { atMs: Date.now(), busy: true };
    const stillSignedIn = (): boolean =>
      useSessionStore.getState().session?.me.fleet.id === fleet.fleetId;
    saveFleet(storage, fleet, stillSignedIn)
      // A failed save leaves the copy before it, and the next one tries again.
      .catch(() => {})
      .finally(() => (last.current.busy = false));
  }, [storage, fleet, foreground]);
}

/** Keeps the fleet current while the app is in front, and a copy of it for a start with no network. */
export function useFleetPolling(): void {
  const foreground = useForeground();
  const savedAtMs = useSavedFleet();
  const { data: fleet } = useFleetQuery({
    enabled: savedAtMs !== undefined && foreground,
    refetchInterval: POLL_MS,
  });
  useFleetSaving(fleet?.serverTimeMs === savedAtMs ? undefined : fleet, foreground);
}
