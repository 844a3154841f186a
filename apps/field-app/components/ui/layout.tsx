import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { joinStyles } from "../../lib/theme/themed-styles";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Row({
  gap = 8,
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View style={[joinStyles(styles, "row", { grow, wrap, spread }), { gap }, style]} {...rest} />
  );
}

export function Column({ gap = 0, grow, style, ...rest }: Props): ReactNode {
  return <View style={[grow && styles.grow, { gap }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
