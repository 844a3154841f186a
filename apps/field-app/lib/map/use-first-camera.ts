import { isPlaced, metresBetween, NEAR_ME_M } from "@kerbhound/domain/geo";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { useEffect, useRef } from "react";

import { useMyPosition } from "../location/my-position";
import {
  areaAround,
  cameraFraming,
  STREET_ZOOM,
  toWorld,
  type Camera,
  type Cover,
  type Size,
} from "./camera";
import { fleetArea } from "./fleet-area";
import { useMapStore } from "./map-store";

const DISTRICT_ZOOM = 14;

function isUnmoved(camera: Camera, from: Camera): boolean {
  return Math.abs(camera.zoom - from.zoom) < 0.1 && metresBetween(camera, from) < 200;
}

/**
 * With no camera remembered, frames the fleet. If the user then turns out to stand among it and has
 * not touched the map, it closes in on their district.
 */
export function useFirstCamera(
  fleet: LiveFleet | undefined,
  size: Size | null,
  cover: Cover,
): void {
  const myPosition = useMyPosition();
  const framing = useRef<Camera | null>(null);
  useEffect(() => {
    if (!fleet || !size) return;
    if (!useMapStore.getState().camera) {
      const area = fleetArea(fleet.vehicles.filter(isPlaced));
      framing.current = area && cameraFraming(area, size, STREET_ZOOM, cover);
      useMapStore.setState({ camera: framing.current });
    }
    const { camera, focusedId, spotlight } = useMapStore.getState();
    if (!framing.current || !camera || !myPosition) return;
    const untouched = !focusedId && !spotlight && isUnmoved(camera, framing.current);
    framing.current = null;
    const among = fleet.vehicles.some(
      (vehicle) => isPlaced(vehicle) && metresBetween(vehicle, myPosition) < NEAR_ME_M / 2,
    );
    if (untouched && among && camera.zoom < DISTRICT_ZOOM - 1) {
      useMapStore.setState({
        flight: { area: areaAround([toWorld(myPosition)]), maxZoom: DISTRICT_ZOOM },
      });
    }
  }, [fleet, size, cover, myPosition]);
}
