import fc from "fast-check";
import { expect, test } from "vitest";

import { countValues, filterFleet, filterTest, NO_FILTERS } from "../src/vehicle-filters.ts";
import { vehicleModeSchema, vehicleStateSchema } from "../src/vehicle.ts";
import { anyFleet, codesOf, liveFleet, NOW } from "./support/live-fleet.ts";

const fleet = liveFleet([
  { code: "flat", batteryPct: 19, tags: ["event"] },
  { code: "edge", batteryPct: 20, tags: ["event", "worn"], inTrip: true },
  {
    code: "full",
    batteryPct: 100,
    model: "ES400",
    flags: ["misparked"],
    lastSeenMs: NOW - 11 * 60_000,
  },
  { code: "new", batteryPct: null, lastSeenMs: null, lat: null, lng: null },
  { code: "gone", batteryPct: 3, mode: "retired" },
]);

test.each([
  [{}, ["flat", "edge", "full", "new"]],
  [{ lowBattery: true }, ["flat"]],
  [{ flagged: true }, ["full"]],
  [{ battery: { min: 20, max: 100 } }, ["edge", "full"]],
  [{ battery: { min: 0, max: 20 } }, ["flat", "edge"]],
  [{ states: ["in_trip", "offline"] }, ["edge", "full", "new"]],
  [{ states: ["offline"], models: ["ES400"] }, ["full"]],
  [{ tags: ["event"], withoutTags: ["worn"] }, ["flat"]],
  [{ seen: ["hour", "never"] }, ["full", "new"]],
  [{ modes: ["retired"], lowBattery: true }, ["gone"]],
])("%j shows %j", (chips, codes) => {
  expect(codesOf(filterFleet(fleet, { ...NO_FILTERS, ...chips }).matches)).toEqual(codes);
});

test("the fleet's size leaves out retired vehicles until they are asked for", () => {
  expect(filterFleet(fleet, { ...NO_FILTERS, lowBattery: true }).total).toBe(4);
  expect(filterFleet(fleet, { ...NO_FILTERS, modes: ["retired"] }).total).toBe(5);
});

test("every count is what turning that chip or value on would show", () => {
  const anyChips = fc.record({
    lowBattery: fc.boolean(),
    flagged: fc.boolean(),
    states: fc.subarray(vehicleStateSchema.options),
    modes: fc.subarray(vehicleModeSchema.options),
    tags: fc.subarray(["event", "north"]),
    withoutTags: fc.subarray(["worn"]),
  });
  fc.assert(
    fc.property(anyFleet, anyChips, (some, chips) => {
      const filters = { ...NO_FILTERS, ...chips };
      const shownWith = (change) =>
        some.vehicles.filter(filterTest(some, { ...filters, ...change }));
      expect(filterFleet(some, filters)).toMatchObject({
        matches: shownWith({}),
        lowBatteryCount: shownWith({ lowBattery: true }).length,
        flaggedCount: shownWith({ flagged: true }).length,
      });
      for (const [state, count] of countValues(some, { ...filters, states: [] }, (one) => [
        one.state,
      ])) {
        expect(count).toBe(shownWith({ states: [state] }).length);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
