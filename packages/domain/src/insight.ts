import { z } from "zod";

import { idSchema, timeSchema } from "./primitives.ts";

export const insightKindSchema = z.enum([
  "demand_gap",
  "low_battery_cluster",
  "idle_too_long",
  "damage_suspected",
  "misparked",
]);
export type InsightKind = z.infer<typeof insightKindSchema>;

export const insightSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  kind: insightKindSchema,
  vehicleIds: z.array(idSchema),
  lat: z.number(),
  lng: z.number(),
  score: z.number().min(0).max(1),
  message: z.string(),
  createdAt: timeSchema,
  dismissed: z.boolean(),
});
export type Insight = z.infer<typeof insightSchema>;
