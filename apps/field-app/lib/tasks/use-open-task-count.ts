import type { Task } from "@kerbhound/domain/task";

import { useMe } from "../session/use-me";
import { useActiveTasks } from "./use-held-tasks";

export function useMyActiveTasks(): Task[] {
  const myId = useMe().operator.id;
  return useActiveTasks().filter((task) => task.assigneeId === myId);
}

export function useOpenTaskCount(): number {
  return useMyActiveTasks().length;
}
