import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { filterFleet, type FilteredFleet } from "@kerbhound/domain/vehicle-filters";
import { useMemo } from "react";

import { useFilters } from "./filter-store";

const NOT_LOADED: FilteredFleet = { matches: [], total: 0, lowBatteryCount: 0, flaggedCount: 0 };

/** One pass over the fleet. A screen calls it once and hands the result down. */
export function useFilteredFleet(fleet: LiveFleet | undefined): FilteredFleet {
  const filters = useFilters();
  return useMemo(() => (fleet ? filterFleet(fleet, filters) : NOT_LOADED), [fleet, filters]);
}
