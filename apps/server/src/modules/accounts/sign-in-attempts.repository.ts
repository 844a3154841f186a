import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import type { OperatorKey } from "./operators.repository.ts";

/** A code asked for and not used, or a wrong guess. */
export interface SignInAttempt {
  requester: string;
  ageMs: number;
}

interface UnusedCode extends SignInAttempt {
  codeHash: string;
  sent: boolean;
}

const ATTEMPT = `requester,
  extract(epoch FROM clock_timestamp() - created_at)::float8 * 1000 AS "ageMs"`;
const OF_OPERATOR = "fleet_id = $1 AND operator_id = $2";

/** Lists come newest first. */
@Injectable()
export class SignInAttemptsRepository {
  constructor(private readonly postgres: Postgres) {}

  listCodes({ fleetId, id }: OperatorKey): Promise<UnusedCode[]> {
    return this.postgres.rows<UnusedCode>(
      `SELECT ${ATTEMPT}, code_hash AS "codeHash", sent FROM sign_in_codes
       WHERE ${OF_OPERATOR} ORDER BY created_at DESC`,
      [fleetId, id],
    );
  }

  async addCode(
    { fleetId, id }: OperatorKey,
    codeHash: string,
    requester: string,
  ): Promise<string> {
    const code = await this.postgres.one<{ id: string }>(
      `INSERT INTO sign_in_codes (fleet_id, operator_id, code_hash, requester)
       VALUES ($1, $2, $3, $4) RETURNING id`,
      [fleetId, id, codeHash, requester],
    );
    return code.id;
  }

  async markCodeSent({ fleetId, id }: OperatorKey, codeId: string): Promise<void> {
    await this.postgres.rows(
      `UPDATE sign_in_codes SET sent = true WHERE ${OF_OPERATOR} AND id = $3`,
      [fleetId, id, codeId],
    );
  }

  /** Removes one code, or all of the operator's. */
  async removeCodes({ fleetId, id }: OperatorKey, codeId?: string): Promise<void> {
    await this.postgres.rows(
      `DELETE FROM sign_in_codes WHERE ${OF_OPERATOR} AND id = coalesce($3, id)`,
      [fleetId, id, codeId],
    );
  }

  listWrongGuesses({ fleetId, id }: OperatorKey): Promise<SignInAttempt[]> {
    return this.postgres.rows<SignInAttempt>(
      `SELECT ${ATTEMPT} FROM wrong_guesses WHERE ${OF_OPERATOR} ORDER BY created_at DESC`,
      [fleetId, id],
    );
  }

  async addWrongGuess({ fleetId, id }: OperatorKey, requester: string): Promise<void> {
    await this.postgres.rows(
      "INSERT INTO wrong_guesses (fleet_id, operator_id, requester) VALUES ($1, $2, $3)",
      [fleetId, id, requester],
    );
  }

  async removeWrongGuesses({ fleetId, id }: OperatorKey): Promise<void> {
    await this.postgres.rows(`DELETE FROM wrong_guesses WHERE ${OF_OPERATOR}`, [fleetId, id]);
  }
}
