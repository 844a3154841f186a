import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { memo, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFilteredFleet } from "../../lib/filters/use-filtered-fleet";
import { findVehicle, findVehicles } from "../../lib/fleet/find-vehicle";
import { useFleetQuery } from "../../lib/fleet/use-live-fleet";
import { areaInView, isInArea, screenToWorld } from "../../lib/map/camera";
import { insideLoop } from "../../lib/map/lasso";
import { closePeek, closeSpotlight, toggleLasso, useMapStore } from "../../lib/map/map-store";
import { useFirstCamera } from "../../lib/map/use-first-camera";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { select } from "../../lib/selection/selection-store";
import { themedStyles } from "../../lib/theme/themed-styles";
import { SelectionBar } from "../selection/selection-bar";
import { FleetMap } from "./fleet-map";
import { HeaderFade } from "./header-fade";
import { LassoCard } from "./lasso-card";
import { LassoLayer } from "./lasso-layer";
import { AwaitedFleetCard, MapCard } from "./map-card";
import { MapHeader } from "./map-header";
import { MapTools } from "./map-tools";
import { PileSheet } from "./pile-sheet";

const HEADER_HEIGHT = 150;
const TOOLS_HEIGHT = 110;

function measure({
  nativeEvent: {
    layout: { width, height },
  },
}: LayoutChangeEvent): void {
  const { size } = useMapStore.getState();
  // A hidden screen measures nothing.
  if (height > 0 && (width !== size?.width || height !== size.height))
    useMapStore.setState({ size: { width, height } });
}

function finishLasso(vehicles: LiveVehicle[]): void {
  if (vehicles.length === 0)
    return showReceipt({ message: "No vehicles inside that loop", failed: true });
  toggleLasso();
  select(vehicles);
}

export const MapScreen = memo(function MapScreen(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const query = useFleetQuery();
  const fleet = query.data;
  const filtered = useFilteredFleet(fleet);
  const { camera, size, focusedId, pileIds, lassoOn, spotlight } = useMapStore();
  const [footHeight, setFootHeight] = useState(0);
  const cover = useMemo(
    () => ({ top: top + HEADER_HEIGHT, bottom: Math.max(footHeight, TOOLS_HEIGHT) }),
    [top, footHeight],
  );
  const matches = spotlight?.vehicleIds
    ? findVehicles(fleet, spotlight.vehicleIds)
    : filtered.matches;
  const focused = findVehicle(fleet, focusedId);
  useFirstCamera(fleet, size, cover);
  const view = fleet && camera && size && { camera, size, area: areaInView(camera, size) };

  return (
    <View role="main" style={styles.ground} onLayout={measure}>
      {view && (
        <FleetMap
          vehicles={matches}
          focused={focused}
          zone={spotlight?.zone}
          batteryLowPct={fleet.batteryLowPct}
          camera={view.camera}
          size={view.size}
          cover={cover}
        />
      )}
      <HeaderFade height={cover.top} />
      {view && lassoOn && (
        <LassoLayer
          onLoop={(loop) =>
            finishLasso(
              insideLoop(
                matches,
                loop.map((point) => screenToWorld(point, view.camera, view.size)),
              ),
            )
          }
        />
      )}
      <View style={styles.foot}>
        {view && view.size.height - cover.top - footHeight > TOOLS_HEIGHT && (
          <MapTools vehicles={focused ? null : matches} lassoOn={lassoOn} />
        )}
        <View
          style={styles.clear}
          onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
        >
          <View style={[styles.clear, styles.cards]}>
            {!fleet && <AwaitedFleetCard query={query} />}
            {view && lassoOn ? (
              <LassoCard
                inView={matches.filter((vehicle) => isInArea(vehicle, view.area))}
                onPick={finishLasso}
              />
            ) : (
              fleet && <MapCard fleet={fleet} shown={matches} focused={focused} />
            )}
          </View>
          <SelectionBar
            onBack={focused || lassoOn ? closePeek : spotlight ? closeSpotlight : undefined}
          />
        </View>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.head, { paddingTop: top + 12 }]}>
        <MapHeader filtered={{ ...filtered, matches }} chipsApply={!spotlight?.vehicleIds} />
      </View>
      {fleet && pileIds && <PileSheet fleet={fleet} ids={pileIds} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.map.land, userSelect: "none" },
  head: { paddingBottom: 84, pointerEvents: "box-none" },
  foot: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  clear: { pointerEvents: "box-none" },
  cards: { padding: 12 },
}));
