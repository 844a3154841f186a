import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { OperatorKey } from "./operators.repository.ts";

@Injectable()
export class SessionsRepository {
  constructor(private readonly postgres: Postgres) {}

  async open({ fleetId, id }: OperatorKey, tokenHash: string, days: number): Promise<void> {
    await this.postgres.rows(
      `INSERT INTO sessions (fleet_id, operator_id, token_hash, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(days => $4))`,
      [fleetId, id, tokenHash, days],
    );
  }

  async end(tokenHash: string): Promise<void> {
    await this.postgres.rows("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
  }

  async endAll({ fleetId, id }: OperatorKey): Promise<void> {
    await this.postgres.rows("DELETE FROM sessions WHERE fleet_id = $1 AND operator_id = $2", [
      fleetId,
      id,
    ]);
  }

  async findPushToken(tokenHash: string): Promise<string | null> {
    const session = await this.postgres.first<{ pushToken: string | null }>(
      `SELECT push_token AS "pushToken" FROM sessions WHERE token_hash = $1`,
      [tokenHash],
    );
    return session?.pushToken ?? null;
  }

  /** Takes the token from any other session, since a phone serves whoever registered it last. */
  async setPushToken(tokenHash: string, pushToken: string | null): Promise<void> {
    if (pushToken !== null) {
      // Two sessions that claim one token at once would otherwise collide on its unique index.
      await this.postgres.rows("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
        pushToken,
      ]);
      await this.postgres.rows("UPDATE sessions SET push_token = NULL WHERE push_token = $1", [
        pushToken,
      ]);
    }
    await this.postgres.rows("UPDATE sessions SET push_token = $2 WHERE token_hash = $1", [
      tokenHash,
      pushToken,
    ]);
  }
}
