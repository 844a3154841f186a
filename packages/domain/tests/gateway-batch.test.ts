import fc from "fast-check";
import { expect, test } from "vitest";

import { GatewayBatch } from "../src/gateway-batch.ts";
import { REPORT_RULES } from "../src/gateway.ts";

test("every bad field of an item is named, and half a position goes with its other half", () => {
  const batch = new GatewayBatch(REPORT_RULES, [
    { deviceId: "d1", lng: 3, batteryPct: 255.5, locked: "yes", rangeKm: 4, odometer: 9 },
  ]);
  expect(batch.items.get(0)).toEqual({ deviceId: "d1", rangeKm: 4 });
  expect(batch.receipt().rejected.map(({ field, reason }) => `${field}: ${reason}`)).toEqual([
    "batteryPct: Must be a whole percentage, from 0 to 100",
    "locked: Must be true or false",
    "lng: Needs lat too",
  ]);
});

test("an item that is turned down is named once, whatever else was wrong with it", () => {
  const batch = new GatewayBatch(REPORT_RULES, [{ deviceId: "d1", batteryPct: 255 }, null]);
  batch.reject(0, "deviceId", "Unknown");
  expect(batch.receipt().rejected).toEqual([
    { index: 0, field: "deviceId", reason: "Unknown", kept: false },
    { index: 1, reason: "Must be an object", kept: false },
  ]);
});

test("whatever a reading holds, it is either taken as sent or named, and its item is kept", () => {
  const fields = ["batteryPct", "rangeKm", "locked", "tippedOver", "signalDbm"];
  const readings = fc.dictionary(fc.constantFrom(...fields), fc.oneof(fc.jsonValue(), fc.nat(100)));
  fc.assert(
    fc.property(readings, (sent) => {
      const batch = new GatewayBatch(REPORT_RULES, [{ deviceId: "d1", ...sent }]);
      const named = batch.receipt().rejected.map(({ field }) => field);
      const taken = Object.entries(sent).filter(([field]) => !named.includes(field));
      expect(batch.items.get(0)).toEqual({ deviceId: "d1", ...Object.fromEntries(taken) });
    }),
    { seed: 5, numRuns: 500 },
  );
});
