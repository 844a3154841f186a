import { COMMAND_TIMEOUT_S, type BulkJob } from "@kerbhound/domain/bulk-job";
import { SECOND_MS } from "@kerbhound/domain/durations";
import {
  mayUndoJob,
  maySendCommand,
  maySendJob,
  whyNotUndoable,
} from "@kerbhound/domain/job-rules";
import type { Role } from "@kerbhound/domain/operator";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import { dotted } from "../../lib/format/quantities";
import { formatSpan } from "../../lib/format/times";
import { useMomentFormat } from "../../lib/format/use-formats";
import { describeJob, describeTagChange, vehiclesByResult } from "../../lib/jobs/job-wording";
import { jobRoute, openJob } from "../../lib/jobs/open-job";
import { useJob, useJobSubject, useSendJob, useUndoJob } from "../../lib/jobs/use-jobs";
import { goBack, goToTabs } from "../../lib/navigation/go-back";
import { replaceSelection } from "../../lib/selection/selection-store";
import { useMe } from "../../lib/session/use-me";
import { Button } from "../ui/button";
import { DoubleTapShield } from "../ui/double-tap-shield";
import { Row } from "../ui/layout";
import { Loaded } from "../ui/loaded";
import { FailureNotice, Notice } from "../ui/notice";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { AfterFleet } from "../vehicles/after-fleet";
import { JobResults } from "./job-results";
import { JobTally } from "./job-tally";
import { SendButton } from "./send-button";

function describeProgress({ createdAt, finishedAt }: BulkJob, nowMs: number): string {
  const startMs = Date.parse(createdAt);
  if (!finishedAt)
    return `Waiting up to ${formatSpan(startMs + COMMAND_TIMEOUT_S * SECOND_MS - Math.max(startMs, nowMs))}`;
  const tookMs = Date.parse(finishedAt) - startMs;
  return tookMs < SECOND_MS ? "Finished" : `Finished in ${formatSpan(tookMs)}`;
}

/** An undo that failed would only fail again, since the vehicle has been edited. */
function mayRetry(job: BulkJob, role: Role): boolean {
  if (job.undoOf) return false;
  const isCommand = job.kind === "hardware" && job.vehicleIds.length === 1;
  return isCommand ? maySendCommand(role, job.payload.action) : maySendJob(role, job.kind);
}

function showInstead(job: BulkJob): void {
  router.replace(jobRoute(job));
}

function JobFollowUps({ job }: { job: BulkJob }): ReactNode {
  const undo = useUndoJob(job.id, showInstead);
  const offline = useOffline();
  const { undoneBy } = job;
  const undoable = mayUndoJob(useMe().operator, job) && !whyNotUndoable(job);
  function selectAgain(): void {
    replaceSelection(job.vehicleIds);
    goToTabs();
  }
  return (
    <>
      {job.kind === "tags" && (
        <Notice
          tone="brand"
          icon="pricetag-outline"
          message={
            job.undoOf
              ? describeTagChange(job.payload.remove, job.payload.add)
              : describeTagChange(job.payload.add, job.payload.remove)
          }
        />
      )}
      {undoneBy && (
        <Notice
          tone="warning"
          message="This job was undone."
          action={{ label: "View", onPress: () => openJob({ id: undoneBy }) }}
        />
      )}
      <Row>
        <Button label="Select these again" icon="checkbox-outline" grow onPress={selectAgain} />
        {undoable && (
          <Button
            label="Undo"
            icon="arrow-undo-outline"
            disabled={offline}
            busy={undo.isPending}
            onPress={undo.mutate}
          />
        )}
      </Row>
      <FailureNotice error={undo.error} onRetry={undo.mutate} />
    </>
  );
}

export function JobProgressScreen(): ReactNode {
  const query = useJob(useLocalSearchParams<{ id: string }>().id);
  const job = query.data;
  const { role } = useMe().operator;
  const moment = useMomentFormat();
  const progress = useTicking((nowMs) => (job ? describeProgress(job, nowMs) : null));
  const subject = useJobSubject(job?.vehicleIds ?? []);
  const failedIds = job ? vehiclesByResult(job).failed : [];
  const failedSubject = useJobSubject(failedIds);
  const retry = useSendJob(showInstead);
  const retryable =
    job?.finishedAt && failedIds.length > 0 && mayRetry(job, role) ? job : undefined;
  const sendRetry = (): void =>
    retryable && retry.mutate({ work: retryable, vehicleIds: failedIds });

  return (
    <DetailScreen
      title={job ? describeJob(job, subject) : "Job"}
      subtitle={job && dotted(progress, moment(job.createdAt))}
      footer={
        <>
          <Button
            label="Done"
            large
            grow={!retryable}
            kind={retryable ? "secondary" : "primary"}
            onPress={goBack}
          />
          {retryable && (
            <SendButton
              work={retryable}
              subject={failedSubject}
              label={`Retry ${failedIds.length} failed`}
              icon="refresh-outline"
              busy={retry.isPending}
              onSend={sendRetry}
            />
          )}
          <DoubleTapShield />
        </>
      }
    >
      <ScrollBody>
        <FailureNotice error={retry.error} onRetry={sendRetry} />
        <Loaded query={query} shape="rows">
          {(loaded) => (
            <>
              <JobTally job={loaded} />
              <JobFollowUps job={loaded} />
              <AfterFleet>
                <JobResults job={loaded} />
              </AfterFleet>
            </>
          )}
        </Loaded>
      </ScrollBody>
    </DetailScreen>
  );
}
