import {
  isSameMarker,
  type MapCircle,
  type MapMarker,
} from "@kerbhound/field-app/lib/services/map-surface";
import L from "leaflet";
import { memo, useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";

/** The app's own marker content, rendered into an element that Leaflet places. */
export const LeafletMarker = memo(function LeafletMarker({
  map,
  marker,
}: {
  map: L.Map;
  marker: MapMarker;
}): ReactNode {
  const { lat, lng, width, height, layer, label, content, onPress } = marker;
  const [{ element, placed }] = useState(() => {
    const html = document.createElement("div");
    const icon = L.divIcon({ html, className: "", iconSize: [width, height] });
    return {
      element: html,
      placed: L.marker([lat, lng], {
        icon,
        zIndexOffset: layer * 10_000,
        keyboard: false,
        interactive: !!onPress,
      }),
    };
  });
  const press = useEffectEvent(() => onPress?.());
  useLayoutEffect(() => {
    placed.on("click", () => press()).addTo(map);
    return () => void placed.off("click").remove();
  }, [placed, map]);
  useLayoutEffect(() => void placed.setLatLng([lat, lng]), [placed, lat, lng]);

  return createPortal(
    <div
      role={onPress ? "button" : "img"}
      aria-label={label}
      style={{ width, height, display: "flex", alignItems: "center", justifyContent: "center" }}
    >
      {content}
    </div>,
    element,
  );
}, isSameMarker);

export function LeafletCircle({
  map,
  lat,
  lng,
  radiusM,
  stroke,
  fill,
}: MapCircle & { map: L.Map }): null {
  useEffect(() => {
    const circle = L.circle([lat, lng], {
      radius: radiusM,
      color: stroke,
      weight: 2,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    });
    circle.addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, radiusM, stroke, fill]);
  return null;
}
