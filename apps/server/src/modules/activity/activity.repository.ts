import type { VehicleActivity, VehicleChange } from "@kerbhound/domain/vehicle-detail";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { OPEN_JOB_IDS } from "../commands/commands.repository.ts";
import { resultOf, type CommandOutcome } from "../commands/job-result.ts";

export interface Author {
  fleetId: string;
  /** Null for the system or an admin command. */
  operatorId: string | null;
  jobId?: string;
}

export type ActivityEntry = VehicleChange & {
  vehicleId: string;
  refusal?: string | undefined;
  /** Set when an edit changed the vehicle. */
  version?: number | undefined;
  leftSpotId?: string | null;
};

export type ReversibleEdit = Extract<VehicleChange, { kind: "mode" | "tags" }> & {
  vehicleId: string;
  version: number;
  /** Someone has since set the same field, if only to the value that it had. */
  setAgain: boolean;
  /** The spot that the edit took it out of, unless it has been ridden since. */
  leftSpotId: string | null;
};

type ActivityRow = VehicleChange &
  Pick<VehicleActivity, "id" | "at" | "operatorName" | "jobId"> & {
    refusal: string | null;
    open: boolean;
    command: CommandOutcome | null;
  };

@Injectable()
export class ActivityRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Call in the transaction that makes the change. */
  async append({ fleetId, operatorId, jobId }: Author, entries: ActivityEntry[]): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO vehicle_activity (fleet_id, operator_id, job_id,
         vehicle_id, kind, before, after, refusal, version, left_spot_id)
       SELECT $1, $2, $3, e.* FROM json_to_recordset($4) AS e("vehicleId" uuid, kind text,
         before jsonb, after jsonb, refusal text, version int, "leftSpotId" uuid)`,
      [fleetId, operatorId, jobId, JSON.stringify(entries)],
    );
  }

  async latest(
    fleetId: string,
    vehicleId: string,
    limit: number,
    kind?: VehicleChange["kind"],
  ): Promise<VehicleActivity[]> {
    const rows = await this.postgres.rows<ActivityRow>(
      `SELECT a.id::text, a.at, a.job_id AS "jobId", a.kind, a.before, a.after, a.refusal,
         a.job_id IN (${OPEN_JOB_IDS}) AS open,
         (SELECT display_name FROM operators WHERE fleet_id = $1 AND id = a.operator_id)
           AS "operatorName",
         (SELECT json_build_object('failure', failure, 'settledAt', settled_at)
          FROM command_outcomes
          WHERE fleet_id = $1 AND job_id = a.job_id AND vehicle_id = $2) AS command
       FROM vehicle_activity a
       WHERE a.fleet_id = $1 AND a.vehicle_id = $2 AND ($4::text IS NULL OR a.kind = $4)
       ORDER BY a.id DESC LIMIT $3`,
      [fleetId, vehicleId, limit, kind],
    );
    return rows.map(({ refusal, open, command, ...entry }) => {
      const work = { isCommand: entry.kind === "command", startedAt: entry.at, open };
      const { outcome, reason, settledMs } = resultOf(work, refusal, command);
      const settledAt = settledMs === null ? null : new Date(settledMs).toISOString();
      return { ...entry, outcome, reason, settledAt };
    });
  }

  /** What a tags or mode job really changed. */
  editsOf(fleetId: string, jobId: string): Promise<ReversibleEdit[]> {
    return this.postgres.rows<ReversibleEdit>(
      `SELECT vehicle_id AS "vehicleId", kind, before, after, version,
         (SELECT count(*) > 0 FROM vehicle_activity later
          WHERE later.fleet_id = $1 AND later.vehicle_id = a.vehicle_id AND later.id > a.id
            AND later.kind = a.kind AND later.refusal IS NULL) AS "setAgain",
         CASE WHEN left_spot_id IS NOT NULL AND NOT EXISTS (
           SELECT FROM trips WHERE fleet_id = $1 AND vehicle_id = a.vehicle_id AND started_at > a.at
         ) THEN left_spot_id END AS "leftSpotId"
       FROM vehicle_activity a
       WHERE fleet_id = $1 AND job_id = $2 AND version IS NOT NULL ORDER BY id`,
      [fleetId, jobId],
    );
  }
}
