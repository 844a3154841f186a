import { MINUTE_MS } from "./durations.ts";
import { readCursor, writeCursor } from "./feed-cursor.ts";
import { decodeRecords, decodeVehicle, type VehicleRecord } from "./feed-decode.ts";
import type { FeedReply } from "./feed.ts";
import type { LiveFleet, LiveVehicle } from "./live-fleet.ts";
import { deriveState } from "./vehicle-state.ts";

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

/** Walks the held vehicles and the reply's rows together, both being ordered by key. */
function mergeVehicles(
  held: readonly LiveVehicle[],
  reply: FeedReply,
  nowMs: number,
  sameEpoch: boolean,
): { vehicles: readonly LiveVehicle[]; damaged: boolean } {
  const { moves, offlineAfterMin } = reply;
  const records = decodeRecords(reply);
  const unreadable = new Set(moves.unreadable);
  const merged: LiveVehicle[] = [];
  let damaged = records.size < reply.records.keyStep.length;
  let changed = false;
  let next = 0;

  /** Passes the vehicles up to a key, which time alone may have changed. */
  function passUpTo(key: number, keep: boolean): void {
    let at = next;
    for (let vehicle = held[at]; vehicle && vehicle.key < key; vehicle = held[++at]) {
      if (!keep) continue;
      const state = deriveState(vehicle, nowMs, offlineAfterMin);
      if (state === vehicle.state) merged.push(vehicle);
      else {
        merged.push({ ...vehicle, state });
        changed = true;
      }
    }
    next = at;
  }

  const keepsUnnamed = reply.since > 0;
  for (let row = 0, key = 0; row < moves.keyStep.length; row++) {
    key += moves.keyStep[row]!;
    passUpTo(key, keepsUnnamed);
    const known = held[next]?.key === key ? held[next] : undefined;
    const sentRecord = records.get(key);
    const record = sentRecord ?? known;
    if (!record || unreadable.has(row)) {
      damaged = true;
      passUpTo(key + 1, sameEpoch);
      continue;
    }
    if (known && sentRecord) reconcile(sentRecord, known, sameEpoch);
    const sent = decodeVehicle(record, reply, row, nowMs);
    const vehicle = known && isUnchanged(known, sent) ? known : sent;
    merged.push(vehicle);
    if (vehicle !== known) changed = true;
    if (known) next++;
  }
  passUpTo(Infinity, keepsUnnamed);
  return { vehicles: changed || merged.length !== held.length ? merged : held, damaged };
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
