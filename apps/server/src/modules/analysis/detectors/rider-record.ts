import { MINUTE_MS } from "@kerbhound/domain/durations";
import { isPlaced, metresBetween } from "@kerbhound/domain/geo";

import type { EndedTrip, RiderRecord, StreetVehicle } from "../analysis.types.ts";

export const GIVEN_UP_WITHIN_MS = 3 * MINUTE_MS;
export const GIVEN_UP_WITHIN_M = 50;

function wasGivenUp({ startedMs, endedMs, distanceKm, from, to }: EndedTrip): boolean {
  if (endedMs - startedMs > GIVEN_UP_WITHIN_MS) return false;
  if (distanceKm !== null) return distanceKm * 1000 <= GIVEN_UP_WITHIN_M;
  return isPlaced(from) && isPlaced(to) && metresBetween(from, to) <= GIVEN_UP_WITHIN_M;
}

/**
 * What still stands against a vehicle: the trips given up and the complaints made since it was last
 * ridden properly or put live. A rider complains during a ride too, so the ride's start is the line.
 */
export function unanswered(vehicle: StreetVehicle, record: RiderRecord): RiderRecord {
  const lastRide = record.trips.find((trip) => !wasGivenUp(trip));
  const clearedMs = Math.max(lastRide?.startedMs ?? 0, vehicle.wentLiveMs ?? 0);
  return {
    trips: record.trips.filter(({ startedMs }) => startedMs > clearedMs),
    complaints: record.complaints.filter(({ atMs }) => atMs > clearedMs),
  };
}
