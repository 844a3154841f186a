import { isPlaced, metresBetween, type MaybePlaced, type Position } from "./geo.ts";
import type { Role } from "./operator.ts";
import type { CancelReason } from "./reservation.ts";
import type { Spot } from "./spot.ts";
import type { VehicleMode } from "./vehicle.ts";

export type SpotCircle = Pick<Spot, "lat" | "lng" | "radiusM">;

export const SPOT_FULL = "Spot full";
export const SPOT_INACTIVE = "This spot is inactive, so it takes no reservations";

/** Each follows a vehicle's code and "is". The key is the error's code. */
export const RESERVE_OBSTACLES = {
  retired: "retired",
  in_trip: "in a trip",
  already_reserved: "already reserved",
};
export type ReserveObstacle = keyof typeof RESERVE_OBSTACLES;

/** Each follows "cancelled". */
export const CANCEL_CAUSES: Record<CancelReason, string> = {
  by_hand: "by hand",
  trip: "when a rider took it",
  maintenance: "when it went to maintenance",
  storage: "when it went to storage",
  retired: "when it was retired",
};

/** To the spot's edge: 0 inside it, else whole metres and at least 1. */
export function metresOutside(spot: SpotCircle, position: Position): number {
  const beyond = metresBetween(spot, position) - spot.radiusM;
  return beyond > 0 ? Math.max(1, Math.round(beyond)) : 0;
}

export function isInSpot(spot: SpotCircle, fix: MaybePlaced): boolean {
  return isPlaced(fix) && metresOutside(spot, fix) === 0;
}

type Parked = MaybePlaced & { spotId: string | null };

export function isPresent(spot: Spot, vehicle: Parked): boolean {
  return vehicle.spotId === spot.id && isInSpot(spot, vehicle);
}

export function freeSlots({ capacity, inUseCount }: Spot): number {
  return Math.max(0, capacity - inUseCount);
}

/** How many of these unheld vehicles the spot has no room for. One present in it has its slot. */
export function slotsShort(spot: Spot, vehicles: readonly Parked[]): number {
  const newcomers = vehicles.filter((vehicle) => !isPresent(spot, vehicle));
  return Math.max(0, spot.inUseCount + newcomers.length - spot.capacity);
}

export function reserveObstacle(
  { mode, inTrip }: { mode: VehicleMode; inTrip: boolean },
  held: boolean,
): ReserveObstacle | undefined {
  if (mode === "retired") return "retired";
  if (inTrip) return "in_trip";
  return held ? "already_reserved" : undefined;
}

export function mayCancelHold(
  operator: { id: string; role: Role },
  hold: { operatorId: string },
): boolean {
  return operator.role === "supervisor" || operator.id === hold.operatorId;
}
