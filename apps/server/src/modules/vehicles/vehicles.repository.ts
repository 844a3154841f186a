import type { Vehicle } from "@kerbhound/domain/vehicle";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";

export interface StoredVehicle extends Omit<Vehicle, "state"> {
  key: number;
  inTrip: boolean;
  alarmOn: boolean;
  heldUntil: string | null;
  offlineAfterMin: number;
}

export type EditableFields = Pick<Vehicle, "mode" | "tags" | "spotId">;

/** What an edit or a command is judged by. */
export interface TargetVehicle
  extends EditableFields, Pick<StoredVehicle, "id" | "deviceId" | "version" | "inTrip"> {}

const SLICE_ROWS = 2500;

const SELECT_VEHICLES = `
  SELECT v.id, v.fleet_id AS "fleetId", v.code, v.device_id AS "deviceId", v.model, v.mode, v.tags,
    t.battery_pct AS "batteryPct", t.range_km AS "rangeKm", t.lat, t.lng, t.fix_at AS "fixAt",
    t.last_seen_at AS "lastSeenAt", v.spot_id AS "spotId", v.version,
    v.key, t.in_trip AS "inTrip", t.alarm_on IS TRUE AS "alarmOn", v.held_until AS "heldUntil",
    (SELECT offline_after_min FROM fleets WHERE id = $1) AS "offlineAfterMin"
  FROM vehicles v JOIN vehicle_telemetry t ON (t.fleet_id, t.vehicle_id) = (v.fleet_id, v.id)
  WHERE v.fleet_id = $1`;

@Injectable()
export class VehiclesRepository {
  constructor(private readonly postgres: Postgres) {}

  /** The whole fleet, in slices that are never empty. */
  async *all(fleetId: string): AsyncGenerator<StoredVehicle[]> {
    const sql = `${SELECT_VEHICLES} AND v.key > $2 ORDER BY v.key LIMIT ${SLICE_ROWS}`;
    let afterKey: number | undefined = 0;
    while (afterKey !== undefined) {
      const slice: StoredVehicle[] = await this.postgres.rows(sql, [fleetId, afterKey]);
      if (slice.length > 0) yield slice;
      afterKey = slice[SLICE_ROWS - 1]?.key;
    }
  }

  find(fleetId: string, id: string): Promise<StoredVehicle | undefined> {
    return this.postgres.first<StoredVehicle>(`${SELECT_VEHICLES} AND v.id = $2`, [fleetId, id]);
  }

  async byId(fleetId: string, ids: string[]): Promise<Map<string, StoredVehicle>> {
    const vehicles = await this.postgres.rows<StoredVehicle>(
      `${SELECT_VEHICLES} AND v.id = ANY(${unplanned(2, "uuid[]")})`,
      [fleetId, ids],
    );
    return new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  }

  /** Read under `FleetWriter`, they stay true until the write ends. */
  async targets(fleetId: string, ids: string[]): Promise<Map<string, TargetVehicle>> {
    const vehicles = await this.postgres.rows<TargetVehicle>(
      `SELECT id, device_id AS "deviceId", mode, tags, spot_id AS "spotId", version,
         (SELECT in_trip FROM vehicle_telemetry
          WHERE fleet_id = vehicles.fleet_id AND vehicle_id = id) AS "inTrip"
       FROM vehicles WHERE fleet_id = $1 AND id = ANY(${unplanned(2, "uuid[]")})`,
      [fleetId, ids],
    );
    return new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  }

  async saveEdits(
    fleetId: string,
    stamp: number,
    byId: Map<string, EditableFields>,
  ): Promise<void> {
    if (byId.size === 0) return;
    await this.postgres.rows(
      `UPDATE vehicles v SET stamp = $2, version = version + 1,
         (mode, tags, spot_id, went_live_at) = (
           SELECT e.*, CASE WHEN e.mode = 'live' AND v.mode <> 'live' THEN now() ELSE went_live_at END
           FROM jsonb_to_record($4::jsonb -> v.id::text) AS e(mode text, tags text[], "spotId" uuid)
         )
       WHERE fleet_id = $1 AND id = ANY(${unplanned(3, "uuid[]")})`,
      [fleetId, stamp, [...byId.keys()], Object.fromEntries(byId)],
    );
  }
}
