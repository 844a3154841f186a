import { isPlaced, type Position } from "@kerbhound/domain/geo";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { Task } from "@kerbhound/domain/task";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { countOf } from "../../lib/format/quantities";
import { areaAround, toWorld } from "../../lib/map/camera";
import { showOnMap } from "../../lib/map/show-on-map";
import { useMe } from "../../lib/session/use-me";
import { openTask } from "../../lib/tasks/open-task";
import { usePalette } from "../../lib/theme/themed-styles";
import { MapPicture } from "../map/map-picture";
import { pinMarker } from "../map/vehicle-markers";

/** More would only cover one another in so small a picture. */
const MOST_PINS = 12;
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
  return (
    <MapPicture
      area={area}
      markers={placed
        .slice(0, MOST_PINS)
        .map((one) => pinMarker(one, context, placed.length === 1))}
      circles={zone ? [{ id: task.id, ...zone, stroke: brand, fill: `${brand}22` }] : []}
      onPress={() => showOnMap(area, spotlight)}
    />
  );
}
