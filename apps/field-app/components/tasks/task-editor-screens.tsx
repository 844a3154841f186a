import { taskFieldsSchema, type Task, type TaskFields } from "@kerbhound/domain/task";
import { whyNotMove } from "@kerbhound/domain/task-rules";
import { useState, type ReactNode } from "react";

import { isRefusal } from "../../lib/backend/call-failure";
import { pathTo } from "../../lib/backend/use-read";
import { goBack } from "../../lib/navigation/go-back";
import { clearSelection } from "../../lib/selection/selection-store";
import { useIsSupervisor, useMe } from "../../lib/session/use-me";
import { goToTasks, useLinkedDraft } from "../../lib/tasks/open-task";
import { useTaskWrite } from "../../lib/tasks/use-task";
import { BlankSlate } from "../ui/blank-slate";
import { DetailScreen } from "../ui/screen";
import { LinkedTask } from "./linked-task";
import { TaskForm } from "./task-form";

const forSupervisors = (
  <DetailScreen title="Tasks">
    <BlankSlate
      icon="lock-closed-outline"
      title="For supervisors only"
      message="Ask a supervisor to create or change a task."
      action={{ label: "Open Tasks", kind: "primary", onPress: goToTasks }}
    />
  </DetailScreen>
);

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

function changedFields(before: TaskFields, after: TaskFields): Partial<TaskFields> {
  const names = taskFieldsSchema.keyof().options;
  const changed = names.filter((name) => String(before[name]) !== String(after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}

/** Sends only what was changed here, so that saving again after a clash keeps the other's change. */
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
  return <LinkedTask title="Edit task">{(task) => <EditForm task={task} />}</LinkedTask>;
}
