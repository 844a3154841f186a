import type { Position } from "@kerbhound/domain/geo";
import type { Spot } from "@kerbhound/domain/spot";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMyPosition } from "../../lib/location/my-position";
import {
  areaOfCircle,
  cameraFraming,
  MIN_ZOOM,
  STREET_ZOOM,
  type Camera,
  type Size,
} from "../../lib/map/camera";
import {
  MARKER_LAYERS,
  type MapMarker,
  type MapSurfaceHandle,
} from "../../lib/services/map-surface";
import { FLOATING, GUTTER, RADIUS } from "../../lib/theme/metrics";
import { usePalette } from "../../lib/theme/themed-styles";
import { Badge } from "../ui/badge";
import { Icon } from "../ui/icon";
import { SquareButton } from "../ui/square-button";
import { PaneSurface, PaneTools } from "./map-pane";
import { spotCircle } from "./spot-shapes";
import { useSpotShapes } from "./use-spot-layer";

const WHOLE_WORLD: Camera = { lat: 30, lng: 0, zoom: MIN_ZOOM };

interface Props {
  centre: Position | null;
  radiusM: number;
  problem: string | undefined;
  /** The fleet's other spots, drawn so that this one is not put on top of them unawares. */
  neighbours: readonly Spot[];
  size: Size;
  onPlace: (centre: Position) => void;
}

function centreMarker(centre: Position): MapMarker {
  return {
    id: "centre",
    ...centre,
    width: 28,
    height: 28,
    layer: MARKER_LAYERS.ground,
    look: "",
    label: "The spot's centre",
    content: <Icon name="add" size={26} ink="brand" />,
  };
}

/** A tap places the spot, and the camera keeps its whole circle in view. */
export function CentreMap({
  centre,
  radiusM,
  problem,
  neighbours,
  size,
  onPlace,
}: Props): ReactNode {
  const surface = useRef<MapSurfaceHandle>(null);
  const myPosition = useMyPosition();
  const palette = usePalette();
  const framing = (maxZoom: number): Camera =>
    centre ? cameraFraming(areaOfCircle(centre, radiusM), size, maxZoom) : WHOLE_WORLD;
  const [camera, setCamera] = useState(() => framing(STREET_ZOOM));
  const { circles } = useSpotShapes(neighbours, { camera, size, taken: [], mostLabels: 0 });
  const reframe = useEffectEvent(() => {
    if (centre) surface.current?.moveTo(framing(Math.max(STREET_ZOOM, camera.zoom)));
  });
  useEffect(() => reframe(), [centre?.lat, centre?.lng, radiusM, size.height]);

  return (
    <>
      <PaneSurface
        ref={surface}
        size={size}
        camera={camera}
        markers={centre ? [centreMarker(centre)] : []}
        circles={
          centre
            ? [...circles, spotCircle({ id: "edited", ...centre, radiusM, active: true }, palette)]
            : circles
        }
        onCameraSettled={setCamera}
        onPress={onPlace}
      />
      <View role={problem ? "alert" : "note"} style={styles.hint}>
        <Badge
          label={problem ?? "Tap the map to set the centre"}
          tone={problem ? "danger" : "brand"}
        />
      </View>
      {myPosition && (
        <PaneTools>
          <SquareButton
            name="Put the centre where I stand"
            icon="locate-outline"
            kind="floating"
            onPress={() => onPlace(myPosition)}
          />
        </PaneTools>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...FLOATING,
    position: "absolute",
    top: 10,
    left: GUTTER,
    borderRadius: RADIUS.round,
    pointerEvents: "none",
  },
});
