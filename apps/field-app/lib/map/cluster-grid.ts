import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import { areaInView, worldWidth, type Camera, type Size } from "./camera";

/** With the focused pin, the user's dot and 18 spot labels, at most 150 markers are mounted. */
const MOST_CELLS = 130;
const SMALLEST_CELL = 84;

export interface GridCell {
  /** The same for the same patch of ground at the same zoom step, wherever the camera is. */
  id: string;
  vehicles: LiveVehicle[];
  lowCount: number;
}

/** The zoom that markers are laid out for. In half steps, so that a small pinch regroups nothing. */
export function layoutZoom(zoom: number): number {
  // A native map's zoom is worked out from its bounds, and can come a hair under a step.
  return Math.floor(zoom * 2 + 0.02) / 2;
}

function cellPoints({ width, height }: Size): number {
  let side = SMALLEST_CELL;
  while ((Math.ceil(width / side) + 2) * (Math.ceil(height / side) + 2) > MOST_CELLS) side += 4;
  return side;
}

/** Sorts the vehicles in view, and half a cell beyond so that a pan shows no gap, into cells. */
export function fillGrid(
  vehicles: readonly LiveVehicle[],
  camera: Camera,
  size: Size,
  batteryLowPct: number,
): GridCell[] {
  const zoom = layoutZoom(camera.zoom);
  const cellsAcrossWorld = worldWidth(zoom) / cellPoints(size);
  const view = areaInView(camera, size);
  // Never left of the world, which is where vehicles without a fix are kept.
  const left = Math.max(0, Math.floor(view.left * cellsAcrossWorld - 0.49));
  const top = Math.floor(view.top * cellsAcrossWorld - 0.49);
  const columns = Math.ceil(view.right * cellsAcrossWorld + 0.49) - left;
  const rows = Math.ceil(view.bottom * cellsAcrossWorld + 0.49) - top;

  const cells = Array.from({ length: columns * rows }, (_, index): GridCell => ({
    id: `${zoom}/${left + (index % columns)}/${top + Math.floor(index / columns)}`,
    vehicles: [],
    lowCount: 0,
  }));
  vehicles.forEach((vehicle) => {
    const column = ((vehicle.x * cellsAcrossWorld) | 0) - left;
    if (column < 0 || column >= columns) return;
    const row = ((vehicle.y * cellsAcrossWorld) | 0) - top;
    if (row < 0 || row >= rows) return;
    const cell = cells[row * columns + column]!;
    cell.vehicles.push(vehicle);
    if (isLowBattery(vehicle.batteryPct, batteryLowPct)) cell.lowCount++;
  });
  return cells.filter((cell) => cell.vehicles.length > 0);
}
