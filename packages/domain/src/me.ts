import { z } from "zod";

import { fleetSchema } from "./fleet.ts";
import { insightKindSchema } from "./insight.ts";
import { operatorSchema } from "./operator.ts";
import { textSchema } from "./primitives.ts";

export const meSchema = z.object({
  operator: operatorSchema,
  fleet: fleetSchema,
  pushToken: z.string().nullable(),
  notifications: z.record(insightKindSchema, z.boolean()),
});
export type Me = z.infer<typeof meSchema>;

export const meEditSchema = z.strictObject({
  pushToken: textSchema(1, 1024).nullable().optional(),
  notifications: z.partialRecord(insightKindSchema, z.boolean()).optional(),
});
export type MeEdit = z.infer<typeof meEditSchema>;
