import type { Fleet } from "@kerbhound/domain/fleet";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { notFound } from "../../common/errors/refusal.ts";

const FLEET = `id, name, timezone, battery_low_pct AS "batteryLowPct",
  offline_after_min AS "offlineAfterMin", idle_after_hours AS "idleAfterHours"`;

export type FleetEdit = Partial<Omit<Fleet, "id">>;

@Injectable()
export class FleetsRepository {
  constructor(private readonly postgres: Postgres) {}

  create(name: string, timezone: string): Promise<Fleet> {
    return this.postgres.one<Fleet>(
      `WITH fleet AS (INSERT INTO fleets (name, timezone) VALUES ($1, $2) RETURNING *),
         counter AS (INSERT INTO fleet_counters (fleet_id) SELECT id FROM fleet)
       SELECT ${FLEET} FROM fleet`,
      [name, timezone],
    );
  }

  list(): Promise<Fleet[]> {
    return this.postgres.rows<Fleet>(`SELECT ${FLEET} FROM fleets ORDER BY created_at`);
  }

  async get(id: string): Promise<Fleet> {
    const fleet = await this.postgres.first<Fleet>(`SELECT ${FLEET} FROM fleets WHERE id = $1`, [
      id,
    ]);
    if (!fleet) throw notFound("Fleet");
    return fleet;
  }

  async edit(id: string, edit: FleetEdit): Promise<Fleet> {
    const fleet = await this.postgres.first<Fleet>(
      `UPDATE fleets SET name = coalesce($2, name), timezone = coalesce($3, timezone),
         battery_low_pct = coalesce($4, battery_low_pct),
         offline_after_min = coalesce($5, offline_after_min),
         idle_after_hours = coalesce($6, idle_after_hours)
       WHERE id = $1 RETURNING ${FLEET}`,
      [id, edit.name, edit.timezone, edit.batteryLowPct, edit.offlineAfterMin, edit.idleAfterHours],
    );
    if (!fleet) throw notFound("Fleet");
    return fleet;
  }

  /**
   * The zone's name as PostgreSQL spells it. Offsets and abbreviations are left out: they ignore
   * summer time, or mean one thing to PostgreSQL and another to a phone.
   */
  async findTimezone(typed: string): Promise<string | undefined> {
    const zone = await this.postgres.first<{ name: string }>(
      `SELECT name FROM pg_timezone_names
       WHERE lower(name) = lower($1) AND (name = 'UTC' OR name ~ '^[A-Z]\\w+/')`,
      [typed],
    );
    return zone?.name;
  }
}
