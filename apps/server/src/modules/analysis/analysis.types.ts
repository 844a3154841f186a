import type { Fleet } from "@kerbhound/domain/fleet";
import type { MaybePlaced, Position } from "@kerbhound/domain/geo";
import type { VehicleState } from "@kerbhound/domain/vehicle";

/** The fleet's settings, and the moment that a run describes. */
export interface FleetMoment extends Fleet {
  nowMs: number;
}

/** A vehicle in live mode that has had a GPS fix. The engine looks at no other. */
export interface StreetVehicle extends Position {
  id: string;
  code: string;
  state: VehicleState;
  inTrip: boolean;
  batteryPct: number | null;
  tippedOver: boolean;
  /** An operator released it into a spot, and no rider has taken it out since. */
  inSpot: boolean;
  /** Its last release or change to live mode. An operator had it in hand then. */
  wentLiveMs: number | null;
  /** The later of that and its last trip, or with no trip its first report. */
  unriddenSinceMs: number;
  /** The length of its last trip that has ended. */
  lastTripMs: number | null;
}

export interface EndedTrip {
  startedMs: number;
  endedMs: number;
  distanceKm: number | null;
  from: MaybePlaced;
  to: MaybePlaced;
}

export interface Complaint extends MaybePlaced {
  kind: "unlock_failed" | "damage_report" | "parking_report";
  atMs: number;
}

/** What riders lately made of one vehicle. Both lists are newest first. */
export interface RiderRecord {
  trips: EndedTrip[];
  complaints: Complaint[];
}

/** A place and a span of time in which to count trip starts. */
export interface StartsProbe extends Position {
  fromMs: number;
  toMs: number;
}

export interface SpotRoom extends Position {
  id: string;
  name: string;
  /** Free slots. */
  room: number;
  /** Vehicles held for it, which are on their way there. */
  reservedCount: number;
}
