import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { Spot } from "@kerbhound/domain/spot";
import {
  freeSlots,
  RESERVE_OBSTACLES,
  reserveObstacle,
  slotsShort,
  SPOT_FULL,
  SPOT_INACTIVE,
  type ReserveObstacle,
} from "@kerbhound/domain/spot-rules";
import { isHeld } from "@kerbhound/domain/vehicle-state";

import { countOf, firstFew } from "../format/quantities";

export interface ReservePlan {
  /** The picked vehicles that can be reserved. */
  vehicles: LiveVehicle[];
  /** Names the others, and why. */
  leftOut: string | undefined;
  /** Why the spot would refuse them. */
  refusal: { message: string; note: string } | undefined;
}

export function obstacleOf(vehicle: LiveVehicle, nowMs: number): ReserveObstacle | undefined {
  return reserveObstacle(vehicle, isHeld(vehicle.heldUntilMs, nowMs));
}

function refusalBy(spot: Spot, vehicles: LiveVehicle[]): ReservePlan["refusal"] {
  if (!spot.active) return { message: SPOT_INACTIVE, note: "Choose another spot." };
  const short = slotsShort(spot, vehicles);
  if (short === 0) return undefined;
  const note =
    freeSlots(spot) > 0
      ? `Only ${countOf(freeSlots(spot), "slot")} free. Pick ${short} fewer, or another spot.`
      : "No slot is free. Choose another spot.";
  return { message: SPOT_FULL, note };
}

/** What reserving would do. The server takes all or none, so those it would refuse are left out. */
export function planReserve(
  spot: Spot | undefined,
  picked: readonly LiveVehicle[],
  nowMs: number,
): ReservePlan {
  const vehicles = picked.filter((vehicle) => !obstacleOf(vehicle, nowMs));
  const causes = Object.entries(RESERVE_OBSTACLES).flatMap(([obstacle, words]) => {
    const codes = picked
      .filter((one) => obstacleOf(one, nowMs) === obstacle)
      .map(({ code }) => code);
    return codes.length > 0 ? `${firstFew(codes, 2)} (${words})` : [];
  });
  return {
    vehicles,
    leftOut: causes.length > 0 ? `Left out: ${causes.join("; ")}` : undefined,
    refusal: spot && refusalBy(spot, vehicles),
  };
}
