import type { BulkJob, JobResult } from "@kerbhound/domain/bulk-job";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { findVehicle } from "../../lib/fleet/find-vehicle";
import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { RESULT_LOOKS, vehiclesByResult } from "../../lib/jobs/job-wording";
import { openVehicle } from "../../lib/vehicles/open-vehicle";
import { Section } from "../ui/card";
import { GrowingRows } from "../ui/growing-rows";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const FAILURES_FIRST = ["failed", "pending", "ok"] as const;

interface RowProps {
  id: string;
  code: string | undefined;
  result: JobResult;
  reason: string | undefined;
}

const ResultRow = memo(function ResultRow({ id, code, result, reason }: RowProps): ReactNode {
  const { icon, tone } = RESULT_LOOKS[result];
  return (
    <Touchable onPress={() => openVehicle({ id })} style={styles.row}>
      <Icon name={icon} ink={tone} />
      <Text kind="code" style={styles.code}>
        {code ?? "Unknown vehicle"}
      </Text>
      <Text kind="labelStrong" ink={tone} style={styles.reason}>
        {reason ?? result}
      </Text>
    </Touchable>
  );
});

export function JobResults({ job }: { job: BulkJob }): ReactNode {
  const fleet = useLiveFleet();
  const groups = vehiclesByResult(job);
  return FAILURES_FIRST.filter((result) => groups[result].length > 0).map((result) => (
    <Section key={result} title={RESULT_LOOKS[result].label}>
      <GrowingRows items={groups[result]}>
        {(id) => (
          <ResultRow
            key={id}
            id={id}
            code={findVehicle(fleet, id)?.code}
            result={result}
            reason={job.reasons[id]}
          />
        )}
      </GrowingRows>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  code: { flex: 1 },
  reason: { maxWidth: "55%", textAlign: "right" },
});
