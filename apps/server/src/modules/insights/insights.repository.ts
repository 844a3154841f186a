import { FLAGGING_KINDS, type Insight, type InsightKind } from "@kerbhound/domain/insight";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { PAGE_ROWS } from "../../common/paging.ts";

const INSIGHT = `id, fleet_id AS "fleetId", kind, to_json(vehicle_ids) AS "vehicleIds", lat, lng,
  score, title, message, demand, created_at AS "createdAt", updated_at AS "updatedAt",
  closed_at AS "closedAt", dismissed_at IS NOT NULL AS dismissed`;
const OPEN_INSIGHTS = "insights WHERE fleet_id = $1 AND closed_at IS NULL";

interface InsightTotals {
  counts: Partial<Record<InsightKind, number>> | null;
  analysedAt: string | null;
}

/** Insights as operators read and dismiss them. */
@Injectable()
export class InsightsRepository {
  constructor(private readonly postgres: Postgres) {}

  listOpen(fleetId: string, kind?: InsightKind, afterId?: string): Promise<Insight[]> {
    return this.postgres.rows<Insight>(
      `SELECT ${INSIGHT} FROM ${OPEN_INSIGHTS} AND ($2::text IS NULL OR kind = $2)
         AND ($3::uuid IS NULL OR seq < (SELECT seq FROM insights WHERE fleet_id = $1 AND id = $3))
       ORDER BY seq DESC LIMIT ${PAGE_ROWS}`,
      [fleetId, kind, afterId],
    );
  }

  totals(fleetId: string): Promise<InsightTotals> {
    return this.postgres.one<InsightTotals>(
      `SELECT json_object_agg(kind, count) AS counts,
         (SELECT analysed_at FROM latest_analyses WHERE fleet_id = $1) AS "analysedAt"
       FROM (SELECT kind, count(*) FROM ${OPEN_INSIGHTS} GROUP BY kind) kinds`,
      [fleetId],
    );
  }

  countOpen(fleetId: string, createdAfter?: Date): Promise<{ count: number }> {
    return this.postgres.one(
      `SELECT count(*) FROM ${OPEN_INSIGHTS} AND ($2::timestamptz IS NULL OR created_at > $2)`,
      [fleetId, createdAfter],
    );
  }

  find(fleetId: string, id: string): Promise<Insight | undefined> {
    return this.postgres.first<Insight>(
      `SELECT ${INSIGHT} FROM insights WHERE fleet_id = $1 AND id = $2`,
      [fleetId, id],
    );
  }

  listFlagging(fleetId: string, vehicleId: string): Promise<Insight[]> {
    return this.postgres.rows<Insight>(
      `SELECT ${INSIGHT} FROM ${OPEN_INSIGHTS} AND kind = ANY($2) AND $3 = ANY(vehicle_ids)
       ORDER BY score DESC, seq DESC`,
      [fleetId, FLAGGING_KINDS, vehicleId],
    );
  }

  /** A repeat keeps the first dismissal. */
  dismiss(fleetId: string, id: string, operatorId: string): Promise<Insight | undefined> {
    return this.postgres.first<Insight>(
      `UPDATE insights SET closed_at = coalesce(closed_at, now()),
         dismissed_at = coalesce(dismissed_at, now()), dismissed_by = coalesce(dismissed_by, $3)
       WHERE fleet_id = $1 AND id = $2 RETURNING ${INSIGHT}`,
      [fleetId, id, operatorId],
    );
  }
}
