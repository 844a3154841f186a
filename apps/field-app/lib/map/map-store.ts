import { isPlaced, type MaybePlaced, type Position } from "@kerbhound/domain/geo";
import { z } from "zod";

import { createSessionBoundStore } from "../session/session-store";
import {
  areaAround,
  MAX_ZOOM,
  STREET_ZOOM,
  toWorld,
  type Area,
  type Camera,
  type Point,
  type Size,
} from "./camera";
import { zoomSeparates, type Cluster } from "./clusters";

interface Flight {
  area: Area;
  maxZoom: number;
  minZoom?: number;
}

export interface SpotlightCaption {
  title: string;
  note: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  insightId?: never;
  asOf?: never;
}

interface SpotlitInsight {
  insightId: string;
  /** The `updatedAt` of the copy that is shown. Absent until one has loaded. */
  asOf?: string;
}

/** What the map is showing for another screen, such as a finding or a task. */
export type Spotlight = (SpotlightCaption | SpotlitInsight) & {
  /** Shown in place of the filtered fleet. */
  vehicleIds?: readonly string[];
  /** The ground that it is about. */
  zone?: Position & { radiusM: number };
};

interface MapState {
  /** Null until the map has first been placed. */
  camera: Camera | null;
  size: Size | null;
  /** Where the map should go as soon as it is in view. */
  flight: Flight | null;
  /** The vehicle on the peek card. */
  focusedId: string | null;
  /** Vehicles on one point, listed in a sheet. */
  pileIds: readonly string[] | null;
  lassoOn: boolean;
  spotlight: Spotlight | null;
}

export const savedMapSchema = z.object({
  camera: z.object({ lat: z.number(), lng: z.number(), zoom: z.number() }).nullable(),
  size: z.object({ width: z.number(), height: z.number() }).nullable(),
});

export const useMapStore = createSessionBoundStore<MapState>({
  camera: null,
  size: null,
  flight: null,
  focusedId: null,
  pileIds: null,
  lassoOn: false,
  spotlight: null,
});

/** Frames the points at street level, or as close as the user already is. */
export function flyTo(points: readonly Point[]): void {
  if (points.length === 0) return;
  const maxZoom = Math.max(STREET_ZOOM, useMapStore.getState().camera?.zoom ?? 0);
  useMapStore.setState({ flight: { area: areaAround(points), maxZoom } });
}

function focusVehicle(focusedId: string | null): void {
  useMapStore.setState({ focusedId, pileIds: null, lassoOn: false });
}

export function closePeek(): void {
  focusVehicle(null);
}

export function closeSpotlight(): void {
  useMapStore.setState({ spotlight: null });
}

export function flyToVehicle(vehicle: MaybePlaced & { id: string }): void {
  focusVehicle(vehicle.id);
  flyTo([vehicle].filter(isPlaced).map(toWorld));
}

export function toggleLasso(): void {
  useMapStore.setState(({ lassoOn }) => ({ lassoOn: !lassoOn, focusedId: null }));
}

/** A pin opens its peek card. A ring zooms in or, where that would not help, opens as a list. */
export function openCluster(cluster: Cluster): void {
  const { camera } = useMapStore.getState();
  const { vehicles } = cluster;
  if (vehicles.length === 1) {
    focusVehicle(vehicles[0]!.id);
  } else if (camera && zoomSeparates(cluster, camera)) {
    const minZoom = Math.min(MAX_ZOOM, camera.zoom + 1);
    useMapStore.setState({
      focusedId: null,
      flight: { area: areaAround(vehicles), minZoom, maxZoom: MAX_ZOOM },
    });
  } else {
    useMapStore.setState({ pileIds: vehicles.map(({ id }) => id) });
  }
}
