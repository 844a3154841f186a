import { isPlaced, metresBetween, NEAR_ME_M, type MaybePlaced, type Position } from "./geo.ts";
import { isActive } from "./task-rules.ts";
import type { TaskSearch } from "./task-search.ts";
import {
  taskPrioritySchema,
  type Task,
  type TaskPriority,
  type TaskStatus,
  type TaskType,
} from "./task.ts";

/** Stands for "unassigned" among assignees' ids. */
export const NOBODY = "none";

/** Filters combine with AND, and the values of one with OR. An empty one lets every task through. */
export interface TaskFilters {
  status: readonly TaskStatus[];
  type: readonly TaskType[];
  priority: readonly TaskPriority[];
  assigneeId: readonly string[];
  near: Position | null;
  search: TaskSearch | null;
}

function admits<Value>(chosen: readonly Value[], value: Value): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

function isFound(task: Task, { types, vehicleIds }: TaskSearch): boolean {
  return (
    types.includes(task.type) && (!vehicleIds || task.vehicleIds.some((id) => vehicleIds.has(id)))
  );
}

export function matchesTask(task: Task, filters: TaskFilters, place: MaybePlaced = task): boolean {
  const { near, search } = filters;
  return (
    admits(filters.status, task.status) &&
    admits(filters.type, task.type) &&
    admits(filters.priority, task.priority) &&
    admits(filters.assigneeId, task.assigneeId ?? NOBODY) &&
    (!search || isFound(task, search)) &&
    (!near || (isPlaced(place) && metresBetween(near, place) <= NEAR_ME_M))
  );
}

export type TaskRank = [ended: number, due: number, priority: number, age: number, id: string];

/** Active tasks by due time (so overdue first), priority and age; then ended ones, latest first. */
export function rankOfTask(task: Task): TaskRank {
  if (!isActive(task)) return [1, 0, 0, -task.version, task.id];
  const due = task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER;
  const priority = -taskPrioritySchema.options.indexOf(task.priority);
  return [0, due, priority, Date.parse(task.createdAt), task.id];
}

export function compareRanks(one: TaskRank, other: TaskRank): number {
  const place = one.findIndex((part, index) => part !== other[index]);
  if (place < 0) return 0;
  return one[place]! < other[place]! ? -1 : 1;
}

export function sortTasks(tasks: Iterable<Task>): Task[] {
  return Array.from(tasks, (task) => ({ task, rank: rankOfTask(task) }))
    .sort((one, other) => compareRanks(one.rank, other.rank))
    .map(({ task }) => task);
}
