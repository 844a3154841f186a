import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "../../lib/theme/look";
import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { Text, type Ink } from "./text";
import { Touchable } from "./touchable";

/** Three tiles to a line. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

interface TileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Given for a tile that only chooses; left out for one that acts. */
  chosen?: boolean;
  /** Four to a line. */
  narrow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Tile({
  label,
  icon,
  onPress,
  chosen,
  narrow,
  disabled,
  busy = false,
}: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...(chosen !== undefined && { role: "radio", "aria-checked": chosen })}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={joinStyles(styles, "tile", "pressable", { chosen, narrow })}
    >
      <Icon name={icon} size={22} ink={chosen === false ? "text" : "brand"} busy={busy} />
      <Text kind="labelStrong" ink={chosen ? "brand" : "text"} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FigureTile({
  label,
  figure,
  unit,
  ink = "text",
}: {
  label: string;
  figure: string;
  unit?: string;
  ink?: Ink;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${figure}${unit ? ` ${unit}` : ""}`}
      style={joinStyles(useStyles(), "tile", "sunken")}
    >
      <Text kind="caption" ink="secondary">
        {label}
      </Text>
      <Text kind="bigFigure" ink={ink}>
        {figure}
        {!!unit && <Text kind="label" ink="secondary">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  narrow: { flexBasis: "22%" },
  pressable: {
    minHeight: 72,
    alignItems: "center",
    gap: 6,
    paddingVertical: 8,
    backgroundColor: palette.card,
  },
  chosen: { borderWidth: 2, borderColor: palette.ink.brand, backgroundColor: palette.wash.brand },
  sunken: {
    gap: 2,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 10,
    backgroundColor: palette.sunken,
  },
  label: { textAlign: "center" },
}));
