import type { DeviceReport } from "@kerbhound/domain/gateway";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { READINGS, type Reading } from "./readings.ts";

export interface DatedReport {
  atMs: number;
  report: DeviceReport;
}

export interface SkippedDevice {
  deviceId: string;
  /** Null for a device that no vehicle has. */
  fittedAt: string | null;
}

const INPUTS = [
  { name: "device_id", type: "text" },
  { name: "last_ms", type: "int8" },
  // This and each reading's time are counted back from last_ms, so they are mostly 0.
  { name: "first_seen_at", type: "int8" },
  ...READINGS.flatMap(({ time, columns }) => [{ name: time, type: "int8" }, ...columns]),
];

function reportedAt(time: string): string {
  return `to_timestamp((r.last_ms - r.${time})::float8 / 1000)`;
}

function keepNewer({ time, columns }: Reading): string[] {
  const isNewer = `${reportedAt(time)} >= coalesce(t.${time}, '-infinity')`;
  return [
    ...columns.map(
      ({ name }) => `${name} = CASE WHEN ${isNewer} THEN r.${name} ELSE t.${name} END`,
    ),
    `${time} = greatest(t.${time}, ${reportedAt(time)})`,
  ];
}

const STORE = `
  WITH r AS MATERIALIZED (
    SELECT r.*, v.id, v.device_fitted_at,
      v.id IS NULL OR (v.device_fitted_at > ${reportedAt("first_seen_at")}) IS TRUE AS skipped
    FROM unnest(${INPUTS.map(({ type }, at) => `$${at + 3}::${type}[]`).join(", ")})
      AS r(${INPUTS.map(({ name }) => name).join(", ")})
    LEFT JOIN vehicles v ON v.fleet_id = $1 AND v.device_id = r.device_id
  ), stored AS (
    UPDATE vehicle_telemetry t SET stamp = $2,
      first_seen_at = least(t.first_seen_at, ${reportedAt("first_seen_at")}),
      last_seen_at = greatest(t.last_seen_at, to_timestamp(r.last_ms::float8 / 1000)),
      ${READINGS.flatMap(keepNewer).join(", ")}
    FROM r WHERE t.fleet_id = $1 AND t.vehicle_id = r.id AND NOT r.skipped
  )
  SELECT device_id AS "deviceId", device_fitted_at AS "fittedAt" FROM r WHERE skipped`;

@Injectable()
export class ReportsRepository {
  constructor(private readonly postgres: Postgres) {}

  /**
   * Stores the newest value of each reading, in one UPDATE. Each run is one device's reports,
   * oldest first. A run is skipped whole if its device is unknown, or was fitted after it began.
   */
  store(fleetId: string, stamp: number, runs: DatedReport[][]): Promise<SkippedDevice[]> {
    const lastMs = runs.map((run) => run.at(-1)!.atMs);
    const age = (dated: DatedReport | undefined, row: number): number | undefined =>
      dated && lastMs[row]! - dated.atMs;
    const readings = READINGS.flatMap(({ columns }) => {
      const { field } = columns[0];
      const newest = runs.map((run) => run.findLast(({ report }) => report[field] != null));
      return [
        newest.map(age),
        ...columns.map(({ field }) => newest.map((one) => one?.report[field])),
      ];
    });
    return this.postgres.rows<SkippedDevice>(STORE, [
      fleetId,
      stamp,
      runs.map((run) => run[0]!.report.deviceId),
      lastMs,
      runs.map((run, row) => age(run[0], row)),
      ...readings,
    ]);
  }
}
