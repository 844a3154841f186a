import type { TaskFields } from "@kerbhound/domain/task";
import { TASK_TYPE_NAMES } from "@kerbhound/domain/task-rules";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { toggled } from "../../lib/filters/toggled";
import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { countOf } from "../../lib/format/quantities";
import { useActiveTasks } from "../../lib/tasks/use-held-tasks";
import { VehiclePickerSheet } from "../selection/vehicle-picker-sheet";
import { Button } from "../ui/button";
import { GrowingRows } from "../ui/growing-rows";
import { SquareButton } from "../ui/square-button";
import { Labelled } from "../ui/text-field";
import { AfterFleet } from "../vehicles/after-fleet";
import { VehicleRow } from "../vehicles/vehicle-row";

interface Props {
  control: Control<TaskFields>;
  taskId: string | undefined;
}

export function VehiclesField({ control, taskId }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: "vehicleIds" });
  const { value: ids, onChange } = field;
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  const vehicles = useLiveVehicles(ids);
  const others = useActiveTasks().filter(({ id }) => id !== taskId);

  /** So that two vans are not sent for one scooter unawares. */
  function otherTaskOf({ id }: { id: string }): string | undefined {
    const other = others.find(({ vehicleIds }) => vehicleIds.includes(id));
    return other && `Has a task: ${TASK_TYPE_NAMES[other.type]}`;
  }

  return (
    <Labelled
      label={ids.length > 0 ? countOf(ids.length, "vehicle") : "Vehicles"}
      problem={fieldState.error?.message}
    >
      {ids.length > 0 && (
        <AfterFleet>
          <GrowingRows items={vehicles} first={4}>
            {(vehicle) => (
              <VehicleRow key={vehicle.id} vehicle={vehicle} note={otherTaskOf(vehicle)}>
                <SquareButton
                  name={`Remove ${vehicle.code}`}
                  icon="close-outline"
                  kind="bare"
                  onPress={() => onChange(toggled(ids, vehicle.id))}
                />
              </VehicleRow>
            )}
          </GrowingRows>
        </AfterFleet>
      )}
      <Button label="Pick vehicles" icon="add-outline" onPress={() => setPicking(true)} />
      {picking && (
        <VehiclePickerSheet
          title="Vehicles for this task"
          ids={ids}
          onChange={onChange}
          noteOf={otherTaskOf}
          onClose={close}
          footer={<Button label="Done" kind="primary" large grow onPress={close} />}
        />
      )}
    </Labelled>
  );
}
