import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { Position } from "@kerbhound/domain/geo";

import { PointGrid } from "./point-grid.ts";

/** How far an operator walks from the van. */
export const WALK_M = 200;

export interface VanStop<Vehicle> extends Position {
  vehicles: Vehicle[];
}

export interface VanLoad<Vehicle> extends VanStop<Vehicle> {
  /** Counted from 1, among the loads of its stop. */
  part: number;
  parts: number;
}

/**
 * Groups of `fewest` or more, each within a walk of one of its own, which is where the van stops.
 * Stops are more than a walk apart, so each vehicle is measured against only a few of them.
 */
export function* vanStops<Vehicle extends Position>(
  vehicles: readonly Vehicle[],
  fewest = 1,
): Generator<VanStop<Vehicle>> {
  const grid = new PointGrid(vehicles, WALK_M);
  const grouped = new Set<Vehicle>();
  for (const square of grid.crowdedFirst()) {
    for (const stop of square) {
      if (grouped.has(stop)) continue;
      const near = grid.near(stop).filter((vehicle) => !grouped.has(vehicle));
      if (near.length < fewest) continue;
      for (const vehicle of near) grouped.add(vehicle);
      yield { lat: stop.lat, lng: stop.lng, vehicles: near };
    }
  }
}

/** The same groups, with any that one bulk job cannot take split into even parts. */
export function* vanLoads<Vehicle extends Position>(
  vehicles: readonly Vehicle[],
  fewest = 1,
): Generator<VanLoad<Vehicle>> {
  for (const stop of vanStops(vehicles, fewest)) {
    const parts = Math.ceil(stop.vehicles.length / MAX_JOB_VEHICLES);
    const endOf = (part: number): number => Math.ceil((part * stop.vehicles.length) / parts);
    for (let part = 1; part <= parts; part++) {
      yield { ...stop, vehicles: stop.vehicles.slice(endOf(part - 1), endOf(part)), part, parts };
    }
  }
}
