import { useState } from "react";

/**
 * The things as they are now, in the order they had when last sorted, so that no row moves under a
 * finger. They are sorted afresh for a new `occasion`, or when one appears that has no place yet.
 */
export function useKeptOrder<Thing extends { id: string }>(
  things: readonly Thing[],
  occasion: unknown,
  sort: (things: readonly Thing[]) => readonly Thing[] = (sorted) => sorted,
): Thing[] {
  const rank = (): { occasion: unknown; places: Map<string, number> } => ({
    occasion,
    places: new Map(sort(things).map(({ id }, place) => [id, place])),
  });
  const [kept, setKept] = useState(rank);
  let ranked = kept;
  if (kept.occasion !== occasion || things.some(({ id }) => !kept.places.has(id)))
    setKept((ranked = rank()));

  const rows = Array<Thing>(ranked.places.size);
  for (const thing of things) rows[ranked.places.get(thing.id)!] = thing;
  return rows.filter(Boolean);
}
