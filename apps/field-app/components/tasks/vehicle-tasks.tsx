import { isActive } from "@kerbhound/domain/task-rules";
import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openTask, openTaskEditor } from "../../lib/tasks/open-task";
import { TASK_STATUS_LOOKS, TASK_TYPE_LOOKS, UNASSIGNED } from "../../lib/tasks/task-labels";
import { dotted } from "../../lib/format/quantities";
import { useWithQueue } from "../../lib/tasks/use-held-tasks";
import { Button } from "../ui/button";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";

export function VehicleTasks({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const tasks = useWithQueue(vehicle.tasks).filter(isActive);
  const isSupervisor = useIsSupervisor();
  const offline = useOffline();
  return (
    <Section title="Open tasks">
      <RowCard>
        {tasks.length === 0 && <FactRow icon="clipboard-outline" label="No open tasks" />}
        {tasks.map((task) => (
          <FactRow
            key={task.id}
            icon={TASK_TYPE_LOOKS[task.type].icon}
            label={task.title}
            note={dotted(TASK_STATUS_LOOKS[task.status].label, task.assigneeName ?? UNASSIGNED)}
            onPress={() => openTask(task)}
          />
        ))}
        {isSupervisor && (
          <Button
            label="Create task"
            icon="add-outline"
            kind="link"
            disabled={offline}
            onPress={() => openTaskEditor({ vehicleIds: [vehicle.id] })}
          />
        )}
      </RowCard>
    </Section>
  );
}
