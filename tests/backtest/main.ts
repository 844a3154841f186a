import { z } from "zod";

import { scoreForecast } from "./score-forecast.ts";
import { readTrips, wallClockMs } from "./trips-file.ts";

const [file, start] = process.argv.slice(2);
if (!file || !z.iso.date().safeParse(start).success) {
  console.error("Usage: npm run backtest -- TRIPS.csv.gz START, with START a date as 2019-07-01");
  process.exit(1);
}

try {
  const trips = readTrips(file, ["start_local", "start_lat", "start_lng"]);
  console.log(JSON.stringify(scoreForecast(trips, wallClockMs(`${start}T00:00`))));
} catch (error) {
  console.error(`Cannot score ${file} as a gzipped CSV file of trips: ${error.message}`);
  process.exit(1);
}
