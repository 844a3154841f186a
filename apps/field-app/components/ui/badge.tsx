import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import type { Tone } from "../../lib/theme/palette";
import { themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Row } from "./layout";
import { Text } from "./text";

export function Dot({ tone }: { tone: Tone }): ReactNode {
  return <View style={[useStyles().dot, { backgroundColor: usePalette().ink[tone] }]} />;
}

/** A status: strong ink on a pale wash. */
export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: usePalette().wash[tone] }]}>
      <Dot tone={tone} />
      <Text kind="labelStrong" ink={tone} numberOfLines={1} style={styles.text}>
        {label}
      </Text>
    </Row>
  );
}

export function TagLabel({ tag }: { tag: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text kind="label" ink="secondary" numberOfLines={1} style={styles.text}>
        {tag}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: { width: 7, height: 7, borderRadius: RADIUS.round },
  badge: {
    flexShrink: 1,
    maxWidth: "100%",
    borderRadius: RADIUS.round,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  tag: {
    flexShrink: 1,
    maxWidth: 148,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: palette.line,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  text: { fontSize: 12, flexShrink: 1 },
}));
