import type { Spot, SpotEdit, SpotFields } from "@kerbhound/domain/spot";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { STILL_HELD } from "../holds/reservations.repository.ts";

export interface StoredSpot extends SpotFields, Pick<Spot, "id" | "fleetId"> {
  heldIds: string[] | null;
  /** Those released into it, each with its last fix. */
  released: [vehicleId: string, lat: number | null, lng: number | null][] | null;
}

const SELECT_SPOTS = `
  SELECT id, fleet_id AS "fleetId", name, lat, lng, radius_m AS "radiusM", capacity, active,
    (SELECT json_agg(r.vehicle_id) FROM reservations r
     WHERE r.fleet_id = $1 AND r.spot_id = s.id AND ${STILL_HELD}) AS "heldIds",
    (SELECT json_agg((SELECT json_build_array(v.id, t.lat, t.lng) FROM vehicle_telemetry t
       WHERE t.fleet_id = $1 AND t.vehicle_id = v.id) ORDER BY v.key)
     FROM vehicles v WHERE v.fleet_id = $1 AND v.spot_id = s.id) AS released
  FROM spots s WHERE fleet_id = $1`;

function valuesOf({ name, lat, lng, radiusM, capacity, active }: SpotEdit): unknown[] {
  return [name, lat, lng, radiusM, capacity, active];
}

@Injectable()
export class SpotsRepository {
  constructor(private readonly postgres: Postgres) {}

  all(fleetId: string): Promise<StoredSpot[]> {
    return this.postgres.rows<StoredSpot>(`${SELECT_SPOTS} ORDER BY name, id`, [fleetId]);
  }

  find(fleetId: string, id: string): Promise<StoredSpot | undefined> {
    return this.postgres.first<StoredSpot>(`${SELECT_SPOTS} AND id = $2`, [fleetId, id]);
  }

  add(fleetId: string, fields: SpotFields): Promise<{ id: string }> {
    return this.postgres.one<{ id: string }>(
      `INSERT INTO spots (fleet_id, name, lat, lng, radius_m, capacity, active)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
      [fleetId, ...valuesOf(fields)],
    );
  }

  async edit(fleetId: string, id: string, edit: SpotEdit): Promise<void> {
    await this.postgres.rows(
      `UPDATE spots SET name = coalesce($3, name), lat = coalesce($4, lat), lng = coalesce($5, lng),
         radius_m = coalesce($6, radius_m), capacity = coalesce($7, capacity),
         active = coalesce($8, active)
       WHERE fleet_id = $1 AND id = $2`,
      [fleetId, id, ...valuesOf(edit)],
    );
  }
}
