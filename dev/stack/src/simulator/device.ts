import { isPlaced, type Position } from "@kerbhound/domain/geo";
import type { Vehicle } from "@kerbhound/domain/vehicle";

import { rangeKmOf } from "../fleets/models.ts";
import type { SeededRandom } from "../fleets/random.ts";
import type { SentReport, SentTrip } from "./gateway-link.ts";
import type { Trait } from "./traits.ts";

export interface Ride {
  trip: SentTrip;
  /** The points still ahead. */
  route: Position[];
  metresPerSecond: number;
  riddenM: number;
}

/** One vehicle's hardware. Lock, light and alarm are reported when they change, and not kept. */
export interface SimulatedDevice {
  /** As the server last listed it. */
  vehicle: Vehicle;
  trait: Trait;
  silent: boolean;
  position: Position | null;
  chargePct: number | null;
  ride: Ride | null;
}

export function deviceOf(vehicle: Vehicle, trait: Trait): SimulatedDevice {
  return {
    vehicle,
    trait,
    silent: trait === "offline" || vehicle.lastSeenAt === null,
    position: isPlaced(vehicle) ? { lat: vehicle.lat, lng: vehicle.lng } : null,
    chargePct: vehicle.batteryPct,
    ride: null,
  };
}

export function drain(device: SimulatedDevice, pct: number): void {
  if (device.chargePct !== null) device.chargePct = Math.max(1, device.chargePct - pct);
}

export function reportOf(device: SimulatedDevice, random: SeededRandom): SentReport {
  const { vehicle, position, chargePct } = device;
  const batteryPct = chargePct === null ? null : Math.round(chargePct);
  return {
    deviceId: vehicle.deviceId,
    ...position,
    batteryPct,
    rangeKm: batteryPct === null ? null : rangeKmOf(vehicle.model, batteryPct),
    signalDbm: Math.round(-74 + random.bell(6)),
  };
}
