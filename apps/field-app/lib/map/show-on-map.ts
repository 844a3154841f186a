import { goToMap } from "../navigation/go-back";
import { STREET_ZOOM, type Area } from "./camera";
import { focusVehicle, useMapStore, type Spotlight } from "./map-store";

/** Opens the map on an area, from any screen. With a spotlight it shows only those vehicles. */
export function showOnMap(area: Area, spotlight: Spotlight | null = null): void {
  focusVehicle(null);
  useMapStore.setState({ spotlight, flight: { area, maxZoom: STREET_ZOOM } });
  goToMap();
}
