import { COMMAND_TIMEOUT_S, type JobResult } from "@kerbhound/domain/bulk-job";
import { SECOND_MS } from "@kerbhound/domain/durations";
import { FAILURE_REASONS } from "@kerbhound/domain/job-rules";

export interface CommandOutcome {
  failure: string | null;
  settledAt: string;
}

interface Work {
  isCommand: boolean;
  startedAt: string;
  /** Its commands have not expired yet. */
  open: boolean;
}

interface VehicleResult {
  outcome: JobResult;
  reason: string | null;
  settledMs: number | null;
}

function settled(reason: string | null, settledMs: number): VehicleResult {
  return { outcome: reason === null ? "ok" : "failed", reason, settledMs };
}

/** How work on one vehicle stands. Every read derives it here, so a timeout needs no write. */
export function resultOf(
  { isCommand, startedAt, open }: Work,
  refusal: string | null,
  command: CommandOutcome | null,
): VehicleResult {
  if (refusal !== null || !isCommand) return settled(refusal, Date.parse(startedAt));
  if (command) return settled(command.failure, Date.parse(command.settledAt));
  if (open) return { outcome: "pending", reason: null, settledMs: null };
  return settled(FAILURE_REASONS.timedOut, Date.parse(startedAt) + COMMAND_TIMEOUT_S * SECOND_MS);
}
