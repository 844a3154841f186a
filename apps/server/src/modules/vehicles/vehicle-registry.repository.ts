import type { Registration } from "@kerbhound/domain/gateway";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";

export interface RegisteredVehicle extends Registration {
  id: string;
  /** When its device replaced another. */
  fittedAt: string | null;
}

const ROWS_THAT_SKEW_PLANS = 1000;

@Injectable()
export class VehicleRegistryRepository {
  constructor(private readonly postgres: Postgres) {}

  async byDevice(fleetId: string, deviceIds: string[]): Promise<Map<string, RegisteredVehicle>> {
    const vehicles = await this.matching(fleetId, "device_id", deviceIds);
    return new Map(vehicles.map((vehicle) => [vehicle.deviceId, vehicle]));
  }

  async byCode(fleetId: string, codes: string[]): Promise<Map<string, RegisteredVehicle>> {
    const vehicles = await this.matching(fleetId, "code", codes);
    return new Map(vehicles.map((vehicle) => [vehicle.code, vehicle]));
  }

  async add(fleetId: string, stamp: number, vehicles: Registration[]): Promise<void> {
    if (vehicles.length === 0) return;
    const added = await this.postgres.rows<{ id: string }>(
      `INSERT INTO vehicles (fleet_id, stamp, key, device_id, code, model)
       SELECT $1, $2, n + (SELECT coalesce(max(key), 0) FROM vehicles WHERE fleet_id = $1),
         "deviceId", code, model
       FROM ROWS FROM (json_to_recordset($3) AS ("deviceId" text, code text, model text))
         WITH ORDINALITY AS sent("deviceId", code, model, n)
       RETURNING id`,
      [fleetId, stamp, JSON.stringify(vehicles)],
    );
    await this.noteGrowth("vehicles", added.length);
    await this.postgres.rows(
      "INSERT INTO vehicle_telemetry (fleet_id, stamp, vehicle_id) SELECT $1, $2, unnest($3::uuid[])",
      [fleetId, stamp, added.map(({ id }) => id)],
    );
    await this.noteGrowth("vehicle_telemetry", added.length);
  }

  async setModels(fleetId: string, stamp: number, vehicles: Registration[]): Promise<void> {
    if (vehicles.length === 0) return;
    const models = Object.fromEntries(vehicles.map(({ code, model }) => [code, model]));
    await this.postgres.rows(
      `UPDATE vehicles SET stamp = $2, model = $4::jsonb ->> code
       WHERE fleet_id = $1 AND code = ANY($3)`,
      [fleetId, stamp, Object.keys(models), JSON.stringify(models)],
    );
  }

  async setDevice(
    fleetId: string,
    stamp: number,
    { id, deviceId }: Pick<RegisteredVehicle, "id" | "deviceId">,
    fittedAt: Date,
  ): Promise<void> {
    await this.postgres.rows(
      `UPDATE vehicles SET stamp = $2, device_id = $4, device_fitted_at = $5
       WHERE fleet_id = $1 AND id = $3`,
      [fleetId, stamp, id, deviceId, fittedAt],
    );
  }

  /** Until autovacuum came by, the planner would take a new fleet for a row or two. */
  private async noteGrowth(table: string, rows: number): Promise<void> {
    if (rows < ROWS_THAT_SKEW_PLANS) return;
    await this.postgres.rows(`ANALYZE (SKIP_LOCKED) ${table} (fleet_id)`);
  }

  private matching(
    fleetId: string,
    column: string,
    values: string[],
  ): Promise<RegisteredVehicle[]> {
    return this.postgres.rows<RegisteredVehicle>(
      `SELECT id, device_id AS "deviceId", code, model, device_fitted_at AS "fittedAt"
       FROM vehicles WHERE fleet_id = $1 AND ${column} = ANY($2)`,
      [fleetId, values],
    );
  }
}
