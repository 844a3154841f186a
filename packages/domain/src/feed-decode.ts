import { ALARM_BIT, IN_TRIP_BIT, STEPS_PER_DEGREE, type FeedReply } from "./feed.ts";
import { latToWorldY, lngToWorldX } from "./geo.ts";
import { insightKindSchema, type InsightKind } from "./insight.ts";
import type { LiveVehicle } from "./live-fleet.ts";
import { deriveState } from "./vehicle-state.ts";

type RecordField = keyof FeedReply["records"] & keyof LiveVehicle;
export type VehicleRecord = Pick<LiveVehicle, "key" | RecordField>;

const NOTHING: readonly never[] = [];
const INSIGHT_KINDS = new Set<string>(insightKindSchema.options);

/** A newer server may flag kinds that this app has no words for. */
function isKnownKind(flag: string): flag is InsightKind {
  return INSIGHT_KINDS.has(flag);
}

/** The readable records of a reply, by key. */
export function decodeRecords({ records }: FeedReply): Map<number, VehicleRecord> {
  const unreadable = new Set(records.unreadable);
  const byKey = new Map<number, VehicleRecord>();
  for (let row = 0, key = 0; row < records.keyStep.length; row++) {
    key += records.keyStep[row]!;
    if (unreadable.has(row)) continue;
    const tags = records.tags[row]!;
    const flags = records.flags[row]!;
    byKey.set(key, {
      key,
      id: records.id[row]!,
      code: records.code[row]!,
      deviceId: records.deviceId[row]!,
      model: records.model[row]!,
      mode: records.mode[row]!,
      tags: tags.length > 0 ? tags : NOTHING,
      flags: flags.length > 0 ? flags.filter(isKnownKind) : NOTHING,
      spotId: records.spotId[row] ?? null,
      version: records.version[row]!,
      heldUntilMs: records.heldUntilMs[row] ?? null,
    });
  }
  return byKey;
}

/** Joins a record to a row of the reply's moves. */
export function decodeVehicle(
  record: VehicleRecord,
  { moves, origin, offlineAfterMin }: FeedReply,
  row: number,
  serverTimeMs: number,
): LiveVehicle {
  const north = moves.north[row];
  const east = moves.east[row];
  const lat = north == null ? null : (origin.north + north) / STEPS_PER_DEGREE;
  const lng = east == null ? null : (origin.east + east) / STEPS_PER_DEGREE;
  const seenAgoMs = moves.seenAgoMs[row];
  const bits = moves.bits[row]!;
  // Spelt out, because a literal gives every vehicle one shape, and is quicker than a spread.
  const vehicle: LiveVehicle = {
    key: record.key,
    id: record.id,
    code: record.code,
    deviceId: record.deviceId,
    model: record.model,
    mode: record.mode,
    state: "offline",
    tags: record.tags,
    flags: record.flags,
    spotId: record.spotId,
    version: record.version,
    heldUntilMs: record.heldUntilMs,
    batteryPct: moves.batteryPct[row] ?? null,
    lat,
    lng,
    x: lng === null ? -1 : lngToWorldX(lng),
    y: lat === null ? -1 : latToWorldY(lat),
    lastSeenMs: seenAgoMs == null ? null : serverTimeMs - seenAgoMs,
    inTrip: (bits & IN_TRIP_BIT) !== 0,
    alarmOn: (bits & ALARM_BIT) !== 0,
  };
  vehicle.state = deriveState(vehicle, serverTimeMs, offlineAfterMin);
  return vehicle;
}
