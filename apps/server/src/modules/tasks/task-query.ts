import { latitudeSchema, longitudeSchema } from "@kerbhound/domain/geo";
import { idSchema, textSchema } from "@kerbhound/domain/primitives";
import { taskPrioritySchema, taskStatusSchema, taskTypeSchema } from "@kerbhound/domain/task";
import { NOBODY } from "@kerbhound/domain/task-filters";
import { z } from "zod";

import { afterSchema } from "../../common/paging.ts";

const commaSeparated = z.string().transform((text) => text.split(",").filter(Boolean));

function anyOf<Value>(value: z.ZodType<Value, string>): z.ZodType<Value[]> {
  return commaSeparated.pipe(z.array(value)).default([]);
}

export const taskQuerySchema = z.object({
  q: textSchema(0, 4000).optional(),
  status: anyOf(taskStatusSchema),
  type: anyOf(taskTypeSchema),
  priority: anyOf(taskPrioritySchema),
  assigneeId: anyOf(idSchema.or(z.literal(NOBODY))),
  near: commaSeparated
    // Finer than GPS, and too coarse to underflow in PostgreSQL's arithmetic.
    .transform((parts) => parts.map((part) => Number(Number(part).toFixed(8))))
    .pipe(z.tuple([latitudeSchema, longitudeSchema], "Must be a latitude and a longitude"))
    .transform(([lat, lng]) => ({ lat, lng }))
    .optional(),
  after: afterSchema(z.tuple([z.int(), z.int(), z.int(), z.int(), idSchema])),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;
