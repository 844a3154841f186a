import type { Position } from "@kerbhound/domain/geo";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MARKER_LAYERS, type MapMarker } from "../../lib/services/map-surface";
import { RADIUS } from "../../lib/theme/metrics";
import { themedStyles } from "../../lib/theme/themed-styles";

const SIZE = { width: 36, height: 36 };

function UserDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.glow}>
      <View style={styles.dot} />
    </View>
  );
}

export function userMarker({ lat, lng }: Position): MapMarker {
  return {
    id: "user",
    lat,
    lng,
    ...SIZE,
    layer: MARKER_LAYERS.user,
    look: "",
    label: "Your position",
    content: <UserDot />,
  };
}

const useStyles = themedStyles((palette) => ({
  glow: {
    ...SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: `${palette.ink.info}33`,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.ink.info,
  },
}));
