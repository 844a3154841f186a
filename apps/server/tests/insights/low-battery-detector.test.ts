import { expect, test } from "vitest";

import { detectLowBattery } from "../../src/modules/analysis/detectors/low-battery.detector.ts";
import { FLEET, place, vehicle, vehicles } from "./street-scene.ts";

const besideTwoFlat = (...others) => [
  ...detectLowBattery([...vehicles(2, { batteryPct: 19 }), ...others], FLEET),
];

test("three low vehicles within 200 m are a cluster, also when one has gone silent", () => {
  expect(besideTwoFlat(vehicle({ batteryPct: 0, state: "offline", ...place(195) }))).toMatchObject([
    {
      title: "3 flat vehicles within 200 m",
      message: "All under 20%, lowest 0%. 1 is offline. One stop collects them.",
    },
  ]);
});

test.each([
  ["is at the threshold", { batteryPct: 20 }],
  ["never reported its battery", { batteryPct: null }],
  ["is being ridden past", { batteryPct: 5, inTrip: true }],
  ["is beyond a walk", { batteryPct: 5, ...place(205) }],
])("a third that %s makes no cluster", (_, third) => {
  expect(besideTwoFlat(vehicle(third))).toEqual([]);
});

test("a cluster too large for one job says which part it is", () => {
  const messages = besideTwoFlat(...vehicles(300, { batteryPct: 7 })).map(({ message }) => message);
  expect(messages).toEqual([
    "All under 20%, lowest 7%. One stop collects them. Group 1 of 2 at this place.",
    "All under 20%, lowest 7%. One stop collects them. Group 2 of 2 at this place.",
  ]);
});
