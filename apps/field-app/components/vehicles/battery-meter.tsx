import { isLowBattery } from "@kerbhound/domain/vehicle-state";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { formatBattery } from "../../lib/format/quantities";
import { useMe } from "../../lib/session/use-me";
import { themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Column } from "../ui/layout";
import { Text } from "../ui/text";

export function BatteryMeter({ batteryPct }: { batteryPct: number | null }): ReactNode {
  const styles = useStyles();
  const low = isLowBattery(batteryPct, useMe().fleet.batteryLowPct);
  const tone = useOffline() ? "neutral" : low ? "danger" : "success";
  return (
    <Column gap={4} style={styles.meter}>
      <Text kind="figureStrong" ink={tone === "success" ? "text" : tone}>
        {formatBattery(batteryPct)}
      </Text>
      <View style={styles.track}>
        <View
          style={{ flex: 1, width: `${batteryPct ?? 0}%`, backgroundColor: usePalette().ink[tone] }}
        />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  meter: { alignItems: "flex-end" },
  track: {
    width: 40,
    height: 4,
    borderRadius: 2,
    overflow: "hidden",
    backgroundColor: palette.line,
  },
}));
