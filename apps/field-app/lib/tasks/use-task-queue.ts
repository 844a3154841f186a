import { useMutation, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { isCutOff, useConnectionStore } from "../backend/connection-store";
import type { Write } from "../backend/use-write";
import { useStoreInView } from "../navigation/use-store-in-view";
import { buzzOutcome } from "../receipts/haptics";
import { showReceipt } from "../receipts/receipt-store";
import { useServices } from "../services/services";
import { useMe } from "../session/use-me";
import { QueueStorage } from "./queue-storage";
import { TaskQueue, type QueuedWork, type QueueState } from "./task-queue";

/** Each session has a query client of its own, and so a queue of its own. */
const queues = new WeakMap<QueryClient, TaskQueue>();

export function useTaskQueue(): TaskQueue {
  const client = useQueryClient();
  const { storage } = useServices();
  const operatorId = useMe().operator.id;
  if (!queues.has(client))
    queues.set(client, new TaskQueue(new QueueStorage(storage, operatorId), randomUUID));
  return queues.get(client)!;
}

export function useQueueState<Value>(select: (state: QueueState) => Value): Value {
  return useStoreInView(useTaskQueue().store, select);
}

/** Work is stored before it is sent even when online, since the network may fail at any moment. */
export function useQueueWork(): Write<QueuedWork, void> {
  const queue = useTaskQueue();
  return useMutation({
    mutationFn: (work: QueuedWork) =>
      queue.add(work).catch(() => {
        throw new Error("This phone could not save it. Free some space and try again.");
      }),
    onSuccess: () => {
      buzzOutcome(true);
      if (isCutOff(useConnectionStore.getState())) showReceipt({ message: "Saved on this phone" });
    },
  });
}

export function useDiscard(): (ids: readonly string[]) => void {
  const queue = useTaskQueue();
  const failure = { message: "This phone could not remove it", failed: true };
  return (ids) => void queue.discard(ids).catch(() => showReceipt(failure));
}
