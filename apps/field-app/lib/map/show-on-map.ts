import { goToTab } from "../navigation/go-back";
import { showSelectionSheet } from "../selection/selection-store";
import { STREET_ZOOM, type Area } from "./camera";
import { closePeek, useMapStore, type Spotlight } from "./map-store";

/**
 * Opens the map on an area, from any screen. With a spotlight it shows only those vehicles. The
 * area is null for an insight, which frames itself once it has loaded.
 */
export function showOnMap(area: Area | null, spotlight: Spotlight | null = null): void {
  closePeek();
  showSelectionSheet(null);
  useMapStore.setState({ spotlight, flight: area && { area, maxZoom: STREET_ZOOM } });
  goToTab({ pathname: "/", params: { insight: spotlight?.insightId } });
}
