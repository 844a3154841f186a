import { z } from "zod";

import { fleetSchema } from "./fleet.ts";
import { insightKindSchema } from "./insight.ts";
import { operatorSchema } from "./operator.ts";
import { textSchema } from "./primitives.ts";
import { orWholeRecord } from "./request-forms.ts";

export const meSchema = z.object({
  operator: operatorSchema,
  fleet: fleetSchema,
  pushToken: z.string().nullable(),
  notifications: z.record(insightKindSchema, z.boolean()),
});
export type Me = z.infer<typeof meSchema>;

export const meEditSchema = orWholeRecord(
  z.strictObject({
    pushToken: textSchema(1, 1024).nullable().optional(),
    notifications: z.partialRecord(insightKindSchema, z.boolean()).optional(),
  }),
  meSchema,
  "operator",
);
export type MeEdit = z.infer<typeof meEditSchema>;
