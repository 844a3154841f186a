import type { Task, TaskFields } from "@kerbhound/domain/task";
import { whyNotMove } from "@kerbhound/domain/task-rules";
import { useState, type ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { changedFields } from "../../lib/backend/changed-fields";
import { pathTo } from "../../lib/backend/use-read";
import { goBack } from "../../lib/navigation/go-back";
import { clearSelection } from "../../lib/selection/selection-store";
import { useIsSupervisor, useMe } from "../../lib/session/use-me";
import { useLinkedDraft } from "../../lib/tasks/open-task";
import { useTaskWrite } from "../../lib/tasks/use-task";
import { SupervisorsOnlyScreen } from "../shell/lost-screens";
import { LinkedTask } from "./linked-task";
import { TaskForm } from "./task-form";

const forSupervisors = <SupervisorsOnlyScreen title="Tasks" work="create or change a task" />;

function leaveSelection(): void {
  clearSelection();
  goBack();
}

export function NewTaskScreen(): ReactNode {
  const {
    type,
    vehicleIds = [],
    priority = "normal",
    notes = "",
    insightId,
    from,
  } = useLinkedDraft();
  const creating = useTaskWrite("Created", (fields: TaskFields) => ({
    path: "/tasks",
    body: { ...fields, insightId },
  }));
  if (!useIsSupervisor()) return forSupervisors;
  return (
    <TaskForm
      title="New task"
      action="Create task"
      initial={{
        ...(type && { type }),
        vehicleIds: [...vehicleIds],
        assigneeId: null,
        priority,
        dueAt: null,
        notes,
      }}
      saving={creating}
      onSaved={from === "selection" ? leaveSelection : goBack}
    />
  );
}

function EditForm({ task }: { task: Task }): ReactNode {
  const [opened] = useState(task);
  const [version, setVersion] = useState(task.version);
  const saving = useTaskWrite("Saved", (fields: TaskFields) => ({
    method: "PATCH",
    path: pathTo("tasks", task.id),
    body: { ...changedFields(opened, fields), version },
  }));
  const clashed = isRefusal(saving.error) && saving.error.code === "version_mismatch";
  if (clashed && version !== task.version) setVersion(task.version);
  const { type, vehicleIds, assigneeId, priority, dueAt, notes } = opened;
  return (
    <TaskForm
      title="Edit task"
      action="Save"
      task={task}
      initial={{ type, vehicleIds, assigneeId, priority, dueAt, notes }}
      saving={saving}
      clashed={clashed}
      obstacle={whyNotMove("edit", task, useMe().operator)?.message}
      onSaved={goBack}
    />
  );
}

export function EditTaskScreen(): ReactNode {
  if (!useIsSupervisor()) return forSupervisors;
  return (
    <LinkedTask title="Edit task" shape="form">
      {(task) => <EditForm task={task} />}
    </LinkedTask>
  );
}
