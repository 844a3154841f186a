import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={current}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={joinStyles(styles, "face", { current })}>
              <Text kind="bodyStrong" ink={current ? "text" : "secondary"} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.sunken,
  },
  segment: { flex: 1, padding: 3 },
  face: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: 9 },
  current: {
    backgroundColor: palette.dark ? palette.hairline : palette.card,
    boxShadow: "0 1px 3px rgba(15, 23, 42, 0.16)",
  },
}));
