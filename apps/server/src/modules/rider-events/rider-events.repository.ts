import type { RiderEvent } from "@kerbhound/domain/rider-event";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

@Injectable()
export class RiderEventsRepository {
  constructor(private readonly postgres: Postgres) {}

  /**
   * Stores each event once, and gives back the device ids of those it could not. A parking report
   * takes its vehicle's place and not the rider's, so that a later move of the vehicle shows.
   */
  async add(fleetId: string, events: RiderEvent[]): Promise<Set<string>> {
    const unknown = await this.postgres.rows<{ deviceId: string }>(
      `WITH sent AS MATERIALIZED (
         SELECT *, (
           SELECT id FROM vehicles WHERE fleet_id = $1 AND device_id = "deviceId"
         ) AS vehicle_id
         FROM json_to_recordset($2)
           AS sent(id text, at float8, kind text, "deviceId" text, lat float8, lng float8)
       ), added AS (
         INSERT INTO rider_events (fleet_id, id, at, kind, vehicle_id, lat, lng)
         SELECT $1, id, to_timestamp(at / 1000), kind, vehicle_id,
           coalesce(parked.lat, sent.lat), coalesce(parked.lng, sent.lng)
         FROM sent LEFT JOIN LATERAL (
           SELECT lat, lng FROM vehicle_telemetry
           WHERE sent.kind = 'parking_report' AND fleet_id = $1 AND vehicle_id = sent.vehicle_id
           LIMIT 1
         ) parked ON true
         WHERE "deviceId" IS NULL OR vehicle_id IS NOT NULL
         -- In one order, so that two batches with the same events cannot deadlock.
         ORDER BY id ON CONFLICT DO NOTHING
       )
       SELECT DISTINCT "deviceId" FROM sent WHERE "deviceId" IS NOT NULL AND vehicle_id IS NULL`,
      [fleetId, JSON.stringify(events)],
    );
    return new Set(unknown.map(({ deviceId }) => deviceId));
  }
}
