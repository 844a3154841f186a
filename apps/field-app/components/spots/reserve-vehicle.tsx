import { reserveObstacle, type ReserveObstacle } from "@kerbhound/domain/spot-rules";
import { isHeld } from "@kerbhound/domain/vehicle-state";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import { useLiveVehicle } from "../../lib/fleet/use-live-fleet";
import type { KnownVehicle } from "../../lib/vehicles/known-vehicle";
import { Button } from "../ui/button";
import { ChooseSpotSheet } from "./choose-spot-sheet";

/** The disabled button gives its own reason. */
const BLOCKED_LABELS: Record<ReserveObstacle, string> = {
  retired: "Retired",
  in_trip: "In a trip",
  already_reserved: "Reserved",
};

export function ReserveVehicle({
  vehicle,
  grow,
}: {
  vehicle: KnownVehicle;
  grow: boolean;
}): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const offline = useOffline();
  // The state alone would hide the hold of a vehicle that is offline or in alarm.
  const heldUntilMs = useLiveVehicle(vehicle.id)?.heldUntilMs ?? null;
  const held = useTicking((nowMs) => isHeld(heldUntilMs, nowMs)) || vehicle.state === "reserved";
  const obstacle = reserveObstacle(vehicle, held);
  const close = (): void => setChoosing(false);
  return (
    <>
      <Button
        label={obstacle ? BLOCKED_LABELS[obstacle] : "Reserve"}
        icon="golf-outline"
        large
        grow={grow}
        disabled={offline || !!obstacle}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ChooseSpotSheet vehicleIds={[vehicle.id]} onReserved={close} onClose={close} />}
    </>
  );
}
