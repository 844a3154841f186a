import { HOUR_MS } from "@kerbhound/domain/durations";
import { isPlaced } from "@kerbhound/domain/geo";

import {
  cellAt,
  LONGEST_ERRAND_MS,
  WINDOW_HOURS,
} from "../../apps/server/src/modules/analysis/demand/demand-cells.ts";
import { DemandForecaster } from "../../apps/server/src/modules/analysis/demand/demand-forecaster.ts";

const WEEK = 7 * 24;
const HOURS = 8 * WEEK;
const FIRST_SCORED = 6 * WEEK;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** For each cell, the number of `[time, place]` stops in each hour of the window. */
function countByCell(stops, startMs: number) {
  const counts = new Map<string, Uint32Array>();
  for (const [atMs, place] of stops) {
    const hour = Math.floor((atMs - startMs) / HOUR_MS);
    if (hour >= HOURS || !isPlaced(place)) continue;
    const cell = cellAt(place);
    if (!counts.has(cell)) counts.set(cell, new Uint32Array(HOURS));
    counts.get(cell)[hour]++;
  }
  return counts;
}

function eachCountBefore(block: number, countsByCell, visit) {
  for (const [cell, counts] of countsByCell) {
    for (let hour = 0; hour < block; hour++) if (counts[hour] > 0) visit(hour, cell, counts[hour]);
  }
}

/** Scores the last two of the eight weeks from `startMs`, each block from the hours before it. */
export function scoreForecast(allTrips, startMs: number) {
  const trips = allTrips.filter(({ startedMs, from }) => startedMs >= startMs && isPlaced(from));
  const errands = trips.filter(
    ({ startedMs, endedMs }) => endedMs >= startedMs && endedMs - startedMs <= LONGEST_ERRAND_MS,
  );
  const startsByCell = countByCell(
    trips.map(({ startedMs, from }) => [startedMs, from]),
    startMs,
  );
  const arrivalsByCell = countByCell(
    errands.map(({ endedMs, to }) => [endedMs, to]),
    startMs,
  );
  if (startsByCell.size === 0) throw new Error("no trip starts in those eight weeks");

  const firstHour = startMs / HOUR_MS;
  const squares = { forecast: 0, lastWeek: 0, mean: 0 };
  let scored = 0;
  for (let block = FIRST_SCORED; block < HOURS; block += WINDOW_HOURS) {
    const forecaster = new DemandForecaster(firstHour + block);
    eachCountBefore(block, startsByCell, (hour, cell, count) =>
      forecaster.learn(firstHour + hour, cell, count, 0),
    );
    eachCountBefore(block, arrivalsByCell, (hour, cell, count) =>
      forecaster.learn(firstHour + hour, cell, 0, count),
    );
    const hours = Array.from({ length: WINDOW_HOURS }, (_, ahead) => firstHour + block + ahead);
    const forecast = new Map(forecaster.forecast(hours));

    for (const [cell, starts] of startsByCell) {
      const weeksAgo = (weeks) =>
        sum(starts.subarray(block - weeks * WEEK).subarray(0, WINDOW_HOURS));
      const earlier = Array.from({ length: Math.floor(block / WEEK) }, (_, at) => weeksAgo(at + 1));
      const actual = weeksAgo(0);
      squares.forecast += (sum(forecast.get(cell) ?? []) - actual) ** 2;
      squares.lastWeek += (earlier[0] - actual) ** 2;
      squares.mean += (sum(earlier) / earlier.length - actual) ** 2;
      scored++;
    }
  }
  const rootMean = (total) => Number(Math.sqrt(total / scored).toFixed(4));
  return {
    rmse: rootMean(squares.forecast),
    lastWeekRmse: rootMean(squares.lastWeek),
    meanRmse: rootMean(squares.mean),
  };
}
