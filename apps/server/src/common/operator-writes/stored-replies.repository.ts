import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../access/access.types.ts";
import { Postgres } from "../database/postgres.ts";

interface StoredReply {
  requestHash: string;
  reply: unknown;
}

@Injectable()
export class StoredRepliesRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Takes the key, or gives what its first use stored. Waits for a first use still under way. */
  async claim(
    caller: OperatorCaller,
    key: string,
    requestHash: string,
  ): Promise<StoredReply | undefined> {
    const claimed = await this.postgres.first(
      `INSERT INTO stored_replies (fleet_id, operator_id, key, request_hash) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING key`,
      [caller.fleetId, caller.id, key, requestHash],
    );
    if (claimed) return undefined;
    return this.postgres.one<StoredReply>(
      `SELECT request_hash AS "requestHash", reply FROM stored_replies
       WHERE fleet_id = $1 AND operator_id = $2 AND key = $3`,
      [caller.fleetId, caller.id, key],
    );
  }

  async store(caller: OperatorCaller, key: string, reply: unknown): Promise<void> {
    await this.postgres.rows(
      "UPDATE stored_replies SET reply = $4 WHERE fleet_id = $1 AND operator_id = $2 AND key = $3",
      [caller.fleetId, caller.id, key, JSON.stringify(reply)],
    );
  }
}
