import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import type { FilteredFleet } from "@kerbhound/domain/vehicle-filters";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useStaleness } from "../../lib/fleet/use-staleness";
import { countOf, dotted, formatCount } from "../../lib/format/quantities";
import { FLOATING, RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Dot } from "../ui/badge";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";

export function FeedStatus({
  fleet,
  filtered: { matches, total },
}: {
  fleet: LiveFleet;
  filtered: FilteredFleet;
}): ReactNode {
  const staleness = useStaleness(fleet);
  const stale = useOffline() || staleness !== null;
  const count =
    matches.length === total
      ? countOf(total, "vehicle")
      : `${formatCount(matches.length)} of ${formatCount(total)}`;
  return (
    <Row gap={6} style={joinStyles(useStyles(), "status", { stale })}>
      <Dot tone={stale ? "warning" : "success"} />
      <Text kind={stale ? "labelStrong" : "label"} ink={stale ? "warning" : "secondary"}>
        {dotted(stale ? (staleness ?? "Not live") : "Live", count)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  status: {
    ...FLOATING,
    alignSelf: "flex-start",
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.tag,
    backgroundColor: palette.card,
    pointerEvents: "none",
  },
  stale: { backgroundColor: palette.wash.warning },
}));
