import { z } from "zod";

import { idSchema, pagedSchema, timeSchema } from "./primitives.ts";

export const insightKindSchema = z.enum([
  "demand_gap",
  "low_battery_cluster",
  "idle_too_long",
  "damage_suspected",
  "misparked",
]);
export type InsightKind = z.infer<typeof insightKindSchema>;

/** A demand gap's vehicles are only suggested for moving, so it flags none. */
export const FLAGGING_KINDS = insightKindSchema.exclude(["demand_gap"]).options;

const demandGapSchema = z.object({
  vehiclesNeeded: z.int(),
  /** Rides expected in the hour from `at`, for 12 hours; `inWindow` marks the 3 that fall short. */
  hours: z.array(z.object({ at: timeSchema, rides: z.number(), inWindow: z.boolean() })),
  /** The nearest spot with room. */
  spot: z.object({ id: idSchema, name: z.string() }).nullable(),
});
export type DemandGap = z.infer<typeof demandGapSchema>;

export const insightSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  kind: insightKindSchema,
  /** At most 200. Those of a demand gap are the idle ones best moved there, and may be none. */
  vehicleIds: z.array(idSchema),
  lat: z.number(),
  lng: z.number(),
  /** Severity. */
  score: z.number().min(0).max(1),
  title: z.string(),
  /** The evidence, with times in the fleet's zone. */
  message: z.string(),
  /** Null unless it is a demand gap. */
  demand: demandGapSchema.nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  /** When it stopped being true or was dismissed; null while open. */
  closedAt: timeSchema.nullable(),
  dismissed: z.boolean(),
});
export type Insight = z.infer<typeof insightSchema>;

export const insightPageSchema = pagedSchema(insightSchema).and(
  z.object({
    /** Of all open findings, whichever kind or page was asked for. */
    counts: z.record(insightKindSchema, z.int()),
    analysedAt: timeSchema.nullable(),
  }),
);
export type InsightPage = z.infer<typeof insightPageSchema>;

export const insightCountSchema = z.object({ count: z.int() });
export type InsightCount = z.infer<typeof insightCountSchema>;
