import { z } from "zod";

import { hardwareActionSchema } from "./bulk-job.ts";
import { DAY_MS, MINUTE_MS } from "./durations.ts";
import type { ItemRules } from "./gateway-batch.ts";
import { latitudeSchema, longitudeSchema } from "./geo.ts";
import { idSchema, textSchema, timeSchema } from "./primitives.ts";
import { nullAsAbsent, sentTimeSchema } from "./request-forms.ts";

const MOST_MINUTES_AHEAD = 2;
const OLDEST_REPORT_DAYS = 30;
const LONGEST_WAIT_S = 25;

export const DEVICE_FAULTS = {
  unknown: "No vehicle has this device",
  beforeFitting: "Is from before this device was fitted to its vehicle",
} as const;

export const deviceIdSchema = textSchema(1, 200);
export const vehicleCodeSchema = textSchema(1, 64);

/** ISO text, read as epoch milliseconds. */
export const pastTimeSchema = sentTimeSchema.transform(Date.parse).pipe(
  z
    .number()
    .min(0, "Is before 1970")
    .refine(
      (timeMs) => timeMs <= Date.now() + MOST_MINUTES_AHEAD * MINUTE_MS,
      `Is more than ${MOST_MINUTES_AHEAD} minutes ahead`,
    ),
);

const kilometresSchema = z.number("Must be kilometres, from 0 to 1000").min(0).max(1000);
const switchSchema = z.boolean("Must be true or false");

/** For `.check()` on an object whose two named fields are one optional position. */
export function wholePosition<Field extends string>(
  latField: Field,
  lngField: Field,
): z.core.CheckFn<{ [Name in Field]?: number | null | undefined }> {
  return ({ value, issues }) => {
    const lat = value[latField];
    const lng = value[lngField];
    if ((lat == null) !== (lng == null)) {
      const [given, missing] = lat == null ? [lngField, latField] : [latField, lngField];
      issues.push({ code: "custom", input: value, path: [given], message: `Needs ${missing} too` });
    } else if (lat === 0 && lng === 0) {
      issues.push({ code: "custom", input: value, path: [latField], message: "0,0 is not a fix" });
    }
  };
}

const registrationSchema = z.object(
  { deviceId: deviceIdSchema, code: vehicleCodeSchema, model: textSchema(1, 100) },
  "Must be an object",
);
export type Registration = z.infer<typeof registrationSchema>;
export const REGISTRATION_RULES: ItemRules<Registration> = {
  schema: registrationSchema,
  droppable: [],
};

const readings = {
  batteryPct: z.int("Must be a whole percentage, from 0 to 100").min(0).max(100).nullish(),
  rangeKm: kilometresSchema.nullish(),
  locked: switchSchema.nullish(),
  alarmOn: switchSchema.nullish(),
  headlightOn: switchSchema.nullish(),
  tippedOver: switchSchema.nullish(),
  signalDbm: z.int("Must be whole dBm, from -150 to 0").min(-150).max(0).nullish(),
  firmware: textSchema(1, 100).nullish(),
};
const reportSchema = z
  .object(
    {
      deviceId: deviceIdSchema,
      at: pastTimeSchema
        .refine(
          (timeMs) => timeMs >= Date.now() - OLDEST_REPORT_DAYS * DAY_MS,
          `Is more than ${OLDEST_REPORT_DAYS} days old`,
        )
        .nullish(),
      lat: latitudeSchema.nullish(),
      lng: longitudeSchema.nullish(),
      ...readings,
    },
    "Must be an object",
  )
  .check(wholePosition("lat", "lng"));
export type DeviceReport = z.infer<typeof reportSchema>;
export const REPORT_RULES: ItemRules<DeviceReport> = {
  schema: z.compile(reportSchema),
  droppable: [["lat", "lng"], ...Object.keys(readings).map((field) => [field])],
};

const tripNoticeSchema = z
  .object(
    {
      id: textSchema(1, 200),
      deviceId: deviceIdSchema,
      startedAt: pastTimeSchema,
      startLat: latitudeSchema.nullish(),
      startLng: longitudeSchema.nullish(),
      endedAt: pastTimeSchema.nullish(),
      endLat: latitudeSchema.nullish(),
      endLng: longitudeSchema.nullish(),
      distanceKm: kilometresSchema.nullish(),
    },
    "Must be an object",
  )
  .check(wholePosition("startLat", "startLng"), wholePosition("endLat", "endLng"))
  .refine(({ startedAt, endedAt }) => endedAt == null || endedAt >= startedAt, {
    path: ["endedAt"],
    error: "Is before startedAt",
  });
export type TripNotice = z.infer<typeof tripNoticeSchema>;
export const TRIP_RULES: ItemRules<TripNotice> = {
  schema: z.compile(tripNoticeSchema),
  // Not endedAt: without it, a finished trip would read as one under way.
  droppable: [["startLat", "startLng"], ["endLat", "endLng"], ["distanceKm"]],
};

const commandAnswerSchema = z.object(
  { id: idSchema, ok: switchSchema, reason: textSchema(0, 200).nullish() },
  "Must be an object",
);
export type CommandAnswer = z.infer<typeof commandAnswerSchema>;
export const ANSWER_RULES: ItemRules<CommandAnswer> = {
  schema: commandAnswerSchema,
  droppable: [["reason"]],
};

export const commandClaimSchema = nullAsAbsent(
  z.object({
    waitSeconds: z
      .number(`Must be a number from 0 to ${LONGEST_WAIT_S}`)
      .min(0)
      .max(LONGEST_WAIT_S)
      .default(0),
  }),
).prefault({});
export type CommandClaim = z.infer<typeof commandClaimSchema>;

export const claimedCommandSchema = z.object({
  id: idSchema,
  deviceId: z.string(),
  action: hardwareActionSchema,
  expiresAt: timeSchema,
});
export type ClaimedCommand = z.infer<typeof claimedCommandSchema>;
