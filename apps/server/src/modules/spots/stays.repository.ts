import type { MaybePlaced } from "@kerbhound/domain/geo";
import type { SpotCircle } from "@kerbhound/domain/spot-rules";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";

/** A vehicle's stay in the spot that it was last released into. */
export interface Stay {
  vehicleId: string;
  spot: SpotCircle;
  releasedAt: string;
  lastFix: MaybePlaced;
}

@Injectable()
export class StaysRepository {
  constructor(private readonly postgres: Postgres) {}

  /** By vehicle id, for those that have a spot. */
  async of(fleetId: string, vehicleIds: string[]): Promise<Map<string, Stay>> {
    const stays = await this.postgres.rows<Stay>(
      `SELECT v.id AS "vehicleId",
         (SELECT json_build_object('lat', lat, 'lng', lng, 'radiusM', radius_m) FROM spots
          WHERE fleet_id = $1 AND id = v.spot_id) AS spot,
         (SELECT max(released_at) FROM reservations
          WHERE fleet_id = $1 AND vehicle_id = v.id AND status = 'released') AS "releasedAt",
         (SELECT json_build_object('lat', lat, 'lng', lng) FROM vehicle_telemetry
          WHERE fleet_id = $1 AND vehicle_id = v.id) AS "lastFix"
       FROM vehicles v
       WHERE v.fleet_id = $1 AND v.id = ANY(${unplanned(2, "uuid[]")}) AND v.spot_id IS NOT NULL`,
      [fleetId, vehicleIds],
    );
    return new Map(stays.map((stay) => [stay.vehicleId, stay]));
  }
}
