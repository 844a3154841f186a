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
/** Further than this from its circle, a label could be taken for some other place's. */
const LONGEST_REACH = 76;

const DIRECTIONS = [0, 4, 2, 6, 1, 7, 3, 5].map((eighth) => (eighth * Math.PI) / 4);
/** In points from the centre, nearest first. */
const OFFSETS = [
  { x: 0, y: 0, reach: 0 },
  ...[24, 42, 58, 76, 100, 130].flatMap((reach) =>
    DIRECTIONS.map((angle) => ({ x: reach * Math.sin(angle), y: -reach * Math.cos(angle), reach })),
  ),
];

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

function overlaps(box: Box, x: number, y: number, width: number, height: number): boolean {
  return (
    2 * Math.abs(box.x - x) < box.width + width && 2 * Math.abs(box.y - y) < box.height + height
  );
}

/**
 * Puts each label as near its spot's centre as it can go without meeting a marker or another
 * label. A spot with no such place goes without.
 */
export function placeLabels(
  shapes: readonly SpotShape[],
  zoom: number,
  markers: readonly (Position & Size)[],
): SpotLabel[] {
  const scale = worldWidth(layoutZoom(zoom));
  const taken = markers.map((marker): Box => {
    const { x, y } = toWorld(marker);
    return { x: x * scale, y: y * scale, width: marker.width, height: marker.height };
  });

  return shapes.flatMap(({ spot, ...shape }) => {
    const [x, y, radius] = [shape.x * scale, shape.y * scale, shape.radius * scale];
    const width = labelWidth(fillOf(spot));
    const reach = radius + LONGEST_REACH;
    const near = taken.filter((box) =>
      overlaps(box, x, y, width + 2 * reach, LABEL_HEIGHT + 2 * reach),
    );
    const offset = OFFSETS.find(
      (to) =>
        to.reach <= reach &&
        !near.some((box) => overlaps(box, x + to.x, y + to.y, width, LABEL_HEIGHT)),
    );
    if (!offset) return [];
    const box = { x: x + offset.x, y: y + offset.y, width, height: LABEL_HEIGHT };
    taken.push(box);
    return { spot, x: box.x / scale, y: box.y / scale, inside: offset.reach + width / 3 < radius };
  });
}
