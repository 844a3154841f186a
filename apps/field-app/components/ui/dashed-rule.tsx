import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";

import { usePalette } from "../../lib/theme/themed-styles";

/** Parts a card's words from its buttons. Drawn, since iOS cannot dash one side of a border. */
export function DashedRule(): ReactNode {
  return (
    <Svg width="100%" height={1} aria-hidden style={styles.rule}>
      <Line x2="100%" y1={0.5} y2={0.5} stroke={usePalette().line} strokeDasharray={[3, 3]} />
    </Svg>
  );
}

const styles = StyleSheet.create({ rule: { marginVertical: 2 } });
