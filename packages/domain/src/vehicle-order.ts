import { SECOND_MS } from "./durations.ts";
import { isPlaced, metresBetween, type Position } from "./geo.ts";
import type { LiveVehicle } from "./live-fleet.ts";

export type VehicleSort =
  | { by: "battery" | "lastSeen"; descending: boolean }
  | { by: "distance"; descending: boolean; from: Position };

// A whole-number measure and an index share one float, which the engine sorts without a callback.
const INDEX_RANGE = 2 ** 20;
const UNKNOWN = 2 ** 33 - 1;

function measureOf(vehicle: LiveVehicle, sort: VehicleSort): number | null {
  switch (sort.by) {
    case "battery":
      return vehicle.batteryPct;
    case "lastSeen":
      return vehicle.lastSeenMs === null ? null : Math.floor(vehicle.lastSeenMs / SECOND_MS);
    case "distance":
      return isPlaced(vehicle) ? Math.round(metresBetween(sort.from, vehicle) * 10) : null;
  }
}

/** Stable. Vehicles that lack the value come last in either direction. */
export function sortVehicles(vehicles: readonly LiveVehicle[], sort: VehicleSort): LiveVehicle[] {
  const packed = new Float64Array(vehicles.length);
  vehicles.forEach((vehicle, index) => {
    const measure = measureOf(vehicle, sort);
    const place = measure === null ? UNKNOWN : sort.descending ? UNKNOWN - 1 - measure : measure;
    packed[index] = place * INDEX_RANGE + index;
  });
  packed.sort();
  return vehicles.map((_, place) => vehicles[packed[place]! % INDEX_RANGE]!);
}
