import type { StampedVehicle } from "@kerbhound/domain/feed-encode";

import type { ChangedRecord, ChangedTelemetry } from "./feed.repository.ts";

/** A fleet's vehicles in memory, patched in place as their rows change. */
export class CopiedVehicles {
  /** Ordered by key, since a new vehicle's key is higher than any before it. */
  readonly list: StampedVehicle[] = [];
  private readonly byId = new Map<string, StampedVehicle>();

  takeRecord(row: ChangedRecord): void {
    const [
      id,
      recordStamp,
      key,
      code,
      deviceId,
      model,
      mode,
      tags,
      flags,
      spotId,
      version,
      heldUntilMs,
    ] = row;
    const known = this.byId.get(id);
    const vehicle = known ?? ({} as StampedVehicle);
    Object.assign(vehicle, { id, recordStamp, key, code, deviceId, model });
    Object.assign(vehicle, { mode, tags, flags, spotId, version, heldUntilMs });
    if (known) return;
    this.byId.set(id, vehicle);
    this.list.push(vehicle);
  }

  /** A new vehicle's two rows carry one stamp, so this always follows its record. */
  takeTelemetry(row: ChangedTelemetry): void {
    const [id, moveStamp, lat, lng, batteryPct, lastSeenMs, inTrip, alarmOn] = row;
    const telemetry = { moveStamp, lat, lng, batteryPct, lastSeenMs, inTrip, alarmOn };
    Object.assign(this.byId.get(id)!, telemetry);
  }
}
