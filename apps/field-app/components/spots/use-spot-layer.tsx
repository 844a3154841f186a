import type { Position } from "@kerbhound/domain/geo";
import type { Spot } from "@kerbhound/domain/spot";
import { useMemo } from "react";

import { useMyPosition } from "../../lib/location/my-position";
import { toWorld, type Camera, type Size } from "../../lib/map/camera";
import { layoutZoom } from "../../lib/map/cluster-grid";
import type { MapCircle, MapMarker } from "../../lib/services/map-surface";
import { openSpot } from "../../lib/spots/open-spot";
import { placeLabels, shapeOf, shapesInView, spotAt, thinned } from "../../lib/spots/spot-layout";
import { useSpots } from "../../lib/spots/use-spots";
import { usePalette } from "../../lib/theme/themed-styles";
import { userMarker } from "../map/user-marker";
import { labelMarker, spotCircle } from "./spot-shapes";

interface SpotLayer {
  markers: MapMarker[];
  circles: MapCircle[];
  /** For a press on the ground: opens the spot whose circle it is in, if any. */
  openAt: (press: Position) => void;
}

interface Scene {
  camera: Camera;
  size: Size;
  /** Markers that the labels keep clear of. */
  taken: readonly MapMarker[];
  mostLabels: number;
}

const MOST_CIRCLES = 100;
/** Among vehicles, that is. */
const MOST_LABELS = 18;
/** Further out a spot is a speck, and its label would crowd the vehicles. */
const LEAST_ZOOM = 14;

/** Circles and labels for the spots in view, or for an even spread of them. */
export function useSpotShapes(
  spots: readonly Spot[],
  { camera, size, taken, mostLabels }: Scene,
): SpotLayer {
  const palette = usePalette();
  const myPosition = useMyPosition();
  const shapes = useMemo(() => spots.map(shapeOf), [spots]);
  const inView = useMemo(
    () => thinned(shapesInView(shapes, camera, size), MOST_CIRCLES, camera.zoom),
    [shapes, camera, size],
  );
  // By id, since the native map can crash when its children change places.
  const circles = useMemo(
    () =>
      inView
        .map(({ spot }) => spotCircle(spot, palette))
        .sort((one, other) => (one.id < other.id ? -1 : 1)),
    [inView, palette],
  );
  const labelled = useMemo(
    () => thinned(inView, mostLabels, camera.zoom),
    [inView, mostLabels, camera.zoom],
  );
  const obstacles = myPosition ? [...taken, userMarker(myPosition)] : taken;
  const markers = placeLabels(labelled, camera.zoom, obstacles).map((label) => ({
    ...labelMarker(label),
    onPress: () => openSpot(label.spot.id),
  }));
  function openAt(press: Position): void {
    const spot = spotAt(inView, toWorld(press), camera.zoom);
    if (spot) openSpot(spot.id);
  }
  return { markers, circles, openAt };
}

/** The active spots, under the main map's vehicles. */
export function useSpotLayer(camera: Camera, size: Size, taken: readonly MapMarker[]): SpotLayer {
  const shown = layoutZoom(camera.zoom) >= LEAST_ZOOM;
  const list = useSpots({ enabled: shown }).data;
  const spots = useMemo(
    () => (shown && list ? list.items.filter(({ active }) => active) : []),
    [shown, list],
  );
  return useSpotShapes(spots, { camera, size, taken, mostLabels: MOST_LABELS });
}
