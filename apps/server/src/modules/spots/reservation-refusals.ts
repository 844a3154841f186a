import { isPlaced } from "@kerbhound/domain/geo";
import type { NotInSpot, Reservation } from "@kerbhound/domain/reservation";
import type { Spot } from "@kerbhound/domain/spot";
import {
  CANCEL_CAUSES,
  metresOutside,
  RESERVE_OBSTACLES,
  reserveObstacle,
  slotsShort,
  SPOT_FULL,
  SPOT_INACTIVE,
  type ReserveObstacle,
} from "@kerbhound/domain/spot-rules";

import { conflict, type Refusal } from "../../common/errors/refusal.ts";
import type { StoredVehicle } from "../vehicles/vehicles.repository.ts";

function blockedBy(obstacle: ReserveObstacle, { id, code }: StoredVehicle): Refusal {
  return conflict(obstacle, `${code} is ${RESERVE_OBSTACLES[obstacle]}`, { vehicleId: id });
}

export function refusalToReserve(
  spot: Spot,
  vehicles: StoredVehicle[],
  theirHolds: Reservation[],
): Refusal | undefined {
  if (!spot.active) return conflict("spot_inactive", SPOT_INACTIVE);
  const heldIds = new Set(theirHolds.map(({ vehicleId }) => vehicleId));
  for (const vehicle of vehicles) {
    const obstacle = reserveObstacle(vehicle, heldIds.has(vehicle.id));
    if (obstacle) return blockedBy(obstacle, vehicle);
  }
  const short = slotsShort(spot, vehicles);
  return short > 0 ? conflict("spot_full", SPOT_FULL, { slotsShort: short }) : undefined;
}

export function refusalToEnd({ status, cancelReason }: Reservation): Refusal | undefined {
  if (status === "held") return undefined;
  const fate = cancelReason
    ? `was cancelled ${CANCEL_CAUSES[cancelReason]}`
    : status === "expired"
      ? "has expired"
      : "has already been released";
  return conflict("not_held", `This vehicle's reservation ${fate}`, { status });
}

export function refusalToRelease(
  reservation: Reservation,
  spot: Spot,
  vehicle: StoredVehicle,
): Refusal | undefined {
  if (reservation.status !== "held") return refusalToEnd(reservation);
  // A trip that began before the hold, but was reported after it, leaves the hold standing.
  if (vehicle.inTrip) return blockedBy("in_trip", vehicle);
  const metresAway = isPlaced(vehicle) ? metresOutside(spot, vehicle) : null;
  if (metresAway === 0) return undefined;
  const where = metresAway === null ? "no GPS fix yet" : `${metresAway} m away`;
  const details: NotInSpot = { metresAway, fixAt: vehicle.fixAt };
  return conflict("not_in_spot", `Vehicle not in spot (${where})`, details);
}
