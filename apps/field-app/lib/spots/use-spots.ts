import { SECOND_MS } from "@kerbhound/domain/durations";
import {
  spotDetailSchema,
  spotListSchema,
  spotSchema,
  type Spot,
  type SpotDetail,
  type SpotEdit,
  type SpotList,
} from "@kerbhound/domain/spot";
import { useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";

import { isRefusal } from "../backend/call-failure";
import { pathKey, pathTo, useRead } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { POLL_MS } from "../fleet/use-fleet-polling";

/** The list is whole at every read, and its counts change far more slowly than positions. */
const LIST_POLL_MS = 15 * SECOND_MS;

/** While not `enabled`, it only gives what was last read. */
export function useSpots({ enabled = true }: { enabled?: boolean } = {}): UseQueryResult<SpotList> {
  return useRead(
    { path: "/spots", reply: spotListSchema },
    { enabled, refetchInterval: LIST_POLL_MS },
  );
}

export function useSpot(id: string): UseQueryResult<SpotDetail> {
  return useRead(
    { path: pathTo("spots", id), reply: spotDetailSchema },
    { refetchInterval: ({ state }) => !isRefusal(state.error) && POLL_MS },
  );
}

export function refreshSpots(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: pathKey("/spots") });
}

/** Without an id, it creates a spot. */
export function useSaveSpot(id: string | undefined): Write<SpotEdit, Spot> {
  const client = useQueryClient();
  return useWrite({
    call: (body: SpotEdit) =>
      id
        ? { method: "PATCH", path: pathTo("spots", id), body, reply: spotSchema }
        : { path: "/spots", body, reply: spotSchema },
    onSuccess: () => refreshSpots(client),
  });
}
