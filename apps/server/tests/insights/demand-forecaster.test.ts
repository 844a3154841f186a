import { HOUR_MS } from "@kerbhound/domain/durations";
import fc from "fast-check";
import { expect, test } from "vitest";

import { DemandForecaster } from "../../src/modules/analysis/demand/demand-forecaster.ts";
import { wallClockHour } from "../../src/modules/analysis/demand/week-tally.ts";

const hourOf = (wallClock) => Date.parse(`${wallClock}Z`) / HOUR_MS;
const FRIDAY_8 = hourOf("2027-01-08T08:00");

/** Learns four weeks of each cell's `startsAt(date, hoursAgo)`, and forecasts the current hour. */
function forecastAt(currentHour, cells) {
  const forecaster = new DemandForecaster(currentHour);
  for (const [cell, startsAt] of Object.entries(cells)) {
    for (let hour = (Math.floor(currentHour / 24) - 28) * 24; hour < currentHour + 3; hour++) {
      const starts = startsAt(new Date(hour * HOUR_MS), currentHour - hour);
      forecaster.learn(hour, cell, starts, starts);
    }
  }
  return Object.fromEntries(
    [...forecaster.forecast([currentHour])].map(([cell, [starts]]) => [cell, starts]),
  );
}

test("steady demand is forecast as it is, at any hour of the week", () => {
  const rate = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(fc.nat(167), rate, rate, (later, a, b) => {
      const forecast = forecastAt(FRIDAY_8 + later, { a: () => a, b: () => b });
      expect(forecast).toEqual({ a: expect.closeTo(a), b: expect.closeTo(b) });
    }),
    { seed: 5, numRuns: 40 },
  );
});

test("the weekday rush is not expected on a Saturday", () => {
  const station = (date) => (date.getUTCHours() === 8 && date.getUTCDay() % 6 > 0 ? 40 : 2);
  expect(forecastAt(FRIDAY_8, { station }).station).toBeGreaterThan(38);
  expect(forecastAt(FRIDAY_8 + 24, { station }).station).toBeLessThan(6);
});

test("a wet morning lowers the forecast", () => {
  const { park } = forecastAt(FRIDAY_8, { park: (_, ago) => (ago <= 6 ? 2 : 20) });
  expect(park).toBeGreaterThan(2);
  expect(park).toBeLessThan(10);
});

test("days with no records at all do not lower it", () => {
  const park = (date) => (date.getUTCDate() >= 4 && date.getUTCDate() <= 8 ? 0 : 20);
  expect(forecastAt(FRIDAY_8, { park }).park).toBeCloseTo(20);
});

test("the hours being forecast are never looked at", () => {
  expect(forecastAt(FRIDAY_8, { park: (_, ago) => (ago <= 0 ? 900 : 20) }).park).toBeCloseTo(20);
});

test("a cell that took off in the last days is forecast nearer its new rate", () => {
  const { fair } = forecastAt(FRIDAY_8, {
    town: () => 200,
    fair: (_, ago) => (ago <= 120 ? 20 : 2),
  });
  expect(fair).toBeGreaterThan(11);
  expect(fair).toBeLessThan(20);
});

test.each([
  ["America/Chicago", "2027-03-13T14:30Z", "2027-03-13T08:00"],
  ["America/Chicago", "2027-03-14T13:30Z", "2027-03-14T08:00"],
  ["Asia/Tokyo", "2027-03-13T23:00Z", "2027-03-14T08:00"],
])("hours follow the wall clock in %s at %s", (timezone, moment, wallClock) => {
  expect(wallClockHour(Date.parse(moment), timezone)).toBe(hourOf(wallClock));
});
