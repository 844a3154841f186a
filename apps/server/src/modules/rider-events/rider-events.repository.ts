import type { RiderEvent } from "@kerbhound/domain/rider-event";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

export interface StoredRiderEvent extends Omit<RiderEvent, "deviceId"> {
  vehicleId: string | null;
}

@Injectable()
export class RiderEventsRepository {
  constructor(private readonly postgres: Postgres) {}

  /**
   * Stores each event once, in order of id so that overlapping batches cannot deadlock. A parking
   * report takes its vehicle's place and not the rider's, so that a later move of the vehicle shows.
   */
  async add(fleetId: string, events: StoredRiderEvent[]): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO rider_events (fleet_id, id, at, kind, vehicle_id, lat, lng)
       SELECT $1, id, to_timestamp(at / 1000), kind, "vehicleId",
         coalesce(parked.lat, sent.lat), coalesce(parked.lng, sent.lng)
       FROM json_to_recordset($2)
         AS sent(id text, at float8, kind text, "vehicleId" uuid, lat float8, lng float8)
       LEFT JOIN LATERAL (
         SELECT lat, lng FROM vehicle_telemetry
         WHERE kind = 'parking_report' AND fleet_id = $1 AND vehicle_id = "vehicleId" LIMIT 1
       ) parked ON true
       ORDER BY id ON CONFLICT DO NOTHING`,
      [fleetId, JSON.stringify(events)],
    );
  }
}
