import { COMMAND_TIMEOUT_S, type HardwareAction } from "@kerbhound/domain/bulk-job";
import type { ClaimedCommand } from "@kerbhound/domain/gateway";
import { MAX_BATCH_ITEMS } from "@kerbhound/domain/gateway-batch";
import { FAILURE_REASONS, GUARDED_ACTIONS } from "@kerbhound/domain/job-rules";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";

/** Notified with a fleet's id when its commands commit. */
export const COMMANDS_CHANNEL = "kerbhound_commands";

// Not now(), which stands still from before a transaction's wait for the fleet's counter.
const UNEXPIRED = "fleet_id = $1 AND expires_at > statement_timestamp()";
const TIMEOUT = `interval '${COMMAND_TIMEOUT_S} seconds'`;

/** The jobs of fleet $1 whose commands can still be answered. */
export const OPEN_JOB_IDS = `SELECT job_id FROM commands WHERE ${UNEXPIRED}`;

export interface LiveCommand {
  id: string;
  vehicleId: string;
  action: HardwareAction;
  status: "claimed" | "ok" | "failed";
}

/** Writes run under `FleetWriter`, which orders them against trips and one another. */
@Injectable()
export class CommandsRepository {
  constructor(private readonly postgres: Postgres) {}

  async queue(
    fleetId: string,
    job: { id: string; createdAt: string },
    action: HardwareAction,
    vehicles: { id: string; deviceId: string }[],
  ): Promise<void> {
    if (vehicles.length === 0) return;
    const columns = [vehicles.map(({ id }) => id), vehicles.map(({ deviceId }) => deviceId)];
    await this.postgres.rows(
      `WITH queued AS (
         INSERT INTO commands (fleet_id, job_id, expires_at, action, vehicle_id, device_id)
         SELECT $1::uuid, $2, $3::timestamptz + ${TIMEOUT}, $4, * FROM unnest($5::uuid[], $6::text[])
       )
       SELECT pg_notify('${COMMANDS_CHANNEL}', $1::text)`,
      [fleetId, job.id, job.createdAt, action, ...columns],
    );
  }

  async anyWaiting(fleetId: string): Promise<boolean> {
    const sql = `SELECT id FROM commands WHERE ${UNEXPIRED} AND status = 'waiting'
                 ORDER BY expires_at DESC LIMIT 1`;
    return (await this.postgres.first(sql, [fleetId])) !== undefined;
  }

  claim(fleetId: string): Promise<ClaimedCommand[]> {
    return this.postgres.rows<ClaimedCommand>(
      `WITH claimed AS (
         UPDATE commands SET status = 'claimed'
         WHERE ${UNEXPIRED} AND status = 'waiting' AND seq <= (
           SELECT max(seq) FROM (
             SELECT seq FROM commands WHERE ${UNEXPIRED} AND status = 'waiting'
             ORDER BY seq LIMIT ${MAX_BATCH_ITEMS}
           ) oldest
         )
         RETURNING *
       )
       SELECT id, device_id AS "deviceId", action, expires_at AS "expiresAt"
       FROM claimed ORDER BY seq`,
      [fleetId],
    );
  }

  /** The named commands and their vehicles' later ones, if handed out and unexpired, in order. */
  liveFrom(fleetId: string, ids: string[]): Promise<LiveCommand[]> {
    return this.postgres.rows<LiveCommand>(
      `SELECT id, vehicle_id AS "vehicleId", action, status FROM (
         SELECT *, bool_or(id = ANY($2)) OVER (PARTITION BY vehicle_id) AS named
         FROM commands WHERE ${UNEXPIRED} AND status <> 'waiting' AND expires_at >= (
           SELECT min(expires_at) FROM commands
           WHERE fleet_id = $1 AND id = ANY(${unplanned(2, "uuid[]")}) GROUP BY fleet_id
         )
       ) live WHERE named ORDER BY seq`,
      [fleetId, ids],
    );
  }

  /** `failures` maps a command's id to its reason, or to null for one that was confirmed. */
  async settle(fleetId: string, failures: Map<string, string | null>): Promise<void> {
    await this.postgres.rows(
      `WITH settled AS (
         UPDATE commands
         SET status = CASE WHEN $3::jsonb ->> id::text IS NULL THEN 'ok' ELSE 'failed' END
         WHERE fleet_id = $1 AND id = ANY(${unplanned(2, "uuid[]")}) RETURNING *
       )
       INSERT INTO command_outcomes (fleet_id, job_id, vehicle_id, failure)
       SELECT fleet_id, job_id, vehicle_id, $3::jsonb ->> id::text FROM settled`,
      [fleetId, [...failures.keys()], Object.fromEntries(failures)],
    );
  }

  failForReplacedDevice(fleetId: string, vehicleId: string): Promise<void> {
    return this.fail("status IN ('waiting', 'claimed') AND vehicle_id = $3", [
      fleetId,
      FAILURE_REASONS.deviceReplaced,
      vehicleId,
    ]);
  }

  /** Fails each waiting, guarded command whose vehicle is in a trip or has begun one since. */
  failThoseEndangeringRiders(fleetId: string): Promise<void> {
    return this.fail(
      `status = 'waiting' AND action = ANY($3) AND (
         (SELECT in_trip FROM vehicle_telemetry WHERE fleet_id = $1 AND vehicle_id = c.vehicle_id)
         OR (SELECT max(started_at) FROM trips WHERE fleet_id = $1 AND vehicle_id = c.vehicle_id)
           >= expires_at - ${TIMEOUT}
       )`,
      [fleetId, FAILURE_REASONS.inTrip, GUARDED_ACTIONS],
    );
  }

  private async fail(condition: string, values: unknown[]): Promise<void> {
    await this.postgres.rows(
      `WITH failed AS (
         UPDATE commands c SET status = 'failed' WHERE ${UNEXPIRED} AND ${condition} RETURNING *
       )
       INSERT INTO command_outcomes (fleet_id, job_id, vehicle_id, failure)
       SELECT fleet_id, job_id, vehicle_id, $2 FROM failed`,
      values,
    );
  }
}
