import type { FeedPlace } from "@kerbhound/domain/feed-cursor";
import type { Position } from "@kerbhound/domain/geo";
import type { NewTask, Task, TaskFields } from "@kerbhound/domain/task";
import type { SearchableVehicle } from "@kerbhound/domain/task-search";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { EPOCH } from "../feed/feed.repository.ts";

/** A task, and the version that a change will give it. */
export type TaskRevision = Pick<Task, "fleetId" | "id" | "version">;

type StampedVehicle = SearchableVehicle & { stamp: number };

function fieldValues(task: TaskFields): unknown[] {
  const { type, vehicleIds, assigneeId, priority, dueAt, notes } = task;
  return [type, vehicleIds, assigneeId, priority, dueAt && new Date(dueAt), notes];
}

@Injectable()
export class TasksRepository {
  constructor(private readonly postgres: Postgres) {}

  /** No other task of the fleet changes until the caller's transaction ends. */
  async takeVersion(fleetId: string): Promise<number> {
    const { version } = await this.postgres.one<{ version: number }>(
      `INSERT INTO task_counters AS c VALUES ($1, 1)
       ON CONFLICT (fleet_id) DO UPDATE SET version = c.version + 1 RETURNING version`,
      [fleetId],
    );
    return version;
  }

  feedPlace(fleetId: string): Promise<FeedPlace> {
    return this.postgres.one<FeedPlace>(
      `SELECT ${EPOCH} AS epoch, coalesce(version, 0) AS stamp
       FROM fleet_counters c LEFT JOIN task_counters USING (fleet_id) WHERE fleet_id = $1`,
      [fleetId],
    );
  }

  searchableVehicles(fleetId: string, afterStamp: number): Promise<StampedVehicle[]> {
    return this.postgres.rows<StampedVehicle>(
      `SELECT id, key, code, device_id AS "deviceId", stamp FROM vehicles
       WHERE fleet_id = $1 AND stamp > $2`,
      [fleetId, afterStamp],
    );
  }

  async add(
    { fleetId, id, version }: TaskRevision,
    task: NewTask,
    createdBy: string,
    place: Position | null,
  ): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO tasks (fleet_id, id, version, created_by, insight_id, lat, lng,
         type, vehicle_ids, assignee_id, priority, due_at, notes)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
      [
        fleetId,
        id,
        version,
        createdBy,
        task.insightId,
        place?.lat,
        place?.lng,
        ...fieldValues(task),
      ],
    );
  }

  /** A task handed to someone else is open again, since they have not started it. */
  edit(revision: TaskRevision, fields: TaskFields): Promise<void> {
    return this.update(
      revision,
      `(type, vehicle_ids, assignee_id, priority, due_at, notes) = ($4, $5, $6, $7, $8, $9),
       status = CASE WHEN assignee_id = $6 THEN status ELSE 'open' END,
       started_at = CASE WHEN assignee_id = $6 THEN started_at END`,
      fieldValues(fields),
    );
  }

  start(revision: TaskRevision, operatorId: string): Promise<void> {
    return this.update(
      revision,
      "status = 'in_progress', started_at = now(), assignee_id = coalesce(assignee_id, $4)",
      [operatorId],
    );
  }

  end(
    revision: TaskRevision,
    status: "done" | "cancelled",
    operatorId: string,
    notes?: string,
  ): Promise<void> {
    return this.update(
      revision,
      `status = $4, ended_at = now(), ended_by = $5, completion_notes = $6,
       (lat, lng) = (SELECT coalesce(tasks.lat, v.lat), coalesce(tasks.lng, v.lng)
         FROM vehicle_telemetry v WHERE v.fleet_id = $1 AND vehicle_id = vehicle_ids[1])`,
      [status, operatorId, notes],
    );
  }

  async addPhoto({ fleetId, id }: TaskRevision, jpeg: Buffer): Promise<void> {
    await this.postgres.rows("INSERT INTO task_photos VALUES ($1, $2, $3)", [fleetId, id, jpeg]);
  }

  async photo(fleetId: string, id: string): Promise<Buffer | undefined> {
    const row = await this.postgres.first<{ jpeg: Buffer }>(
      "SELECT jpeg FROM task_photos WHERE fleet_id = $1 AND task_id = $2",
      [fleetId, id],
    );
    return row?.jpeg;
  }

  private async update(
    { fleetId, id, version }: TaskRevision,
    assignments: string,
    values: unknown[],
  ): Promise<void> {
    await this.postgres.rows(
      `UPDATE tasks SET version = $3, ${assignments} WHERE fleet_id = $1 AND id = $2`,
      [fleetId, id, version, ...values],
    );
  }
}
