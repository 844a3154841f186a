import type { Camera, Size } from "../../lib/map/camera";
import type { MapCircle, MapMarker } from "../../lib/services/map-surface";

export function useSpotLayer(
  _camera: Camera,
  _size: Size,
  _taken: readonly MapMarker[],
): { markers: MapMarker[]; circles: MapCircle[] } {
  return { markers: [], circles: [] };
}
