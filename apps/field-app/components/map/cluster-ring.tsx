import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { RING_SIZE } from "../../lib/map/clusters";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles, usePalette } from "../../lib/theme/themed-styles";
import { Text } from "../ui/text";

export interface RingProps {
  count: number;
  lowCount: number;
  selectedCount: number;
  greyed: boolean;
}

const MIDDLE = RING_SIZE.width / 2;

/** The red arc is the share that is low on battery. A badge counts a partial selection. */
export const ClusterRing = memo(function ClusterRing({
  count,
  lowCount,
  selectedCount,
  greyed,
}: RingProps): ReactNode {
  const styles = useStyles();
  const { ink, wash, card } = usePalette();
  const figure = count < 10_000 ? String(count) : `${Math.floor(count / 1000)}k`;
  const radius = 13 + 2.5 * figure.length;
  const round = 2 * Math.PI * radius;
  const whole = selectedCount === count;
  const circle = { cx: MIDDLE, cy: MIDDLE, r: radius, strokeWidth: 3.5 };
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...RING_SIZE}>
          <Circle
            {...circle}
            stroke={greyed && !whole ? ink.neutral : ink.brand}
            fill={whole ? ink.brand : selectedCount > 0 ? wash.brand : card}
          />
          {lowCount > 0 && !whole && !greyed && (
            <Circle
              {...circle}
              fill="none"
              stroke={ink.danger}
              strokeDasharray={[Math.max(3, (round * lowCount) / count), round]}
              transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
            />
          )}
        </Svg>
      </View>
      <Text
        kind="figureStrong"
        ink={whole ? "onFill" : greyed ? "secondary" : "text"}
        allowFontScaling={false}
      >
        {figure}
      </Text>
      {selectedCount > 0 && !whole && (
        <View style={styles.badge}>
          <Text
            kind="figureStrong"
            ink="onFill"
            allowFontScaling={false}
            style={styles.badgeFigure}
          >
            {selectedCount}
          </Text>
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: palette.ink.brand,
  },
  badgeFigure: { fontSize: 11, lineHeight: 17 },
}));
