import { z } from "zod";

import { idSchema, timeSchema } from "./primitives.ts";
import { tagChangeSchema } from "./tags.ts";
import { vehicleModeSchema } from "./vehicle.ts";

export const MAX_JOB_VEHICLES = 200;
export const COMMAND_TIMEOUT_S = 30;

export const bulkActionSchema = z.enum([
  "lock",
  "unlock",
  "ring",
  "headlight_on",
  "headlight_off",
  "reboot",
]);
export type BulkAction = z.infer<typeof bulkActionSchema>;

export const hardwareActionSchema = z.enum([...bulkActionSchema.options, "open_battery"]);
export type HardwareAction = z.infer<typeof hardwareActionSchema>;

export const commandOrderSchema = z.strictObject({ action: hardwareActionSchema });
export type CommandOrder = z.infer<typeof commandOrderSchema>;

const tagsWork = z.object({ kind: z.literal("tags"), payload: tagChangeSchema });
const modeWork = z.object({
  kind: z.literal("mode"),
  payload: z.strictObject({ mode: vehicleModeSchema }),
});
const hardwareWork = z.object({ kind: z.literal("hardware"), payload: commandOrderSchema });

/** What a job does to each of its vehicles. */
export type JobWork = z.infer<typeof tagsWork | typeof modeWork | typeof hardwareWork>;

/** One to 200 vehicles; repeated ids collapse. */
export const vehicleIdsSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)])
  .min(1, "Pick at least one vehicle")
  .max(MAX_JOB_VEHICLES, `Pick at most ${MAX_JOB_VEHICLES} vehicles`);

const picked = { vehicleIds: vehicleIdsSchema };
export const jobOrderSchema = z.discriminatedUnion("kind", [
  hardwareWork.extend({ ...picked, payload: z.strictObject({ action: bulkActionSchema }) }),
  tagsWork.extend(picked),
  modeWork.extend(picked),
]);
export type JobOrder = z.infer<typeof jobOrderSchema>;

export const jobResultSchema = z.enum(["pending", "ok", "failed"]);
export type JobResult = z.infer<typeof jobResultSchema>;

const jobFields = {
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  vehicleIds: z.array(idSchema),
  results: z.record(z.string(), jobResultSchema),
  reasons: z.record(z.string(), z.string()),
  /** Set on an undo, which carries the kind and payload of the job that it reverses. */
  undoOf: idSchema.nullable(),
  undoneBy: idSchema.nullable(),
  /** How many vehicles a tags or mode job really changed, and so how many an undo would. */
  changedCount: z.int(),
  createdAt: timeSchema,
  /** Null while a vehicle is pending. */
  finishedAt: timeSchema.nullable(),
};
export const bulkJobSchema = z.discriminatedUnion("kind", [
  hardwareWork.extend(jobFields),
  tagsWork.extend(jobFields),
  modeWork.extend(jobFields),
]);
export type BulkJob = z.infer<typeof bulkJobSchema>;
