import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";

/** A local time, read as if it were UTC, so that arithmetic on it follows the wall clock. */
export function wallClockMs(text = "") {
  return Date.parse(`${text.replace(" ", "T")}Z`);
}

function numberOrNull(text = "") {
  return text === "" || Number.isNaN(Number(text)) ? null : Number(text);
}

/** The trips of a gzipped CSV file in order of their start. Rows without a start time are left out. */
export function readTrips(file: string, neededColumns: string[]) {
  // npm runs scripts from the repository's root, wherever the command was typed.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? ".", file));
  const rows: Record<string, string>[] = parse(gunzipSync(bytes), {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    columns: (header) => {
      const missing = neededColumns.filter((column) => !header.includes(column));
      if (missing.length > 0) throw new Error(`it has no column ${missing.join(", ")}`);
      return header;
    },
  });
  return rows
    .map((row) => ({
      vehicleId: row.vehicle_id,
      startedMs: wallClockMs(row.start_local),
      endedMs: wallClockMs(row.end_local),
      distanceKm: numberOrNull(row.distance_km),
      from: { lat: numberOrNull(row.start_lat), lng: numberOrNull(row.start_lng) },
      to: { lat: numberOrNull(row.end_lat), lng: numberOrNull(row.end_lng) },
    }))
    .filter(({ startedMs }) => !Number.isNaN(startedMs))
    .sort((a, b) => a.startedMs - b.startedMs);
}
