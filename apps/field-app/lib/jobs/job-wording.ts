import type { BulkJob, JobResult, JobWork } from "@kerbhound/domain/bulk-job";

import { dotted, firstFew, formatCount } from "../format/quantities";
import type { IconName, Look } from "../theme/look";
import { ACTION_LOOKS, MODE_LOOKS } from "../vehicles/vehicle-labels";

export const RESULT_LOOKS: Record<JobResult, Look> = {
  failed: { label: "Failed", tone: "danger", icon: "close-circle" },
  pending: { label: "Pending", tone: "neutral", icon: "time-outline" },
  ok: { label: "OK", tone: "success", icon: "checkmark-circle" },
};

/** "Lock 24 vehicles", "Set V-0042 to collect". */
export function describeWork(work: JobWork, subject: string): string {
  switch (work.kind) {
    case "hardware":
      return `${ACTION_LOOKS[work.payload.action].verb} ${subject}`;
    case "mode":
      return `Set ${subject.replace(/ vehicles?$/, "")} to ${MODE_LOOKS[work.payload.mode].label.toLowerCase()}`;
    case "tags":
      return `${work.payload.add.length > 0 ? "Tag" : "Untag"} ${subject}`;
  }
}

export function describeJob(job: BulkJob, subject: string): string {
  return (job.undoOf ? "Undo: " : "") + describeWork(job, subject);
}

/** Add “event” · Remove “north-side”. */
export function describeTagChange(add: readonly string[], remove: readonly string[]): string {
  const quoted = (tags: readonly string[]): string =>
    firstFew(
      tags.map((tag) => `“${tag}”`),
      4,
    );
  return dotted(
    add.length > 0 && `Add ${quoted(add)}`,
    remove.length > 0 && `Remove ${quoted(remove)}`,
  );
}

export function iconOfWork(work: JobWork): IconName {
  if (work.kind === "tags") return "pricetag-outline";
  return (work.kind === "mode" ? MODE_LOOKS[work.payload.mode] : ACTION_LOOKS[work.payload.action])
    .icon;
}

/** Why the work deserves a second question, if it does. */
export function dangerOf(work: JobWork): string | null {
  if (work.kind === "mode" && work.payload.mode === "retired") {
    return "Retired vehicles leave the map and can no longer be rented.";
  }
  if (work.kind !== "hardware") return null;
  if (work.payload.action === "unlock")
    return "Anyone nearby can ride or carry off an unlocked vehicle.";
  return work.payload.action === "reboot"
    ? "A vehicle cannot be tracked or unlocked while it restarts."
    : null;
}

export function vehiclesByResult(job: BulkJob): Record<JobResult, string[]> {
  const groups: Record<JobResult, string[]> = { failed: [], pending: [], ok: [] };
  for (const id of job.vehicleIds) groups[job.results[id] ?? "pending"].push(id);
  return groups;
}

/** "22 ok · 2 failed". */
export function describeResults(job: BulkJob): string {
  const groups = vehiclesByResult(job);
  return dotted(
    ...(["ok", "failed", "pending"] as const).map(
      (result) => groups[result].length > 0 && `${formatCount(groups[result].length)} ${result}`,
    ),
  );
}
