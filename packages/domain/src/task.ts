import { z } from "zod";

import { idSchema, timeSchema } from "./primitives.ts";

export const taskTypeSchema = z.enum([
  "collect",
  "charge",
  "swap_battery",
  "repair",
  "rebalance",
  "inspect",
]);
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  type: taskTypeSchema,
  vehicleIds: z.array(idSchema),
  createdAt: timeSchema,
});
export type Task = z.infer<typeof taskSchema>;

export const taskPrioritySchema = z.enum(["low", "normal", "high"]);
export type TaskPriority = z.infer<typeof taskPrioritySchema>;
