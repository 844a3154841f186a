import type { Task, TaskPriority, TaskStatus, TaskType } from "@kerbhound/domain/task";
import { isOverdue, TASK_TYPE_NAMES } from "@kerbhound/domain/task-rules";

import { formatMoment, formatSpan } from "../format/times";
import type { IconName, Look } from "../theme/look";

function typeLook(type: TaskType, icon: IconName): Look {
  return { label: TASK_TYPE_NAMES[type], tone: "neutral", icon };
}

export const TASK_TYPE_LOOKS: Record<TaskType, Look> = {
  collect: typeLook("collect", "cube-outline"),
  charge: typeLook("charge", "flash-outline"),
  swap_battery: typeLook("swap_battery", "battery-half-outline"),
  repair: typeLook("repair", "construct-outline"),
  rebalance: typeLook("rebalance", "swap-horizontal-outline"),
  inspect: typeLook("inspect", "eye-outline"),
};

export const PRIORITY_LOOKS: Record<TaskPriority, Look> = {
  high: { label: "High", tone: "danger", icon: "arrow-up-outline" },
  normal: { label: "Normal", tone: "neutral", icon: "remove-outline" },
  low: { label: "Low", tone: "neutral", icon: "arrow-down-outline" },
};

export const TASK_STATUS_LOOKS: Record<TaskStatus, Look> = {
  open: { label: "Open", tone: "brand", icon: "ellipse-outline" },
  in_progress: { label: "In progress", tone: "info", icon: "play-circle-outline" },
  done: { label: "Done", tone: "success", icon: "checkmark-circle-outline" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "close-circle-outline" },
};

export const UNASSIGNED = "Unassigned";
export const TASKS_WHILE_OFFLINE = "You can still start and complete your own tasks.";

/** "Overdue by 12 min", "Due today 04:00". */
export function describeDue(task: Task, nowMs: number, timezone: string): string {
  if (!task.dueAt) return "No due time";
  const dueMs = Date.parse(task.dueAt);
  if (isOverdue(task, nowMs)) return `Overdue by ${formatSpan(nowMs - dueMs)}`;
  return `Due ${formatMoment(dueMs, nowMs, timezone).replace(/^To/, "to")}`;
}

export function photoUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
