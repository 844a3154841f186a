import type { Insight } from "@kerbhound/domain/insight";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { useOffline } from "../../lib/backend/connection-store";
import { findVehicles } from "../../lib/fleet/find-vehicle";
import { inUnits } from "../../lib/format/quantities";
import { useAge } from "../../lib/format/use-formats";
import { taskForInsight } from "../../lib/insights/task-for-insight";
import { useInsightSpotlight } from "../../lib/insights/use-insight-spotlight";
import { useInsight } from "../../lib/insights/use-insights";
import type { SpotlightCaption } from "../../lib/map/map-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { useUnits } from "../../lib/settings/preferences-store";
import { openTaskEditor } from "../../lib/tasks/open-task";
import { SpotlightCard } from "../map/spotlight-card";
import { NotLoaded, type Loadable } from "../ui/loaded";
import { Notice } from "../ui/notice";
import { GapSpot } from "./gap-spot";
import { InsightByline } from "./insight-byline";

const LOADING: SpotlightCaption = { title: "Insight", note: "" };

const UNKNOWN = {
  title: "No such insight",
  note: "The link may be wrong, or meant for another fleet.",
};

function AwaitedInsight({ query }: { query: Loadable<Insight> }): ReactNode {
  const caption = isRefusal(query.error) ? UNKNOWN : LOADING;
  return (
    <SpotlightCard caption={caption} vehicles={[]}>
      {caption === LOADING && <NotLoaded query={query} shape="part" />}
    </SpotlightCard>
  );
}

function ClosedNotice({ insight: { closedAt, dismissed } }: { insight: Insight }): ReactNode {
  const age = useAge(closedAt);
  return dismissed ? (
    <Notice tone="warning" icon="eye-off" message={`Dismissed by a supervisor ${age}`} />
  ) : (
    <Notice tone="success" icon="checkmark-circle" message={`No longer true. Closed ${age}.`} />
  );
}

export function InsightMapCard({ id, fleet }: { id: string; fleet: LiveFleet }): ReactNode {
  const query = useInsight(id);
  const insight = query.data;
  const supervisor = useIsSupervisor();
  const offline = useOffline();
  const units = useUnits();
  useInsightSpotlight(insight, fleet);
  if (!insight) return <AwaitedInsight query={query} />;

  const open = insight.closedAt === null;
  const action = {
    label: "Create task",
    disabled: offline,
    onPress: () => openTaskEditor(taskForInsight(insight)),
  };
  return (
    <SpotlightCard
      lead={<InsightByline insight={insight} />}
      caption={{
        title: inUnits(insight.title, units),
        note: inUnits(insight.message, units),
        ...(supervisor && open && { action }),
      }}
      vehicles={findVehicles(fleet, insight.vehicleIds)}
    >
      {open ? <GapSpot insight={insight} /> : <ClosedNotice insight={insight} />}
    </SpotlightCard>
  );
}
