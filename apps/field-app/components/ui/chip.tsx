import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";

import { formatCount } from "../../lib/format/quantities";
import { GUTTER, RADIUS, TYPE } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Button } from "./button";
import { Icon } from "./icon";
import { Row } from "./layout";
import { LARGEST_TEXT_SCALE } from "./text";

interface Props {
  label: string;
  onPress: () => void;
  on?: boolean;
  count?: number | undefined;
  /** It opens a sheet of values. */
  opens?: boolean;
}

/** The capsule is drawn behind a taller, clear chip, so the target is larger than it looks. */
export function Chip({ label, onPress, on = false, count, opens = false }: Props): ReactNode {
  const styles = useStyles();
  const text = count === undefined ? label : `${label} ${formatCount(count)}`;
  return (
    <View style={styles.frame}>
      <View style={joinStyles(styles, "capsule", { on })}>
        {opens && <Icon name="chevron-down" size={14} ink={on ? "onFill" : "secondary"} />}
      </View>
      <PaperChip
        selected={on}
        showSelectedCheck={false}
        accessibilityLabel={on ? `${text}, on` : text}
        onPress={onPress}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        style={styles.target}
        textStyle={joinStyles(styles, "label", { labelOn: on, beforeArrow: opens })}
      >
        {text}
      </PaperChip>
    </View>
  );
}

/** Given `onClear`, a button stays at its end, since a chip that is on may be scrolled out of sight. */
export function ChipRow({
  onClear,
  children,
}: {
  onClear?: (() => void) | undefined;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
      {onClear && (
        <Row gap={0} style={styles.clear}>
          <View style={styles.divider} />
          <Button label="Clear all" kind="link" onPress={onClear} />
        </Row>
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { justifyContent: "center" },
  capsule: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 10,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.dark ? palette.hairline : palette.line,
    backgroundColor: palette.card,
  },
  on: { backgroundColor: palette.text, borderColor: palette.text },
  target: { backgroundColor: "transparent", borderWidth: 0, borderRadius: RADIUS.round },
  label: {
    ...TYPE.labelStrong,
    color: palette.secondary,
    minWidth: 20,
    maxWidth: 200,
    marginVertical: 15,
    marginLeft: 14,
    marginRight: 14,
  },
  labelOn: { color: palette.onFill },
  beforeArrow: { marginRight: 30 },
  strip: { flex: 1 },
  clear: { marginRight: 8 },
  divider: { width: 1, height: 36, marginRight: 2, backgroundColor: palette.line },
  chips: { gap: 8, paddingHorizontal: GUTTER },
}));
