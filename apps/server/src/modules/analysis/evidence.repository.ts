import type { Position } from "@kerbhound/domain/geo";
import { deriveState, type StateFacts } from "@kerbhound/domain/vehicle-state";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { Complaint, EndedTrip, FleetMoment, StreetVehicle } from "./analysis.types.ts";

const VEHICLES_A_PAGE = 500;
const TRIP_LISTS_A_PAGE = 300;
const COMPLAINTS_STAND_DAYS = 14;
const TRIPS_LOOKED_BACK = 10;

function epochMs(time: string): string {
  return `floor(date_part('epoch', ${time}) * 1000)`;
}

export interface SearchPlace extends Position {
  timesMs: number[];
}

/** What the detectors read about vehicles and riders. */
@Injectable()
export class EvidenceRepository {
  constructor(private readonly postgres: Postgres) {}

  /** The one clock that all instances share. */
  async nowMs(): Promise<number> {
    return Date.parse((await this.postgres.one<{ now: string }>("SELECT now()")).now);
  }

  /** In pages, so that reading them never keeps the process from its requests. */
  async listStreetVehicles(fleet: FleetMoment): Promise<StreetVehicle[]> {
    const { lastKey } = await this.postgres.one<{ lastKey: number }>(
      `SELECT coalesce(max(key), -1) AS "lastKey" FROM vehicles WHERE fleet_id = $1`,
      [fleet.id],
    );
    const vehicles: StreetVehicle[] = [];
    for (let key = 0; key <= lastKey; key += VEHICLES_A_PAGE) {
      const page = await this.postgres.rows<StreetVehicle & StateFacts>(
        `SELECT v.id, v.code, NULL AS state, t.lat, t.lng, t.battery_pct AS "batteryPct",
           t.in_trip AS "inTrip", t.alarm_on IS TRUE AS "alarmOn",
           t.tipped_over IS TRUE AS "tippedOver", v.spot_id IS NOT NULL AS "inSpot",
           ${epochMs("t.last_seen_at")} AS "lastSeenMs", ${epochMs("v.held_until")} AS "heldUntilMs",
           ${epochMs("v.went_live_at")} AS "wentLiveMs",
           ${epochMs("trip.ended_at - trip.started_at")} AS "lastTripMs",
           ${epochMs("greatest(v.went_live_at, coalesce(trip.ended_at, t.first_seen_at, now()))")}
             AS "unriddenSinceMs"
         FROM vehicles v
         CROSS JOIN LATERAL (
           SELECT * FROM vehicle_telemetry WHERE fleet_id = $1 AND vehicle_id = v.id LIMIT 1
         ) t
         LEFT JOIN LATERAL (
           SELECT started_at, ended_at FROM trips
           WHERE fleet_id = $1 AND vehicle_id = v.id AND ended_at IS NOT NULL
           ORDER BY started_at DESC LIMIT 1
         ) trip ON true
         WHERE v.fleet_id = $1 AND v.key >= $2 AND v.key < $2 + ${VEHICLES_A_PAGE}
           AND v.mode = 'live' AND t.lat IS NOT NULL
         ORDER BY v.key`,
        [fleet.id, key],
      );
      for (const vehicle of page) {
        vehicle.state = deriveState(vehicle, fleet.nowMs, fleet.offlineAfterMin);
        vehicles.push(vehicle);
      }
    }
    return vehicles;
  }

  /** By vehicle, less those followed by a trip too long to have been given up. */
  async listComplaints(fleetId: string, longTripMs: number): Promise<Map<string, Complaint[]>> {
    const rows = await this.postgres.rows<{ id: string; complaints: Complaint[] }>(
      `SELECT id, complaints FROM (
         SELECT vehicle_id AS id, max(at) AS last_at, json_agg(
           json_build_object('kind', kind, 'atMs', ${epochMs("at")}, 'lat', lat, 'lng', lng)
           ORDER BY at DESC) AS complaints
         FROM rider_events
         WHERE fleet_id = $1 AND kind IN ('unlock_failed', 'damage_report', 'parking_report')
           AND at > now() - interval '${COMPLAINTS_STAND_DAYS} days' AND vehicle_id IS NOT NULL
         GROUP BY vehicle_id
       ) blamed
       WHERE NOT EXISTS (
         SELECT FROM trips WHERE fleet_id = $1 AND vehicle_id = blamed.id AND started_at > last_at
           AND ended_at - started_at > $2 * interval '1 millisecond' OFFSET 0
       )`,
      [fleetId, longTripMs],
    );
    return new Map(rows.map(({ id, complaints }) => [id, complaints]));
  }

  async listLastTrips(fleetId: string, vehicleIds: string[]): Promise<Map<string, EndedTrip[]>> {
    const lists = new Map<string, EndedTrip[]>();
    for (let from = 0; from < vehicleIds.length; from += TRIP_LISTS_A_PAGE) {
      const rows = await this.postgres.rows<{ id: string; trips: EndedTrip[] | null }>(
        `SELECT wanted AS id, (
         SELECT json_agg(trip) FROM (
           SELECT ${epochMs("started_at")} AS "startedMs", ${epochMs("ended_at")} AS "endedMs",
             distance_km AS "distanceKm",
             json_build_object('lat', start_lat, 'lng', start_lng) AS "from",
             json_build_object('lat', end_lat, 'lng', end_lng) AS "to"
           FROM trips WHERE fleet_id = $1 AND vehicle_id = wanted AND ended_at IS NOT NULL
           ORDER BY started_at DESC LIMIT ${TRIPS_LOOKED_BACK}
         ) trip
       ) AS trips
       FROM unnest($2::uuid[]) wanted`,
        [fleetId, vehicleIds.slice(from, from + TRIP_LISTS_A_PAGE)],
      );
      for (const { id, trips } of rows) lists.set(id, trips ?? []);
    }
    return lists;
  }

  /** Searches that named no vehicle, gathered by squares of about 100 m. */
  listSearches(fleetId: string, since: Date): Promise<SearchPlace[]> {
    return this.postgres.rows<SearchPlace>(
      `SELECT round(avg(lat) * 1e5) / 1e5 AS lat, round(avg(lng) * 1e5) / 1e5 AS lng,
         json_agg(${epochMs("at")}) AS "timesMs"
       FROM rider_events
       WHERE fleet_id = $1 AND kind = 'search' AND at > $2 AND vehicle_id IS NULL AND lat IS NOT NULL
       GROUP BY floor(lat * 1000), floor(lng * 1000) ORDER BY count(*) DESC, 1, 2`,
      [fleetId, since],
    );
  }
}
