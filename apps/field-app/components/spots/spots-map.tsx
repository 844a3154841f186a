import type { Spot } from "@kerbhound/domain/spot";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";

import { useMyPosition } from "../../lib/location/my-position";
import {
  areaAround,
  cameraFraming,
  STREET_ZOOM,
  toWorld,
  type Camera,
  type Size,
} from "../../lib/map/camera";
import type { MapSurfaceHandle } from "../../lib/services/map-surface";
import { SquareButton } from "../ui/square-button";
import { PaneSurface, PaneTools } from "./map-pane";
import { useSpotShapes } from "./use-spot-layer";

const MOST_LABELS = 60;
const FRAMED_AT_FIRST = 8;
const UNDER_TOOLS = { top: 0, bottom: 90 };
const NEIGHBOURHOOD_ZOOM = 15.5;

interface Props {
  /** At least one, the nearest first. */
  spots: readonly Spot[];
  /** A change frames the spots again. */
  question: string;
  size: Size;
}

/** The spots alone, at any zoom. */
export function SpotsMap({ spots, question, size }: Props): ReactNode {
  const surface = useRef<MapSurfaceHandle>(null);
  const myPosition = useMyPosition();
  const framing = (framed: readonly Spot[]): Camera =>
    cameraFraming(areaAround(framed.map(toWorld)), size, STREET_ZOOM, UNDER_TOOLS);
  const leading = myPosition ? spots.slice(0, FRAMED_AT_FIRST) : spots;
  const [camera, setCamera] = useState(() => framing(leading));
  const { markers, circles, openAt } = useSpotShapes(spots, {
    camera,
    size,
    taken: [],
    mostLabels: MOST_LABELS,
  });
  const showAll = (): void => surface.current?.moveTo(framing(spots));
  const onAsked = useEffectEvent(() => surface.current?.moveTo(framing(leading)));
  useEffect(() => onAsked(), [question]);

  return (
    <>
      <PaneSurface
        ref={surface}
        size={size}
        camera={camera}
        markers={markers}
        circles={circles}
        onCameraSettled={setCamera}
        onPress={openAt}
      />
      <PaneTools>
        <SquareButton
          name="Show all spots"
          icon="expand-outline"
          kind="floating"
          onPress={showAll}
        />
        {myPosition && (
          <SquareButton
            name="Go to my position"
            icon="locate-outline"
            kind="floating"
            onPress={() => surface.current?.moveTo({ ...myPosition, zoom: NEIGHBOURHOOD_ZOOM })}
          />
        )}
      </PaneTools>
    </>
  );
}
