import { isPlaced, type Position } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { Task } from "@kerbhound/domain/task";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { countOf } from "../../lib/format/quantities";
import { areaAround, toWorld } from "../../lib/map/camera";
import { createClusterer } from "../../lib/map/clusters";
import { showOnMap } from "../../lib/map/show-on-map";
import { useMe } from "../../lib/session/use-me";
import { openTask } from "../../lib/tasks/open-task";
import { usePalette } from "../../lib/theme/themed-styles";
import { MapPicture } from "../map/map-picture";
import { clusterMarker, pinMarker } from "../map/vehicle-markers";

const PLACE_RADIUS_M = 60;

interface Props {
  task: Task;
  place: Position;
  vehicles: readonly LiveVehicle[];
}

/** The vehicles of a task that has ended have moved on, so only its place is drawn. */
export function TaskMap({ task, place, vehicles }: Props): ReactNode {
  const context = { batteryLowPct: useMe().fleet.batteryLowPct, greyed: useOffline() };
  const { brand } = usePalette().ink;
  const placed = task.endedAt ? [] : vehicles.filter(isPlaced);
  const area = areaAround([toWorld(place), ...placed]);
  const zone = place !== placed[0] && { lat: place.lat, lng: place.lng, radiusM: PLACE_RADIUS_M };
  const spotlight = {
    title: task.title,
    note: task.notes || countOf(task.vehicleIds.length, "vehicle"),
    vehicleIds: task.vehicleIds,
    ...(zone && { zone }),
    action: { label: "Open task", onPress: () => openTask(task) },
  };
  const show = (): void => showOnMap(area, spotlight);
  return (
    <MapPicture
      area={area}
      markers={(view) =>
        placed.length === 1
          ? [pinMarker(placed[0]!, context, true)]
          : createClusterer()({ ...view, ...context, vehicles: placed }).map((cluster) => ({
              ...clusterMarker(cluster, context),
              onPress: show,
            }))
      }
      circles={zone ? [{ id: task.id, ...zone, stroke: brand, fill: `${brand}22` }] : []}
      onPress={show}
    />
  );
}
