import type { TaskCompletion } from "@kerbhound/domain/task";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import { z } from "zod";

import type { PhotoSource } from "../services/photo-picker";
import { useServices, type Services } from "../services/services";
import { cacheKey, readSaved, save } from "../storage/saved-json";
import { refusedEntries } from "./shown-task";
import type { TaskQueue } from "./task-queue";
import { useTaskQueue } from "./use-task-queue";

const INTERRUPTED_KEY = cacheKey("interrupted-completion");
const interruptedSchema = z.object({
  taskId: z.string(),
  notes: z.string(),
  photo: z.string().nullable(),
});

export function forgetInterrupted({ storage }: Services): void {
  save(storage, INTERRUPTED_KEY, null);
}

/** Android may end the app while its camera is open, so the notes wait on disk meanwhile. */
export function pickKeepingNotes(
  services: Services,
  source: PhotoSource,
  typed: { taskId: string; notes: string },
): Promise<string | null> {
  save(services.storage, INTERRUPTED_KEY, { ...typed, photo: null });
  return services.photos.pick(source).finally(() => forgetInterrupted(services));
}

async function readInterrupted(
  { storage, photos }: Services,
  taskId: string,
): Promise<TaskCompletion | undefined> {
  const saved = await readSaved(storage, INTERRUPTED_KEY, interruptedSchema);
  if (saved?.taskId !== taskId) return undefined;
  const photo = saved.photo ?? (await photos.recover().catch(() => null));
  save(storage, INTERRUPTED_KEY, { ...saved, photo });
  return { notes: saved.notes, photo };
}

async function readRefused(queue: TaskQueue, taskId: string): Promise<TaskCompletion> {
  await queue.load();
  const entry = refusedEntries(queue.store.getState().entries, taskId).at(-1);
  const photo = entry?.hasPhoto ? await queue.storage.readPhoto(entry) : null;
  return { notes: entry?.notes ?? "", photo };
}

/** Each caller reads afresh, so that no form starts from what has since been discarded. */
function useFreshRead(
  taskId: string,
  read: () => Promise<TaskCompletion>,
): UseQueryResult<TaskCompletion> {
  return useQuery({
    queryKey: ["unfinished-completion", taskId, useId()],
    queryFn: read,
    gcTime: 0,
  });
}

/** The notes and photo of a task's refused completion, or none if it has no such thing. */
export function useRefusedCompletion(taskId: string): UseQueryResult<TaskCompletion> {
  const queue = useTaskQueue();
  return useFreshRead(taskId, () => readRefused(queue, taskId));
}

/** What a task's form starts with: the notes and photo of a try that was cut short or refused. */
export function useUnfinishedCompletion(taskId: string): UseQueryResult<TaskCompletion> {
  const services = useServices();
  const queue = useTaskQueue();
  return useFreshRead(
    taskId,
    async () => (await readInterrupted(services, taskId)) ?? readRefused(queue, taskId),
  );
}
