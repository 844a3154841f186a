import type { Insight } from "@kerbhound/domain/insight";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAge } from "../../lib/format/use-formats";
import { FLAG_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Badge } from "../ui/badge";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";

/** What kind of finding it is, and how old. */
export function InsightByline({ insight }: { insight: Insight }): ReactNode {
  return (
    <Row spread>
      <Badge {...FLAG_LOOKS[insight.kind]} {...(insight.closedAt && { tone: "neutral" })} />
      <Text kind="figure" ink="secondary" style={styles.age}>
        {useAge(insight.createdAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ age: { fontSize: 12 } });
