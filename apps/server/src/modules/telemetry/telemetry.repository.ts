import type { HardwareState } from "@kerbhound/domain/vehicle-detail";
import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { unplanned } from "../../common/database/unplanned.ts";
import { READINGS } from "./readings.ts";

export interface Switches {
  locked?: boolean;
  headlightOn?: boolean;
}

type StoredHardware = Omit<HardwareState, "iotOnline"> & { inTrip: boolean };

@Injectable()
export class TelemetryRepository {
  constructor(private readonly postgres: Postgres) {}

  hardwareOf(fleetId: string, vehicleId: string): Promise<StoredHardware> {
    return this.postgres.one<StoredHardware>(
      `SELECT vehicle_id AS "vehicleId", locked, signal_dbm AS "signalDbm", alarm_on AS "alarmOn",
         headlight_on AS "headlightOn", tipped_over AS "tippedOver", firmware, in_trip AS "inTrip",
         greatest(last_seen_at, locked_at, headlight_at) AS "updatedAt"
       FROM vehicle_telemetry WHERE fleet_id = $1 AND vehicle_id = $2`,
      [fleetId, vehicleId],
    );
  }

  /** A confirmation outranks every report so far, even one from a clock that runs fast. */
  async setSwitches(
    fleetId: string,
    stamp: number,
    byVehicle: Map<string, Switches>,
  ): Promise<void> {
    if (byVehicle.size === 0) return;
    const locked = "($4::jsonb -> vehicle_id::text -> 'locked')::bool";
    const headlightOn = "($4::jsonb -> vehicle_id::text -> 'headlightOn')::bool";
    await this.postgres.rows(
      `UPDATE vehicle_telemetry SET stamp = $2,
         locked = coalesce(${locked}, locked),
         locked_at = greatest(locked_at, CASE WHEN ${locked} IS NOT NULL THEN $5::timestamptz END),
         headlight_on = coalesce(${headlightOn}, headlight_on),
         headlight_at = greatest(headlight_at, CASE WHEN ${headlightOn} IS NOT NULL THEN $5 END)
       WHERE fleet_id = $1 AND vehicle_id = ANY(${unplanned(3, "uuid[]")})`,
      [fleetId, stamp, [...byVehicle.keys()], Object.fromEntries(byVehicle), new Date()],
    );
  }

  /** Clears what described the old unit, and lets the new one's first report outrank the rest. */
  async followNewDevice(fleetId: string, stamp: number, vehicleId: string): Promise<void> {
    const noLater = READINGS.map(
      ({ time }) =>
        `${time} = CASE WHEN ${time} > v.device_fitted_at THEN v.device_fitted_at ELSE ${time} END`,
    );
    await this.postgres.rows(
      `UPDATE vehicle_telemetry t
       SET stamp = $2, device_id = v.device_id, device_fitted_at = v.device_fitted_at,
         firmware = NULL, signal_dbm = NULL, ${noLater.join()}
       FROM vehicles v WHERE t.fleet_id = $1 AND t.vehicle_id = $3 AND v.fleet_id = $1 AND v.id = $3`,
      [fleetId, stamp, vehicleId],
    );
  }
}
