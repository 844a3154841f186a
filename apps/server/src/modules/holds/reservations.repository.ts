import type { Reservation } from "@kerbhound/domain/reservation";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";

// Not now(), which is from before the transaction waited for its fleet's turn.
export const STILL_HELD = "r.status = 'held' AND r.ends_at > statement_timestamp()";

const SELECT_RESERVATIONS = `
  SELECT r.id, r.spot_id AS "spotId", r.vehicle_id AS "vehicleId", r.operator_id AS "operatorId",
    (SELECT name FROM spots WHERE fleet_id = $1 AND id = r.spot_id) AS "spotName",
    (SELECT code FROM vehicles WHERE fleet_id = $1 AND id = r.vehicle_id) AS "vehicleCode",
    (SELECT display_name FROM operators WHERE fleet_id = $1 AND id = r.operator_id)
      AS "operatorName",
    CASE WHEN r.status <> 'held' OR ${STILL_HELD} THEN r.status ELSE 'expired' END AS status,
    r.created_at AS "createdAt", r.expires_at AS "expiresAt", r.released_at AS "releasedAt",
    r.cancelled_at AS "cancelledAt", r.cancel_reason AS "cancelReason"
  FROM reservations r WHERE r.fleet_id = $1`;

@Injectable()
export class ReservationsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** In the order asked for. */
  byIds(fleetId: string, ids: string[]): Promise<Reservation[]> {
    return this.postgres.rows<Reservation>(
      `${SELECT_RESERVATIONS} AND r.id = ANY(${unplanned(2, "uuid[]")}) ORDER BY array_position($2, r.id)`,
      [fleetId, ids],
    );
  }

  holdsOf(fleetId: string, vehicleIds: string[]): Promise<Reservation[]> {
    return this.postgres.rows<Reservation>(
      `${SELECT_RESERVATIONS} AND r.vehicle_id = ANY(${unplanned(2, "uuid[]")}) AND ${STILL_HELD}`,
      [fleetId, vehicleIds],
    );
  }

  /** Holds first, then the rest by when they ended. */
  latestAt(fleetId: string, spotId: string, limit: number): Promise<Reservation[]> {
    return this.postgres.rows<Reservation>(
      `${SELECT_RESERVATIONS} AND r.spot_id = $2 ORDER BY r.ends_at DESC, "vehicleCode" LIMIT $3`,
      [fleetId, spotId, limit],
    );
  }
}
