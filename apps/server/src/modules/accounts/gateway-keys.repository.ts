import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

export interface GatewayKey {
  id: string;
  fleetId: string;
  createdAt: string;
  revokedAt: string | null;
}

const KEY = `id, fleet_id AS "fleetId", created_at AS "createdAt", revoked_at AS "revokedAt"`;

@Injectable()
export class GatewayKeysRepository {
  constructor(private readonly postgres: Postgres) {}

  add(fleetId: string, keyHash: string): Promise<GatewayKey> {
    return this.postgres.one<GatewayKey>(
      `INSERT INTO gateway_keys (fleet_id, key_hash) VALUES ($1, $2) RETURNING ${KEY}`,
      [fleetId, keyHash],
    );
  }

  list(fleetId: string | undefined): Promise<GatewayKey[]> {
    return this.postgres.rows<GatewayKey>(
      `SELECT ${KEY} FROM gateway_keys WHERE fleet_id = coalesce($1, fleet_id) ORDER BY created_at`,
      [fleetId],
    );
  }

  revoke(id: string): Promise<GatewayKey | undefined> {
    return this.postgres.first<GatewayKey>(
      `UPDATE gateway_keys SET revoked_at = coalesce(revoked_at, now())
       WHERE id = $1 RETURNING ${KEY}`,
      [id],
    );
  }
}
