import { expect, test } from "vitest";

import { detectIdle } from "../../src/modules/analysis/detectors/idle.detector.ts";
import { FLEET, hoursAgo, place, vehicle } from "./street-scene.ts";

const idleFor = (hours, more = {}) => vehicle({ unriddenSinceMs: hoursAgo(hours), ...more });
const detect = (vehicles, fleet = FLEET) => [...detectIdle(vehicles, fleet)];

test("a vehicle is idle from the fleet's limit on, told in the fleet's time", () => {
  expect(detect([idleFor(47.9)])).toEqual([]);
  expect(detect([idleFor(48)])).toMatchObject([
    {
      title: "V-0042 idle for 2 days",
      message: "No trip since Wed 6 Jan, 05:10. The fleet's limit is 48 hours.",
    },
  ]);
  const [sooner] = detect([idleFor(30)], { ...FLEET, idleAfterHours: 24 });
  expect(sooner.title).toBe("V-0042 idle for 30 hours");
});

test.each(["offline", "in_trip", "reserved", "alarm"])("one that is %s is not idle", (state) => {
  expect(detect([idleFor(100, { state })])).toEqual([]);
});

test("neighbours are one finding, which outranks a lone vehicle", () => {
  const found = detect([idleFor(75), idleFor(120, place(150)), idleFor(120, place(900))]);
  expect(found.sort((a, b) => b.score - a.score)).toMatchObject([
    {
      title: "2 vehicles idle for 3 days or more",
      message: "All within 200 m of one stop. The longest has had no trip since Sun 3 Jan, 05:10.",
    },
    { title: "V-0042 idle for 5 days" },
  ]);
});
