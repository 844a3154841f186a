import { isPlaced, type Position } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useMyPosition } from "../../lib/location/my-position";
import { toWorld, type Camera, type Cover, type Size } from "../../lib/map/camera";
import { clusterAt, createClusterer } from "../../lib/map/clusters";
import { closePeek, useMapStore, type Spotlight } from "../../lib/map/map-store";
import { useFlights } from "../../lib/map/use-flights";
import { toggleSelected, useSelectedIds } from "../../lib/selection/selection-store";
import type { MapSurfaceHandle } from "../../lib/services/map-surface";
import { useServices } from "../../lib/services/services";
import { usePalette } from "../../lib/theme/themed-styles";
import { useSpotLayer } from "../spots/use-spot-layer";
import { userMarker } from "./user-marker";
import { clusterMarker, pinMarker } from "./vehicle-markers";

interface Props {
  vehicles: readonly LiveVehicle[];
  /** Drawn on its own, whatever the filters say. */
  focused: LiveVehicle | undefined;
  zone: Spotlight["zone"];
  batteryLowPct: number;
  camera: Camera;
  size: Size;
  cover: Cover;
}

function settleCamera(camera: Camera): void {
  useMapStore.setState({ camera });
}

// Not under `memo`, where React 19.2 leaves the effect events of `useFlights` stale.
export function FleetMap({
  vehicles,
  focused,
  zone,
  batteryLowPct,
  camera,
  size,
  cover,
}: Props): ReactNode {
  const { MapSurface } = useServices();
  const surface = useRef<MapSurfaceHandle>(null);
  const [initialCamera] = useState(camera);
  const [cluster] = useState(createClusterer);
  const myPosition = useMyPosition();
  const context = { batteryLowPct, selectedIds: useSelectedIds(), greyed: useOffline() };
  const pinned = focused && isPlaced(focused) ? focused : undefined;
  const clusters = useMemo(
    () => cluster({ vehicles, camera, size, batteryLowPct, focused: pinned }),
    [cluster, vehicles, camera, size, batteryLowPct, pinned],
  );

  const vehicleMarkers = clusters.map((one) => clusterMarker(one, context));
  // A press on the focused pin must not fall through to the ground, which would close its card.
  if (pinned)
    vehicleMarkers.push({ ...pinMarker(pinned, context, true), onPress: Keyboard.dismiss });
  const spots = useSpotLayer(camera, size, vehicleMarkers);
  const { warning } = usePalette().ink;

  useFlights(surface, size, cover, pinned);

  function pressGround(position: Position): void {
    // A press that puts a card or the keyboard away is meant for nothing else.
    if (!focused && !Keyboard.isVisible()) spots.openAt(position);
    Keyboard.dismiss();
    closePeek();
  }

  function toggleAt(position: Position): void {
    const drawn = pinned ? [...clusters, { ...pinned, vehicles: [pinned], lowCount: 0 }] : clusters;
    const pressed = clusterAt(drawn, toWorld(position), camera);
    if (pressed) toggleSelected(pressed.vehicles);
  }

  return (
    <MapSurface
      ref={surface}
      size={size}
      initialCamera={initialCamera}
      interactive
      markers={[
        ...spots.markers,
        ...(myPosition ? [userMarker(myPosition)] : []),
        ...vehicleMarkers,
      ]}
      circles={
        zone
          ? [...spots.circles, { id: "zone", ...zone, stroke: warning, fill: `${warning}1A` }]
          : spots.circles
      }
      onCameraSettled={settleCamera}
      onPress={pressGround}
      onLongPress={toggleAt}
    />
  );
}
