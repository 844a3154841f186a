import type { Position } from "@kerbhound/domain/geo";
import { useState, type ReactNode } from "react";
import { Keyboard, View, type LayoutChangeEvent } from "react-native";

import { useMyPosition } from "../../lib/location/my-position";
import type { Camera, Size } from "../../lib/map/camera";
import type { MapSurfaceProps } from "../../lib/services/map-surface";
import { useServices } from "../../lib/services/services";
import { GUTTER } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { userMarker } from "../map/user-marker";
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

type SurfaceProps = Omit<MapSurfaceProps, "initialCamera" | "interactive" | "onLongPress"> & {
  camera: Camera;
};

/** A pane's map, with the user on it. A long press counts as a press, since gloves are slow. */
export function PaneSurface({ camera, markers, onPress, ...surface }: SurfaceProps): ReactNode {
  const { MapSurface } = useServices();
  const myPosition = useMyPosition();
  const [initialCamera] = useState(camera);
  function press(position: Position): void {
    Keyboard.dismiss();
    onPress(position);
  }
  return (
    <MapSurface
      {...surface}
      interactive
      initialCamera={initialCamera}
      markers={myPosition ? [...markers, userMarker(myPosition)] : markers}
      onPress={press}
      onLongPress={press}
    />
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
