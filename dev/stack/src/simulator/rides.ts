import { metresBetween, type Position } from "@kerbhound/domain/geo";

import { homeDistrict, shifted } from "../fleets/chicago.ts";
import { serialOfCode } from "../fleets/fleet-vehicle.ts";
import type { SeededRandom } from "../fleets/random.ts";
import { kerbIn, partWay, streetRoute } from "../fleets/streets.ts";
import { drain, type Ride, type SimulatedDevice } from "./device.ts";
import { isoTime, type SentTrip } from "./gateway-link.ts";

export const PARKED = { locked: true, headlightOn: false };
export const RIDDEN = { locked: false, headlightOn: true };
export const TYPICAL_METRES_PER_SECOND = 4;
const DRAIN_PCT_PER_M = 2 / 1000;

export function tripFrom(deviceId: string, start: Position, startedMs: number): SentTrip {
  return {
    id: `${Math.floor(startedMs).toString(36)}-${deviceId}`,
    deviceId,
    startedAt: isoTime(startedMs),
    startLat: start.lat,
    startLng: start.lng,
  };
}

export function tripEnded(
  trip: SentTrip,
  end: Position,
  endedMs: number,
  riddenM: number,
): SentTrip {
  const distanceKm = Math.round(riddenM / 10) / 100;
  return { ...trip, endedAt: isoTime(endedMs), endLat: end.lat, endLng: end.lng, distanceKm };
}

/**
 * An errand with one stop on the way. It ends at a kerb drawn as the first ones were, so the fleet
 * stays bunched however long it runs. Null where no street leads away.
 */
export function planRide(
  { vehicle, position }: SimulatedDevice,
  nowMs: number,
  random: SeededRandom,
): Ride | null {
  if (!position) return null;
  const district = homeDistrict(serialOfCode(vehicle.code));
  const outward = streetRoute(position, kerbIn(district, random));
  const stop = outward.at(-1);
  if (!stop) return null;
  return {
    trip: tripFrom(vehicle.deviceId, position, nowMs),
    route: [...outward, ...streetRoute(stop, kerbIn(district, random))],
    metresPerSecond: TYPICAL_METRES_PER_SECOND + random.bell(0.5),
    riddenM: 0,
  };
}

/** Moves the vehicle on, and gives the ended trip once it has arrived. */
export function rideOn(device: SimulatedDevice, seconds: number, nowMs: number): SentTrip | null {
  const { ride } = device;
  let here = device.position;
  if (!ride || !here) return null;
  const stepM = ride.metresPerSecond * seconds;
  let leftM = stepM;
  for (let next = ride.route[0]; next && leftM > 0; next = ride.route[0]) {
    const gapM = metresBetween(here, next);
    here = gapM > leftM ? partWay(here, next, leftM / gapM) : next;
    if (here === next) ride.route.shift();
    leftM = Math.max(0, leftM - gapM);
  }
  ride.riddenM += stepM - leftM;
  drain(device, (stepM - leftM) * DRAIN_PCT_PER_M);
  device.position = shifted(here, 0, 0);
  if (ride.route.length > 0) return null;
  device.ride = null;
  return tripEnded(ride.trip, device.position, nowMs, ride.riddenM);
}
