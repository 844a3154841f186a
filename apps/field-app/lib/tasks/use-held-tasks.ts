import type { Task } from "@kerbhound/domain/task";
import {
  applyTaskFeed,
  heldTasksSchema,
  taskFeedSchema,
  withTasks,
  type HeldTasks,
} from "@kerbhound/domain/task-feed";
import { isActive } from "@kerbhound/domain/task-rules";
import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { useBackend } from "../backend/backend";
import { useInView } from "../navigation/in-view";
import { useSavedCopy, type SavedCopy } from "../storage/use-saved-copy";
import { withQueue, type ShownTask } from "./shown-task";
import { useQueueState } from "./use-task-queue";

const HELD_TASKS_KEY = ["held-tasks"];

export function useSavedTasks(): SavedCopy<HeldTasks> {
  return useSavedCopy("tasks", heldTasksSchema);
}

/** Only watches, unless the options say otherwise: `useTaskSync` does the fetching for all. */
export function useHeldTasksQuery(
  options: Omit<UseQueryOptions<HeldTasks>, "queryKey"> = {},
): UseQueryResult<HeldTasks> {
  const backend = useBackend();
  const copy = useSavedTasks();
  return useQuery({
    queryKey: HELD_TASKS_KEY,
    queryFn: async ({ client, queryKey }) => {
      const held = (): HeldTasks | undefined => client.getQueryData(HELD_TASKS_KEY);
      await copy.show({ client, queryKey });
      const params = { since: held()?.cursor };
      const feed = await backend({ path: "/tasks/feed", params, reply: taskFeedSchema });
      return applyTaskFeed(held(), feed);
    },
    structuralSharing: false,
    enabled: false,
    retry: false,
    subscribed: useInView(),
    ...options,
  });
}

export function useWithQueue(tasks: readonly Task[] | undefined): ShownTask[] {
  const entries = useQueueState((state) => state.entries);
  return useMemo(() => withQueue(tasks ?? [], entries), [tasks, entries]);
}

/** Every task of the fleet that is open or in progress, with or without a network. */
export function useActiveTasks(): ShownTask[] {
  return useWithQueue(useHeldTasksQuery().data?.items).filter(isActive);
}

/** Shows the reply to a write without waiting for the next poll. */
export function holdTask(client: QueryClient, task: Task): void {
  client.setQueryData<HeldTasks>(HELD_TASKS_KEY, (held) => held && withTasks(held, [task]));
}

export function refreshTasks(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: HELD_TASKS_KEY });
}
