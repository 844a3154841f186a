import type { Spot, SpotEdit, SpotFields } from "@kerbhound/domain/spot";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";
import { STILL_HELD } from "../holds/reservations.repository.ts";

export interface StoredSpot extends SpotFields, Pick<Spot, "id" | "fleetId"> {
  heldIds: string[] | null;
  /** Those released into it, each with its last fix. */
  released: [vehicleId: string, lat: number | null, lng: number | null][] | null;
}

// Materialised, or a planner that expected one spot could gather the vehicles anew for each.
const SELECT_SPOTS = `
  WITH parked AS MATERIALIZED (
    SELECT v.spot_id, json_agg(json_build_array(v.id, t.lat, t.lng) ORDER BY v.key) AS released
    FROM vehicles v JOIN vehicle_telemetry t ON (t.fleet_id, t.vehicle_id) = (v.fleet_id, v.id)
    WHERE v.fleet_id = ${unplanned(1, "uuid")}
      AND v.spot_id IS NOT NULL AND ($2::uuid IS NULL OR v.spot_id = $2)
    GROUP BY v.spot_id
  )
  SELECT id, fleet_id AS "fleetId", name, lat, lng, radius_m AS "radiusM", capacity, active,
    released,
    (SELECT json_agg(r.vehicle_id) FROM reservations r
     WHERE r.fleet_id = $1 AND r.spot_id = s.id AND ${STILL_HELD}) AS "heldIds"
  FROM spots s LEFT JOIN parked ON parked.spot_id = s.id
  WHERE fleet_id = $1 AND ($2 IS NULL OR id = $2) ORDER BY name, id`;

function valuesOf({ name, lat, lng, radiusM, capacity, active }: SpotEdit): unknown[] {
  return [name, lat, lng, radiusM, capacity, active];
}

@Injectable()
export class SpotsRepository {
  constructor(private readonly postgres: Postgres) {}

  all(fleetId: string): Promise<StoredSpot[]> {
    return this.postgres.rows<StoredSpot>(SELECT_SPOTS, [fleetId, null]);
  }

  find(fleetId: string, id: string): Promise<StoredSpot | undefined> {
    return this.postgres.first<StoredSpot>(SELECT_SPOTS, [fleetId, id]);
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
