import { metresBetween, type Position } from "@kerbhound/domain/geo";
import type { Spot } from "@kerbhound/domain/spot";
import { useMemo } from "react";

import { plainLetters } from "../lists/names";
import { useKeptOrder } from "../lists/use-kept-order";

/** So few fit on a screen or two, and need no search box. */
export const FEW_SPOTS = 8;

function nearestFirst(spots: readonly Spot[], from: Position): Spot[] {
  return spots
    .map((spot) => ({ spot, metres: metresBetween(from, spot) }))
    .sort((one, other) => one.metres - other.metres)
    .map(({ spot }) => spot);
}

/** The spots whose names hold every word of `text`: nearest first, and inactive ones last. */
export function useNearestSpots(
  spots: readonly Spot[],
  from: Position | null,
  text: string,
  /** A change orders them afresh, which the user's own steps do not. */
  visit: number = 0,
): Spot[] {
  const ranked = useMemo(() => {
    const sorted = from ? nearestFirst(spots, from) : spots;
    return [...sorted.filter(({ active }) => active), ...sorted.filter(({ active }) => !active)];
  }, [spots, from]);
  const ordered = useKeptOrder(ranked, `${visit} ${from !== null}`);
  const words = plainLetters(text).match(/\S+/g);
  if (!words) return ordered;
  return ordered.filter(({ name }) => words.every((word) => plainLetters(name).includes(word)));
}
