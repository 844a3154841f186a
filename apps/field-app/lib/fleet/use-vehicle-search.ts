import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import { searchVehicles, type SearchResult } from "@kerbhound/domain/vehicle-search";
import { useDeferredValue, useMemo } from "react";

/** Null while nothing is typed. The results follow the keystroke, so typing never waits on them. */
export function useVehicleSearch(
  fleet: LiveFleet | undefined,
  text: string,
): SearchResult<LiveVehicle> | null {
  const searched = useDeferredValue(text.trim());
  const vehicles = fleet?.vehicles;
  return useMemo(
    () => (vehicles && searched ? searchVehicles(vehicles, searched) : null),
    [vehicles, searched],
  );
}
