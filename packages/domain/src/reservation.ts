import { z } from "zod";

import { vehicleIdsSchema } from "./bulk-job.ts";
import { idSchema, timeSchema } from "./primitives.ts";

export const HOLD_MINUTES = 45;

/** Setting one of these cancels a hold, or Release would put a just-reported vehicle live. */
export const holdEndingModeSchema = z.enum(["maintenance", "storage", "retired"]);

export const cancelReasonSchema = z.enum(["by_hand", "trip", ...holdEndingModeSchema.options]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

export const reservationSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  spotName: z.string(),
  vehicleId: idSchema,
  vehicleCode: z.string(),
  operatorId: idSchema,
  operatorName: z.string(),
  status: z.enum(["held", "released", "expired", "cancelled"]),
  createdAt: timeSchema,
  expiresAt: timeSchema,
  releasedAt: timeSchema.nullable(),
  cancelledAt: timeSchema.nullable(),
  cancelReason: cancelReasonSchema.nullable(),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const reserveOrderSchema = z.strictObject({ vehicleIds: vehicleIdsSchema });
export type ReserveOrder = z.infer<typeof reserveOrderSchema>;

export const reservationListSchema = z.object({ items: z.array(reservationSchema) });
export type ReservationList = z.infer<typeof reservationListSchema>;

/** Names each hold, so that one made a moment ago does not go live unseen. */
export const releaseOrderSchema = z.strictObject({ reservationIds: vehicleIdsSchema });
export type ReleaseOrder = z.infer<typeof releaseOrderSchema>;

/** Those released, and by reservation id why each other one was not. */
export const releaseOutcomeSchema = reservationListSchema.extend({
  reasons: z.record(z.string(), z.string()),
});
export type ReleaseOutcome = z.infer<typeof releaseOutcomeSchema>;

/** The details of a `not_in_spot` error. Both are null for a vehicle that never had a fix. */
export const notInSpotSchema = z.object({
  metresAway: z.int().nullable(),
  fixAt: timeSchema.nullable(),
});
export type NotInSpot = z.infer<typeof notInSpotSchema>;
