import { z } from "zod";

import { hardwareActionSchema, jobResultSchema } from "./bulk-job.ts";
import { insightSchema } from "./insight.ts";
import { idSchema, textSchema, timeSchema } from "./primitives.ts";
import { cancelReasonSchema, reservationSchema } from "./reservation.ts";
import { taskSchema } from "./task.ts";
import { vehicleModeSchema, vehicleSchema } from "./vehicle.ts";

/** A field is null until the hardware first reports it. */
const hardwareStateSchema = z.object({
  vehicleId: idSchema,
  locked: z.boolean().nullable(),
  iotOnline: z.boolean(),
  signalDbm: z.int().nullable(),
  alarmOn: z.boolean().nullable(),
  headlightOn: z.boolean().nullable(),
  tippedOver: z.boolean().nullable(),
  firmware: z.string().nullable(),
  updatedAt: timeSchema.nullable(),
});
export type HardwareState = z.infer<typeof hardwareStateSchema>;

const tripSchema = z.object({
  id: z.string(),
  vehicleId: idSchema,
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  distanceKm: z.number().nullable(),
  endLat: z.number().nullable(),
  endLng: z.number().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

/** What was done to a vehicle, with the value before and after. */
const vehicleChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("command"), before: z.null(), after: hardwareActionSchema }),
  z.object({ kind: z.literal("mode"), before: vehicleModeSchema, after: vehicleModeSchema }),
  z.object({ kind: z.literal("tags"), before: z.array(z.string()), after: z.array(z.string()) }),
  z.object({ kind: z.literal("device"), before: z.string(), after: z.string() }),
  /** `before` is the trip's id. */
  z.object({ kind: z.literal("trip_closed"), before: z.string(), after: z.null() }),
  /** `after` is the spot's name. */
  z.object({ kind: z.enum(["reserved", "released"]), before: z.null(), after: z.string() }),
  /** `before` is the spot's name. */
  z.object({ kind: z.literal("hold_cancelled"), before: z.string(), after: cancelReasonSchema }),
]);
export type VehicleChange = z.infer<typeof vehicleChangeSchema>;

const activitySchema = z
  .object({
    id: z.string(),
    at: timeSchema,
    /** Null for what the system or an admin command did. */
    operatorName: z.string().nullable(),
    jobId: idSchema.nullable(),
    outcome: jobResultSchema,
    reason: z.string().nullable(),
    /** When the outcome became known. */
    settledAt: timeSchema.nullable(),
  })
  .and(vehicleChangeSchema);
export type VehicleActivity = z.infer<typeof activitySchema>;

export const vehicleDetailSchema = vehicleSchema.extend({
  inTrip: z.boolean(),
  hold: reservationSchema.nullable(),
  hardware: hardwareStateSchema,
  /** The last ten, newest first. */
  trips: z.array(tripSchema),
  tasks: z.array(taskSchema),
  insights: z.array(insightSchema),
  /** The latest entries, newest first. */
  activity: z.array(activitySchema),
  lastCommand: activitySchema.nullable(),
});
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>;

/** Names the trip, so that a late request cannot close the next rider's. */
export const tripClosureSchema = z.strictObject({ tripId: textSchema(1, 200) });
export type TripClosure = z.infer<typeof tripClosureSchema>;
