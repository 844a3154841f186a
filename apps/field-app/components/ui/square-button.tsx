import type { ReactElement, ReactNode } from "react";

import type { IconName } from "../../lib/theme/look";
import { FLOATING, RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface Props {
  name: string;
  icon: IconName | ReactElement;
  onPress: () => void;
  kind?: "card" | "sunken" | "floating" | "bare";
  /** For a button that switches something on and off. */
  on?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function SquareButton({
  name,
  icon,
  onPress,
  kind = "card",
  on,
  disabled,
  busy = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name}
      {...(on !== undefined && { role: "switch", "aria-checked": on })}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={joinStyles(styles, "square", kind, { on })}
    >
      {typeof icon === "string" ? (
        <Icon name={icon} size={22} ink={on ? "onFill" : "text"} busy={busy} />
      ) : (
        icon
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  square: {
    alignItems: "center",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  card: { backgroundColor: palette.card },
  sunken: { backgroundColor: palette.sunken },
  floating: { backgroundColor: palette.card, ...FLOATING },
  bare: { borderWidth: 0 },
  on: { backgroundColor: palette.ink.brand, borderColor: palette.ink.brand },
}));
