import { MINUTE_MS } from "./durations.ts";
import type { VehicleState } from "./vehicle.ts";

/** What is stored of a vehicle. Its state is derived from these, so time alone can change it. */
export interface StateFacts {
  lastSeenMs: number | null;
  /** True while its latest trip has no end, even when it shows as offline. */
  inTrip: boolean;
  alarmOn: boolean;
  heldUntilMs: number | null;
}

/** A vehicle last seen before this is offline. */
export function onlineSince(nowMs: number, offlineAfterMin: number): number {
  return nowMs - offlineAfterMin * MINUTE_MS;
}

function isOffline(lastSeenMs: number | null, nowMs: number, offlineAfterMin: number): boolean {
  return lastSeenMs === null || lastSeenMs < onlineSince(nowMs, offlineAfterMin);
}

export function isHeld(heldUntilMs: number | null, nowMs: number): boolean {
  return heldUntilMs !== null && heldUntilMs > nowMs;
}

export function deriveState(
  facts: StateFacts,
  nowMs: number,
  offlineAfterMin: number,
): VehicleState {
  if (isOffline(facts.lastSeenMs, nowMs, offlineAfterMin)) return "offline";
  if (facts.inTrip) return "in_trip";
  if (facts.alarmOn) return "alarm";
  return isHeld(facts.heldUntilMs, nowMs) ? "reserved" : "available";
}

export function isLowBattery(batteryPct: number | null, batteryLowPct: number): boolean {
  return batteryPct !== null && batteryPct < batteryLowPct;
}
