import { worldToPosition, type Position } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import { countOf, formatBattery } from "../../lib/format/quantities";
import { FOCUSED_PIN_SIZE, PIN_SIZE, RING_SIZE, type Cluster } from "../../lib/map/clusters";
import { openCluster } from "../../lib/map/map-store";
import { MARKER_LAYERS, type MapMarker } from "../../lib/services/map-surface";
import { MODE_LOOKS, STATE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { ClusterRing, type RingProps } from "./cluster-ring";
import { VehiclePin, type PinProps } from "./vehicle-pin";

export interface MarkerContext {
  batteryLowPct: number;
  selectedIds?: ReadonlySet<string>;
  greyed: boolean;
}

type Pinnable = Position & Pick<LiveVehicle, "id" | "code" | "state" | "mode" | "batteryPct">;

function spoken(...facts: (string | false)[]): string {
  return facts.filter(Boolean).join(", ");
}

export function pinMarker(
  vehicle: Pinnable,
  { batteryLowPct, selectedIds, greyed }: MarkerContext,
  focused: boolean,
): MapMarker {
  const { id, code, lat, lng, state, mode, batteryPct } = vehicle;
  const selected = selectedIds?.has(id) ?? false;
  const pin: PinProps = {
    state,
    mode,
    batteryPct,
    low: isLowBattery(batteryPct, batteryLowPct),
    selected,
    focused,
    greyed,
  };
  return {
    id: focused ? `focused/${id}` : id,
    lat,
    lng,
    ...(focused ? FOCUSED_PIN_SIZE : PIN_SIZE),
    layer: focused ? MARKER_LAYERS.focused : MARKER_LAYERS.vehicles,
    look: Object.values(pin).join(),
    label: spoken(
      code,
      STATE_LOOKS[state].label,
      mode !== "live" && MODE_LOOKS[mode].label,
      formatBattery(batteryPct),
      selected && "selected",
    ),
    content: <VehiclePin {...pin} />,
  };
}

function ringMarker(cluster: Cluster, { selectedIds, greyed }: MarkerContext): MapMarker {
  const { vehicles, lowCount } = cluster;
  const selectedCount = selectedIds?.size
    ? vehicles.filter(({ id }) => selectedIds.has(id)).length
    : 0;
  const ring: RingProps = { count: vehicles.length, lowCount, selectedCount, greyed };
  // One vehicle leaving as another arrives changes nothing drawn, but does change what a tap opens.
  const membership = vehicles.reduce((hash, { key }) => (Math.imul(hash, 31) + key) | 0, 0);
  return {
    id: cluster.id,
    ...worldToPosition(cluster.x, cluster.y),
    ...RING_SIZE,
    layer: MARKER_LAYERS.vehicles,
    look: [membership, ...Object.values(ring)].join(),
    label: spoken(
      `Cluster of ${countOf(vehicles.length, "vehicle")}`,
      lowCount > 0 && `${lowCount} low`,
      selectedCount > 0 && `${selectedCount} selected`,
    ),
    content: <ClusterRing {...ring} />,
  };
}

/** The marker holds the cluster as it was drawn, so a poll before the tap cannot change what opens. */
export function clusterMarker(cluster: Cluster, context: MarkerContext): MapMarker {
  const [first, second] = cluster.vehicles;
  const marker =
    first && !second
      ? pinMarker({ ...first, ...worldToPosition(cluster.x, cluster.y) }, context, false)
      : ringMarker(cluster, context);
  return { ...marker, onPress: () => openCluster(cluster) };
}
