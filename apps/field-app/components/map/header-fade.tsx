import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { usePalette } from "../../lib/theme/themed-styles";

/** Quiets the pins behind the status bar, the search box and the chips, which they resemble. */
export const HeaderFade = memo(function HeaderFade({ height }: { height: number }): ReactNode {
  const { land } = usePalette().map;
  return (
    <View style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.6} stopColor={land} stopOpacity={0.85} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#fade)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
