import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { RelayMessage } from "./relay.client.ts";

const MOST_TO_AN_OPERATOR = 3;

const PHONES = "sessions s JOIN operators o ON (o.fleet_id, o.id) = (s.fleet_id, s.operator_id)";
const WANTS_IT = `s.push_token IS NOT NULL AND s.expires_at > now() AND o.disabled_at IS NULL
  AND i.kind <> ALL(o.muted_insight_kinds)`;

export interface WaitingPush {
  id: number;
  /** Null if it is no longer wanted. */
  message: RelayMessage | null;
}

@Injectable()
export class WaitingPushesRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Queues the most severe of these for each phone, in that order. Tells whether any was queued. */
  async add(fleetId: string, insightIds: string[]): Promise<boolean> {
    const added = await this.postgres.rows(
      `WITH worst AS MATERIALIZED (
         SELECT * FROM (
           SELECT id, kind, score, seq,
             row_number() OVER (PARTITION BY kind ORDER BY score DESC, seq DESC) AS place
           FROM insights WHERE fleet_id = $1 AND id = ANY($2)
         ) ranked WHERE place <= ${MOST_TO_AN_OPERATOR}
       )
       INSERT INTO waiting_pushes (fleet_id, insight_id, token_hash)
       SELECT $1, chosen.id, s.token_hash FROM ${PHONES}, LATERAL (
         SELECT * FROM worst i WHERE ${WANTS_IT}
         ORDER BY score DESC, seq DESC LIMIT ${MOST_TO_AN_OPERATOR}
       ) chosen
       WHERE s.fleet_id = $1 ORDER BY chosen.score DESC, chosen.seq DESC RETURNING id`,
      [fleetId, insightIds],
    );
    return added.length > 0;
  }

  /**
   * Takes the first push in line for each of some phones, in any fleet. The session, the toggle and
   * the finding are read again, since any of them may have changed while the relay was away.
   */
  claim(mostPhones: number, exceptIds: number[]): Promise<WaitingPush[]> {
    return this.postgres.rows<WaitingPush>(
      `UPDATE waiting_pushes p SET claimed_until = now() + interval '1 minute'
       WHERE p.id = ANY(ARRAY(
         SELECT id FROM waiting_pushes
         WHERE id IN (SELECT min(id) FROM waiting_pushes GROUP BY token_hash) AND id <> ALL($2)
           AND (claimed_until IS NULL OR claimed_until < now())
         ORDER BY claimed_until NULLS FIRST, id LIMIT $1 FOR UPDATE SKIP LOCKED
       ))
       RETURNING p.id, (
         SELECT json_build_object(
           'token', s.push_token, 'title', i.title, 'body', i.message, 'insightId', i.id)
         FROM ${PHONES}, insights i
         WHERE s.token_hash = p.token_hash AND (i.fleet_id, i.id) = (p.fleet_id, p.insight_id)
           AND ${WANTS_IT} AND i.closed_at IS NULL
       ) AS message`,
      [mostPhones, exceptIds],
    );
  }

  async settle(doneIds: number[], failedIds: number[]): Promise<void> {
    await this.postgres.rows(
      `WITH done AS (DELETE FROM waiting_pushes WHERE id = ANY($1))
       UPDATE waiting_pushes SET claimed_until = now() WHERE id = ANY($2)`,
      [doneIds, failedIds],
    );
  }

  /** So that a relay that comes back does not bury every phone in old news. */
  async dropStale(): Promise<void> {
    await this.postgres.rows(
      "DELETE FROM waiting_pushes WHERE created_at < now() - interval '15 minutes'",
    );
  }
}
