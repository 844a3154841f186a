import type { Position } from "@kerbhound/domain/geo";
import { spotFieldsSchema, type SpotFields } from "@kerbhound/domain/spot";
import { z } from "zod";

const { name, lat, lng, radiusM, capacity, active } = spotFieldsSchema.shape;

/** Digits alone count as a number, so "12,5" meets the rule's message and is never read as 125. */
function typedNumber(rule: z.ZodInt): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .pipe(rule);
}

export const typedRadiusSchema = typedNumber(radiusM);

export const spotFormSchema = z
  .object({
    name,
    centre: z
      .custom<Position | null>()
      .pipe(z.object({ lat, lng }, "Tap the map to place the spot")),
    radiusM: typedRadiusSchema,
    capacity: typedNumber(capacity),
    active,
  })
  .transform(({ centre, ...fields }): SpotFields => ({ ...fields, ...centre }));
export type SpotForm = z.input<typeof spotFormSchema>;

export function blankSpotForm(centre: Position | null): SpotForm {
  return {
    name: "",
    centre: centre && { lat: centre.lat, lng: centre.lng },
    radiusM: "30",
    capacity: "10",
    active: true,
  };
}

export function formOfSpot(spot: SpotFields): SpotForm {
  return {
    ...blankSpotForm(spot),
    name: spot.name,
    radiusM: String(spot.radiusM),
    capacity: String(spot.capacity),
    active: spot.active,
  };
}
