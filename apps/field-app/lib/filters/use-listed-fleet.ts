import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import {
  filterFleet,
  NO_FILTERS,
  searchFilters,
  type FilteredFleet,
} from "@kerbhound/domain/vehicle-filters";
import { useMemo } from "react";

import { areaInView, isInArea } from "../map/camera";
import { useMapStore } from "../map/map-store";
import { useStoreInView } from "../navigation/use-store-in-view";
import { useFilters, useFilterStore } from "./filter-store";

export interface ListedFleet extends FilteredFleet {
  /** Undefined until the map has been opened. */
  inViewCount: number | undefined;
}

/** What the list holds: the search's hits or else the fleet, through the chips unless they are lifted. */
export function useListedFleet(
  fleet: LiveFleet,
  hits: LiveVehicle[] | undefined,
  chipsLifted: boolean,
): ListedFleet {
  const chosen = useFilters();
  const inMapView = useFilterStore((state) => state.inMapView) && !chipsLifted;
  const camera = useStoreInView(useMapStore, (state) => state.camera);
  const size = useStoreInView(useMapStore, (state) => state.size);

  return useMemo(() => {
    const active = chipsLifted ? NO_FILTERS : chosen;
    const filters = hits ? searchFilters(active) : active;
    const anywhere = filterFleet(hits ? { ...fleet, vehicles: hits } : fleet, filters);
    const area = camera && size && areaInView(camera, size);
    const inView = area ? anywhere.matches.filter((vehicle) => isInArea(vehicle, area)) : undefined;
    const listed =
      inMapView && inView ? filterFleet({ ...fleet, vehicles: inView }, filters) : anywhere;
    return { ...listed, total: anywhere.total, inViewCount: inView?.length };
  }, [fleet, hits, chosen, chipsLifted, inMapView, camera, size]);
}
