import type { Trip } from "@kerbhound/domain/vehicle-detail";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";

export interface StoredTrip extends Trip {
  startLat: number | null;
  startLng: number | null;
}

const TRIP_FIELDS = `id, vehicle_id AS "vehicleId", started_at AS "startedAt", ended_at AS "endedAt",
  end_lat AS "endLat", end_lng AS "endLng", distance_km AS "distanceKm"`;

// Of two that began together, the open one counts as the later, which is the safe side.
const NEWEST_FIRST = "ORDER BY started_at DESC, ended_at DESC NULLS FIRST, id";

@Injectable()
export class TripsRepository {
  constructor(private readonly postgres: Postgres) {}

  latest(fleetId: string, vehicleId: string, limit: number): Promise<Trip[]> {
    return this.postgres.rows<Trip>(
      `SELECT ${TRIP_FIELDS} FROM trips WHERE fleet_id = $1 AND vehicle_id = $2
       ${NEWEST_FIRST} LIMIT $3`,
      [fleetId, vehicleId, limit],
    );
  }

  async byId(fleetId: string, ids: string[]): Promise<Map<string, StoredTrip>> {
    const trips = await this.postgres.rows<StoredTrip>(
      `SELECT ${TRIP_FIELDS}, start_lat AS "startLat", start_lng AS "startLng"
       FROM trips WHERE fleet_id = $1 AND id = ANY($2)`,
      [fleetId, ids],
    );
    return new Map(trips.map((trip) => [trip.id, trip]));
  }

  /** Writes whole trips, and brings their vehicles' `in_trip` into line. */
  async save(fleetId: string, stamp: number, trips: StoredTrip[]): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO trips (fleet_id, id, vehicle_id, started_at, start_lat, start_lng,
         ended_at, end_lat, end_lng, distance_km)
       SELECT $1, sent.* FROM json_to_recordset($2) AS sent(id text, "vehicleId" uuid,
         "startedAt" timestamptz, "startLat" float8, "startLng" float8,
         "endedAt" timestamptz, "endLat" float8, "endLng" float8, "distanceKm" float8)
       ON CONFLICT (fleet_id, id) DO UPDATE SET started_at = excluded.started_at,
         start_lat = excluded.start_lat, start_lng = excluded.start_lng,
         ended_at = excluded.ended_at, end_lat = excluded.end_lat, end_lng = excluded.end_lng,
         distance_km = excluded.distance_km`,
      [fleetId, JSON.stringify(trips)],
    );
    await this.postgres.rows(
      `UPDATE vehicle_telemetry t SET stamp = $2, in_trip = NOT in_trip
       WHERE fleet_id = $1 AND vehicle_id = ANY(${unplanned(3, "uuid[]")}) AND in_trip <> (
         SELECT ended_at IS NULL FROM trips
         WHERE fleet_id = t.fleet_id AND vehicle_id = t.vehicle_id ${NEWEST_FIRST} LIMIT 1
       )`,
      [fleetId, stamp, trips.map(({ vehicleId }) => vehicleId)],
    );
  }
}
