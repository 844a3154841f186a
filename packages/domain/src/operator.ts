import { z } from "zod";

import { idSchema, timeSchema } from "./primitives.ts";

export const roleSchema = z.enum(["operator", "supervisor"]);
export type Role = z.infer<typeof roleSchema>;

/** What every member of a fleet may know of a colleague. */
export const colleagueSchema = z.object({
  id: idSchema,
  role: roleSchema,
  displayName: z.string(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

export const operatorSchema = colleagueSchema.extend({
  authId: idSchema,
  fleetId: idSchema,
  email: z.string(),
  createdAt: timeSchema,
});
export type Operator = z.infer<typeof operatorSchema>;
