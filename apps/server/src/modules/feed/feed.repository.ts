import type { StampedFleet } from "@kerbhound/domain/feed-encode";
import type { InsightKind } from "@kerbhound/domain/insight";
import type { VehicleMode } from "@kerbhound/domain/vehicle";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

export type ChangedRecord = [
  id: string,
  stamp: number,
  key: number,
  code: string,
  deviceId: string,
  model: string,
  mode: VehicleMode,
  tags: string[],
  flags: InsightKind[],
  spotId: string | null,
  version: number,
  heldUntilMs: number | null,
];

export type ChangedTelemetry = [
  id: string,
  stamp: number,
  lat: number | null,
  lng: number | null,
  batteryPct: number | null,
  lastSeenMs: number | null,
  inTrip: boolean,
  alarmOn: boolean,
];

export interface FleetChanges extends Omit<StampedFleet, "vehicles"> {
  /** Ordered by key. */
  records: ChangedRecord[];
  telemetry: ChangedTelemetry[];
}

// A restart, a failover or a restore can each turn the counter back, and each changes one of these.
export const EPOCH = `left(md5(concat_ws(' ', c.fleet_id, extract(epoch FROM pg_postmaster_start_time()),
  (SELECT oid FROM pg_database WHERE datname = current_database()),
  pg_relation_filenode('fleet_counters'))), 12)`;

function inMs(column: string): string {
  return `(date_part('epoch', ${column}) * 1000)::int8`;
}

// One statement, so that the counter and the rows are of one moment.
const CHANGES_AFTER = `
  SELECT c.fleet_id AS "fleetId", ${EPOCH} AS epoch, c.stamp,
    f.battery_low_pct AS "batteryLowPct", f.offline_after_min AS "offlineAfterMin",
    (SELECT coalesce(json_agg(json_build_array(id, stamp, key, code, device_id, model, mode, tags,
       flags, spot_id, version, ${inMs("held_until")}) ORDER BY key), '[]')
     FROM vehicles WHERE c.stamp > $2 AND fleet_id = $1 AND stamp > $2) AS records,
    (SELECT coalesce(json_agg(json_build_array(vehicle_id, stamp, lat, lng, battery_pct,
       ${inMs("last_seen_at")}, in_trip, alarm_on IS TRUE)), '[]')
     FROM vehicle_telemetry WHERE c.stamp > $2 AND fleet_id = $1 AND stamp > $2) AS telemetry
  FROM fleet_counters c JOIN fleets f ON f.id = c.fleet_id
  WHERE c.fleet_id = $1`;

@Injectable()
export class FeedRepository {
  constructor(private readonly postgres: Postgres) {}

  changesAfter(fleetId: string, stamp: number): Promise<FleetChanges> {
    return this.postgres.one<FleetChanges>(CHANGES_AFTER, [fleetId, stamp]);
  }
}
