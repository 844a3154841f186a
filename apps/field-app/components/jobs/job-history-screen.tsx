import type { BulkJob } from "@kerbhound/domain/bulk-job";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { dotted } from "../../lib/format/quantities";
import { useMomentFormat } from "../../lib/format/use-formats";
import {
  describeJob,
  iconOfWork,
  RESULT_LOOKS,
  vehiclesByResult,
} from "../../lib/jobs/job-wording";
import { openJob } from "../../lib/jobs/open-job";
import { useJobHistory, useJobSubject } from "../../lib/jobs/use-jobs";
import { useMe } from "../../lib/session/use-me";
import { BlankSlate } from "../ui/blank-slate";
import { CardSlice } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { Column } from "../ui/layout";
import { Loaded } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { DetailScreen } from "../ui/screen";
import { Segments } from "../ui/segments";

const SCOPES = [
  { value: "mine", label: "Mine" },
  { value: "fleet", label: "Whole fleet" },
] as const;

const JobRow = memo(function JobRow({ job }: { job: BulkJob }): ReactNode {
  const moment = useMomentFormat();
  const groups = vehiclesByResult(job);
  const leading =
    (["pending", "failed"] as const).find((result) => groups[result].length > 0) ?? "ok";
  return (
    <FactRow
      icon={job.undoOf ? "arrow-undo-outline" : iconOfWork(job)}
      label={describeJob(job, useJobSubject(job.vehicleIds))}
      note={dotted(
        moment(job.createdAt),
        useMe().operator.id !== job.operatorId && job.operatorName,
      )}
      onPress={() => openJob(job)}
      value={`${groups[leading].length} ${leading}`}
      ink={RESULT_LOOKS[leading].tone}
    />
  );
});

export function JobHistoryScreen(): ReactNode {
  const [scope, setScope] = useState<"mine" | "fleet">("mine");
  const history = useJobHistory(scope === "mine");
  const jobs = history.data?.pages.flatMap(({ items }) => items);
  return (
    <DetailScreen title="Job history" subtitle="Bulk actions and commands, newest first">
      <LongList
        data={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === jobs?.at(-1)}>
            <JobRow job={item} />
          </CardSlice>
        )}
        onEndReached={() => history.hasNextPage && void history.fetchNextPage()}
        ListHeaderComponent={
          <Column gap={10} style={styles.header}>
            <Segments options={SCOPES} value={scope} onChange={setScope} />
            <Loaded key={scope} query={history} shape="rows">
              {() =>
                jobs?.length === 0 && (
                  <BlankSlate
                    icon="flash-outline"
                    title="No jobs yet"
                    message="Select vehicles on the map or in the list, then open Actions."
                  />
                )
              }
            </Loaded>
          </Column>
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 16, paddingBottom: 10 } });
