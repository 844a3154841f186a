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
import { layoutZoom } from "../map/cluster-grid";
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

/** The ways that a label may move, best first: up, down, sideways, then those between. */
const DIRECTIONS: Point[] = [0, 8, 4, 12, 1, 15, 7, 9, 3, 13, 5, 11, 2, 14, 6, 10].map(
  (sixteenth) => {
    const angle = (sixteenth * Math.PI) / 8;
    return { x: Math.sin(angle), y: -Math.cos(angle) };
  },
);
/** In points, from a spot's centre to the near side of its label. */
const GAPS = [4, 14, 24, 32, 44, 60, 80, 110];
/** A tap in a larger circle is more likely a missed pin. */
const LARGEST_TAPPED_RADIUS = 100;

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

/** At most `most`, one to a square of ground, so that a thinned map still shows where spots are. */
export function thinned(
  shapes: readonly SpotShape[],
  most: number,
  zoom: number,
): readonly SpotShape[] {
  if (most === 0) return [];
  let kept = shapes;
  for (let side = TOUCH / 2 / worldWidth(layoutZoom(zoom)); kept.length > most; side *= 1.4) {
    const bySquare = new Map<number, SpotShape>();
    const across = Math.ceil(1 / side) + 1;
    for (const shape of kept) {
      const square = Math.floor(shape.y / side) * across + Math.floor(shape.x / side);
      // By id, so that a pan keeps the same ones.
      const rival = bySquare.get(square);
      if (!rival || shape.spot.id < rival.spot.id) bySquare.set(square, shape);
    }
    kept = [...bySquare.values()];
  }
  return kept;
}

/** The spot whose circle was pressed. A small one is given a glove's slack. */
export function spotAt(shapes: readonly SpotShape[], press: Point, zoom: number): Spot | undefined {
  const scale = worldWidth(zoom);
  const pointsFrom = ({ x, y }: Point): number => Math.hypot(x - press.x, y - press.y) * scale;
  return shapes
    .filter((shape) => {
      const radius = Math.max(shape.radius * scale, TOUCH / 2);
      return radius <= LARGEST_TAPPED_RADIUS && pointsFrom(shape) <= radius;
    })
    .sort((one, other) => pointsFrom(one) - pointsFrom(other))[0]?.spot;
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
  for (const gap of GAPS.filter((points) => points <= widestGap)) {
    for (const way of DIRECTIONS) {
      const toOutline = 0.5 / Math.max(Math.abs(way.x), Math.abs(way.y));
      const place = {
        x: x + way.x * (gap + width * toOutline),
        y: y + way.y * (gap + height * toOutline),
        width,
        height,
      };
      if (isClear(place)) return place;
    }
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
