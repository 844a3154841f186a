import type { Position } from "@kerbhound/domain/geo";
import type { ReactElement, Ref } from "react";

import type { Camera, Size } from "../map/camera";

export const MARKER_LAYERS = { ground: 0, user: 1, vehicles: 2, focused: 3 };

export interface MapMarker extends Position, Size {
  id: string;
  /** Differs whenever `content`, `label` or what `onPress` does differs. */
  look: string;
  /** Read by screen readers. */
  label: string;
  /** Higher layers cover lower ones. It never changes for an id. */
  layer: number;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapCircle extends Position {
  id: string;
  radiusM: number;
  stroke: string;
  fill: string;
}

export interface MapSurfaceHandle {
  moveTo(camera: Camera): void;
}

/** A surface only moves a camera and places what it is given, centred on its position. */
export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  size: Size;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  circles: readonly MapCircle[];
  /** False for a picture of a place inside a scrolling screen. */
  interactive: boolean;
  onCameraSettled: (camera: Camera) => void;
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
}

/** Lets a surface leave alone every marker that a poll did not change. */
export function isSameMarker(before: { marker: MapMarker }, after: { marker: MapMarker }): boolean {
  return (
    before.marker.look === after.marker.look &&
    before.marker.lat === after.marker.lat &&
    before.marker.lng === after.marker.lng
  );
}
