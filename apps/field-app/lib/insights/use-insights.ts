import { SECOND_MS } from "@kerbhound/domain/durations";
import {
  insightCountSchema,
  insightPageSchema,
  insightSchema,
  type Insight,
  type InsightKind,
  type InsightPage,
} from "@kerbhound/domain/insight";
import { useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  pathKey,
  pathTo,
  untilRefused,
  usePagedRead,
  useRead,
  type PagedRead,
} from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { refreshVehicles } from "../fleet/use-live-fleet";
import { showReceipt } from "../receipts/receipt-store";
import { useSavedCopy } from "../storage/use-saved-copy";

/** The engine runs only every 5 minutes, and a push refreshes these at once. */
const REFRESH_MS = 20 * SECOND_MS;

export function refreshInsights(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: pathKey("/insights") });
}

function useInsightPages(kind: InsightKind | undefined): PagedRead<InsightPage> {
  const copy = useSavedCopy("insights", insightPageSchema);
  return usePagedRead(
    { path: "/insights", params: { kind }, reply: insightPageSchema },
    { refetchInterval: REFRESH_MS, ...(!kind && { copy }) },
  );
}

export interface InsightFeed {
  /** Undefined until there is something to show. */
  insights: Insight[] | undefined;
  query: PagedRead<InsightPage>;
  /** Of all kinds, whichever is chosen. */
  firstPage: InsightPage | undefined;
}

/** A kind is first picked out of the whole feed, so that its chip answers at once, and offline. */
export function useInsightFeed(kind: InsightKind | undefined): InsightFeed {
  const whole = useInsightPages(undefined);
  const query = useInsightPages(whole.hasNextPage ? kind : undefined);
  const insights = (query.data ?? whole.data)?.pages
    .flatMap(({ items }) => items)
    .filter((insight) => !kind || insight.kind === kind);
  return {
    insights: query.data || insights?.length ? insights : undefined,
    query,
    firstPage: whole.data?.pages[0],
  };
}

/** Null counts every open insight. Undefined, for a time that is not known yet, counts none. */
export function useCountRaisedAfter(createdAfter: string | null | undefined): number {
  const { data } = useRead(
    { path: "/insights/count", params: { createdAfter }, reply: insightCountSchema },
    { enabled: createdAfter !== undefined, refetchInterval: REFRESH_MS },
  );
  return data?.count ?? 0;
}

export function useInsight(id: string): UseQueryResult<Insight> {
  return useRead(
    { path: pathTo("insights", id), reply: insightSchema },
    { refetchInterval: untilRefused(REFRESH_MS) },
  );
}

/** Lets `useInsight` start from a copy that a screen has already, at once and offline too. */
export function cacheInsight(client: QueryClient, insight: Insight): void {
  client.setQueryData(pathKey(pathTo("insights", insight.id)), insight);
}

export function useDismissInsight(onDismissed: () => void): Write<Insight, Insight> {
  const client = useQueryClient();
  return useWrite({
    call: ({ id }: Insight) => ({ path: pathTo("insights", id, "dismiss"), reply: insightSchema }),
    onSuccess: async () => {
      void refreshVehicles(client);
      await refreshInsights(client);
      onDismissed();
      showReceipt({ message: "Dismissed for 24 hours" });
    },
  });
}
