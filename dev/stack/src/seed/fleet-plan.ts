import path from "node:path";

import { isPlaced, metresBetween, type Position } from "@kerbhound/domain/geo";

import { generateChicagoFleet } from "../fleets/chicago-fleet.ts";
import { CHICAGO_TIMEZONE, DEV_LOCATION } from "../fleets/chicago.ts";
import type { FleetVehicle } from "../fleets/fleet-vehicle.ts";
import { readGbfsSnapshot } from "../fleets/gbfs-snapshot.ts";

export type FleetSource = { vehicleCount: number } | { file: string };

export interface FleetPlan {
  source: FleetSource;
  name: string;
  timezone: string;
  /** Where the dev user stands. */
  location: Position;
  vehicles: FleetVehicle[];
}

export function isInChicago(source: FleetSource): source is { vehicleCount: number } {
  return "vehicleCount" in source;
}

function median(values: number[]): number {
  return values.toSorted((left, right) => left - right)[values.length >> 1] ?? 0;
}

/** A few steps from the vehicle nearest to the fleet's middle, which no stray can shift. */
function standAmong(vehicles: Position[]): Position {
  if (vehicles.length === 0) return DEV_LOCATION;
  const middle = {
    lat: median(vehicles.map(({ lat }) => lat)),
    lng: median(vehicles.map(({ lng }) => lng)),
  };
  const { lat, lng } = vehicles.reduce((best, other) =>
    metresBetween(other, middle) < metresBetween(best, middle) ? other : best,
  );
  return { lat: lat - 0.0003, lng };
}

export async function planFleet(source: FleetSource): Promise<FleetPlan> {
  if (isInChicago(source)) {
    return {
      source,
      name: "Lakeshore Scooters",
      timezone: CHICAGO_TIMEZONE,
      location: DEV_LOCATION,
      vehicles: generateChicagoFleet(source.vehicleCount),
    };
  }
  const vehicles = await readGbfsSnapshot(source.file);
  return {
    source,
    name: path.parse(source.file).name,
    // A vehicle snapshot names no time zone.
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    location: standAmong(vehicles.filter(isPlaced)),
    vehicles,
  };
}
