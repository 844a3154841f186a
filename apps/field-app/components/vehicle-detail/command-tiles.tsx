import type { HardwareAction, JobWork } from "@kerbhound/domain/bulk-job";
import { judgeWork, maySendCommand } from "@kerbhound/domain/job-rules";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useCommand } from "../../lib/jobs/use-jobs";
import { useMe } from "../../lib/session/use-me";
import type { KnownVehicle } from "../../lib/vehicles/known-vehicle";
import { ACTION_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { DangerDialog } from "../jobs/send-button";
import { FailureNotice, Notice } from "../ui/notice";
import { Tile, TileGrid } from "../ui/tile";

function workOf(action: HardwareAction): JobWork {
  return { kind: "hardware", payload: { action } };
}

interface Props {
  vehicle: KnownVehicle;
  headlightOn: boolean;
  /** More tiles, to end the grid. */
  children: ReactNode;
}

/** Each acts on one press, except a reboot. */
export function CommandTiles({ vehicle, headlightOn, children }: Props): ReactNode {
  const { role } = useMe().operator;
  const offline = useOffline();
  const command = useCommand(vehicle.id);
  const [askingReboot, setAskingReboot] = useState(false);
  const actions: HardwareAction[] = [
    "lock",
    "unlock",
    "ring",
    "open_battery",
    headlightOn ? "headlight_off" : "headlight_on",
    "reboot",
  ];

  return (
    <>
      <TileGrid>
        {actions
          .filter((action) => maySendCommand(role, action))
          .map((action) => (
            <Tile
              key={action}
              {...ACTION_LOOKS[action]}
              narrow
              disabled={offline || judgeWork(workOf(action), vehicle).outcome === "refuse"}
              busy={command.isWaitingOn(action)}
              onPress={() => (action === "reboot" ? setAskingReboot(true) : command.mutate(action))}
            />
          ))}
        {children}
      </TileGrid>
      {vehicle.inTrip && (
        <Notice tone="info" message="In a trip. Actions that could endanger the rider are off." />
      )}
      <FailureNotice
        error={command.error}
        onRetry={() => command.variables && command.mutate(command.variables)}
      />
      {askingReboot && (
        <DangerDialog
          work={workOf("reboot")}
          subject={vehicle.code}
          onSend={() => command.mutate("reboot")}
          onClose={() => setAskingReboot(false)}
        />
      )}
    </>
  );
}
