import type { BulkJob, HardwareAction, JobWork } from "./bulk-job.ts";
import type { Role } from "./operator.ts";
import { changeTags, MAX_TAGS, sameTags } from "./tags.ts";
import type { VehicleMode } from "./vehicle.ts";

export const FAILURE_REASONS = {
  inTrip: "in trip",
  timedOut: "timed out",
  notFound: "not found",
  changedSince: "changed since",
  tooManyTags: `over ${MAX_TAGS} tags`,
  deviceReplaced: "device replaced",
} as const;

/** Each would endanger a rider. */
export const GUARDED_ACTIONS: readonly HardwareAction[] = [
  "lock",
  "reboot",
  "headlight_off",
  "open_battery",
];
const GUARDED_MODES: readonly VehicleMode[] = ["storage", "retired"];

export interface JobTarget {
  mode: VehicleMode;
  tags: readonly string[];
  inTrip: boolean;
}

export type Verdict = { outcome: "apply" | "unchanged" } | { outcome: "refuse"; reason: string };

const IN_TRIP: Verdict = { outcome: "refuse", reason: FAILURE_REASONS.inTrip };

/** What a job will do to one vehicle. The server enforces it and the app foretells it. */
export function judgeWork(work: JobWork, vehicle: JobTarget): Verdict {
  switch (work.kind) {
    case "hardware":
      return vehicle.inTrip && GUARDED_ACTIONS.includes(work.payload.action)
        ? IN_TRIP
        : { outcome: "apply" };
    case "mode":
      if (vehicle.mode === work.payload.mode) return { outcome: "unchanged" };
      return vehicle.inTrip && GUARDED_MODES.includes(work.payload.mode)
        ? IN_TRIP
        : { outcome: "apply" };
    case "tags": {
      const tags = changeTags(vehicle.tags, work.payload);
      if (tags.length > MAX_TAGS) return { outcome: "refuse", reason: FAILURE_REASONS.tooManyTags };
      return { outcome: sameTags(tags, vehicle.tags) ? "unchanged" : "apply" };
    }
  }
}

export function refusalOf(work: JobWork, vehicle: JobTarget): string | undefined {
  const verdict = judgeWork(work, vehicle);
  return verdict.outcome === "refuse" ? verdict.reason : undefined;
}

export function maySendJob(role: Role, kind: JobWork["kind"]): boolean {
  return role === "supervisor" || kind !== "hardware";
}

export function maySendCommand(role: Role, action: HardwareAction): boolean {
  return role === "supervisor" || action !== "reboot";
}

export function mayUndoJob(
  operator: { id: string; role: Role },
  job: { operatorId: string },
): boolean {
  return operator.role === "supervisor" || operator.id === job.operatorId;
}

export function whyNotUndoable(job: BulkJob): string | undefined {
  if (job.kind === "hardware") return "A hardware action cannot be undone";
  if (job.undoOf) return "An undo cannot be undone. Send the job again instead.";
  if (job.undoneBy) return "This job has already been undone";
  return job.changedCount === 0 ? "This job changed nothing" : undefined;
}
