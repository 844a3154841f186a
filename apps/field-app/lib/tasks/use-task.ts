import { colleagueSchema, type Colleague } from "@kerbhound/domain/operator";
import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { taskSchema, type Task } from "@kerbhound/domain/task";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { z } from "zod";

import { useBackend, type Call } from "../backend/backend";
import { isRefusal } from "../backend/call-failure";
import { pathKey, pathTo, useRead } from "../backend/use-read";
import { useWrite, type Write } from "../backend/use-write";
import { showReceipt } from "../receipts/receipt-store";
import type { ShownTask } from "./shown-task";
import { holdTask, refreshTasks, useHeldTasksQuery, useWithQueue } from "./use-held-tasks";

const colleaguesSchema = pagedSchema(colleagueSchema);

interface TaskRead {
  data: ShownTask | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Asks the server only for a task that the phone does not hold. */
export function useTask(id: string): TaskRead {
  const feed = useHeldTasksQuery();
  const held = feed.data?.items.find((task) => task.id === id);
  const read = useRead(
    { path: pathTo("tasks", id), reply: taskSchema },
    { enabled: !held && !feed.isPending },
  );
  const task = held ?? read.data;
  const { error, refetch } = held ? feed : read;
  return { data: useWithQueue(task && [task])[0], error, refetch };
}

/** A change that needs a connection. Its receipt is the verb and the task's title. */
export function useTaskWrite<Input = void>(
  verb: string,
  call: (input: Input) => Omit<Call<Task>, "reply">,
): Write<Input, Task> {
  const client = useQueryClient();
  return useWrite({
    call: (input: Input) => ({ ...call(input), reply: taskSchema }),
    onSuccess: (task) => {
      holdTask(client, task);
      showReceipt({ message: `${verb}: ${task.title}` });
    },
    onError: (error) => isRefusal(error) && refreshTasks(client),
  });
}

export function useColleagues(): UseQueryResult<Paged<Colleague>> {
  return useRead({ path: "/operators", reply: colleaguesSchema });
}

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Error("The photo could not be read."));
    reader.readAsDataURL(blob);
  });
}

/** Fetched here, since an image in a browser cannot send the bearer token. */
export function useSentPhotoUri(path: string): UseQueryResult<string> {
  const backend = useBackend();
  return useQuery({
    queryKey: pathKey(path),
    queryFn: () =>
      backend({ path, responseType: "blob", reply: z.instanceof(Blob) }).then(toDataUri),
    staleTime: Infinity,
  });
}
