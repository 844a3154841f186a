import type { Insight } from "@kerbhound/domain/insight";
import { useQueryClient } from "@tanstack/react-query";

import { showOnMap } from "../map/show-on-map";
import { cacheInsight } from "./use-insights";

/** Goes to the map at once. The insight's card there loads it, and then frames it. */
export function openInsight(insightId: string): void {
  showOnMap(null, { insightId });
}

/** The same for an insight that is at hand. */
export function useShowInsight(): (insight: Insight) => void {
  const client = useQueryClient();
  return (insight) => {
    cacheInsight(client, insight);
    openInsight(insight.id);
  };
}
