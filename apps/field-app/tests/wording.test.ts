import { expect, test } from "vitest";

import { liveFleet, NOW } from "../../../packages/domain/tests/support/live-fleet.ts";
import { formatDistance, inUnits } from "../lib/format/quantities";
import { formatAge, formatMoment } from "../lib/format/times";
import { forecastJob } from "../lib/jobs/job-forecast";
import { inNameOrder } from "../lib/lists/names";
import { readTagDraft } from "../lib/vehicles/tag-draft";

test.each([
  [7.4, "metric", "7 m"],
  [143, "metric", "140 m"],
  [996, "metric", "1.0 km"],
  [9960, "metric", "10 km"],
  [1_204_000, "metric", "1,204 km"],
  [140, "imperial", "460 ft"],
  [4800, "imperial", "3.0 mi"],
])("%d m in %s units is %s", (metres, units, text) =>
  expect(formatDistance(metres, units)).toBe(text),
);

test.each([
  ["Vehicle not in spot (150 m away)", "Vehicle not in spot (490 ft away)"],
  ["3 flat vehicles within 200 m", "3 flat vehicles within 660 ft"],
  ["ended within 3 min and 50 m.", "ended within 3 min and 160 ft."],
  ["with room is 5 km Road, 3.2 km away.", "with room is 5 km Road, 2.0 mi away."],
])("the server's %j is kept in metric and reworded for miles", (sentence, inMiles) => {
  expect(inUnits(sentence, "metric")).toBe(sentence);
  expect(inUnits(sentence, "imperial")).toBe(inMiles);
});

test.each([
  [-90, "just now"],
  [12, "12 s ago"],
  [179, "2 min ago"],
  [3 * 3600, "3 h ago"],
  [3 * 86_400, "3 days ago"],
])("an age of %i s is %s", (seconds, text) =>
  expect(formatAge(NOW - seconds * 1000, NOW)).toBe(text),
);

test.each([
  ["2027-01-07T23:30:00Z", "Europe/Berlin", "Today 00:30"],
  ["2027-01-08T05:30:00Z", "America/Chicago", "Yesterday 23:30"],
  ["2026-10-24T10:00:00Z", "Europe/Berlin", "Sat 24 Oct 12:00"],
  ["2026-01-08T10:00:00Z", "Europe/Berlin", "8 Jan 2026 11:00"],
])("%s in %s is %s", (at, zone, text) =>
  expect(formatMoment(Date.parse(at), NOW, zone)).toBe(text),
);

test.each([
  [
    "hardware",
    { action: "lock" },
    { "Will be sent": 1, "In trip, will be refused": 2, "Offline, may not answer": 1 },
  ],
  ["hardware", { action: "ring" }, { "Will be sent": 2, "Offline, may not answer": 2 }],
  [
    "mode",
    { mode: "storage" },
    { "Will change": 1, "In trip, will be refused": 2, "Already so": 1 },
  ],
])("the forecast of a %s job %j", (kind, payload, counts) => {
  const { vehicles } = liveFleet([
    { mode: "storage" },
    { inTrip: true },
    { inTrip: true, lastSeenMs: null },
    { lastSeenMs: null },
  ]);
  expect(
    Object.fromEntries(
      forecastJob({ kind, payload }, vehicles).map(({ label, count }) => [label, count]),
    ),
  ).toEqual(counts);
});

test("a tag left in the field is sent with the rest", () => {
  expect(readTagDraft({ add: ["north"], remove: ["event"], typed: " Event " }).change).toEqual({
    add: ["north", "event"],
    remove: [],
  });
  expect(readTagDraft({ add: [], remove: [], typed: "x".repeat(33) })).toEqual({
    problem: "A tag has at most 32 characters",
  });
});

test("names are listed as people count and spell", () => {
  expect(inNameOrder(["zone 10", "zone 2", "école", "zone 2"])).toEqual([
    "école",
    "zone 2",
    "zone 10",
  ]);
});
