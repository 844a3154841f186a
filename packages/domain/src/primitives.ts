import { z } from "zod";

export const idSchema = z.guid("Must be an id").toLowerCase();

export const TIME_RULE = "Must be an ISO 8601 time with an offset, such as 2027-01-08T02:00:00Z";
export const timeSchema = z.iso.datetime({ offset: true, error: TIME_RULE });

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const STORABLE_TEXT = /^[^\0\p{Surrogate}]*$/u;

/** Trimmed text of `min` to `max` characters. */
export function textSchema(min: number, max: number): z.ZodString {
  return z
    .string("Must be text")
    .trim()
    .min(min, "Must not be empty")
    .max(max, `Must be at most ${max} characters`)
    .refine((text) => STORABLE_TEXT.test(text), "Holds a character that cannot be stored");
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export interface Paged<Item> {
  items: Item[];
  /** Passed as `?after=` for the next page; null on the last. */
  next: string | null;
}

export function pagedSchema<Item>(item: z.ZodType<Item>): z.ZodType<Paged<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
