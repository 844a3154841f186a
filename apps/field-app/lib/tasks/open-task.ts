import { idSchema } from "@kerbhound/domain/primitives";
import {
  taskPrioritySchema,
  taskTypeSchema,
  type TaskPriority,
  type TaskType,
} from "@kerbhound/domain/task";
import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { goToTab } from "../navigation/go-back";

/** What a new task's form starts with. */
export interface TaskDraft {
  type?: TaskType | undefined;
  vehicleIds?: readonly string[] | undefined;
  priority?: TaskPriority | undefined;
  notes?: string | undefined;
  insightId?: string | undefined;
  /** Its vehicles are the selection, which is cleared once the task is made. */
  from?: "selection" | undefined;
}

/** A link does not escape it, so that 200 ids still fit. */
const ID_SEPARATOR = "_";

const linkedDraftSchema = z
  .object({
    type: taskTypeSchema,
    vehicleIds: z
      .string()
      .transform((ids) => ids.split(ID_SEPARATOR).filter(Boolean))
      .pipe(z.array(idSchema)),
    priority: taskPrioritySchema,
    notes: z.string(),
    insightId: idSchema,
    from: z.literal("selection"),
  })
  .partial()
  .catch({});

export function openTask({ id }: { id: string }): void {
  router.navigate(`/tasks/${id}`);
}

export function openTaskForm({ id }: { id: string }, form: "edit" | "complete"): void {
  router.navigate(`/tasks/${id}/${form}`);
}

export function goToTasks(): void {
  goToTab("/tasks");
}

/** The draft travels in the link, so a reload keeps it. */
export function openTaskEditor({ vehicleIds, ...draft }: TaskDraft = {}): void {
  const params = { ...draft, vehicleIds: vehicleIds?.join(ID_SEPARATOR) };
  router.navigate({ pathname: "/tasks/new", params });
}

export function useLinkedDraft(): TaskDraft {
  return linkedDraftSchema.parse(useLocalSearchParams());
}
