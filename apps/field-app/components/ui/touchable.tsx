import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TOUCH } from "../../lib/theme/metrics";
import { joinStyles } from "../../lib/theme/themed-styles";

/** Anything pressed that is not a button or a chip: never under the glove size, and it shows a press. */
export function Touchable({
  style,
  ...rest
}: Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        joinStyles(styles, "target", { pressed, disabled: !!rest.disabled }),
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
