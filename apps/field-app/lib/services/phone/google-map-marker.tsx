import { memo, useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import { usePalette } from "../../theme/themed-styles";
import { isSameMarker, type MapMarker } from "../map-surface";

const CENTRE = { x: 0.5, y: 0.5 };

/** The map holds a snapshot of the content, which is taken again only when its look changes. */
export const GoogleMapMarker = memo(function GoogleMapMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactNode {
  const { id, lat, lng, width, height, look, label, layer, content, onPress } = marker;
  const native = useRef<ComponentRef<typeof Marker>>(null);
  const palette = usePalette();
  useEffect(() => {
    // A frame later, once the native views hold the new content.
    const frame = requestAnimationFrame(() => native.current?.redraw());
    return () => cancelAnimationFrame(frame);
  }, [look, palette]);

  return (
    <Marker
      ref={native}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE}
      zIndex={layer}
      tracksViewChanges={false}
      tappable={!!onPress}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        {content}
      </View>
    </Marker>
  );
}, isSameMarker);

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
