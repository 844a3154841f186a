import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { Spot } from "@kerbhound/domain/spot";
import { isPresent } from "@kerbhound/domain/spot-rules";
import { useState, type ReactNode } from "react";

import { serverNow } from "../../lib/backend/server-clock";
import { useMyPosition } from "../../lib/location/my-position";
import { obstacleOf } from "../../lib/spots/reserve-plan";
import { VehiclePickerSheet } from "../selection/vehicle-picker-sheet";
import { useReserveControls } from "./use-reserve-controls";

interface Props {
  spot: Spot;
  firstIds: string[];
  onClose: () => void;
}

/** Reserving, from the spot's side. */
export function PickVehiclesSheet({ spot, firstIds, onClose }: Props): ReactNode {
  const [ids, setIds] = useState(firstIds);
  const controls = useReserveControls({
    spot,
    vehicleIds: ids,
    choosing: "vehicles",
    onReserved: onClose,
    onClose,
  });
  function noteOf(vehicle: LiveVehicle): string | undefined {
    if (obstacleOf(vehicle, serverNow())) return "cannot be reserved";
    return isPresent(spot, vehicle) ? "already in this spot" : undefined;
  }
  return (
    <VehiclePickerSheet
      title={`Reserve into ${spot.name}`}
      ids={ids}
      onChange={setIds}
      // The vehicles in the van are the ones nearest to its driver.
      near={useMyPosition() ?? spot}
      noteOf={noteOf}
      {...controls}
    />
  );
}
