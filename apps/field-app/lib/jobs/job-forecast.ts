import type { JobWork } from "@kerbhound/domain/bulk-job";
import { judgeWork } from "@kerbhound/domain/job-rules";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";

import type { Look } from "../theme/look";

export interface ForecastLine extends Look {
  count: number;
}

const MAY_NOT_ANSWER: Look = {
  label: "Offline, may not answer",
  tone: "warning",
  icon: "cloud-offline-outline",
};
const UNCHANGED: Look = { label: "Already so", tone: "neutral", icon: "remove-outline" };

function refusedLook(reason: string): Look {
  const label = `${reason.charAt(0).toUpperCase()}${reason.slice(1)}, will be refused`;
  return { label, tone: "danger", icon: "hand-left-outline" };
}

/** What sending would do, by the rule that the server will apply. The first line is always there. */
export function forecastJob(work: JobWork, vehicles: readonly LiveVehicle[]): ForecastLine[] {
  const isCommand = work.kind === "hardware";
  const applied: Look = {
    label: isCommand ? "Will be sent" : "Will change",
    tone: "success",
    icon: "checkmark-outline",
  };
  const lookOf = (vehicle: LiveVehicle): Look => {
    const verdict = judgeWork(work, vehicle);
    if (verdict.outcome === "refuse") return refusedLook(verdict.reason);
    if (verdict.outcome === "unchanged") return UNCHANGED;
    return isCommand && vehicle.state === "offline" ? MAY_NOT_ANSWER : applied;
  };

  const lines = new Map([[applied.label, { ...applied, count: 0 }]]);
  for (const look of vehicles.map(lookOf)) {
    lines.set(look.label, { ...look, count: (lines.get(look.label)?.count ?? 0) + 1 });
  }
  return [...lines.values()];
}
