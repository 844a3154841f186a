import type { Spot } from "@kerbhound/domain/spot";
import { SPOT_INACTIVE } from "@kerbhound/domain/spot-rules";
import type { ReactNode } from "react";

import { areaOfCircle, MAX_ZOOM, toWorld } from "../../lib/map/camera";
import type { Spotlight } from "../../lib/map/map-store";
import { showOnMap } from "../../lib/map/show-on-map";
import { usePalette } from "../../lib/theme/themed-styles";
import { MapPicture } from "../map/map-picture";
import { labelMarker, spotCircle } from "./spot-shapes";

/** The main map leaves inactive spots out, so one is pointed out there instead. */
function spotlightOn({ name, lat, lng, radiusM }: Spot, vehicleIds: string[]): Spotlight {
  return { title: name, note: SPOT_INACTIVE, vehicleIds, zone: { lat, lng, radiusM } };
}

export function SpotPicture({ spot, presentIds }: { spot: Spot; presentIds: string[] }): ReactNode {
  const area = areaOfCircle(spot, spot.radiusM);
  return (
    <MapPicture
      area={area}
      maxZoom={MAX_ZOOM}
      markers={[labelMarker({ spot, ...toWorld(spot), inside: true })]}
      circles={[spotCircle(spot, usePalette())]}
      onPress={() => showOnMap(area, spot.active ? null : spotlightOn(spot, presentIds))}
    />
  );
}
