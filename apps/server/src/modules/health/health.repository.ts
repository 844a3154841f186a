import { SECOND_MS } from "@kerbhound/domain/durations";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

const PING = { name: "ping", text: "SELECT 1", query_timeout: 3 * SECOND_MS };

@Injectable()
export class HealthCheckRepository {
  constructor(private readonly postgres: Postgres) {}

  async ping(): Promise<void> {
    await this.postgres.rows(PING);
  }
}
