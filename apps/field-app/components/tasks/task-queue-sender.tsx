import { useTaskSync } from "../../lib/tasks/use-task-sync";

/** A component of its own, so that a poll renders nothing else. */
export function TaskQueueSender(): null {
  useTaskSync();
  return null;
}
