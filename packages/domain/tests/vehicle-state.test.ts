import fc from "fast-check";
import { expect, test } from "vitest";

import { HOUR_MS, MINUTE_MS } from "../src/durations.ts";
import { deriveState, isLowBattery } from "../src/vehicle-state.ts";

test("offline outranks a trip, a trip an alarm, and an alarm a hold", () => {
  const facts = { lastSeenMs: null, inTrip: true, alarmOn: true, heldUntilMs: 1 };
  const mends = [{}, { lastSeenMs: 0 }, { inTrip: false }, { alarmOn: false }, { heldUntilMs: 0 }];
  const states = mends.map((mend) => deriveState(Object.assign(facts, mend), 0, 10));
  expect(states).toEqual(["offline", "in_trip", "alarm", "reserved", "available"]);
});

test("an expired hold leaves no trace, and only silence past the limit is offline", () => {
  const time = fc.nat(HOUR_MS);
  const facts = fc.record({
    lastSeenMs: time,
    heldUntilMs: time,
    inTrip: fc.boolean(),
    alarmOn: fc.boolean(),
  });
  fc.assert(
    fc.property(facts, time, fc.integer({ min: 1, max: 120 }), (held, laterMs, limitMin) => {
      const expiredMs = held.heldUntilMs + laterMs;
      const neverHeld = { ...held, heldUntilMs: null };
      expect(deriveState(held, expiredMs, limitMin)).toBe(
        deriveState(neverHeld, expiredMs, limitMin),
      );

      const limitMs = held.lastSeenMs + limitMin * MINUTE_MS;
      expect(deriveState(held, limitMs - laterMs, limitMin)).not.toBe("offline");
      expect(deriveState(held, limitMs + laterMs + 1, limitMin)).toBe("offline");
    }),
    { seed: 4, numRuns: 500 },
  );
});

test("low battery is strictly under the threshold, and never an unknown one", () => {
  expect([0, 19, 20, null].map((pct) => isLowBattery(pct, 20))).toEqual([true, true, false, false]);
});
