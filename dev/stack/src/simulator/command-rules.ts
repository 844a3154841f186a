import type { HardwareAction } from "@kerbhound/domain/bulk-job";
import { SECOND_MS } from "@kerbhound/domain/durations";
import type { ClaimedCommand, CommandAnswer } from "@kerbhound/domain/gateway";
import { FAILURE_REASONS, GUARDED_ACTIONS } from "@kerbhound/domain/job-rules";

import type { SeededRandom } from "../fleets/random.ts";
import type { SimulatedDevice } from "./device.ts";
import type { SentReport } from "./gateway-link.ts";

/** What a vehicle reports once it has carried a command out. */
export const COMMAND_EFFECTS: Record<HardwareAction, Omit<SentReport, "deviceId">> = {
  lock: { locked: true },
  unlock: { locked: false, alarmOn: false },
  ring: {},
  headlight_on: { headlightOn: true },
  headlight_off: { headlightOn: false },
  reboot: { alarmOn: false, headlightOn: false },
  open_battery: {},
};

/** How long a command takes to reach the vehicle; null if it never does. */
export function deliveryDelayMs(device: SimulatedDevice, random: SeededRandom): number | null {
  if (device.silent || device.trait === "deaf") return null;
  return SECOND_MS * (device.trait === "slow" ? random.between(6, 18) : random.between(0.2, 1.2));
}

/** Judged on delivery, since a ride may begin while a command travels. Null if it is dropped. */
export function carryOut(
  { id, deviceId, action, expiresAt }: ClaimedCommand,
  device: SimulatedDevice,
  nowMs: number,
): { answer: CommandAnswer; report?: SentReport } | null {
  if (nowMs >= Date.parse(expiresAt)) return null;
  if (device.ride && GUARDED_ACTIONS.includes(action)) {
    return { answer: { id, ok: false, reason: FAILURE_REASONS.inTrip } };
  }
  return { answer: { id, ok: true }, report: { deviceId, ...COMMAND_EFFECTS[action] } };
}
