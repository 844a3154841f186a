import { MAX_ZOOM, MIN_ZOOM } from "@kerbhound/field-app/lib/map/camera";
import { useInView } from "@kerbhound/field-app/lib/navigation/in-view";
import type { MapSurfaceProps } from "@kerbhound/field-app/lib/services/map-surface";
import { FONT } from "@kerbhound/field-app/lib/theme/metrics";
import { usePalette } from "@kerbhound/field-app/lib/theme/themed-styles";
import L from "leaflet";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";

import { groundLayers } from "./ground-layers";
import { LeafletCircle, LeafletMarker } from "./leaflet-shapes";
import { watchLongPress } from "./long-press";

export function LeafletSurface({
  ref,
  size,
  initialCamera,
  markers,
  circles,
  interactive,
  onCameraSettled,
  onPress,
  onLongPress,
}: MapSurfaceProps): ReactNode {
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const current = useRef<L.Map>(null);
  const [map, setMap] = useState<L.Map>();

  const settle = useEffectEvent((moved: L.Map) =>
    onCameraSettled({ ...moved.getCenter(), zoom: moved.getZoom() }),
  );
  const press = useEffectEvent(({ lat, lng }: L.LatLng) => onPress({ lat, lng }));
  const longPress = useEffectEvent(({ lat, lng }: L.LatLng) => onLongPress({ lat, lng }));
  const open = useEffectEvent((element: HTMLElement) => {
    const opened = L.map(element, {
      center: initialCamera,
      zoom: initialCamera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      maxBounds: [
        [-90, -180],
        [90, 180],
      ],
      // A hidden map would measure nothing and lose its centre.
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
      // A zoom that ends after its map has been removed throws.
      zoomAnimation: interactive,
      dragging: interactive,
      keyboard: interactive,
    });
    setMap(opened);
    return opened;
  });

  useLayoutEffect(() => {
    const opened = (current.current = open(container.current!));
    opened.on("moveend", () => settle(opened)).on("click", ({ latlng }) => press(latlng));
    // A flight that a busy page ends in one frame, at the same zoom, leaves all drawn where it was.
    opened.on("zoomend", () => opened.fire("viewreset"));
    return watchLongPress(opened, (place) => longPress(place));
  }, []);
  useEffect(() => () => void map?.remove(), [map]);
  const inView = useInView();
  useEffect(() => void (inView && map?.invalidateSize()), [map, size.width, size.height, inView]);
  useEffect(() => {
    const ground = map && groundLayers(palette).addTo(map);
    return () => void ground?.remove();
  }, [map, palette]);
  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      if (interactive) current.current?.flyTo(camera, camera.zoom, { duration: 0.4 });
      else current.current?.setView(camera, camera.zoom, { animate: false });
    },
  }));

  return (
    <>
      <div
        ref={container}
        role="group"
        aria-label="Map"
        style={{
          position: "absolute",
          inset: 0,
          zIndex: 0,
          outline: 0,
          background: palette.map.land,
        }}
      />
      <small
        style={{
          position: "absolute",
          left: 0,
          bottom: 0,
          padding: "0 6px 0 10px",
          background: `${palette.map.land}D9`,
          font: `11px ${FONT.regular}`,
          color: palette.secondary,
          pointerEvents: "none",
        }}
      >
        © OpenStreetMap contributors
      </small>
      {map && circles.map((circle) => <LeafletCircle key={circle.id} map={map} {...circle} />)}
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
