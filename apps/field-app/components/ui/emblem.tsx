import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Look } from "../../lib/theme/look";
import { RADIUS } from "../../lib/theme/metrics";
import { usePalette } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";

/** The picture at the head of a dialog or an empty screen. */
export function Emblem({ icon, tone }: Omit<Look, "label">): ReactNode {
  return (
    <View style={[styles.emblem, { backgroundColor: usePalette().wash[tone] }]}>
      <Icon name={icon} size={26} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 52,
    height: 52,
    marginBottom: 6,
    borderRadius: RADIUS.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
