import { isPlaced } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";

import { useLocationGranted, usePositionStore } from "../../lib/location/my-position";
import { STREET_ZOOM, toWorld } from "../../lib/map/camera";
import { fleetArea } from "../../lib/map/fleet-area";
import { flyTo, toggleLasso, useMapStore } from "../../lib/map/map-store";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { GUTTER } from "../../lib/theme/metrics";
import { usePalette } from "../../lib/theme/themed-styles";
import { Column } from "../ui/layout";
import { SquareButton } from "../ui/square-button";

/** Ionicons has no lasso. */
function LassoIcon({ on }: { on: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      width={24}
      height={24}
      fill="none"
      stroke={on ? palette.onFill : palette.text}
      strokeWidth={1.8}
      strokeLinecap="round"
    >
      <Ellipse cx={12.5} cy={9.5} rx={8.5} ry={6} strokeDasharray={[3, 3.5]} />
      <Path d="M7.5 14.5c2.6.4 2.6 3 .4 3.2 1 1.6.2 3.2-1.9 3.6" />
    </Svg>
  );
}

function flyToMe(): void {
  const { position } = usePositionStore.getState();
  if (position) flyTo([toWorld(position)]);
  else showReceipt({ message: "This phone has no GPS fix yet", failed: true });
}

export function MapTools({
  vehicles,
  lassoOn,
}: {
  /** What "Show all" frames. Null hides it, for a small screen has no room above a peek card. */
  vehicles: readonly LiveVehicle[] | null;
  lassoOn: boolean;
}): ReactNode {
  const granted = useLocationGranted();
  function frameVehicles(): void {
    const area = vehicles && fleetArea(vehicles.filter(isPlaced));
    if (area) useMapStore.setState({ flight: { area, maxZoom: STREET_ZOOM } });
  }
  return (
    <Column gap={8} style={styles.tools}>
      {vehicles && (
        <SquareButton
          name="Show all vehicles"
          icon="expand-outline"
          kind="floating"
          disabled={vehicles.length === 0}
          onPress={frameVehicles}
        />
      )}
      <SquareButton
        name="Lasso"
        icon={<LassoIcon on={lassoOn} />}
        kind="floating"
        on={lassoOn}
        onPress={toggleLasso}
      />
      {granted && (
        <SquareButton
          name="Go to my position"
          icon="locate-outline"
          kind="floating"
          onPress={flyToMe}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { alignSelf: "flex-end", marginRight: GUTTER },
});
