import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LABEL_HEIGHT, labelWidth } from "../../lib/spots/spot-layout";
import { RADIUS } from "../../lib/theme/metrics";
import type { Tone } from "../../lib/theme/palette";
import { usePalette } from "../../lib/theme/themed-styles";
import { Icon } from "../ui/icon";
import { Row } from "../ui/layout";
import { Text } from "../ui/text";

interface Props {
  text: string;
  tone: Tone;
  /** On its circle it needs no backing. */
  bare: boolean;
}

export function FillLabel({ text, tone, bare }: Props): ReactNode {
  const { ink, wash } = usePalette();
  const figure = (
    <Text kind="figureStrong" ink={tone} allowFontScaling={false}>
      {text}
    </Text>
  );
  if (bare) return figure;
  const look = { width: labelWidth(text), borderColor: ink[tone], backgroundColor: wash[tone] };
  return (
    <Row gap={3} style={[styles.backing, look]}>
      <Icon name="golf" size={13} ink={tone} />
      {figure}
    </Row>
  );
}

const styles = StyleSheet.create({
  backing: {
    height: LABEL_HEIGHT,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.tag,
  },
});
