import { EARTH_RADIUS_M, NEAR_ME_M } from "@kerbhound/domain/geo";
import type { Task } from "@kerbhound/domain/task";
import { NOBODY, type TaskFilters } from "@kerbhound/domain/task-filters";
import { taskTitle } from "@kerbhound/domain/task-rules";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

const TASK = `t.id, t.fleet_id AS "fleetId", t.type, to_json(t.vehicle_ids) AS "vehicleIds",
  (SELECT code FROM vehicles WHERE fleet_id = $1 AND id = t.vehicle_ids[1]) AS "firstCode",
  t.assignee_id AS "assigneeId", ${nameOf("assignee_id")} AS "assigneeName",
  t.priority, t.status, t.due_at AS "dueAt", ${placeOf("lat")}, ${placeOf("lng")},
  t.insight_id AS "insightId", t.notes,
  t.created_by AS "createdBy", ${nameOf("created_by")} AS "createdByName",
  t.created_at AS "createdAt", t.started_at AS "startedAt",
  t.ended_at AS "endedAt", ${nameOf("ended_by")} AS "endedByName",
  CASE t.status WHEN 'done' THEN t.ended_at END AS "completedAt",
  CASE t.status WHEN 'done' THEN t.ended_by END AS "completedBy",
  t.completion_notes AS "completionNotes",
  (SELECT '/tasks/' || task_id || '/photo' FROM task_photos
   WHERE fleet_id = $1 AND task_id = t.id) AS "photoUrl",
  t.version`;

function nameOf(column: string): string {
  return `(SELECT display_name FROM operators WHERE fleet_id = $1 AND id = t.${column})`;
}

function placeOf(column: "lat" | "lng"): string {
  return `coalesce(t.${column}, (SELECT ${column} FROM vehicle_telemetry
    WHERE fleet_id = $1 AND vehicle_id = t.vehicle_ids[1] AND t.ended_at IS NULL)) AS ${column}`;
}

const NEAR_RADIANS = NEAR_ME_M / EARTH_RADIUS_M;
// The first two lines only narrow it for the index. They leave longitude open by the date line.
const IS_NEAR = `lat BETWEEN $10 - degrees(${NEAR_RADIANS}) AND $10 + degrees(${NEAR_RADIANS})
  AND (abs($10) > 88 OR abs($11::float8) > 179
    OR lng BETWEEN $11 - degrees(${NEAR_RADIANS}) / cos(radians(abs($10) + 1))
      AND $11 + degrees(${NEAR_RADIANS}) / cos(radians(abs($10) + 1)))
  AND sind((lat - $10) / 2) ^ 2 + cosd(lat) * cosd($10) * sind((lng - $11) / 2) ^ 2
    <= sin(${NEAR_RADIANS} / 2) ^ 2`;

/** Past this many vehicles, hashing them beats looking each up in the index. */
const FEW_VEHICLES = 200;

/** Reads tasks in the shape that the API sends. */
@Injectable()
export class TaskRowsRepository {
  constructor(private readonly postgres: Postgres) {}

  async find(fleetId: string, id: string): Promise<Task | undefined> {
    return (await this.where("id = $2", [fleetId, id]))[0];
  }

  active(fleetId: string, vehicleId?: string): Promise<Task[]> {
    return this.where("ended_at IS NULL AND ($2::uuid IS NULL OR $2 = ANY(vehicle_ids))", [
      fleetId,
      vehicleId,
    ]);
  }

  changedAfter(fleetId: string, version: number): Promise<Task[]> {
    return this.where("version > $2", [fleetId, version]);
  }

  /** The latest first. The history is too long to load, so here the filters are put in SQL. */
  ended(
    fleetId: string,
    most: number,
    { status, type, priority, assigneeId, near, search }: Partial<TaskFilters> = {},
    beforeVersion?: number,
  ): Promise<Task[]> {
    const [statuses, types, priorities, assignees] = [status, type, priority, assigneeId].map(
      (chosen): readonly string[] | undefined => (chosen?.length ? chosen : undefined),
    );
    const vehicleIds = search?.vehicleIds && [...search.vehicleIds];
    const hasVehicle =
      (vehicleIds?.length ?? 0) <= FEW_VEHICLES
        ? "vehicle_ids && $9"
        : "EXISTS (SELECT FROM unnest(vehicle_ids) one WHERE one = ANY($9))";
    return this.where(
      `ended_at IS NOT NULL AND ($2::int8 IS NULL OR version < $2)
       AND ($3::text[] IS NULL OR status = ANY($3))
       AND ($4::text[] IS NULL OR type = ANY($4))
       AND ($5::text[] IS NULL OR priority = ANY($5))
       AND ($6::uuid[] IS NULL OR assignee_id = ANY($6) OR ($7 AND assignee_id IS NULL))
       AND ($8::text[] IS NULL OR type = ANY($8))
       AND ($9::uuid[] IS NULL OR ${hasVehicle})
       AND ($10::float8 IS NULL OR (${IS_NEAR}))
       ORDER BY version DESC LIMIT ${most}`,
      [
        fleetId,
        beforeVersion,
        statuses,
        types,
        priorities,
        assignees?.filter((id) => id !== NOBODY),
        assignees?.includes(NOBODY),
        search?.types.filter((found) => types?.includes(found) ?? true),
        vehicleIds,
        near?.lat,
        near?.lng,
      ],
    );
  }

  private async where(condition: string, values: unknown[]): Promise<Task[]> {
    const rows = await this.postgres.rows<Omit<Task, "title"> & { firstCode: string }>(
      `SELECT ${TASK} FROM tasks t WHERE fleet_id = $1 AND ${condition}`,
      values,
    );
    return rows.map(({ firstCode, ...task }) => ({
      title: taskTitle(task.type, firstCode, task.vehicleIds.length),
      ...task,
    }));
  }
}
