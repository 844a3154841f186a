import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import type { Point } from "../../lib/map/camera";
import { usePalette } from "../../lib/theme/themed-styles";

/** Closer points add nothing to the shape but work. */
const SHORTEST_STEP = 5;

/** Takes the map's touches, and gives the loop that a finger drew in points from its top left. */
export function LassoLayer({ onLoop }: { onLoop: (loop: Point[]) => void }): ReactNode {
  const brand = usePalette().ink.brand;
  // Several moves can arrive between two renders, so the loop is not read back from state.
  const loop = useRef<Point[]>([]);
  const [drawn, setDrawn] = useState("");

  function extend({ nativeEvent: { locationX: x, locationY: y } }: GestureResponderEvent): void {
    const last = loop.current.at(-1);
    if (last && Math.hypot(x - last.x, y - last.y) < SHORTEST_STEP) return;
    loop.current.push({ x, y });
    setDrawn((points) => `${points} ${x},${y}`);
  }

  function wipe(): void {
    loop.current = [];
    setDrawn("");
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderTerminate={wipe}
      onResponderRelease={() => {
        if (loop.current.length > 2) onLoop(loop.current);
        wipe();
      }}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%">
          {drawn !== "" && (
            <Polygon
              points={drawn}
              fill={brand}
              fillOpacity={0.12}
              stroke={brand}
              strokeWidth={2.5}
              strokeDasharray={[7, 6]}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { touchAction: "none" },
  // Touches are placed relative to the view that they land on, so the drawing must take none.
  drawing: { flex: 1, pointerEvents: "none" },
});
