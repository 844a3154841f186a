import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { sortVehicles, type VehicleSort } from "@kerbhound/domain/vehicle-order";
import { useMemo, useState } from "react";

interface SteadyOrder {
  /** As they were when ordered: look each one up for its values now. */
  rows: readonly LiveVehicle[];
  /** How many vehicles have begun or ceased to match since. */
  changedCount: number;
}

/**
 * Orders the matches afresh only when `occasion` changes, and never for a poll, so that no row
 * moves under a finger. With no sort they keep the order that they came in. It stands in for
 * `useKeptOrder`, which would sort and index a whole fleet at every poll.
 */
export function useSteadyOrder(
  matches: readonly LiveVehicle[],
  sort: VehicleSort | null,
  occasion: string,
): SteadyOrder {
  const order = (): { occasion: string; matches: typeof matches; rows: typeof matches } => ({
    occasion,
    matches,
    rows: sort ? sortVehicles(matches, sort) : matches,
  });
  const [held, setHeld] = useState(order);
  let ordered = held;
  if (held.occasion !== occasion || (held.rows.length === 0 && matches.length > 0))
    setHeld((ordered = order()));

  const before = ordered.matches;
  const changedCount = useMemo(() => {
    if (before === matches) return 0;
    const wasListed = new Uint8Array(
      before.reduce((highest, { key }) => Math.max(highest, key), 0) + 1,
    );
    for (const { key } of before) wasListed[key] = 1;
    const kept = matches.reduce((count, { key }) => count + (wasListed[key] ?? 0), 0);
    return before.length + matches.length - 2 * kept;
  }, [before, matches]);
  return { rows: ordered.rows, changedCount };
}
