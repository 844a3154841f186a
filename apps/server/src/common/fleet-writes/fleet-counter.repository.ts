import { Injectable } from "@nestjs/common";

import { Postgres } from "../database/postgres.ts";

export const NEXT_STAMP = {
  name: "next-stamp",
  text: "UPDATE fleet_counters SET stamp = stamp + 1 WHERE fleet_id = $1 RETURNING stamp",
};

@Injectable()
export class FleetCounterRepository {
  constructor(private readonly postgres: Postgres) {}

  /** Locks the fleet's counter until the transaction ends. */
  async nextStamp(fleetId: string): Promise<number | undefined> {
    return (await this.postgres.first<{ stamp: number }>(NEXT_STAMP, [fleetId]))?.stamp;
  }
}
