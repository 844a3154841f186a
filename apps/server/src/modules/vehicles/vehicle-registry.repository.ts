import type { Registration } from "@kerbhound/domain/gateway";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { foldCode } from "./registration-plan.ts";

export interface RegisteredVehicle extends Registration {
  id: string;
  /** When its device replaced another. */
  fittedAt: string | null;
}

const ROWS_A_STATEMENT = 5000;
const ROWS_THAT_SKEW_PLANS = 500;

@Injectable()
export class VehicleRegistryRepository {
  constructor(private readonly postgres: Postgres) {}

  async byDevice(fleetId: string, deviceIds: string[]): Promise<Map<string, RegisteredVehicle>> {
    const vehicles = await this.matching(fleetId, "device_id", deviceIds);
    return new Map(vehicles.map((vehicle) => [vehicle.deviceId, vehicle]));
  }

  /** Keyed by folded code. */
  async byCode(fleetId: string, codes: string[]): Promise<Map<string, RegisteredVehicle>> {
    const vehicles = await this.matching(fleetId, "folded_code", codes.map(foldCode));
    return new Map(vehicles.map((vehicle) => [foldCode(vehicle.code), vehicle]));
  }

  async add(
    fleetId: string,
    stamp: number,
    vehicles: Registration[],
    onProgress?: (done: number, total: number) => void,
  ): Promise<void> {
    const total = vehicles.length;
    if (total === 0) return;
    const { lastKey } = await this.postgres.one<{ lastKey: number }>(
      `SELECT coalesce(max(key), 0) AS "lastKey" FROM vehicles WHERE fleet_id = $1`,
      [fleetId],
    );
    for (let done = 0; done < total; done += ROWS_A_STATEMENT) {
      const rows = vehicles.slice(done, done + ROWS_A_STATEMENT).map((vehicle, at) => ({
        key: lastKey + done + at + 1,
        folded: foldCode(vehicle.code),
        ...vehicle,
      }));
      await this.postgres.rows(
        `INSERT INTO vehicles (fleet_id, stamp, key, folded_code, code, device_id, model)
         SELECT $1, $2, sent.* FROM json_to_recordset($3)
           AS sent(key int, folded text, code text, "deviceId" text, model text)`,
        [fleetId, stamp, JSON.stringify(rows)],
      );
      onProgress?.(done + rows.length, total);
    }
    await this.noteGrowth("vehicles", total);
    await this.postgres.rows(
      `INSERT INTO vehicle_telemetry (fleet_id, stamp, vehicle_id, device_id)
       SELECT fleet_id, stamp, id, device_id FROM vehicles WHERE fleet_id = $1 AND key > $2`,
      [fleetId, lastKey],
    );
    await this.noteGrowth("vehicle_telemetry", total);
  }

  async setModels(fleetId: string, stamp: number, vehicles: Registration[]): Promise<void> {
    if (vehicles.length === 0) return;
    const models = Object.fromEntries(vehicles.map(({ deviceId, model }) => [deviceId, model]));
    await this.postgres.rows(
      `UPDATE vehicles SET stamp = $2, model = $4::jsonb ->> device_id
       WHERE fleet_id = $1 AND device_id = ANY($3)`,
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
    await this.postgres.rows(`ANALYZE (SKIP_LOCKED) ${table}`);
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
