import { HOUR_MS } from "@kerbhound/domain/durations";
import { expect, test } from "vitest";

import { scoreForecast } from "../../../../tests/backtest/score-forecast.ts";
import { place } from "./street-scene.ts";

test("a surprise in the last block costs every method the same, over all cells of the window", () => {
  const startMs = Date.parse("2027-01-04T00:00Z");
  const trip = (hour, from = place()) => ({ startedMs: startMs + hour * HOUR_MS, from });
  const hours = 8 * 7 * 24;
  const steady = Array.from({ length: hours }, (_, hour) => trip(hour));
  const surprise = Array(30).fill(trip(hours - 3, place(3000)));
  const outside = [trip(-1, place(6000)), trip(hours, place(9000))];

  const error = expect.closeTo(30 / Math.sqrt(2 * 14 * 8), 3);
  expect(scoreForecast([...steady, ...surprise, ...outside], startMs)).toEqual({
    rmse: error,
    lastWeekRmse: error,
    meanRmse: error,
  });
});
