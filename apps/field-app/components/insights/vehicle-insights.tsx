import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { inUnits } from "../../lib/format/quantities";
import { useShowInsight } from "../../lib/insights/open-insight";
import { useUnits } from "../../lib/settings/preferences-store";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { Icon } from "../ui/icon";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { InsightByline } from "./insight-byline";

export function VehicleInsights({ vehicle: { insights } }: { vehicle: VehicleDetail }): ReactNode {
  const show = useShowInsight();
  const units = useUnits();
  return (
    <Section title="Insight flags">
      <RowCard>
        {insights.length === 0 && <FactRow icon="bulb-outline" label="Not flagged" />}
        {insights.map((insight) => (
          <Touchable
            key={insight.id}
            accessibilityHint="Shows it on the map"
            onPress={() => show(insight)}
            style={styles.row}
          >
            <InsightByline insight={insight} />
            <Row>
              <Column grow gap={2}>
                <Text kind="bodyStrong">{inUnits(insight.title, units)}</Text>
                <Text kind="label" ink="secondary">
                  {inUnits(insight.message, units)}
                </Text>
              </Column>
              <Icon name="chevron-forward" size={16} ink="secondary" />
            </Row>
          </Touchable>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, padding: 14 } });
