import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { useEffect, useEffectEvent, type RefObject } from "react";

import { useInView } from "../navigation/in-view";
import type { MapSurfaceHandle } from "../services/map-surface";
import { areaAround, cameraFraming, screenToWorld, type Cover, type Size } from "./camera";
import { FOCUSED_PIN_SIZE } from "./clusters";
import { useMapStore } from "./map-store";

/** A flight often comes with a card, or ends the keyboard. It aims again until they have settled. */
const SETTLING_MS = 400;

/** Takes the camera where the store asks, and out from under the peek card that a pin has opened. */
export function useFlights(
  surface: RefObject<MapSurfaceHandle | null>,
  size: Size,
  cover: Cover,
  focused: LiveVehicle | undefined,
): void {
  const inView = useInView();
  const flight = useMapStore((state) => (inView ? state.flight : null));
  useEffect(() => {
    if (!flight) return;
    const framing = cameraFraming(flight.area, size, flight.maxZoom, cover);
    surface.current?.moveTo({ ...framing, zoom: Math.max(framing.zoom, flight.minZoom ?? 0) });
    const timer = setTimeout(() => useMapStore.setState({ flight: null }), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [surface, flight, size, cover]);

  const uncover = useEffectEvent(() => {
    const { camera } = useMapStore.getState();
    if (!focused || !camera || flight) return;
    const lowestClear = screenToWorld(
      { x: 0, y: size.height - cover.bottom - FOCUSED_PIN_SIZE.height / 2 },
      camera,
      size,
    );
    if (focused.y > lowestClear.y)
      useMapStore.setState({ flight: { area: areaAround([focused]), maxZoom: camera.zoom } });
  });
  useEffect(() => uncover(), [focused?.id, cover.bottom]);
}
