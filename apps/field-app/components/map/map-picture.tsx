import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  cameraFraming,
  STREET_ZOOM,
  type Area,
  type Camera,
  type Size,
} from "../../lib/map/camera";
import type { MapCircle, MapMarker, MapSurfaceHandle } from "../../lib/services/map-surface";
import { useServices } from "../../lib/services/services";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";
import { Touchable } from "../ui/touchable";

const HEIGHT = 140;

interface Props {
  area: Area;
  maxZoom?: number;
  markers: readonly MapMarker[] | ((view: { camera: Camera; size: Size }) => MapMarker[]);
  circles?: readonly MapCircle[];
  /** Shows the same place on the main map. */
  onPress: () => void;
}

function ignore(): void {}

/** A small, still map that keeps an area framed. */
export function MapPicture({
  area,
  maxZoom = STREET_ZOOM - 1,
  markers,
  circles = [],
  onPress,
}: Props): ReactNode {
  const { MapSurface } = useServices();
  const surface = useRef<MapSurfaceHandle>(null);
  const [width, setWidth] = useState(0);
  const { left, top, right, bottom } = area;
  const size = useMemo(() => ({ width, height: HEIGHT }), [width]);
  const camera = useMemo(
    () => cameraFraming({ left, top, right, bottom }, size, maxZoom),
    [left, top, right, bottom, size, maxZoom],
  );
  useEffect(() => surface.current?.moveTo(camera), [camera]);

  return (
    <View
      style={useStyles().frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <MapSurface
          ref={surface}
          size={size}
          initialCamera={camera}
          interactive={false}
          markers={typeof markers === "function" ? markers({ camera, size }) : markers}
          circles={circles}
          onCameraSettled={ignore}
          onPress={ignore}
          onLongPress={ignore}
        />
      )}
      <Touchable aria-label="Show on map" onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    height: HEIGHT,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.map.land,
  },
}));
