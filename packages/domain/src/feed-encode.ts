import { stampIn, writeCursor, type FeedPlace } from "./feed-cursor.ts";
import { ALARM_BIT, IN_TRIP_BIT, STEPS_PER_DEGREE, type FeedReply } from "./feed.ts";
import { isPlaced } from "./geo.ts";
import type { LiveVehicle } from "./live-fleet.ts";

/** A vehicle's stored facts, and the stamp at which each half last changed. Stamps start at 1. */
export interface StampedVehicle extends Omit<LiveVehicle, "state" | "x" | "y"> {
  recordStamp: number;
  moveStamp: number;
}

export interface StampedFleet extends FeedPlace {
  fleetId: string;
  batteryLowPct: number;
  offlineAfterMin: number;
  /** Ordered by key. Keys start at 1. */
  vehicles: readonly StampedVehicle[];
}

/** The stamp that a reply to this cursor follows. One that cannot be followed gets everything. */
export function replyStart(fleet: FeedPlace, cursor: string | undefined): number {
  const stamp = stampIn(fleet.epoch, cursor);
  return stamp <= fleet.stamp ? stamp : 0;
}

function keySteps(vehicles: readonly StampedVehicle[]): number[] {
  return vehicles.map(({ key }, row) => (row === 0 ? key : key - vehicles[row - 1]!.key));
}

function toSteps(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE);
}

export function encodeFeed(
  fleet: StampedFleet,
  cursor: string | undefined,
  nowMs: number,
): FeedReply {
  const since = replyStart(fleet, cursor);
  const changed = fleet.vehicles.filter((one) => one.moveStamp > since || one.recordStamp > since);
  const edited = changed.filter(({ recordStamp }) => recordStamp > since);
  const anchor = changed.find(isPlaced);
  const origin = { north: toSteps(anchor?.lat ?? 0), east: toSteps(anchor?.lng ?? 0) };
  return {
    fleetId: fleet.fleetId,
    cursor: writeCursor(fleet),
    since,
    serverTime: new Date(nowMs).toISOString(),
    batteryLowPct: fleet.batteryLowPct,
    offlineAfterMin: fleet.offlineAfterMin,
    origin,
    records: {
      keyStep: keySteps(edited),
      id: edited.map(({ id }) => id),
      code: edited.map(({ code }) => code),
      deviceId: edited.map(({ deviceId }) => deviceId),
      model: edited.map(({ model }) => model),
      mode: edited.map(({ mode }) => mode),
      tags: edited.map(({ tags }) => tags),
      flags: edited.map(({ flags }) => flags),
      spotId: edited.map(({ spotId }) => spotId),
      version: edited.map(({ version }) => version),
      heldUntilMs: edited.map(({ heldUntilMs }) => heldUntilMs),
    },
    moves: {
      keyStep: keySteps(changed),
      north: changed.map(({ lat }) => (lat === null ? null : toSteps(lat) - origin.north)),
      east: changed.map(({ lng }) => (lng === null ? null : toSteps(lng) - origin.east)),
      batteryPct: changed.map(({ batteryPct }) => batteryPct),
      seenAgoMs: changed.map(({ lastSeenMs }) => (lastSeenMs === null ? null : nowMs - lastSeenMs)),
      bits: changed.map((one) => (one.inTrip ? IN_TRIP_BIT : 0) | (one.alarmOn ? ALARM_BIT : 0)),
    },
  };
}
