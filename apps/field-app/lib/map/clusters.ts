import type { LiveVehicle } from "@kerbhound/domain/live-fleet";

import { areaAround, MAX_ZOOM, worldWidth, type Camera, type Point, type Size } from "./camera";
import { fillGrid, layoutZoom, type GridCell } from "./cluster-grid";

/** The room that each kind of marker keeps to itself, which is also its touch target. */
export const PIN_SIZE: Size = { width: 72, height: 48 };
export const FOCUSED_PIN_SIZE: Size = { width: 100, height: 52 };
export const RING_SIZE: Size = { width: 52, height: 52 };
/** A ring stays put until the middle of its vehicles has moved this many points. */
const DRIFT = 16;
/** More vehicles than this would move a ring by only a few points. */
const ENOUGH_TO_PLACE = 50;

/** One marker's vehicles: a pin if there is one, else a ring. It is drawn at `x`, `y`. */
export interface Cluster extends Point {
  id: string;
  vehicles: LiveVehicle[];
  lowCount: number;
}

interface Scene {
  vehicles: readonly LiveVehicle[];
  camera: Camera;
  size: Size;
  batteryLowPct: number;
  /** Drawn apart by the caller, so it is left out and the others make room. */
  focused?: LiveVehicle | undefined;
}

export function sizeOf(cluster: Cluster): Size {
  return cluster.vehicles.length === 1 ? PIN_SIZE : RING_SIZE;
}

function touches(one: Point, oneSize: Size, other: Point, otherSize: Size, scale: number): boolean {
  return (
    Math.abs(one.x - other.x) * scale < (oneSize.width + otherSize.width) / 2 &&
    // Always a ring's height, so that a pin that takes in a neighbour still fits.
    Math.abs(one.y - other.y) * scale < RING_SIZE.height
  );
}

function middleOf(points: readonly Point[]): Point {
  const middle = { x: 0, y: 0 };
  for (const { x, y } of points) {
    middle.x += x / points.length;
    middle.y += y / points.length;
  }
  return middle;
}

function clusterOf(
  { id, vehicles, lowCount }: GridCell,
  before: Point | undefined,
  scale: number,
): Cluster {
  const middle = middleOf(vehicles.slice(0, ENOUGH_TO_PLACE));
  const stays =
    before &&
    vehicles.length > 1 &&
    Math.hypot(middle.x - before.x, middle.y - before.y) * scale < DRIFT;
  return { id, vehicles, lowCount, ...(stays ? before : middle) };
}

/**
 * Groups vehicles by a grid fixed to the ground, then folds each group that would cover an earlier
 * one into it. It remembers where it put each ring, so that polls do not make them wander.
 */
export function createClusterer(): (scene: Scene) => Cluster[] {
  let places = new Map<string, Point>();

  return ({ vehicles, camera, size, batteryLowPct, focused }) => {
    const scale = worldWidth(layoutZoom(camera.zoom));
    const others = focused ? vehicles.filter((vehicle) => vehicle !== focused) : vehicles;
    const groups = fillGrid(others, camera, size, batteryLowPct).map((cell) =>
      clusterOf(cell, places.get(cell.id), scale),
    );
    places = new Map(groups.map(({ id, x, y }) => [id, { x, y }]));

    const clusters: Cluster[] = [];
    for (const group of groups) {
      if (focused && touches(group, sizeOf(group), focused, FOCUSED_PIN_SIZE, scale)) {
        group.y = focused.y + ((group.y > focused.y ? 1 : -1) * FOCUSED_PIN_SIZE.height) / scale;
      }
      const covered = clusters.find((earlier) =>
        touches(group, sizeOf(group), earlier, sizeOf(earlier), scale),
      );
      if (covered) {
        covered.vehicles = covered.vehicles.concat(group.vehicles);
        covered.lowCount += group.lowCount;
      } else {
        clusters.push(group);
      }
    }
    return clusters;
  };
}

/** False for vehicles so close together that even the nearest zoom would draw them as one. */
export function zoomSeparates({ vehicles }: Cluster, camera: Camera): boolean {
  const { left, top, right, bottom } = areaAround(vehicles);
  const span = Math.max(right - left, bottom - top) * worldWidth(MAX_ZOOM);
  return layoutZoom(camera.zoom) < MAX_ZOOM && span > PIN_SIZE.width;
}

/** The marker under a press, with some slack for a gloved finger. */
export function clusterAt(
  clusters: readonly Cluster[],
  press: Point,
  camera: Camera,
): Cluster | undefined {
  const pointsFrom = ({ x, y }: Point): number =>
    Math.hypot(x - press.x, y - press.y) * worldWidth(camera.zoom);
  return clusters
    .filter((cluster) => pointsFrom(cluster) < RING_SIZE.width)
    .sort((one, other) => pointsFrom(one) - pointsFrom(other))[0];
}
