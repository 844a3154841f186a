import type { Insight } from "@kerbhound/domain/insight";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { dotted, inUnits } from "../../lib/format/quantities";
import { useDistanceAway } from "../../lib/format/use-formats";
import { useShowInsight } from "../../lib/insights/open-insight";
import { taskForInsight } from "../../lib/insights/task-for-insight";
import { useIsSupervisor } from "../../lib/session/use-me";
import { useUnits } from "../../lib/settings/preferences-store";
import { openTaskEditor } from "../../lib/tasks/open-task";
import { CARD_GAP } from "../../lib/theme/metrics";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { DashedRule } from "../ui/dashed-rule";
import { Column, Row } from "../ui/layout";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { DemandChart } from "./demand-chart";
import { GapSpot } from "./gap-spot";
import { InsightByline } from "./insight-byline";

interface Props {
  insight: Insight;
  unseen: boolean;
  onDismiss: (insight: Insight) => void;
}

export const InsightCard = memo(function InsightCard({
  insight,
  unseen,
  onDismiss,
}: Props): ReactNode {
  const supervisor = useIsSupervisor();
  const offline = useOffline();
  const show = useShowInsight();
  const away = useDistanceAway(insight);
  const units = useUnits();
  const title = inUnits(insight.title, units);
  const { demand } = insight;
  return (
    <Card
      role="article"
      aria-label={unseen ? `${title}, new` : title}
      edge={unseen && "brand"}
      style={styles.card}
    >
      <Row gap={0}>
        <Column grow>
          <InsightByline insight={insight} />
        </Column>
        {supervisor && (
          <View style={styles.corner}>
            <SquareButton
              name="Dismiss insight"
              icon="eye-off-outline"
              kind="bare"
              disabled={offline}
              onPress={() => onDismiss(insight)}
            />
          </View>
        )}
      </Row>
      <Column gap={4}>
        <Text kind="cardTitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text kind="label" ink="secondary">
          {dotted(away && `${away} away`, inUnits(insight.message, units))}
        </Text>
      </Column>
      {demand && <DemandChart hours={demand.hours} />}
      {demand ? <GapSpot insight={insight} /> : <DashedRule />}
      <Row>
        <Button label="Show on map" icon="map-outline" grow onPress={() => show(insight)} />
        {supervisor && (
          <Button
            label="Create task"
            kind="primary"
            grow
            disabled={offline}
            onPress={() => openTaskEditor(taskForInsight(insight))}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  // The button's target reaches into the card's padding.
  corner: { marginVertical: -12, marginRight: -12 },
});
