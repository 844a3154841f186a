import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { RowCard } from "./card";
import { Column, Row } from "./layout";

export function Skeleton({ rows }: { rows: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading">
      <RowCard>
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} gap={12} style={styles.row}>
            <View style={[styles.bone, styles.square]} />
            <Column grow gap={8}>
              <View style={[styles.bone, { width: `${32 + (row % 3) * 9}%` }]} />
              <View style={[styles.bone, { width: `${72 - (row % 2) * 14}%` }]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { padding: 14 },
  bone: { height: 12, borderRadius: RADIUS.tag, backgroundColor: palette.hairline },
  square: { width: 28, height: 28 },
}));
