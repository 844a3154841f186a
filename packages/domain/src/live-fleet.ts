import type { InsightKind } from "./insight.ts";
import type { StateFacts } from "./vehicle-state.ts";
import type { VehicleMode, VehicleState } from "./vehicle.ts";

/** A vehicle as the phone holds it. A poll replaces the object only when something in it changed. */
export interface LiveVehicle extends StateFacts {
  /** A small whole number, unique in the fleet and never reused. */
  key: number;
  id: string;
  code: string;
  deviceId: string;
  model: string;
  mode: VehicleMode;
  state: VehicleState;
  tags: readonly string[];
  /** The kinds of the open findings that name it. */
  flags: readonly InsightKind[];
  spotId: string | null;
  version: number;
  batteryPct: number | null;
  lat: number | null;
  lng: number | null;
  /** World coordinates, worked out once a move and not once a frame; -1 without a fix. */
  x: number;
  y: number;
}

/** Plain data, so that it can be saved as JSON and opened with no network. */
export interface LiveFleet {
  fleetId: string;
  cursor: string;
  /** The server's clock at the last reply, which is the time that states are derived for. */
  serverTimeMs: number;
  batteryLowPct: number;
  offlineAfterMin: number;
  /** Ordered by key. A poll that changes no vehicle keeps the same array. */
  vehicles: readonly LiveVehicle[];
  /** Set while a vehicle is unreadable: when to ask for the whole fleet again. */
  repairAtMs?: number;
}
