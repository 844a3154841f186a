import type { BulkJob, JobWork } from "@kerbhound/domain/bulk-job";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { PAGE_ROWS, type AfterTime } from "../../common/paging.ts";
import type { Author } from "../activity/activity.repository.ts";
import { OPEN_JOB_IDS } from "../commands/commands.repository.ts";
import type { CommandOutcome } from "../commands/job-result.ts";
import type { EditTally } from "../vehicles/vehicle-edits.service.ts";

export type StoredJob = JobWork &
  Omit<BulkJob, keyof JobWork | "results" | "reasons" | "finishedAt"> & {
    refusals: Record<string, string>;
    /** Vehicles that were answered alike and together share an entry. */
    outcomes: (CommandOutcome & { vehicleIds: string[] })[] | null;
    open: boolean;
  };

interface NewJob extends EditTally {
  work: JobWork;
  vehicleIds: string[];
  undoOf?: string;
}

const SELECT_JOBS = `
  SELECT id, operator_id AS "operatorId", kind, payload, to_json(vehicle_ids) AS "vehicleIds",
    refusals, changed_count AS "changedCount", undo_of AS "undoOf", created_at AS "createdAt",
    kind = 'hardware' AND id IN (${OPEN_JOB_IDS}) AS open,
    (SELECT display_name FROM operators WHERE fleet_id = $1 AND id = j.operator_id)
      AS "operatorName",
    (SELECT id FROM bulk_jobs WHERE fleet_id = $1 AND undo_of = j.id) AS "undoneBy",
    (SELECT json_agg(alike) FROM (
       SELECT failure, settled_at AS "settledAt", json_agg(vehicle_id) AS "vehicleIds"
       FROM command_outcomes WHERE fleet_id = $1 AND job_id = j.id GROUP BY failure, settled_at
     ) alike) AS outcomes
  FROM bulk_jobs j WHERE fleet_id = $1`;

@Injectable()
export class BulkJobsRepository {
  constructor(private readonly postgres: Postgres) {}

  add(author: Required<Author>, job: NewJob): Promise<{ id: string; createdAt: string }> {
    return this.postgres.one(
      `INSERT INTO bulk_jobs
         (fleet_id, id, operator_id, kind, payload, vehicle_ids, refusals, changed_count, undo_of)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id, created_at AS "createdAt"`,
      [
        author.fleetId,
        author.jobId,
        author.operatorId,
        job.work.kind,
        job.work.payload,
        job.vehicleIds,
        Object.fromEntries(job.refusals),
        job.changedCount,
        job.undoOf,
      ],
    );
  }

  find(fleetId: string, id: string): Promise<StoredJob | undefined> {
    return this.postgres.first<StoredJob>(`${SELECT_JOBS} AND id = $2`, [fleetId, id]);
  }

  page(fleetId: string, operatorId: string | undefined, after: AfterTime): Promise<StoredJob[]> {
    return this.postgres.rows<StoredJob>(
      `${SELECT_JOBS} AND ($2::uuid IS NULL OR operator_id = $2)
         AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4::uuid))
       ORDER BY created_at DESC, id DESC LIMIT ${PAGE_ROWS}`,
      [fleetId, operatorId, after?.[0], after?.[1]],
    );
  }
}
