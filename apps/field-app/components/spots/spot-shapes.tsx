import { worldToPosition } from "@kerbhound/domain/geo";
import type { Spot } from "@kerbhound/domain/spot";
import type { SpotCircle } from "@kerbhound/domain/spot-rules";

import { MARKER_LAYERS, type MapCircle, type MapMarker } from "../../lib/services/map-surface";
import { labelWidth, type SpotLabel } from "../../lib/spots/spot-layout";
import { fillOf } from "../../lib/spots/spot-wording";
import { TOUCH } from "../../lib/theme/metrics";
import type { Palette, Tone } from "../../lib/theme/palette";
import { FillLabel } from "./fill-label";

function toneOf(active: boolean): Tone {
  return active ? "brand" : "neutral";
}

export function spotCircle(
  { id, lat, lng, radiusM, active }: SpotCircle & Pick<Spot, "id" | "active">,
  palette: Palette,
): MapCircle {
  const stroke = palette.ink[toneOf(active)];
  return { id, lat, lng, radiusM, stroke, fill: `${stroke}24` };
}

export function labelMarker({ spot, x, y, inside }: SpotLabel): MapMarker {
  const label = `Spot ${spot.name}, ${spot.active ? "" : "inactive, "}${spot.inUseCount} of ${spot.capacity} in use`;
  const width = labelWidth(fillOf(spot));
  return {
    // A marker cannot change its size, so a longer figure is a new one.
    id: `spot/${spot.id}/${width}`,
    ...worldToPosition(x, y),
    width,
    height: TOUCH,
    layer: MARKER_LAYERS.ground,
    look: `${inside} ${label}`,
    label,
    content: <FillLabel text={fillOf(spot)} tone={toneOf(spot.active)} bare={inside} />,
  };
}
