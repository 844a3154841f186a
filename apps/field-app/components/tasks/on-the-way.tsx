import type { Task } from "@kerbhound/domain/task";
import { TASK_TYPE_NAMES } from "@kerbhound/domain/task-rules";
import type { ReactNode } from "react";

import { dotted } from "../../lib/format/quantities";
import { useMe } from "../../lib/session/use-me";
import { openTask } from "../../lib/tasks/open-task";
import { useActiveTasks } from "../../lib/tasks/use-held-tasks";
import { Notice } from "../ui/notice";

function whoHasIt({ status, assigneeId, assigneeName }: Task, myId: string): string {
  const mine = assigneeId === myId;
  if (status === "in_progress") return `${mine ? "You are" : `${assigneeName} is`} on the way`;
  return assigneeId ? `Assigned to ${mine ? "you" : assigneeName}` : "Unassigned task";
}

/** Spares a second van the drive. */
export function OnTheWay({ vehicleId }: { vehicleId: string }): ReactNode {
  const myId = useMe().operator.id;
  const tasks = useActiveTasks().filter((one) => one.vehicleIds.includes(vehicleId));
  const started = tasks.find(({ status }) => status === "in_progress");
  const task = started ?? tasks[0];
  if (!task) return null;
  return (
    <Notice
      tone={started ? "info" : "neutral"}
      icon={started ? "car" : "clipboard"}
      message={dotted(whoHasIt(task, myId), TASK_TYPE_NAMES[task.type])}
      action={{ label: "View", onPress: () => openTask(task) }}
    />
  );
}
