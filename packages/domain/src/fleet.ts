import { z } from "zod";

import { idSchema } from "./primitives.ts";

export const fleetSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  batteryLowPct: z.int(),
  offlineAfterMin: z.int(),
  idleAfterHours: z.int(),
});
export type Fleet = z.infer<typeof fleetSchema>;
