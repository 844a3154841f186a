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

/** Names the task that the picker was last opened for, and so whose a recovered photo is. */
const PICKED_FOR_KEY = cacheKey("picked-for");
const interruptedSchema = z.object({ notes: z.string(), photo: z.string().nullable() });

function interruptedKey(taskId: string): string {
  return cacheKey(`interrupted-completion/${taskId}`);
}

export function forgetInterrupted({ storage }: Services, taskId: string): void {
  save(storage, interruptedKey(taskId), null);
}

/** Android may end the app while its camera is open, so the notes wait on disk meanwhile. */
export function pickKeepingNotes(
  services: Services,
  source: PhotoSource,
  { taskId, notes }: { taskId: string; notes: string },
): Promise<string | null> {
  save(services.storage, PICKED_FOR_KEY, taskId);
  save(services.storage, interruptedKey(taskId), { notes, photo: null });
  return services.photos.pick(source).finally(() => forgetInterrupted(services, taskId));
}

async function readInterrupted(
  { storage, photos }: Services,
  taskId: string,
): Promise<TaskCompletion | undefined> {
  const saved = await readSaved(storage, interruptedKey(taskId), interruptedSchema);
  if (!saved || saved.photo) return saved;
  if ((await readSaved(storage, PICKED_FOR_KEY, z.string())) !== taskId) return saved;
  const recovered = { ...saved, photo: await photos.recover().catch(() => null) };
  save(storage, interruptedKey(taskId), recovered);
  return recovered;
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
