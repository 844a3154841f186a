import type { MapStyleElement } from "react-native-maps";

import type { Palette } from "../../theme/palette";

/** A quiet map in the palette's colours, without the shop and transit icons that look like pins. */
export function googleMapStyle({ map }: Palette): MapStyleElement[] {
  const hidden = [{ visibility: "off" }];
  return [
    { elementType: "geometry", stylers: [{ color: map.land }] },
    { elementType: "labels.icon", stylers: hidden },
    { elementType: "labels.text.fill", stylers: [{ color: map.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: map.land }] },
    { featureType: "poi", elementType: "labels", stylers: hidden },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: map.park }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: map.road }] },
    { featureType: "transit", stylers: hidden },
    { featureType: "water", elementType: "geometry", stylers: [{ color: map.water }] },
  ];
}
