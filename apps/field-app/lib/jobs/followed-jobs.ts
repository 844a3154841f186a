import type { BulkJob } from "@kerbhound/domain/bulk-job";

import { createSessionBoundStore } from "../session/session-store";

/** The jobs sent from this phone that still owe a receipt, wherever the user has gone since. */
export const useFollowedJobs = createSessionBoundStore<{ jobs: BulkJob[] }>({ jobs: [] });

export function unfollowJob(id: string): void {
  useFollowedJobs.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
}

export function followJob(job: BulkJob): void {
  useFollowedJobs.setState(({ jobs }) => ({
    jobs: [...jobs.filter(({ id }) => id !== job.id), job],
  }));
}
