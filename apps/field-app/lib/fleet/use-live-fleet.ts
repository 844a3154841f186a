import { SECOND_MS } from "@kerbhound/domain/durations";
import { feedReplySchema } from "@kerbhound/domain/feed";
import { applyFeed } from "@kerbhound/domain/feed-merge";
import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useBackend } from "../backend/backend";
import { setServerTime } from "../backend/server-clock";
import { useInView } from "../navigation/in-view";
import { findVehicle, findVehicles } from "./find-vehicle";

export const LIVE_FLEET_KEY = ["live-fleet"];

/** Only watches, unless the options say otherwise: `useFleetPolling` does the fetching for all. */
export function useFleetQuery<Selected = LiveFleet>(
  options: Omit<UseQueryOptions<LiveFleet, Error, Selected>, "queryKey"> = {},
): UseQueryResult<Selected> {
  const backend = useBackend();
  return useQuery({
    queryKey: LIVE_FLEET_KEY,
    queryFn: async ({ client }) => {
      const held = (): LiveFleet | undefined => client.getQueryData(LIVE_FLEET_KEY);
      const reply = await backend({
        path: "/vehicles/feed",
        params: { since: held()?.cursor },
        reply: feedReplySchema,
      });
      setServerTime(Date.parse(reply.serverTime));
      return applyFeed(held(), reply);
    },
    // The merge keeps unchanged vehicles already; comparing them all again would undo its gain.
    structuralSharing: false,
    retry: false,
    enabled: false,
    subscribed: useInView(),
    ...options,
  });
}

/** Undefined until the saved copy or the first reply has loaded. */
export function useLiveFleet(): LiveFleet | undefined {
  return useFleetQuery().data;
}

/** Renders only when this vehicle changes. */
export function useLiveVehicle(id: string | null): LiveVehicle | undefined {
  return useFleetQuery({ select: (fleet) => findVehicle(fleet, id) }).data;
}

export function useLiveVehicles(ids: Iterable<string>): LiveVehicle[] {
  return findVehicles(useLiveFleet(), ids);
}

/** After a write that changed vehicles, so that it shows without waiting for the next poll. */
export function refreshVehicles(client: QueryClient): Promise<void> {
  const poll = (): void =>
    void client.invalidateQueries({ queryKey: LIVE_FLEET_KEY }, { cancelRefetch: false });
  poll();
  // The feed can be up to a second behind a write.
  setTimeout(poll, SECOND_MS);
  return client.invalidateQueries({ queryKey: ["vehicles"] });
}
