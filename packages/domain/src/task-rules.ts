import type { Colleague } from "./operator.ts";
import type { Task, TaskStatus, TaskType } from "./task.ts";

export const TASK_TYPE_NAMES: Record<TaskType, string> = {
  collect: "Collect",
  charge: "Charge",
  swap_battery: "Swap battery",
  repair: "Repair",
  rebalance: "Rebalance",
  inspect: "Inspect",
};

/** "Collect V-0042 +3". */
export function taskTitle(type: TaskType, firstCode: string, vehicleCount: number): string {
  return `${TASK_TYPE_NAMES[type]} ${firstCode}${vehicleCount > 1 ? ` +${vehicleCount - 1}` : ""}`;
}

export const ACTIVE_STATUSES: readonly TaskStatus[] = ["open", "in_progress"];

export function isActive({ status }: Pick<Task, "status">): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isOverdue(task: Pick<Task, "status" | "dueAt">, nowMs: number): boolean {
  return isActive(task) && task.dueAt !== null && Date.parse(task.dueAt) < nowMs;
}

export type TaskMove = "start" | "complete" | "cancel" | "edit";
type Actor = Pick<Colleague, "id" | "role">;
type Standing = Pick<Task, "status" | "assigneeId" | "assigneeName">;

export interface TaskObstacle {
  code: "forbidden" | "task_ended" | "task_started" | "task_taken" | "task_not_started";
  message: string;
}

/** Undefined if this person can make the move now. */
export function whyNotMove(move: TaskMove, task: Standing, actor: Actor): TaskObstacle | undefined {
  const { status, assigneeId, assigneeName } = task;
  const own = assigneeId === actor.id;
  if (status === "done") return { code: "task_ended", message: "This task is already done" };
  if (status === "cancelled") return { code: "task_ended", message: "This task was cancelled" };
  if (move === "start" && status === "in_progress") {
    return own
      ? { code: "task_started", message: "This task is already in progress" }
      : { code: "task_taken", message: `${assigneeName} has already started this task` };
  }
  if (actor.role !== "supervisor") {
    if (move === "edit") return { code: "forbidden", message: "Only a supervisor can edit a task" };
    if (assigneeId !== null && !own)
      return { code: "forbidden", message: `This task is assigned to ${assigneeName}` };
    if (assigneeId === null && move !== "start")
      return { code: "forbidden", message: "This task is not assigned to you" };
  }
  if (move === "complete" && status === "open")
    return { code: "task_not_started", message: "Start this task before completing it" };
  return undefined;
}
