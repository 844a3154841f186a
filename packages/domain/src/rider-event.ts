import { z } from "zod";

import type { ItemRules } from "./gateway-batch.ts";
import { deviceIdSchema, pastTimeSchema, wholePosition } from "./gateway.ts";
import { latitudeSchema, longitudeSchema } from "./geo.ts";
import { textSchema } from "./primitives.ts";

const KINDS = ["search", "unlock_failed", "damage_report", "parking_report"] as const;

const riderEventSchema = z
  .object(
    {
      id: textSchema(1, 200),
      at: pastTimeSchema,
      kind: z.enum(KINDS, `Must be one of ${KINDS.join(", ")}`),
      deviceId: deviceIdSchema.nullish(),
      lat: latitudeSchema.nullish(),
      lng: longitudeSchema.nullish(),
    },
    "Must be an object",
  )
  .check(wholePosition("lat", "lng"));
export type RiderEvent = z.infer<typeof riderEventSchema>;
export const RIDER_EVENT_RULES: ItemRules<RiderEvent> = {
  schema: riderEventSchema,
  droppable: [["lat", "lng"]],
};
