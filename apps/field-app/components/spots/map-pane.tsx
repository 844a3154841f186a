import { useState, type ReactNode } from "react";
import { View, type LayoutChangeEvent } from "react-native";

import type { Size } from "../../lib/map/camera";
import { GUTTER } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Column } from "../ui/layout";

/** Takes the room that a screen has left, and tells the map inside it how much that is. */
export function MapPane({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures nothing.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View style={useStyles().pane} onLayout={measure}>
      {size && children(size)}
    </View>
  );
}

/** Floating buttons in a pane's corner. */
export function PaneTools({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={8} style={useStyles().tools}>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: {
    flex: 1,
    minHeight: 120,
    overflow: "hidden",
    userSelect: "none",
    backgroundColor: palette.map.land,
  },
  tools: { position: "absolute", right: GUTTER, bottom: GUTTER },
}));
