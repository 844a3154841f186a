import { expect, test } from "vitest";

import {
  detectDamage,
  rowToWatch,
  SIDE_BY_SIDE_M,
} from "../../src/modules/analysis/detectors/damage.detector.ts";
import { PointGrid } from "../../src/modules/analysis/point-grid.ts";
import { complaint, FLEET, hoursAgo, place, trip, vehicle, vehicles } from "./street-scene.ts";

const givenUp = (hours) => trip(hours, 3, 0.05);
const ridden = (hours) => trip(hours, 12, 2.4);
const failedUnlocks = (...hours) => hours.map((ago) => complaint("unlock_failed", ago));
const judge = (trips, complaints = [], one = vehicle()) =>
  detectDamage(one, { record: { trips, complaints } }, FLEET);

test("riders giving up in a row raise suspicion, and more of them raise it higher", () => {
  const twice = judge([givenUp(1), givenUp(2), ridden(3), givenUp(4)]);
  expect(twice).toMatchObject({
    title: "Riders keep giving up on V-0042",
    message: "Its last 2 trips each ended within 3 min and 50 m.",
  });
  expect(judge([1, 2, 3, 4].map(givenUp)).score).toBeGreaterThan(twice.score);
});

test.each([
  ["one rider giving up", [givenUp(1), ridden(2), givenUp(3)]],
  ["a proper ride since", [ridden(1), givenUp(2), givenUp(3)]],
  ["quick hops down the street", [trip(1, 2, 0.4), trip(2, 2, null, place(300))]],
  ["long rides that came back", [trip(1, 40, null), trip(2, 25, 0)]],
  ["trips of unknown length", [1, 2].map((ago) => trip(ago, 1, null, { lat: null, lng: null }))],
])("%s is no sign of damage", (_, trips) => {
  expect(judge(trips)).toBeUndefined();
});

test("with no distance sent, a trip is judged by where it ended", () => {
  expect(judge([trip(1, 1, null, place(20)), trip(2, 1, null)])?.kind).toBe("damage_suspected");
});

test("it takes three failed unlocks, or one report", () => {
  expect(judge([], failedUnlocks(1, 2))).toBeUndefined();
  expect(judge([], failedUnlocks(1, 2, 3))).toMatchObject({
    title: "V-0042 will not unlock",
    message: "Unlocking failed 3 times, last on Fri 8 Jan, 04:10.",
  });
  expect(judge([ridden(2.1)], [complaint("damage_report", 2)])).toMatchObject({
    title: "Damage reported on V-0042",
    message: "A rider reported damage on Fri 8 Jan, 03:10.",
  });
});

test("a later ride, or a return to live mode, answers all that came before", () => {
  const complaints = [complaint("damage_report", 2), ...failedUnlocks(3, 4, 5)];
  expect(judge([ridden(1)], complaints)).toBeUndefined();
  const repaired = vehicle({ wentLiveMs: hoursAgo(1) });
  expect(judge([givenUp(2), givenUp(3)], complaints, repaired)).toBeUndefined();
});

test("being passed over is weighed against the number of neighbours", () => {
  const standing = vehicle({ unriddenSinceMs: hoursAgo(30) });
  expect(detectDamage(standing, { trade: { rides: 48, rowSize: 3 } }, FLEET)).toMatchObject({
    title: "Riders pass over V-0042",
    message: "Unridden since Wed 6 Jan, 23:10, while 48 trips started within 50 m of it.",
  });
  expect(detectDamage(standing, { trade: { rides: 48, rowSize: 12 } }, FLEET)).toBeUndefined();
});

test("only a rideable vehicle that has stood a day, and not in a crowd, can be passed over", () => {
  const rowOf = (count, overrides = {}) => {
    const row = vehicles(count, { unriddenSinceMs: hoursAgo(25), ...overrides });
    return rowToWatch(row[0], new PointGrid(row, SIDE_BY_SIDE_M), FLEET);
  };
  expect(rowOf(4)).toBe(4);
  expect(rowOf(31)).toBeUndefined();
  expect(rowOf(4, { batteryPct: 5 })).toBeUndefined();
  expect(rowOf(4, { unriddenSinceMs: hoursAgo(23) })).toBeUndefined();
});
