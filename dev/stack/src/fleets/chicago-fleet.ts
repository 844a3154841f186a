import type { Position } from "@kerbhound/domain/geo";

import { homeDistrict } from "./chicago.ts";
import { codeOfSerial, type FleetVehicle } from "./fleet-vehicle.ts";
import { MODEL_MIX, rangeKmOf } from "./models.ts";
import { SeededRandom } from "./random.ts";
import { kerbIn } from "./streets.ts";

export const LOW_BATTERY_PCT = 20;
export const LOW_BATTERY_SHARE = 0.12;
const FIRST_IMEI = 861_077_040_000_000;

/** Vehicles from V-0001 up, parked on Chicago's streets and bunched where people are. */
export function generateChicagoFleet(count: number, seed = 1): (FleetVehicle & Position)[] {
  const random = new SeededRandom(seed);
  const at = new Date().toISOString();
  return Array.from({ length: count }, (_, index) => {
    const serial = index + 1;
    const model = random.pick(MODEL_MIX);
    const batteryPct = random.chance(LOW_BATTERY_SHARE)
      ? random.integer(3, LOW_BATTERY_PCT - 1)
      : random.integer(LOW_BATTERY_PCT, 100);
    return {
      deviceId: String(FIRST_IMEI + serial * 97 + random.integer(0, 96)),
      code: codeOfSerial(serial),
      model,
      at,
      ...kerbIn(homeDistrict(serial), random),
      batteryPct,
      rangeKm: rangeKmOf(model, batteryPct),
    };
  });
}
