import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "./geo.ts";
import { idSchema, textSchema } from "./primitives.ts";
import { nullAsAbsent, orWholeRecord } from "./request-forms.ts";
import { reservationSchema } from "./reservation.ts";

export const SPOT_RADIUS_M = { min: 10, max: 200 };
export const SPOT_CAPACITY = { min: 1, max: 100 };

function wholeNumberIn({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int(`Must be a whole number from ${min} to ${max}`).min(min).max(max);
}

export const spotFieldsSchema = z.strictObject({
  name: textSchema(1, 80),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: wholeNumberIn(SPOT_RADIUS_M),
  capacity: wholeNumberIn(SPOT_CAPACITY),
  active: z.boolean("Must be true or false"),
});
export type SpotFields = z.infer<typeof spotFieldsSchema>;

export const newSpotSchema = nullAsAbsent(
  spotFieldsSchema.extend({
    active: spotFieldsSchema.shape.active.default(true),
  }),
);

export const spotSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  capacity: z.int(),
  active: z.boolean(),
  /** Vehicles held for it. */
  reservedCount: z.int(),
  /** Vehicles released into it whose last fix is inside the radius. */
  presentCount: z.int(),
  /** Both together, each vehicle once. It can be over the capacity. */
  inUseCount: z.int(),
});
export type Spot = z.infer<typeof spotSchema>;

export const spotListSchema = z.object({ items: z.array(spotSchema) });
export type SpotList = z.infer<typeof spotListSchema>;

export const spotDetailSchema = spotSchema.extend({
  /** Every hold, then the reservations that ended last. */
  reservations: z.array(reservationSchema),
  presentIds: z.array(idSchema),
});
export type SpotDetail = z.infer<typeof spotDetailSchema>;

/** What is left out stays as it is. */
export const spotEditSchema = orWholeRecord(spotFieldsSchema.partial(), spotDetailSchema);
export type SpotEdit = z.infer<typeof spotEditSchema>;
