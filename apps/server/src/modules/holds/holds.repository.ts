import { HOLD_MINUTES, type CancelReason } from "@kerbhound/domain/reservation";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";
import type { Author } from "../activity/activity.repository.ts";

/** Each statement writes a hold together with its vehicle's copy, which the live feed shows. */
@Injectable()
export class HoldsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Gives the new reservations' ids, in the vehicles' order. */
  async add(
    { fleetId, operatorId }: Author,
    stamp: number,
    spotId: string,
    vehicleIds: string[],
  ): Promise<string[]> {
    await this.postgres.rows(
      `UPDATE reservations SET status = 'expired'
       WHERE fleet_id = $1 AND vehicle_id = ANY(${unplanned(2, "uuid[]")})
         AND status = 'held' AND expires_at <= statement_timestamp()`,
      [fleetId, vehicleIds],
    );
    const added = await this.postgres.rows<{ id: string }>(
      `WITH added AS (
         INSERT INTO reservations (fleet_id, spot_id, vehicle_id, operator_id, expires_at)
         SELECT $1, $3, unnest($4::uuid[]), $5, statement_timestamp() + make_interval(mins => $6)
         RETURNING id, vehicle_id, expires_at
       ), copied AS (
         UPDATE vehicles SET stamp = $2, held_until = (SELECT max(expires_at) FROM added)
         WHERE fleet_id = $1 AND id = ANY(${unplanned(4, "uuid[]")})
       )
       SELECT id FROM added ORDER BY array_position($4, vehicle_id)`,
      [fleetId, stamp, spotId, vehicleIds, operatorId, HOLD_MINUTES],
    );
    return added.map(({ id }) => id);
  }

  async release(fleetId: string, stamp: number, ids: string[]): Promise<void> {
    await this.postgres.rows(
      `WITH ended AS (
         UPDATE reservations SET status = 'released', released_at = statement_timestamp()
         WHERE fleet_id = $1 AND id = ANY(${unplanned(3, "uuid[]")}) RETURNING vehicle_id
       )
       UPDATE vehicles SET stamp = $2, held_until = NULL, went_live_at = statement_timestamp()
       WHERE fleet_id = $1 AND id = ANY(ARRAY(TABLE ended))`,
      [fleetId, stamp, ids],
    );
  }

  async cancel(fleetId: string, stamp: number, ids: string[], reason: CancelReason): Promise<void> {
    await this.postgres.rows(
      `WITH ended AS (
         UPDATE reservations
         SET status = 'cancelled', cancelled_at = statement_timestamp(), cancel_reason = $4
         WHERE fleet_id = $1 AND id = ANY(${unplanned(3, "uuid[]")}) RETURNING vehicle_id
       )
       UPDATE vehicles SET stamp = $2, held_until = NULL
       WHERE fleet_id = $1 AND id = ANY(ARRAY(TABLE ended))`,
      [fleetId, stamp, ids, reason],
    );
  }
}
