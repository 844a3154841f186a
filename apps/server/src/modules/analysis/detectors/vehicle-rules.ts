import { HOUR_MS } from "@kerbhound/domain/durations";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import type { FleetMoment, StreetVehicle } from "../analysis.types.ts";

export function isRideable(vehicle: StreetVehicle, fleet: FleetMoment): boolean {
  return (
    vehicle.state === "available" &&
    !vehicle.tippedOver &&
    !isLowBattery(vehicle.batteryPct, fleet.batteryLowPct)
  );
}

/** How long it has stood, where 1 is the fleet's idle limit. */
export function idleness(vehicle: StreetVehicle, fleet: FleetMoment): number {
  return (fleet.nowMs - vehicle.unriddenSinceMs) / (fleet.idleAfterHours * HOUR_MS);
}
