import { SECOND_MS } from "@kerbhound/domain/durations";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useBackend } from "../backend/backend";
import { useOffline } from "../backend/connection-store";
import { showReceipt } from "../receipts/receipt-store";
import { useSessionStore } from "../session/session-store";
import { useMe } from "../session/use-me";
import { openTask } from "./open-task";
import { holdTask, refreshTasks, useHeldTasksQuery, useSavedTasks } from "./use-held-tasks";
import { useQueueState, useTaskQueue } from "./use-task-queue";

const TASK_POLL_MS = 5 * SECOND_MS;

export function useSendQueue(): () => void {
  const queue = useTaskQueue();
  const backend = useBackend();
  const client = useQueryClient();
  const operatorId = useMe().operator.id;
  return useCallback(
    () =>
      void queue.sendAll({
        async send(call) {
          if (useSessionStore.getState().session?.me.operator.id !== operatorId)
            throw new Error("Its operator has signed out");
          return backend(call);
        },
        onDelivered(task) {
          holdTask(client, task);
          showReceipt({
            message: `${task.status === "done" ? "Completed" : "Started"}: ${task.title}`,
          });
        },
        onRefused({ taskId, title, refusal }) {
          void refreshTasks(client);
          const action = { label: "View", onPress: () => openTask({ id: taskId }) };
          showReceipt({ message: `${title}: ${refusal}`, failed: true, action });
        },
      }),
    [queue, backend, client, operatorId],
  );
}

/** Keeps the phone's tasks current and saved, and tries its queue at every poll. */
export function useTaskSync(): void {
  const { data, dataUpdatedAt, errorUpdatedAt } = useHeldTasksQuery({
    enabled: true,
    refetchInterval: TASK_POLL_MS,
  });
  const copy = useSavedTasks();
  useEffect(() => {
    if (data) copy.keep(data);
  }, [copy, data]);

  const queue = useTaskQueue();
  const sendQueue = useSendQueue();
  const offline = useOffline();
  const newestId = useQueueState(({ entries }) => entries.at(-1)?.id);
  useEffect(() => {
    if (offline) queue.load().catch(() => {});
    else sendQueue();
  }, [queue, sendQueue, offline, newestId, dataUpdatedAt, errorUpdatedAt]);
}
