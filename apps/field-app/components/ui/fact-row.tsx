import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "../../lib/theme/look";
import { TOUCH } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text, type Ink } from "./text";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  note?: string | undefined;
  value?: string | undefined;
  ink?: Ink;
  /** The value is a figure, so it is monospaced. */
  figure?: boolean;
  /** A control at the row's end. */
  children?: ReactNode;
  onPress?: (() => void) | undefined;
}

export function FactRow({
  icon,
  label,
  note,
  value,
  ink = "text",
  figure = false,
  children,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const row = (
    <Row gap={12} style={styles.row}>
      <View style={styles.well}>
        <Icon name={icon} size={17} ink="secondary" />
      </View>
      <Column style={styles.words}>
        <Text>{label}</Text>
        {!!note && (
          <Text kind="label" ink="secondary">
            {note}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text kind={figure ? "code" : "bodyStrong"} ink={ink} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {onPress && <Icon name="chevron-forward" size={16} ink="secondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const useStyles = themedStyles((palette) => ({
  row: { minHeight: TOUCH, paddingHorizontal: 14, paddingVertical: 8 },
  well: {
    width: 30,
    height: 30,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.sunken,
  },
  words: { flex: 1 },
  value: { maxWidth: "56%", fontSize: 14, lineHeight: 19, textAlign: "right" },
}));
