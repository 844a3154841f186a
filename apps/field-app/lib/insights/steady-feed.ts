import type { Insight } from "@kerbhound/domain/insight";

interface SteadyFeed {
  rows: readonly Insight[];
  /** How many insights have been raised or closed since the rows were first shown. */
  changedCount: number;
}

/** Keeps the shown cards in their places, with their latest words, and adds older pages below. */
export function steadyFeed(
  shown: readonly Insight[],
  latest: readonly Insight[],
  hasOlder: boolean,
): SteadyFeed {
  const latestById = new Map(latest.map((insight) => [insight.id, insight]));
  const shownIds = new Set(shown.map(({ id }) => id));
  const olderFrom = latest.map(({ id }) => shownIds.has(id)).lastIndexOf(true) + 1 || latest.length;
  const raised = latest.slice(0, olderFrom).filter(({ id }) => !shownIds.has(id));
  // The last cards may only have been pushed on to a page that is not loaded.
  const judgedTo = hasOlder
    ? shown.map(({ id }) => latestById.has(id)).lastIndexOf(true) + 1
    : undefined;
  const closed = shown.slice(0, judgedTo).filter(({ id }) => !latestById.has(id));
  return {
    rows: [...shown.map((card) => latestById.get(card.id) ?? card), ...latest.slice(olderFrom)],
    changedCount: raised.length + closed.length,
  };
}
