import { readFile } from "node:fs/promises";

import { SECOND_MS } from "@kerbhound/domain/durations";
import { latitudeSchema, longitudeSchema } from "@kerbhound/domain/geo";
import { timeSchema } from "@kerbhound/domain/primitives";
import { z } from "zod";

import { codeOfSerial, type FleetVehicle } from "./fleet-vehicle.ts";

/** Seconds since 1970 up to GBFS 2, and text from GBFS 3. */
const momentSchema = z.union(
  [
    z
      .number()
      .max(1e10, "Must be seconds since 1970, not milliseconds")
      .transform((seconds) => seconds * SECOND_MS),
    timeSchema.transform(Date.parse),
  ],
  "Must be seconds since 1970, or an ISO 8601 time with an offset",
);

// Early feeds write ids as numbers and coordinates as text.
const labelSchema = z.union([z.string().trim(), z.int().transform(String)], "Must be text");
const unquote = (value: unknown): unknown =>
  typeof value === "string" && value.trim() ? Number(value) : value;

const listSchema = z.array(
  z.object({
    bike_id: labelSchema.nullish(),
    vehicle_id: labelSchema.nullish(),
    vehicle_type: labelSchema.nullish(),
    vehicle_type_id: labelSchema.nullish(),
    lat: z.preprocess(unquote, latitudeSchema).nullish(),
    lon: z.preprocess(unquote, longitudeSchema).nullish(),
    current_fuel_percent: z.number("Must be a number from 0 to 1").min(0).max(1).nullish(),
    current_range_meters: z.number("Must be a number of metres").min(0).nullish(),
    last_reported: momentSchema.nullish(),
  }),
);

const NO_LIST = "Must list bikes or vehicles, as free_bike_status.json and vehicle_status.json do";
const snapshotSchema = z.object(
  {
    data: z
      .object({ bikes: listSchema.default([]), vehicles: listSchema.default([]) }, NO_LIST)
      .transform(({ bikes, vehicles }) => [...bikes, ...vehicles])
      .refine((list) => list.length > 0, NO_LIST),
    last_updated: momentSchema,
  },
  NO_LIST,
);

function vehiclesOf(json: unknown, nowMs: number): FleetVehicle[] {
  const snapshot = snapshotSchema.safeParse(json);
  if (!snapshot.success) {
    const [{ path, message }] = snapshot.error.issues as [z.core.$ZodIssue];
    throw new Error(path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message);
  }
  const { data: entries, last_updated: takenMs } = snapshot.data;
  const ids = new Set<string>();
  return entries.map((entry, index) => {
    const deviceId = entry.vehicle_id || entry.bike_id;
    if (!deviceId) throw new Error(`Vehicle ${index + 1} has no vehicle_id or bike_id`);
    if (ids.has(deviceId)) throw new Error(`The id ${deviceId} is listed twice`);
    ids.add(deviceId);
    const ageMs = Math.max(0, takenMs - (entry.last_reported ?? takenMs));
    const { current_fuel_percent: charge, current_range_meters: rangeM } = entry;
    return {
      deviceId,
      code: codeOfSerial(index + 1),
      model: entry.vehicle_type_id || entry.vehicle_type || "Unknown model",
      at: new Date(nowMs - ageMs).toISOString(),
      lat: entry.lat ?? null,
      lng: entry.lon ?? null,
      batteryPct: charge == null ? null : Math.round(charge * 100),
      rangeKm: rangeM == null ? null : rangeM / 1000,
    };
  });
}

/** Reads a GBFS 1-3 vehicle snapshot, with its times shifted as if it had been taken at `nowMs`. */
export async function readGbfsSnapshot(file: string, nowMs = Date.now()): Promise<FleetVehicle[]> {
  try {
    return vehiclesOf(JSON.parse(new TextDecoder().decode(await readFile(file))), nowMs);
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    let reason = message;
    if (code === "ENOENT") reason = "There is no such file";
    if (cause instanceof SyntaxError) reason = `It is not JSON in UTF-8: ${message}`;
    throw new Error(`Cannot read ${file} as a GBFS vehicle snapshot.\n${reason}`, { cause });
  }
}
