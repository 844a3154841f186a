import type { DeviceReport } from "@kerbhound/domain/gateway";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";
import { READINGS } from "./readings.ts";

export interface DatedReport {
  atMs: number;
  report: DeviceReport;
}

export interface SkippedDevice {
  deviceId: string;
  /** Null for a device that no vehicle has. */
  fittedAt: string | null;
}

interface InputColumn {
  name: string;
  type: string;
  cells: unknown[];
}

/** Numbers and booleans read the same in JSON, which is written far faster than pg quotes them. */
function asParameter({ type, cells }: InputColumn): unknown {
  return type === "text" ? cells : `{${JSON.stringify(cells).slice(1, -1)}}`;
}

function asTime(msColumn: string): string {
  return `to_timestamp(r.${msColumn}::float8 / 1000)`;
}

/** A row a device, with the newest of each reading. A column with nothing to say is left out. */
function tabulate(runs: DatedReport[][]): { inputs: InputColumn[]; assignments: string[] } {
  const lastMs = runs.map((run) => run.at(-1)!.atMs);
  const inputs: InputColumn[] = [
    { name: "device_id", type: "text", cells: runs.map((run) => run[0]!.report.deviceId) },
    { name: "first_ms", type: "int8", cells: runs.map((run) => run[0]!.atMs) },
    { name: "last_ms", type: "int8", cells: lastMs },
  ];
  const assignments = [
    `first_seen_at = least(t.first_seen_at, ${asTime("first_ms")})`,
    `last_seen_at = greatest(t.last_seen_at, ${asTime("last_ms")})`,
  ];

  for (const { time, columns } of READINGS) {
    const [lead] = columns;
    const newest = runs.map((run) => run.findLast(({ report }) => report[lead.field] != null));
    if (!newest.some(Boolean)) continue;
    const hasOwnTimes = newest.some((one, row) => one && one.atMs !== lastMs[row]);
    if (hasOwnTimes)
      inputs.push({ name: time, type: "int8", cells: newest.map((one) => one?.atMs) });

    const readAt = asTime(hasOwnTimes ? time : "last_ms");
    const isNews = `r.${lead.name} IS NOT NULL AND (${readAt} < t.${time}) IS NOT TRUE`;
    const assign = (name: string, value: string): number =>
      assignments.push(`${name} = CASE WHEN ${isNews} THEN ${value} ELSE t.${name} END`);
    assign(time, readAt);
    for (const { field, name, type } of columns) {
      inputs.push({ name, type, cells: newest.map((one) => one?.report[field]) });
      assign(name, `r.${name}`);
    }
  }
  return { inputs, assignments };
}

@Injectable()
export class ReportsRepository {
  constructor(private readonly postgres: Postgres) {}

  /**
   * Stores the newest value of each reading, in one UPDATE. Each run is one device's reports,
   * oldest first. A run is skipped whole if its device is unknown, or was fitted after it began.
   */
  store(fleetId: string, stamp: number, runs: DatedReport[][]): Promise<SkippedDevice[]> {
    const { inputs, assignments } = tabulate(runs);
    const arrays = inputs.map(({ type }, at) => unplanned(at + 3, `${type}[]`));
    return this.postgres.rows<SkippedDevice>(
      `WITH stored AS (
         UPDATE vehicle_telemetry t SET stamp = $2, ${assignments.join()}
         FROM unnest(${arrays.join()}) AS r(${inputs.map(({ name }) => name).join()})
         WHERE t.fleet_id = ${unplanned(1, "uuid")} AND t.device_id = r.device_id
           AND (${asTime("first_ms")} < t.device_fitted_at) IS NOT TRUE
         RETURNING r.device_id
       )
       SELECT skipped.id AS "deviceId", (
         SELECT device_fitted_at FROM vehicle_telemetry WHERE fleet_id = $1 AND device_id = skipped.id
       ) AS "fittedAt"
       FROM (SELECT unnest($3::text[]) EXCEPT SELECT device_id FROM stored) AS skipped(id)
       WHERE (SELECT count(*) FROM stored) < cardinality($3::text[])`,
      [fleetId, stamp, ...inputs.map(asParameter)],
    );
  }
}
