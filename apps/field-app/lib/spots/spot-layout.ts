import type { Position } from "@kerbhound/domain/geo";
import type { Spot } from "@kerbhound/domain/spot";

import {
  areaInView,
  areaOfCircle,
  toWorld,
  worldWidth,
  type Camera,
  type Point,
  type Size,
} from "../map/camera";
import { TOUCH } from "../theme/metrics";
import { fillOf } from "./spot-wording";

/** In world coordinates. */
export interface SpotShape extends Point {
  spot: Spot;
  radius: number;
}

/** It is drawn at `x`, `y`, in world coordinates. */
export interface SpotLabel extends Point {
  spot: Spot;
  /** It lies wholly on its circle, which then serves as its backing. */
  inside: boolean;
}

export const LABEL_HEIGHT = 24;
/** A marker is drawn smaller than its touch target, by at least this many points in all. */
export const UNDRAWN: Size = { width: 4, height: 8 };
// Further than these from its circle, a label could be taken for some other place's.
const WIDEST_GAP_TO_EDGE = 14;
const WIDEST_GAP_TO_CENTRE = 32;

/** Where a label may go, nearest first. Each is the gap, in points, from the centre to its side. */
const GAPS: Point[] = [4, 14, 24, 32, 44, 60, 80, 110].flatMap((gap) =>
  [0, 4, 2, 6, 1, 7, 3, 5].map((eighth) => ({
    x: Math.trunc(gap * Math.sin((eighth * Math.PI) / 4)),
    y: Math.trunc(-gap * Math.cos((eighth * Math.PI) / 4)),
  })),
);

/** Its flag and padding, then a monospaced figure. */
export function labelWidth(text: string): number {
  return 30 + 8 * text.length;
}

export function shapeOf(spot: Spot): SpotShape {
  const { left, top, right } = areaOfCircle(spot, spot.radiusM);
  const radius = (right - left) / 2;
  return { spot, radius, x: left + radius, y: top + radius };
}

/** Those whose circles reach into the view, from its middle outwards. */
export function shapesInView(
  shapes: readonly SpotShape[],
  camera: Camera,
  size: Size,
): SpotShape[] {
  const { left, top, right, bottom } = areaInView(camera, size);
  const middle = toWorld(camera);
  const fromMiddle = ({ x, y }: Point): number => (x - middle.x) ** 2 + (y - middle.y) ** 2;
  return shapes
    .filter(
      ({ x, y, radius }) =>
        x + radius > left && x - radius < right && y + radius > top && y - radius < bottom,
    )
    .sort((one, other) => fromMiddle(one) - fromMiddle(other));
}

type Box = Point & Size;

function overlap(one: Box, other: Box): boolean {
  return (
    2 * Math.abs(one.x - other.x) < one.width + other.width &&
    2 * Math.abs(one.y - other.y) < one.height + other.height
  );
}

/** The nearest place to `centred` that is clear of all that is taken. All of it is in points. */
function clearPlace(centred: Box, radius: number, taken: readonly Box[]): Box | undefined {
  const { x, y, width, height } = centred;
  const widestGap = Math.max(radius + WIDEST_GAP_TO_EDGE, WIDEST_GAP_TO_CENTRE);
  const surroundings = { x, y, width: 2 * (widestGap + width), height: 2 * (widestGap + height) };
  const near = taken.filter((box) => overlap(box, surroundings));
  const isClear = (place: Box): boolean => !near.some((box) => overlap(box, place));
  if (isClear(centred)) return centred;
  for (const gap of GAPS) {
    if (Math.hypot(gap.x, gap.y) > widestGap) break;
    const place = {
      x: x + gap.x + (Math.sign(gap.x) * width) / 2,
      y: y + gap.y + (Math.sign(gap.y) * height) / 2,
      width,
      height,
    };
    if (isClear(place)) return place;
  }
  return undefined;
}

/** Keeps each label clear of the markers and of earlier labels. One with no room is left out. */
export function placeLabels(
  shapes: readonly SpotShape[],
  zoom: number,
  markers: readonly (Position & Size)[],
): SpotLabel[] {
  const scale = worldWidth(zoom);
  const taken = markers.map((marker): Box => {
    const { x, y } = toWorld(marker);
    const { width, height } = marker;
    return {
      x: x * scale,
      y: y * scale,
      width: width - UNDRAWN.width,
      height: height - UNDRAWN.height,
    };
  });

  return shapes.flatMap((shape) => {
    const { spot } = shape;
    const [x, y, radius] = [shape.x * scale, shape.y * scale, shape.radius * scale];
    const width = labelWidth(fillOf(spot));
    const place = clearPlace({ x, y, width, height: LABEL_HEIGHT }, radius, taken);
    if (!place) return [];
    // Its whole target, or a tap on the next label could open this spot.
    taken.push({ ...place, height: TOUCH });
    const inside = Math.hypot(place.x - x, place.y - y) + width / 3 < radius;
    return { spot, x: place.x / scale, y: place.y / scale, inside };
  });
}
