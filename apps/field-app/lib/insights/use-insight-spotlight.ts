import { isPlaced } from "@kerbhound/domain/geo";
import type { Insight } from "@kerbhound/domain/insight";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { useEffect } from "react";

import { findVehicles } from "../fleet/find-vehicle";
import { areaAround, areaOfCircle, STREET_ZOOM, type Area } from "../map/camera";
import { useMapStore, type Spotlight } from "../map/map-store";

/** About the size of the engine's cell. */
const DEMAND_AREA_M = 500;
/** The card pushes the map's buttons up along its right edge, where they would hide a pin. */
const SHARE_UNDER_TOOLS = 0.2;

function spotlightOn({ id, updatedAt, vehicleIds, demand, lat, lng }: Insight): Spotlight {
  return {
    insightId: id,
    asOf: updatedAt,
    // A gap with none to suggest leaves the whole fleet to pick from.
    ...(vehicleIds.length > 0 && { vehicleIds }),
    ...(demand && { zone: { lat, lng, radiusM: DEMAND_AREA_M } }),
  };
}

/** The finding's ground, and its vehicles wherever they are by now. */
function areaOf(insight: Insight, fleet: LiveFleet): Area {
  const { left, top, right, bottom } = areaOfCircle(insight, insight.demand ? DEMAND_AREA_M : 0);
  const vehicles = findVehicles(fleet, insight.vehicleIds).filter(isPlaced);
  const area = areaAround([{ x: left, y: top }, { x: right, y: bottom }, ...vehicles]);
  return { ...area, right: area.right + (area.right - area.left) * SHARE_UNDER_TOOLS };
}

/** Keeps the map's vehicles those of the insight. The camera moves only as the insight is opened. */
export function useInsightSpotlight(insight: Insight | undefined, fleet: LiveFleet): void {
  const spotlight = useMapStore((state) => state.spotlight);
  useEffect(() => {
    if (!insight || spotlight?.insightId !== insight.id || spotlight.asOf === insight.updatedAt)
      return;
    useMapStore.setState({
      spotlight: spotlightOn(insight),
      ...(!spotlight.asOf && { flight: { area: areaOf(insight, fleet), maxZoom: STREET_ZOOM } }),
    });
  }, [insight, spotlight, fleet]);
}
