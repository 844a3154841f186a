import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useCommand } from "../../lib/jobs/use-jobs";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { ACTION_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Button } from "../ui/button";
import { SquareButton } from "../ui/square-button";

export function RingButton({
  vehicle,
  square = false,
}: {
  vehicle: LiveVehicle;
  square?: boolean;
}): ReactNode {
  const command = useCommand(vehicle.id);
  const button = {
    name: `Ring ${vehicle.code}`,
    icon: ACTION_LOOKS.ring.icon,
    disabled: useOffline(),
    busy: command.isWaitingOn("ring"),
    onPress: () =>
      command.mutate("ring", { onError: ({ message }) => showReceipt({ message, failed: true }) }),
  };
  return square ? <SquareButton {...button} /> : <Button label="Ring" grow {...button} />;
}
