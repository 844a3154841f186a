import { METRES_A_DEGREE } from "@kerbhound/domain/geo";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { StartsProbe } from "./analysis.types.ts";

const PROBES_A_QUERY = 1000;

// Walks the index `trips_by_start_square` outward from each probe, so that a limit is met early.
// Over a few hundred metres the earth is flat enough for Pythagoras.
const COUNT_STARTS = `
  SELECT (
    SELECT count(*) FROM (
      SELECT FROM (
        SELECT north, east
        FROM generate_series(floor((lat - $3) * 1000)::int, floor((lat + $3) * 1000)::int) north,
          generate_series(
            floor((lng - $3 / narrowing) * 1000)::int, floor((lng + $3 / narrowing) * 1000)::int
          ) east
        ORDER BY abs(north + 0.5::float8 - lat * 1000) + abs(east + 0.5::float8 - lng * 1000)
      ) square, LATERAL (
        SELECT FROM trips
        WHERE fleet_id = $1
          AND floor(start_lat * 1000)::int = north AND floor(start_lng * 1000)::int = east
          AND started_at BETWEEN to_timestamp("fromMs" / 1000) AND to_timestamp("toMs" / 1000)
          AND point(start_lat, start_lng * narrowing) <-> point(lat, lng * narrowing) <= $3
        OFFSET 0
      ) start
      LIMIT $4
    ) starts
  )
  FROM json_to_recordset($2) AS probe(lat float8, lng float8, "fromMs" float8, "toMs" float8),
    greatest(cosd(lat), 0.1) narrowing`;

@Injectable()
export class NearbyStartsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** How many trips started within reach of each probe, in the probes' order. */
  async count(
    fleetId: string,
    probes: StartsProbe[],
    reachM: number,
    most?: number,
  ): Promise<number[]> {
    const counts: number[] = [];
    while (counts.length < probes.length) {
      const some = probes.slice(counts.length, counts.length + PROBES_A_QUERY);
      const sent = JSON.stringify(some, ["lat", "lng", "fromMs", "toMs"]);
      const values = [fleetId, sent, reachM / METRES_A_DEGREE, most];
      const rows = await this.postgres.rows<{ count: number }>(COUNT_STARTS, values);
      counts.push(...rows.map(({ count }) => count));
    }
    return counts;
  }

  async withoutAny<Probe extends StartsProbe>(
    fleetId: string,
    probes: Probe[],
    reachM: number,
  ): Promise<Probe[]> {
    const counts = await this.count(fleetId, probes, reachM, 1);
    return probes.filter((_, at) => counts[at] === 0);
  }
}
