import { FLAGGING_KINDS } from "@kerbhound/domain/insight";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

/**
 * The flags that each of some vehicles has, and those its open findings call for. Grouped and not
 * joined, since a join on stale statistics, as after a fleet's first run, can take quadratic time.
 */
function wrongFlags(among: string): string {
  return `
    SELECT id, coalesce(array_agg(DISTINCT kind) FILTER (WHERE kind IS NOT NULL), '{}') AS wanted
    FROM (
      SELECT id, flags, NULL AS kind FROM vehicles WHERE fleet_id = $1 AND flags <> '{}'
      UNION ALL
      SELECT unnest(vehicle_ids), '{}', kind FROM insights
      WHERE fleet_id = $1 AND closed_at IS NULL AND kind = ANY($2)
    ) named
    WHERE ${among} GROUP BY id
    HAVING max(flags) <> coalesce(array_agg(DISTINCT kind) FILTER (WHERE kind IS NOT NULL), '{}')`;
}

/** Keeps `vehicles.flags`, the live feed's copy, equal to the open findings. */
@Injectable()
export class VehicleFlagsRepository {
  constructor(private readonly postgres: Postgres) {}

  async listOutOfDate(fleetId: string): Promise<string[]> {
    const { ids } = await this.postgres.one<{ ids: string[] | null }>(
      `SELECT json_agg(id) AS ids FROM (${wrongFlags("true")}) wrong`,
      [fleetId, FLAGGING_KINDS],
    );
    return ids ?? [];
  }

  /** Reads the findings afresh, so it is right whatever happened since the ids were listed. */
  async correct(fleetId: string, vehicleIds: string[], stamp: number): Promise<void> {
    await this.postgres.rows(
      `UPDATE vehicles SET flags = wrong.wanted, stamp = $4
       FROM (${wrongFlags("id = ANY($3)")}) wrong WHERE fleet_id = $1 AND vehicles.id = wrong.id`,
      [fleetId, FLAGGING_KINDS, vehicleIds, stamp],
    );
  }
}
