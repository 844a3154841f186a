import type { VehicleActivity } from "@kerbhound/domain/vehicle-detail";
import { memo, type ReactNode } from "react";

import { dotted } from "../../lib/format/quantities";
import { useMomentFormat } from "../../lib/format/use-formats";
import { RESULT_LOOKS } from "../../lib/jobs/job-wording";
import { describeActivity } from "../../lib/vehicles/activity-wording";
import { Badge } from "../ui/badge";
import { Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { GrowingRows } from "../ui/growing-rows";

/** Who did what to the vehicle. */
export const ActivityLog = memo(function ActivityLog({
  activity,
}: {
  activity: VehicleActivity[];
}): ReactNode {
  const moment = useMomentFormat();
  if (activity.length === 0) return null;
  return (
    <Section title="Activity">
      <GrowingRows items={activity} first={5}>
        {(entry) => {
          const { icon, label } = describeActivity(entry);
          return (
            <FactRow
              key={entry.id}
              icon={icon}
              label={label}
              note={dotted(moment(entry.at), entry.operatorName, entry.reason)}
            >
              {entry.outcome !== "ok" && <Badge {...RESULT_LOOKS[entry.outcome]} />}
            </FactRow>
          );
        }}
      </GrowingRows>
    </Section>
  );
});
