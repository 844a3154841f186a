import { expect, test } from "vitest";

import { detectMisparked } from "../../src/modules/analysis/detectors/misparked.detector.ts";
import { complaint, FLEET, hoursAgo, place, trip, vehicle, vehicles } from "./street-scene.ts";

const report = (hours) => complaint("parking_report", hours);

function detect(overrides, { stray = false, trips = [], complaints = [], beside = [] } = {}) {
  const one = vehicle(overrides);
  const evidence = {
    records: new Map([[one.id, { trips, complaints }]]),
    strays: new Set(stray ? [one] : []),
  };
  return [...detectMisparked([one, ...beside], evidence, FLEET)].map(({ title, message }) => [
    title,
    message,
  ]);
}

test("each cause is named", () => {
  expect(detect({ tippedOver: true })).toEqual([
    ["V-0042 tipped over", "It is lying on the ground, says the tilt sensor."],
  ]);
  expect(detect({}, { complaints: [report(1)] })).toEqual([
    ["V-0042 badly parked", "A rider reported bad parking on Fri 8 Jan, 04:10."],
  ]);
  expect(detect({}, { stray: true })).toEqual([
    ["V-0042 left far from riders", "It is over 500 m from anywhere that trips start."],
  ]);
});

test("a row that fell together is one finding", () => {
  const beside = vehicles(3, { tippedOver: true });
  expect(detect({}, { complaints: [report(1), report(2)], beside })).toEqual([
    [
      "4 vehicles badly parked",
      "3 are lying on the ground, says the tilt sensor. " +
        "Riders reported bad parking 2 times, last on Fri 8 Jan, 04:10.",
    ],
  ]);
});

test.each([
  ["was ridden away", {}, { complaints: [report(2)], trips: [trip(1, 10, 2)] }],
  ["was carried elsewhere", place(100), { complaints: [report(2)] }],
  ["was put live again", { wentLiveMs: hoursAgo(1) }, { complaints: [report(2)] }],
  ["was reported days ago", {}, { complaints: [report(49)] }],
  ["leans over during a trip", { inTrip: true, tippedOver: true }, {}],
  ["was released into a new spot", { inSpot: true }, { stray: true }],
])("a vehicle that %s is not misparked", (_, overrides, evidence) => {
  expect(detect(overrides, evidence)).toEqual([]);
});
