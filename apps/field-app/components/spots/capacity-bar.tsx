import type { Spot } from "@kerbhound/domain/spot";
import { freeSlots } from "@kerbhound/domain/spot-rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "../../lib/theme/themed-styles";
import { Badge } from "../ui/badge";
import { Row } from "../ui/layout";

/** More would be too thin to count, so each kind of slot becomes one run. */
const MOST_BLOCKS = 24;

/** A block a slot: present, then reserved, then free. */
export function CapacityBar({ spot }: { spot: Spot }): ReactNode {
  const { ink, hairline } = usePalette();
  const { presentCount, inUseCount, capacity } = spot;
  const runs = [
    { flex: presentCount, backgroundColor: ink.success },
    { flex: inUseCount - presentCount, backgroundColor: ink.warning },
    { flex: freeSlots(spot), backgroundColor: hairline },
  ].filter(({ flex }) => flex > 0);
  const blocks =
    Math.max(capacity, inUseCount) > MOST_BLOCKS
      ? runs
      : runs.flatMap((run) => Array.from({ length: run.flex }, () => ({ ...run, flex: 1 })));
  return (
    <Row gap={3} accessible role="img" aria-label={`${inUseCount} of ${capacity} slots in use`}>
      {blocks.map((block, place) => (
        <View key={place} style={[styles.block, block]} />
      ))}
    </Row>
  );
}

/** The bar's key. */
export function CountBadges({ spot }: { spot: Spot }): ReactNode {
  const { presentCount, reservedCount, inUseCount, capacity } = spot;
  return (
    <Row wrap gap={6} style={styles.badges}>
      <Badge label={`${presentCount} present`} tone={presentCount ? "success" : "neutral"} />
      <Badge label={`${reservedCount} reserved`} tone={reservedCount ? "warning" : "neutral"} />
      {inUseCount > capacity && <Badge label={`${inUseCount - capacity} over`} tone="danger" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { height: 12, borderRadius: 4 },
  badges: { flexShrink: 1 },
});
