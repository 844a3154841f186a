import { Injectable } from "@nestjs/common";

import { Postgres } from "../../../common/database/postgres.ts";
import { LONGEST_ERRAND_MS } from "./demand-cells.ts";

const HOURS_AT_ONCE = 24;

/** A cell's trips in one hour, and the place where most of them started. */
export type CellTrips = [cell: string, starts: number, arrivals: number, lat: number, lng: number];

/** A place is given in whole steps, which are quicker to write and read than degrees. */
export type PlaceTrips = [north: number, east: number, starts: number, arrivals: number];
export const STEPS_A_DEGREE = 100_000;

interface CountedHour {
  hour: string;
  cells: CellTrips[];
}

@Injectable()
export class HourlyTripsRepository {
  constructor(private readonly postgres: Postgres) {}

  async forgetBefore(fleetId: string, oldest: Date): Promise<void> {
    await this.postgres.rows(
      `WITH counted AS (DELETE FROM hourly_trips WHERE fleet_id = $1 AND hour < $2)
       DELETE FROM uncounted_hours WHERE fleet_id = $1 AND hour < $2`,
      [fleetId, oldest],
    );
  }

  /**
   * Takes the latest few of the hours whose trips have changed, and lists them oldest first. Call in
   * a transaction: it locks out other counters, which could store an older count over a newer one.
   */
  async takeUncounted(fleetId: string, before: string): Promise<string[]> {
    await this.postgres.rows("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
      `hourly-trips ${fleetId}`,
    ]);
    const taken = await this.postgres.rows<{ hour: string }>(
      `WITH taken AS (
         DELETE FROM uncounted_hours WHERE fleet_id = $1 AND hour < $2 AND hour > (
           SELECT max(hour) - interval '${HOURS_AT_ONCE} hours'
           FROM uncounted_hours WHERE fleet_id = $1 AND hour < $2
         ) RETURNING hour
       )
       SELECT DISTINCT hour FROM taken ORDER BY hour`,
      [fleetId, before],
    );
    return taken.map(({ hour }) => hour);
  }

  /** An hour's starts and arrivals by squares of about 10 m, the one with most starts first. */
  async listPlaces(fleetId: string, hour: string): Promise<PlaceTrips[]> {
    const startedInHour = `FROM trips WHERE fleet_id = $1 AND start_lat IS NOT NULL
      AND date_bin('1 hour', started_at, 'epoch')`;
    const { places } = await this.postgres.one<{ places: PlaceTrips[] }>(
      `SELECT to_json(ARRAY(
         SELECT ARRAY[avg(lat) * ${STEPS_A_DEGREE}, avg(lng) * ${STEPS_A_DEGREE},
           sum(starts), count(*) - sum(starts)]::int[]
         FROM (
           SELECT start_lat, start_lng, 1 ${startedInHour} = $2
           UNION ALL
           SELECT end_lat, end_lng, 0 ${startedInHour} BETWEEN $2 - $3::interval AND $2
             AND date_bin('1 hour', ended_at, 'epoch') = $2 AND ended_at - started_at <= $3
             AND end_lat IS NOT NULL
         ) stop(lat, lng, starts)
         GROUP BY floor(lat * 1e4), floor(lng * 1e4) ORDER BY sum(starts) DESC, avg(lat), avg(lng)
       )) AS places`,
      [fleetId, hour, `${LONGEST_ERRAND_MS} milliseconds`],
    );
    return places;
  }

  async store(fleetId: string, hours: CountedHour[]): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO hourly_trips (fleet_id, hour, cells)
       SELECT $1, * FROM json_to_recordset($2) AS counted(hour timestamptz, cells json)
       ON CONFLICT (fleet_id, hour) DO UPDATE SET cells = excluded.cells, revision = excluded.revision`,
      [fleetId, JSON.stringify(hours)],
    );
  }

  async latestRevision(fleetId: string, before: Date): Promise<number | null> {
    const { max } = await this.postgres.one<{ max: number | null }>(
      "SELECT max(revision) FROM hourly_trips WHERE fleet_id = $1 AND hour < $2",
      [fleetId, before],
    );
    return max;
  }

  /** Newest first and a day at a time, so that weeks of a large city are never all in memory. */
  async *hoursBefore(fleetId: string, before: Date): AsyncGenerator<CountedHour> {
    let until: string | undefined = before.toISOString();
    while (until) {
      const page: CountedHour[] = await this.postgres.rows<CountedHour>(
        `SELECT hour, cells FROM hourly_trips WHERE fleet_id = $1 AND hour < $2
         ORDER BY hour DESC LIMIT ${HOURS_AT_ONCE}`,
        [fleetId, until],
      );
      yield* page;
      until = page[HOURS_AT_ONCE - 1]?.hour;
    }
  }
}
