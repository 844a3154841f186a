import { z } from "zod";

import { sortTasks } from "./task-filters.ts";
import { isActive } from "./task-rules.ts";
import { taskSchema, type Task } from "./task.ts";

export const ENDED_TASKS_HELD = 50;

/** What a phone holds of its fleet's tasks: every active one and the last to end, in list order. */
export const heldTasksSchema = z.object({ cursor: z.string(), items: z.array(taskSchema) });
export type HeldTasks = z.infer<typeof heldTasksSchema>;

/** Unless it is `whole`, its items are only those that changed since the cursor that was sent. */
export const taskFeedSchema = heldTasksSchema.extend({ whole: z.boolean() });
export type TaskFeed = z.infer<typeof taskFeedSchema>;

/** Each task once, in list order. Replies cross on a poor network, so the higher version wins. */
export function latestTasks(tasks: readonly Task[]): Task[] {
  const byId = new Map<string, Task>();
  for (const task of tasks) {
    if (task.version > (byId.get(task.id)?.version ?? 0)) byId.set(task.id, task);
  }
  return sortTasks(byId.values());
}

export function withTasks(held: HeldTasks, changed: readonly Task[]): HeldTasks {
  const items = latestTasks([...held.items, ...changed]);
  return { ...held, items: items.slice(0, items.filter(isActive).length + ENDED_TASKS_HELD) };
}

/** A reply that changes nothing gives back the same object. */
export function applyTaskFeed(held: HeldTasks | undefined, feed: TaskFeed): HeldTasks {
  const { cursor, whole, items } = feed;
  if (!held || whole) return withTasks({ cursor, items: [] }, items);
  return cursor === held.cursor && items.length === 0
    ? held
    : withTasks({ ...held, cursor }, items);
}
