import { Injectable } from "@nestjs/common";

import { binaryArray } from "../../common/database/binary-array.ts";
import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";
import { NEXT_STAMP } from "../../common/fleet-writes/fleet-counter.repository.ts";
import { READINGS } from "./readings.ts";
import type { ReportTable } from "./report-table.ts";

export interface SkippedDevice {
  deviceId: string;
  /** Null for a device that no vehicle has. */
  fittedAt: string | null;
}

/** The columns of the table that is sent, which has a row for each device. */
const SENT_COLUMNS = [
  { name: "device_id", type: "text" } as const,
  ...["first_at", "last_at", ...READINGS.map(({ time }) => time)].map(
    (name) => ({ name, type: "timestamptz" }) as const,
  ),
  ...READINGS.flatMap(({ columns }) => columns),
];

const SENT_ROWS = SENT_COLUMNS.map(
  ({ name, type }, at) => `unnest(${unplanned(at + 2, `${type}[]`)}) AS ${name}`,
);

const KEEP_NEWEST_READINGS = READINGS.flatMap(({ time, columns }) => {
  const readAt = `coalesce(r.${time}, r.last_at)`;
  const isOld = `r.${columns[0].name} IS NULL OR ${readAt} < t.${time}`;
  const assign = (name: string, value: string): string =>
    `${name} = CASE WHEN ${isOld} THEN t.${name} ELSE ${value} END`;
  return [assign(time, readAt), ...columns.map(({ name }) => assign(name, `r.${name}`))];
});

const STORE_REPORTS = {
  name: "store-reports",
  text: `
    WITH counter AS (${NEXT_STAMP.text}), stored AS (
      UPDATE vehicle_telemetry t SET stamp = (SELECT stamp FROM counter),
        ${KEEP_NEWEST_READINGS.join()},
        first_seen_at = least(t.first_seen_at, r.first_at),
        last_seen_at = greatest(t.last_seen_at, r.last_at)
      FROM (SELECT ${SENT_ROWS.join()}) r
      WHERE t.fleet_id = ${unplanned(1, "uuid")} AND t.device_id = r.device_id
        AND (r.first_at < t.device_fitted_at) IS NOT TRUE
      RETURNING r.device_id
    )
    SELECT skipped.id AS "deviceId", (
      SELECT device_fitted_at FROM vehicle_telemetry
      WHERE fleet_id = ${unplanned(1, "uuid")} AND device_id = skipped.id
    ) AS "fittedAt"
    FROM (SELECT unnest(${unplanned(2, "text[]")}) EXCEPT SELECT device_id FROM stored) AS skipped(id)
    WHERE (SELECT count(*) FROM stored) < cardinality($2::text[])`,
};

@Injectable()
export class ReportsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** One UPDATE. A row is skipped if its device is unknown, or was fitted after its first report. */
  store(fleetId: string, reports: ReportTable): Promise<SkippedDevice[]> {
    const table = reports.columns();
    // Beside longer arrays, a short one unnests to nulls.
    const arrays = SENT_COLUMNS.map(({ name, type }) => {
      const cells = table[name] ?? [];
      return type === "text" ? cells : binaryArray(type, cells);
    });
    return this.postgres.rows<SkippedDevice>(STORE_REPORTS, [fleetId, ...arrays]);
  }
}
