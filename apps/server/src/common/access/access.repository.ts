import { Injectable } from "@nestjs/common";
import DataLoader from "dataloader";

import { Postgres } from "../database/postgres.ts";
import type { AnyCaller } from "./access.types.ts";

const FIND_CALLERS = {
  name: "find-callers",
  text: `
    SELECT 'operator' AS kind, s.token_hash AS "tokenHash", o.fleet_id AS "fleetId", o.id, o.role
    FROM sessions s JOIN operators o ON (o.fleet_id, o.id) = (s.fleet_id, s.operator_id)
    WHERE s.token_hash = ANY($1) AND s.expires_at > now() AND o.disabled_at IS NULL
    UNION ALL
    SELECT 'gateway', key_hash, fleet_id, id, NULL
    FROM gateway_keys WHERE key_hash = ANY($1) AND revoked_at IS NULL`,
};

@Injectable()
export class AccessRepository {
  // Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once.
  private readonly callers = new DataLoader((hashes: readonly string[]) => this.findAll(hashes), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  constructor(private readonly postgres: Postgres) {}

  findCaller(tokenHash: string): Promise<AnyCaller | undefined> {
    return this.callers.load(tokenHash);
  }

  private async findAll(hashes: readonly string[]): Promise<(AnyCaller | undefined)[]> {
    const rows = await this.postgres.rows<AnyCaller & { tokenHash: string }>(FIND_CALLERS, [
      hashes,
    ]);
    const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return hashes.map((hash) => byHash.get(hash));
  }
}
