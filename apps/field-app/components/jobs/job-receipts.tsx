import type { BulkJob } from "@kerbhound/domain/bulk-job";
import { useQueryClient } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import { refreshVehicles } from "../../lib/fleet/use-live-fleet";
import { unfollowJob, useFollowedJobs } from "../../lib/jobs/followed-jobs";
import { describeJob, describeResults, vehiclesByResult } from "../../lib/jobs/job-wording";
import { jobRoute, openJob } from "../../lib/jobs/open-job";
import { useJob, useJobSubject } from "../../lib/jobs/use-jobs";
import { buzzOutcome } from "../../lib/receipts/haptics";
import { showReceipt, type Receipt } from "../../lib/receipts/receipt-store";

function receiptFor(job: BulkJob, subject: string): Receipt {
  const [failedId] = vehiclesByResult(job).failed;
  const failed = failedId !== undefined;
  const title = describeJob(job, subject);
  if (job.vehicleIds.length === 1)
    return {
      failed,
      message: `${title} ${failed ? `failed: ${job.reasons[failedId]}` : "confirmed"}`,
    };
  return {
    failed,
    message: `${title}: ${describeResults(job)}`,
    action: { label: "View", onPress: () => openJob(job) },
  };
}

function JobReceipt({ sent }: { sent: BulkJob }): null {
  const client = useQueryClient();
  const job = useJob(sent.id).data ?? sent;
  const subject = useJobSubject(job.vehicleIds);
  // Tags and modes are done by the time they are sent, and always lead to their progress screen.
  const inView = usePathname() === jobRoute(job) || job.kind !== "hardware";
  const announce = useEffectEvent(() => {
    const receipt = receiptFor(job, subject);
    buzzOutcome(!receipt.failed);
    if (!inView) showReceipt(receipt);
    void refreshVehicles(client);
    unfollowJob(job.id);
  });
  useEffect(() => {
    if (job.finishedAt) announce();
  }, [job.finishedAt]);
  return null;
}

/** Tells the user how each job ended, on whatever screen they are by then. */
export function JobReceipts(): ReactNode {
  return useFollowedJobs(({ jobs }) => jobs).map((job) => <JobReceipt key={job.id} sent={job} />);
}
