import fc from "fast-check";

import { encodeFeed } from "../../src/feed-encode.ts";
import { applyFeed } from "../../src/feed-merge.ts";
import { vehicleModeSchema } from "../../src/vehicle.ts";

export const NOW = Date.parse("2027-01-08T08:00:00Z");
export const FLEET_ID = "00000000-0000-4000-8000-000000000001";

/** A fleet as the phone holds it, from only what matters about each vehicle. */
export function liveFleet(given) {
  const vehicles = given.map((fields, index) => ({
    key: index + 1,
    id: `id-${index + 1}`,
    code: `V-${String(index + 1).padStart(4, "0")}`,
    deviceId: `unit-${String.fromCharCode(97 + (index % 26))}`,
    model: "Max G30",
    mode: "live",
    tags: [],
    flags: [],
    spotId: null,
    version: 1,
    heldUntilMs: null,
    batteryPct: 80,
    lat: 41.89,
    lng: -87.63,
    lastSeenMs: NOW,
    inTrip: false,
    alarmOn: false,
    recordStamp: 1,
    moveStamp: 1,
    ...fields,
  }));
  const fleet = {
    fleetId: FLEET_ID,
    epoch: "e",
    stamp: 1,
    batteryLowPct: 20,
    offlineAfterMin: 10,
    vehicles,
  };
  return applyFeed(undefined, encodeFeed(fleet, undefined, NOW));
}

export const codesOf = (vehicles) => vehicles.map(({ code }) => code);

export const anyFleet = fc
  .array(
    fc.record({
      mode: fc.constantFrom(...vehicleModeSchema.options),
      model: fc.constantFrom("Max G30", "ES400"),
      tags: fc.subarray(["event", "north", "worn"]),
      flags: fc.subarray(["misparked"]),
      batteryPct: fc.option(fc.integer({ min: 0, max: 100 })),
      lastSeenMs: fc.option(
        fc.integer({ min: 0, max: 30 }).map((minutes) => NOW - minutes * 60_000),
      ),
      inTrip: fc.boolean(),
    }),
    { maxLength: 40, size: "max" },
  )
  .map(liveFleet);
