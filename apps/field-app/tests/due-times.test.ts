import { TZDate } from "@date-fns/tz";
import { expect, test } from "vitest";

import { QUICK_DUE_TIMES, weeksOfMonth } from "../lib/tasks/due-times";

test.each([
  ["In 1 h", "2027-01-08T08:02:10Z", "America/Chicago", "2027-01-08T09:05:00Z"],
  ["By 07:00", "2027-01-08T08:00:00Z", "America/Chicago", "2027-01-08T13:00:00Z"],
  ["By 07:00", "2027-01-08T08:00:00Z", "Asia/Kolkata", "2027-01-09T01:30:00Z"],
  // The clocks go forward that night.
  ["By 07:00", "2027-03-14T04:00:00Z", "America/Chicago", "2027-03-14T12:00:00Z"],
])("%s, chosen at %s in %s, is %s", (label, now, timezone, due) => {
  const { after } = QUICK_DUE_TIMES.find((choice) => choice.label === label);
  expect(after(Date.parse(now), timezone)).toBe(Date.parse(due));
});

test("the calendar shows the fleet's month, in weeks from Monday", () => {
  const stillMay = new TZDate(Date.parse("2027-06-01T03:00:00Z"), "America/Chicago");
  const weeks = weeksOfMonth(stillMay).map((days) => days.map((day) => day?.getDate() ?? 0));
  expect(weeks[0]).toEqual([0, 0, 0, 0, 0, 1, 2]);
  expect(weeks[5]).toEqual([31, 0, 0, 0, 0, 0, 0]);
});
