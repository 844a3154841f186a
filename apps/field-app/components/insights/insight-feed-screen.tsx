import type { InsightKind } from "@kerbhound/domain/insight";
import { memo, useState, type ReactNode } from "react";

import { dotted, formatCount } from "../../lib/format/quantities";
import { useAge } from "../../lib/format/use-formats";
import { KIND_WORDS } from "../../lib/insights/insight-labels";
import { useFeedVisit } from "../../lib/insights/use-feed-visit";
import { useCountRaisedAfter, useInsightFeed } from "../../lib/insights/use-insights";
import { FLAG_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { BlankSlate } from "../ui/blank-slate";
import { RefreshFailure } from "../ui/loaded";
import { TabScreen, Toolbar } from "../ui/screen";
import { InsightList } from "./insight-list";
import { KindChips } from "./kind-chips";

const noInsights = (
  <BlankSlate
    icon="bulb-outline"
    title="No insights yet"
    message="Trips, batteries and riders' reports are analysed every 5 minutes. Whatever needs a visit shows up here."
  />
);

export const InsightFeedScreen = memo(function InsightFeedScreen(): ReactNode {
  const [kind, setKind] = useState<InsightKind>();
  const feed = useInsightFeed(kind);
  const { firstPage } = feed;
  // While one kind is chosen, the others have not been seen.
  const seenMark = useFeedVisit(kind ? undefined : firstPage?.items[0]?.createdAt);
  const newCount = useCountRaisedAfter(seenMark);
  const analysedAge = useAge(firstPage?.analysedAt);
  const analysed = newCount > 0 ? "analysed" : "Analysed";

  return (
    <TabScreen
      title="Insights"
      subtitle={
        analysedAge
          ? dotted(newCount > 0 && `${formatCount(newCount)} new`, `${analysed} ${analysedAge}`)
          : "Where the fleet needs you"
      }
    >
      {firstPage && <KindChips counts={firstPage.counts} chosen={kind} onChoose={setKind} />}
      <Toolbar>{feed.insights && <RefreshFailure query={feed.query} />}</Toolbar>
      <InsightList
        key={kind}
        feed={feed}
        seenMark={seenMark}
        empty={
          kind ? (
            <BlankSlate
              icon={FLAG_LOOKS[kind].icon}
              title={`No ${KIND_WORDS[kind].chip.toLowerCase()} insights`}
              message="Nothing of this kind needs a visit just now."
              action={{ label: "Show all kinds", onPress: () => setKind(undefined) }}
            />
          ) : (
            noInsights
          )
        }
      />
    </TabScreen>
  );
});
