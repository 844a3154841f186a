import { randomUUID } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";
import { shifted } from "@kerbhound/dev-stack/chicago";
import { cellToLatLng, latLngToCell } from "h3-js";

const [lat, lng] = cellToLatLng(latLngToCell(41.89, -87.64, 8));

/** A place, in metres from the middle of one H3 cell. */
export const place = (eastM = 0, northM = 0) => shifted({ lat, lng }, eastM, northM);

/** Friday, 05:10 in Chicago. */
export const FLEET = {
  timezone: "America/Chicago",
  batteryLowPct: 20,
  idleAfterHours: 48,
  nowMs: Date.parse("2027-01-08T11:10:00Z"),
};

export const hoursAgo = (hours) => FLEET.nowMs - hours * HOUR_MS;

/** One that no detector has anything against. */
export function vehicle(overrides = {}) {
  return {
    id: randomUUID(),
    code: "V-0042",
    ...place(),
    state: "available",
    inTrip: false,
    batteryPct: 80,
    tippedOver: false,
    inSpot: false,
    wentLiveMs: null,
    unriddenSinceMs: hoursAgo(1),
    lastTripMs: 10 * MINUTE_MS,
    ...overrides,
  };
}

export const vehicles = (count, overrides = {}) =>
  Array.from({ length: count }, () => vehicle(overrides));

export const idsOf = (some) => some.map(({ id }) => id);

export function trip(startedHoursAgo, minutes, distanceKm, to = place()) {
  const startedMs = hoursAgo(startedHoursAgo);
  return { startedMs, endedMs: startedMs + minutes * MINUTE_MS, distanceKm, from: place(), to };
}

export const complaint = (kind, hours) => ({ kind, atMs: hoursAgo(hours), ...place() });
