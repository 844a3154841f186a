import { MINUTE_MS } from "./durations.ts";
import { readCursor, writeCursor } from "./feed-cursor.ts";
import { decodeRecords, decodeVehicle, type VehicleRecord } from "./feed-decode.ts";
import type { FeedReply } from "./feed.ts";
import type { LiveFleet, LiveVehicle } from "./live-fleet.ts";
import { deriveState, onlineSince } from "./vehicle-state.ts";

/** So that a record which stays unreadable does not cost the whole fleet at every poll. */
const REPAIR_PAUSE_MS = 5 * MINUTE_MS;

function heldIfEqual<Item>(held: readonly Item[], sent: readonly Item[]): readonly Item[] {
  const equal =
    held === sent || (held.length === sent.length && held.every((item, at) => item === sent[at]));
  return equal ? held : sent;
}

/** An edit's own reply can reach the phone ahead of the feed, which must not take it back. */
function reconcile(sent: VehicleRecord, held: LiveVehicle, sameEpoch: boolean): void {
  if (sameEpoch && sent.version < held.version) {
    sent.version = held.version;
    sent.mode = held.mode;
    sent.spotId = held.spotId;
    sent.tags = held.tags;
  }
  sent.tags = heldIfEqual(held.tags, sent.tags);
  sent.flags = heldIfEqual(held.flags, sent.flags);
}

function isUnchanged(held: LiveVehicle, sent: LiveVehicle): boolean {
  if (held.lastSeenMs !== sent.lastSeenMs) return false;
  let field: keyof LiveVehicle;
  for (field in sent) if (held[field] !== sent[field]) return false;
  return true;
}

/** The vehicles as time alone has left them. */
function aged(
  vehicles: readonly LiveVehicle[],
  nowMs: number,
  offlineAfterMin: number,
): LiveVehicle[] {
  const onlineSinceMs = onlineSince(nowMs, offlineAfterMin);
  // A plain loop, since without a JIT a call for each vehicle costs more than its test.
  const now = vehicles.slice();
  for (let place = 0, count = now.length; place < count; place++) {
    const vehicle = now[place]!;
    // Most are available, which only silence can end, so they are spared the whole rule.
    if (vehicle.state === "available" && vehicle.lastSeenMs! >= onlineSinceMs) continue;
    const state = deriveState(vehicle, nowMs, offlineAfterMin);
    if (state !== vehicle.state) now[place] = { ...vehicle, state };
  }
  return now;
}

/** Where a key is or belongs. Keys count up from 1, so it is seldom far before `key - 1`. */
function placeOf(vehicles: readonly LiveVehicle[], key: number): number {
  let place = Math.min(key - 1, vehicles.length);
  while (place > 0 && vehicles[place - 1]!.key >= key) place--;
  return place;
}

function mergeVehicles(
  held: readonly LiveVehicle[],
  reply: FeedReply,
  nowMs: number,
  sameEpoch: boolean,
): { vehicles: readonly LiveVehicle[]; damaged: boolean } {
  const { moves, offlineAfterMin } = reply;
  const records = decodeRecords(reply);
  const unreadable = new Set(moves.unreadable);
  const isWhole = reply.since === 0;
  const before = aged(held, nowMs, offlineAfterMin);
  const merged = isWhole ? [] : before;
  let damaged = records.size < reply.records.keyStep.length;

  for (let row = 0, key = 0; row < moves.keyStep.length; row++) {
    key += moves.keyStep[row]!;
    const place = placeOf(before, key);
    const known = before[place]?.key === key ? before[place] : undefined;
    const sentRecord = records.get(key);
    const record = sentRecord ?? known;
    if (!record || unreadable.has(row)) {
      damaged = true;
      if (known && isWhole && sameEpoch) merged.push(known);
      continue;
    }
    if (known && sentRecord) reconcile(sentRecord, known, sameEpoch);
    const sent = decodeVehicle(record, reply, row, nowMs);
    const vehicle = known && isUnchanged(known, sent) ? known : sent;
    if (isWhole) merged.push(vehicle);
    else if (known) merged[place] = vehicle;
    else merged.splice(place, 0, vehicle);
  }
  return { vehicles: heldIfEqual(held, merged), damaged };
}

/**
 * The fleet after a reply. Where the reply cannot be applied in full, the cursor goes back to the
 * start, so the next poll brings the whole fleet.
 */
export function applyFeed(previous: LiveFleet | undefined, reply: FeedReply): LiveFleet {
  const { fleetId, batteryLowPct, offlineAfterMin, since } = reply;
  const held = previous?.fleetId === fleetId ? previous : undefined;
  const { epoch, stamp } = readCursor(reply.cursor)!;
  const heldPlace = held && readCursor(held.cursor);
  const sameEpoch = heldPlace?.epoch === epoch;
  const serverTimeMs = Date.parse(reply.serverTime);
  const fleet = { fleetId, serverTimeMs, batteryLowPct, offlineAfterMin };

  if (since > 0) {
    if (!held) return { ...fleet, cursor: writeCursor({ epoch, stamp: 0 }), vehicles: [] };
    // A cursor of another epoch brings the whole fleet as it is; an overtaken reply has no news.
    if (!sameEpoch || stamp < heldPlace.stamp) return held;
  }

  const { vehicles, damaged } = mergeVehicles(held?.vehicles ?? [], reply, serverTimeMs, sameEpoch);
  const hasGap = sameEpoch && since > heldPlace.stamp;
  let repairAtMs = since === 0 ? undefined : held?.repairAtMs;
  if (damaged) repairAtMs ??= serverTimeMs + (since === 0 ? REPAIR_PAUSE_MS : 0);

  if (hasGap || (repairAtMs !== undefined && repairAtMs <= serverTimeMs)) {
    return { ...fleet, cursor: writeCursor({ epoch, stamp: 0 }), vehicles };
  }
  return { ...fleet, cursor: reply.cursor, vehicles, ...(repairAtMs && { repairAtMs }) };
}
