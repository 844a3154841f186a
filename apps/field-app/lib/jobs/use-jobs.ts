import {
  bulkJobSchema,
  COMMAND_TIMEOUT_S,
  type BulkJob,
  type HardwareAction,
  type JobWork,
} from "@kerbhound/domain/bulk-job";
import { SECOND_MS } from "@kerbhound/domain/durations";
import { maySendJob } from "@kerbhound/domain/job-rules";
import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { Call } from "../backend/backend";
import { pathKey, pathTo, usePagedRead, useRead, type PagedRead } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { POLL_MS } from "../fleet/use-fleet-polling";
import { useLiveVehicle } from "../fleet/use-live-fleet";
import { countOf } from "../format/quantities";
import { useMe } from "../session/use-me";
import { followJob, useFollowedJobs } from "./followed-jobs";

const jobPageSchema = pagedSchema(bulkJobSchema);

/** Polls until no vehicle is pending. */
export function useJob(id: string): UseQueryResult<BulkJob> {
  return useRead(
    { path: pathTo("bulk-jobs", id), reply: bulkJobSchema },
    { refetchInterval: ({ state }) => state.data?.finishedAt === null && SECOND_MS },
  );
}

export function useJobHistory(mine: boolean): PagedRead<Paged<BulkJob>> {
  return usePagedRead(
    { path: "/bulk-jobs", params: { mine }, reply: jobPageSchema },
    { refetchInterval: 2 * POLL_MS },
  );
}

/** The code of a job's one vehicle, or else their number. */
export function useJobSubject(vehicleIds: readonly string[]): string {
  const only = useLiveVehicle(vehicleIds.length === 1 ? vehicleIds[0]! : null);
  return only?.code ?? countOf(vehicleIds.length, "vehicle");
}

/** Called even if the screen that sent the job has closed since. */
type OnSent = (job: BulkJob) => void;

function useJobStarter<Input>(
  call: (input: Input) => Omit<Call<BulkJob>, "reply">,
  { onSent, retryWithinMs = Infinity }: { onSent?: OnSent; retryWithinMs?: number },
): Write<Input, BulkJob> {
  const client = useQueryClient();
  return useWrite({
    call: (input: Input) => ({ ...call(input), reply: bulkJobSchema }),
    retryWithinMs,
    onSuccess: (job) => {
      client.setQueryData(pathKey(pathTo("bulk-jobs", job.id)), job);
      // So that an open vehicle shows the command as sent.
      void client.invalidateQueries({ queryKey: pathKey("/vehicles") });
      followJob(job);
      onSent?.(job);
    },
  });
}

function commandCall(vehicleId: string, action: HardwareAction): Omit<Call<BulkJob>, "reply"> {
  return { path: pathTo("vehicles", vehicleId, "commands"), body: { action } };
}

export interface JobRequest {
  work: JobWork;
  vehicleIds: readonly string[];
}

export function useSendJob(onSent: OnSent): Write<JobRequest, BulkJob> {
  const { role } = useMe().operator;
  return useJobStarter(
    ({ work, vehicleIds }: JobRequest) =>
      // Retrying a command that could only have been sent to one vehicle.
      work.kind === "hardware" &&
      (work.payload.action === "open_battery" || !maySendJob(role, work.kind))
        ? commandCall(vehicleIds[0]!, work.payload.action)
        : { path: "/bulk-jobs", body: { kind: work.kind, payload: work.payload, vehicleIds } },
    { onSent },
  );
}

export function useUndoJob(id: string, onSent: OnSent): Write<void, BulkJob> {
  return useJobStarter<void>(() => ({ path: pathTo("bulk-jobs", id, "undo") }), { onSent });
}

/** A wait lasts from the press until the hardware has answered or timed out. */
export function useCommand(
  vehicleId: string,
): Write<HardwareAction, BulkJob> & { isWaitingOn: (action: HardwareAction) => boolean } {
  // Past its timeout a lost command is dead, so another press means another command.
  const write = useJobStarter((action: HardwareAction) => commandCall(vehicleId, action), {
    retryWithinMs: COMMAND_TIMEOUT_S * SECOND_MS,
  });
  const followed = useFollowedJobs(({ jobs }) => jobs);
  const isWaitingOn = (action: HardwareAction): boolean =>
    (write.isPending && write.variables === action) ||
    followed.some(
      (job) =>
        job.kind === "hardware" &&
        job.payload.action === action &&
        job.vehicleIds.join() === vehicleId,
    );
  return { ...write, isWaitingOn };
}
