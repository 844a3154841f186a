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
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useBackend } from "../backend/backend";
import { pathKey, pathTo, untilRefused, useRead } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { POLL_MS } from "../fleet/use-fleet-polling";
import { useInView } from "../navigation/in-view";
import { useSavedCopy } from "../storage/use-saved-copy";

const SPOTS_KEY = pathKey("/spots");
/** The list is whole at every read, and its counts change far more slowly than positions. */
const LIST_POLL_MS = 15 * SECOND_MS;

/** It starts from a saved copy, so spots show with no network. Unless `enabled`, it only watches. */
export function useSpots({ enabled = true }: { enabled?: boolean } = {}): UseQueryResult<SpotList> {
  const backend = useBackend();
  const copy = useSavedCopy("spots", spotListSchema);
  return useQuery({
    queryKey: SPOTS_KEY,
    queryFn: async (query) => {
      await copy.show(query);
      const list = await backend({ path: "/spots", reply: spotListSchema });
      copy.keep(list);
      return list;
    },
    enabled,
    staleTime: POLL_MS,
    refetchInterval: LIST_POLL_MS,
    subscribed: useInView(),
  });
}

export function useSpot(id: string): UseQueryResult<SpotDetail> {
  return useRead(
    { path: pathTo("spots", id), reply: spotDetailSchema },
    { refetchInterval: untilRefused(POLL_MS) },
  );
}

export function refreshSpots(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: SPOTS_KEY });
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
