import type { Position } from "@kerbhound/domain/geo";
import type pg from "pg";

import type { FleetPlan } from "./fleet-plan.ts";

interface SeedRecord extends Pick<FleetPlan, "source" | "name" | "location"> {
  fleetId: string | null;
  /** Stored last, so it also marks the seed as finished. */
  gatewayKey: string | null;
}
export type FinishedSeed = SeedRecord & { fleetId: string; gatewayKey: string };

interface OpenTrip extends Position {
  id: string;
  deviceId: string;
  startedAt: Date;
  seenAt: Date;
}

export function isFinished(seed: object): seed is FinishedSeed {
  return "gatewayKey" in seed && seed.gatewayKey !== null;
}

/** Keeps a record of the seed, in a schema of its own. It writes no row of the product's. */
export class DevDatabase {
  constructor(private readonly client: pg.Client) {}

  /** Refuses a database that is in use or holds anyone's data. Gives the earlier seed, if any. */
  async claim(): Promise<SeedRecord | undefined> {
    const locked = await this.rows("SELECT 1 WHERE pg_try_advisory_lock(hashtext('dev_stack'))");
    if (locked.length === 0) this.refuse("is in use by another npm run dev");

    const tables = await this.rows<{ name: string }>(
      `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
       WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'graphile_worker')`,
    );
    const has = (table: string): boolean => tables.some(({ name }) => name === table);
    const [seed] = has("dev_stack.seed")
      ? await this.rows<SeedRecord>(
          `SELECT source, name, location, fleet_id AS "fleetId", gateway_key AS "gatewayKey"
           FROM dev_stack.seed`,
        )
      : [];
    const fleets = has("public.fleets")
      ? await this.rows<{ id: string; name: string }>("SELECT id, name FROM fleets")
      : [];
    // A run that stopped between creating its fleet and noting the id left only the name.
    const foreign = fleets.find(({ id, name }) =>
      seed?.fleetId ? id !== seed.fleetId : name !== seed?.name,
    );
    if (foreign) this.refuse(`holds a fleet that npm run dev did not seed, "${foreign.name}"`);

    // One that the server has migrated and nobody has used is as good as empty.
    for (const { name } of seed ? [] : tables) {
      const used =
        name !== "public.migrations" && (await this.rows(`SELECT FROM ${name} LIMIT 1`)).length > 0;
      if (used || !has("public.fleet_counters")) this.refuse(`holds other data, in ${name}`);
    }
    return seed;
  }

  /** Drops everything. Only for a database that has been claimed. */
  async startAfresh({ source, name, location }: FleetPlan): Promise<void> {
    await this.client.query(
      `BEGIN;
       DROP SCHEMA IF EXISTS public, graphile_worker, dev_stack CASCADE;
       CREATE SCHEMA public;
       CREATE SCHEMA dev_stack;
       CREATE TABLE dev_stack.seed (
         source jsonb NOT NULL, name text NOT NULL, location jsonb NOT NULL,
         fleet_id uuid, gateway_key text
       )`,
    );
    await this.rows("INSERT INTO dev_stack.seed VALUES ($1, $2, $3)", [source, name, location]);
    await this.rows("COMMIT");
  }

  async noteFleet(fleetId: string): Promise<void> {
    await this.rows("UPDATE dev_stack.seed SET fleet_id = $1", [fleetId]);
  }

  async noteFinished(gatewayKey: string): Promise<void> {
    await this.rows("UPDATE dev_stack.seed SET gateway_key = $1", [gatewayKey]);
  }

  /** A real gateway would remember these itself; the simulator keeps nothing between runs. */
  openTrips(): Promise<OpenTrip[]> {
    return this.rows(
      `SELECT trips.id, device_id AS "deviceId", started_at AS "startedAt",
              greatest(last_seen_at, started_at) AS "seenAt", lat, lng
       FROM trips
       JOIN vehicle_telemetry USING (fleet_id, vehicle_id)
       WHERE ended_at IS NULL`,
    );
  }

  async lastReportMs(): Promise<number> {
    const [latest] = await this.rows<{ at: Date | null }>(
      "SELECT max(last_seen_at) AS at FROM vehicle_telemetry",
    );
    return latest?.at?.getTime() ?? 0;
  }

  private async rows<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.client.query<Row>(sql, values)).rows;
  }

  private refuse(reason: string): never {
    throw new Error(
      `The database ${this.client.database} ${reason}, so it was left alone.\n` +
        "Set DATABASE_URL to another database; a missing one is created.",
    );
  }
}
