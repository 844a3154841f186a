import { latToWorldY, lngToWorldX, worldToPosition, type Position } from "@kerbhound/domain/geo";
import { useImperativeHandle, useMemo, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Circle,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type LatLng,
  type Region,
} from "react-native-maps";

import { MAX_ZOOM, MIN_ZOOM, zoomShowing, type Camera, type Size } from "../../map/camera";
import { usePalette } from "../../theme/themed-styles";
import type { MapSurfaceProps } from "../map-surface";
import { GoogleMapMarker } from "./google-map-marker";
import { googleMapStyle } from "./google-map-style";

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

function toGoogleCamera({ lat, lng, zoom }: Camera): GoogleCamera {
  return { center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 };
}

/** A region's latitude is halfway between its edges in degrees, which is not the middle on screen. */
function cameraOf(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: Size,
): Camera {
  const y =
    (latToWorldY(latitude + latitudeDelta / 2) + latToWorldY(latitude - latitudeDelta / 2)) / 2;
  // Across the date line the span comes out negative.
  const worldSpan = (longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360) / 360;
  return {
    ...worldToPosition(lngToWorldX(longitude), y),
    zoom: zoomShowing(worldSpan, size.width),
  };
}

/** Where tiles cannot load, Google's view draws its own blank grid under the markers. */
export function GoogleMapSurface({
  ref,
  size,
  initialCamera,
  markers,
  circles,
  interactive,
  onCameraSettled,
  onPress,
  onLongPress,
}: MapSurfaceProps): ReactNode {
  const palette = usePalette();
  const mapStyle = useMemo(() => googleMapStyle(palette), [palette]);
  const map = useRef<MapView>(null);
  // The native map drops a move while it loads, as Android's does each time it comes into view.
  const unfinishedMove = useRef<GoogleCamera>(null);
  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      unfinishedMove.current = toGoogleCamera(camera);
      map.current?.animateCamera(unfinishedMove.current, { duration: 350 });
    },
  }));

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toGoogleCamera(initialCamera)}
      customMapStyle={mapStyle}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      // The shared projection assumes a flat map with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => unfinishedMove.current && map.current?.setCamera(unfinishedMove.current)}
      onRegionChangeComplete={(region) => {
        if (region.latitudeDelta === 0) return;
        unfinishedMove.current = null;
        onCameraSettled(cameraOf(region, size));
      }}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== "marker-press" && onPress(toPosition(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => onLongPress(toPosition(nativeEvent.coordinate))}
    >
      {circles.map(({ id, lat, lng, radiusM, stroke, fill }) => (
        <Circle
          // When Android's map loads again, a circle goes back to the values that it was made with.
          key={[id, lat, lng, radiusM, stroke, fill].join()}
          center={{ latitude: lat, longitude: lng }}
          radius={radiusM}
          strokeColor={stroke}
          strokeWidth={2}
          fillColor={fill}
        />
      ))}
      {/* In a stable order, since the native map can crash when its children are moved. */}
      {[...markers]
        .sort((one, other) => (one.id < other.id ? -1 : 1))
        .map((marker) => (
          <GoogleMapMarker key={marker.id} marker={marker} />
        ))}
    </MapView>
  );
}
