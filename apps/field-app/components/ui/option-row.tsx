import type { ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import type { IconName } from "../../lib/theme/look";
import type { Tone } from "../../lib/theme/palette";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { TickBox } from "./tick-box";
import { Touchable } from "./touchable";

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** Only one of its group can be chosen. */
  single?: boolean;
  note?: string | undefined;
  icon?: IconName | undefined;
  tone?: Tone | undefined;
  count?: number | undefined;
}

export function OptionRow({
  label,
  chosen,
  onPress,
  single = false,
  note,
  icon,
  tone = "neutral",
  count,
}: Props): ReactNode {
  return (
    <Touchable
      role={single ? "radio" : "checkbox"}
      aria-checked={chosen}
      onPress={onPress}
      style={joinStyles(useStyles(), "row", { chosen })}
    >
      <TickBox ticked={chosen} round={single} />
      {icon && <Icon name={icon} size={18} ink={tone} />}
      <Column grow>
        <Text numberOfLines={2}>{label}</Text>
        {!!note && (
          <Text kind="label" ink="secondary">
            {note}
          </Text>
        )}
      </Column>
      {count !== undefined && (
        <Text kind="figure" ink="secondary">
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  chosen: { backgroundColor: palette.wash.brand },
}));
