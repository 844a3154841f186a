import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { Finding, KnownFinding } from "./insights.types.ts";

const SENT_FINDINGS = `json_to_recordset($2) AS sent(id uuid, kind text, "vehicleIds" uuid[],
  cell text, lat float8, lng float8, score float8, title text, message text, demand jsonb)`;

/** Insights as an analysis stores them. */
@Injectable()
export class FindingsRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Holds off the fleet's other runs until commit. False if one that saw later data came first. */
  async becomeLatest(fleetId: string, analysedAt: Date): Promise<boolean> {
    const latest = await this.postgres.first(
      `INSERT INTO latest_analyses AS latest VALUES ($1, $2)
       ON CONFLICT (fleet_id) DO UPDATE SET analysed_at = $2 WHERE latest.analysed_at <= $2
       RETURNING fleet_id`,
      [fleetId, analysedAt],
    );
    return latest !== undefined;
  }

  listKnown(fleetId: string): Promise<KnownFinding[]> {
    return this.postgres.rows<KnownFinding>(
      `SELECT id, kind, to_json(vehicle_ids) AS "vehicleIds", cell, lat, lng, score, title, message,
         demand, dismissed_at IS NOT NULL AS dismissed
       FROM insights
       WHERE fleet_id = $1 AND (closed_at IS NULL OR dismissed_at > now() - interval '24 hours')
       ORDER BY seq`,
      [fleetId],
    );
  }

  async listOpenCells(fleetId: string): Promise<string[]> {
    const gaps = await this.postgres.rows<{ cell: string }>(
      "SELECT cell FROM insights WHERE fleet_id = $1 AND closed_at IS NULL AND cell IS NOT NULL",
      [fleetId],
    );
    return gaps.map(({ cell }) => cell);
  }

  /** Times are cut to what JSON carries, so that nothing counts as newer than its own `createdAt`. */
  async raise(fleetId: string, findings: Finding[]): Promise<string[]> {
    const raised = await this.postgres.rows<{ id: string }>(
      `INSERT INTO insights (fleet_id, kind, vehicle_ids, cell, lat, lng, score, title, message,
         demand, created_at, updated_at)
       SELECT $1, kind, "vehicleIds", cell, lat, lng, score, title, message, demand, at, at
       FROM ${SENT_FINDINGS}, date_trunc('milliseconds', statement_timestamp()) at
       ORDER BY score RETURNING id`,
      [fleetId, JSON.stringify(findings)],
    );
    return raised.map(({ id }) => id);
  }

  async update(fleetId: string, findings: KnownFinding[]): Promise<void> {
    await this.postgres.rows(
      `UPDATE insights SET vehicle_ids = sent."vehicleIds", lat = sent.lat, lng = sent.lng,
         score = sent.score, title = sent.title, message = sent.message, demand = sent.demand,
         updated_at = statement_timestamp()
       FROM ${SENT_FINDINGS} WHERE fleet_id = $1 AND insights.id = sent.id AND closed_at IS NULL`,
      [fleetId, JSON.stringify(findings)],
    );
  }

  async close(fleetId: string, ids: string[]): Promise<void> {
    await this.postgres.rows(
      `UPDATE insights SET closed_at = statement_timestamp()
       WHERE fleet_id = $1 AND id = ANY($2) AND closed_at IS NULL`,
      [fleetId, ids],
    );
  }
}
