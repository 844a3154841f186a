import { z } from "zod";

import { vehicleIdsSchema } from "./bulk-job.ts";
import { idSchema, textSchema, timeSchema } from "./primitives.ts";
import { nullAsAbsent, orWholeRecord, sentTimeSchema } from "./request-forms.ts";

/** A photo is kept no wider or taller than this many pixels. */
export const PHOTO_EDGE = 1600;

export const taskTypeSchema = z.enum(
  ["collect", "charge", "swap_battery", "repair", "rebalance", "inspect"],
  { error: ({ input }) => (input === undefined ? "Choose a type" : undefined) },
);
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskPrioritySchema = z.enum(["low", "normal", "high"]);
export type TaskPriority = z.infer<typeof taskPrioritySchema>;

export const taskStatusSchema = z.enum(["open", "in_progress", "done", "cancelled"]);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  title: z.string(),
  type: taskTypeSchema,
  vehicleIds: z.array(idSchema),
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  priority: taskPrioritySchema,
  status: taskStatusSchema,
  dueAt: timeSchema.nullable(),
  /** The insight's place, else the first vehicle's, which is followed until the task ends. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  insightId: idSchema.nullable(),
  notes: z.string(),
  createdBy: idSchema,
  createdByName: z.string(),
  createdAt: timeSchema,
  startedAt: timeSchema.nullable(),
  /** When it was completed or cancelled, and by whom. */
  endedAt: timeSchema.nullable(),
  endedByName: z.string().nullable(),
  completedAt: timeSchema.nullable(),
  completedBy: idSchema.nullable(),
  completionNotes: z.string().nullable(),
  /** A path on the server, which needs the bearer token. */
  photoUrl: z.string().nullable(),
  /** Rises with every change. A fleet's tasks share one count, so it also orders their changes. */
  version: z.int(),
});
export type Task = z.infer<typeof taskSchema>;

const notesSchema = textSchema(0, 2000);

const fields = {
  type: taskTypeSchema,
  vehicleIds: vehicleIdsSchema,
  assigneeId: idSchema.nullable(),
  priority: taskPrioritySchema,
  dueAt: sentTimeSchema
    .pipe(z.string().startsWith("20", "Must be in the years 2000 to 2099"))
    .nullable(),
  notes: notesSchema,
};

/** What the editor sets. */
export const taskFieldsSchema = z.strictObject(fields);
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const newTaskSchema = nullAsAbsent(
  taskFieldsSchema.extend({
    assigneeId: fields.assigneeId.default(null),
    priority: fields.priority.default("normal"),
    dueAt: fields.dueAt.default(null),
    notes: fields.notes.default(""),
    insightId: idSchema.nullable().default(null),
  }),
);
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskEditSchema = orWholeRecord(
  taskFieldsSchema
    .extend({ version: z.int(), notes: notesSchema.nullable().transform((notes) => notes ?? "") })
    .partial(),
  taskSchema,
);
export type TaskEdit = z.infer<typeof taskEditSchema>;

export const taskCompletionSchema = z.strictObject({
  notes: notesSchema.default(""),
  photo: z.string("Must be an image in base64").nullable().default(null),
  /** The vehicles that the work covered. It is refused if the task has others by now. */
  vehicleIds: vehicleIdsSchema.optional(),
});
export type TaskCompletion = z.infer<typeof taskCompletionSchema>;
