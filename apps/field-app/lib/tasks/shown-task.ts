import { isPlaced, type MaybePlaced } from "@kerbhound/domain/geo";
import type { Task } from "@kerbhound/domain/task";
import { isActive } from "@kerbhound/domain/task-rules";

import type { QueueEntry } from "./queue-storage";

/** A task with the status that it will have once the phone's queue is sent. */
export type ShownTask = Task & { waiting?: QueueEntry };

export function withQueue(tasks: readonly Task[], entries: readonly QueueEntry[]): ShownTask[] {
  const lastWaiting = new Map(
    entries.filter(({ refusal }) => refusal === null).map((entry) => [entry.taskId, entry]),
  );
  return tasks.map((task) => {
    const waiting = lastWaiting.get(task.id);
    if (!waiting || !isActive(task)) return task;
    return { ...task, waiting, status: waiting.move === "start" ? "in_progress" : "done" };
  });
}

/** A task is not sent again when its vehicle moves, so the live fleet knows its place better. */
export function placeOfTask(task: Task, firstVehicle: MaybePlaced | undefined): MaybePlaced {
  const follows = task.insightId === null && task.endedAt === null;
  return follows && firstVehicle && isPlaced(firstVehicle) ? firstVehicle : task;
}

/** A completion comes last, since it is the one with something to keep. */
export function refusedEntries(entries: readonly QueueEntry[], taskId: string): QueueEntry[] {
  const refused = entries.filter((entry) => entry.taskId === taskId && entry.refusal !== null);
  return ["start", "complete"].flatMap((move) => refused.filter((entry) => entry.move === move));
}
