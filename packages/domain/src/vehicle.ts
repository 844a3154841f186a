import { z } from "zod";

import { idSchema, timeSchema } from "./primitives.ts";
import { tagListSchema } from "./tags.ts";

export const vehicleModeSchema = z.enum(["live", "maintenance", "collect", "storage", "retired"]);
export type VehicleMode = z.infer<typeof vehicleModeSchema>;

export const vehicleStateSchema = z.enum(["available", "in_trip", "reserved", "alarm", "offline"]);
export type VehicleState = z.infer<typeof vehicleStateSchema>;

export const vehicleSchema = z.object({
  id: idSchema,
  fleetId: idSchema,
  code: z.string(),
  deviceId: z.string(),
  model: z.string(),
  mode: vehicleModeSchema,
  state: vehicleStateSchema,
  tags: z.array(z.string()),
  batteryPct: z.int().nullable(),
  rangeKm: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  fixAt: timeSchema.nullable(),
  lastSeenAt: timeSchema.nullable(),
  spotId: idSchema.nullable(),
  version: z.int(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleEditSchema = z.strictObject({
  version: z.int32().min(0),
  mode: vehicleModeSchema.optional(),
  tags: tagListSchema.optional(),
});
export type VehicleEdit = z.infer<typeof vehicleEditSchema>;
