import type { ReactNode } from "react";
import { Button as PaperButton } from "react-native-paper";

import type { IconName } from "../../lib/theme/look";
import { RADIUS, TOUCH, TYPE } from "../../lib/theme/metrics";
import { joinStyles, themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { inkColour, type Ink } from "./text";

/** Paper keeps a label to one line, which larger text would cut short beside another button. */
const LARGEST_LABEL_SCALE = 1.25;

const INKS = {
  primary: "onFill",
  danger: "onFill",
  secondary: "text",
  link: "brand",
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName | undefined;
  /** For the foot of a screen or sheet. */
  large?: boolean;
  grow?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For screen readers, where the label alone is not enough. */
  name?: string;
}

export function Button({
  label,
  onPress,
  kind = "secondary",
  icon,
  large,
  grow,
  disabled = false,
  busy = false,
  name = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = disabled ? "secondary" : INKS[kind];
  return (
    <PaperButton
      mode="contained"
      compact
      accessibilityLabel={name}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      {...((icon || busy) && {
        icon: () => <Icon name={icon ?? "ellipse"} ink={ink} size={18} busy={busy} />,
      })}
      textColor={inkColour(usePalette(), ink)}
      maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      style={joinStyles(styles, "button", kind, { grow, unavailable: disabled && kind !== "link" })}
      contentStyle={joinStyles(styles, "content", { large, tight: grow || kind === "link" })}
      labelStyle={[large ? TYPE.cardTitle : styles.label, styles.shrinks]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { borderRadius: RADIUS.button, borderWidth: 1, borderColor: "transparent" },
  primary: { backgroundColor: palette.ink.brand },
  danger: { backgroundColor: palette.ink.danger },
  secondary: { backgroundColor: palette.sunken, borderColor: palette.hairline },
  link: { backgroundColor: "transparent", borderWidth: 0 },
  unavailable: { backgroundColor: palette.hairline, opacity: 0.7 },
  grow: { flex: 1 },
  content: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 10 },
  large: { minHeight: 52 },
  tight: { paddingHorizontal: 0 },
  label: { ...TYPE.bodyStrong, fontSize: 14 },
  shrinks: { flexShrink: 1 },
}));
