import { z } from "zod";

import { textSchema } from "./primitives.ts";
import { nullAsAbsent } from "./request-forms.ts";

const MAX_TAG_LENGTH = 32;
export const MAX_TAGS = 50;

/** Lower-casing can undo a composition, so the text is normalised on both sides of it. */
export function normaliseTag(typed: string): string {
  return typed.normalize("NFKC").toLowerCase().normalize("NFKC").replace(/\s+/g, " ").trim();
}

const tagSchema = z
  .string("A tag must be text")
  .overwrite(normaliseTag)
  .min(1, "A tag must not be empty")
  .max(MAX_TAG_LENGTH, `A tag has at most ${MAX_TAG_LENGTH} characters`)
  .pipe(textSchema(1, MAX_TAG_LENGTH));

export const tagListSchema = z
  .array(tagSchema)
  .overwrite((tags) => [...new Set(tags)])
  .max(MAX_TAGS, `A vehicle has at most ${MAX_TAGS} tags`);

export const tagChangeSchema = nullAsAbsent(
  z.strictObject({ add: tagListSchema.default([]), remove: tagListSchema.default([]) }),
)
  .refine(({ add, remove }) => add.length + remove.length > 0, "Name a tag to add or remove")
  .refine(
    ({ add, remove }) => !add.some((tag) => remove.includes(tag)),
    "A tag cannot be both added and removed",
  );
export type TagChange = z.infer<typeof tagChangeSchema>;

export function changeTags(tags: readonly string[], { add, remove }: TagChange): string[] {
  return [...new Set([...tags, ...add])].filter((tag) => !remove.includes(tag));
}

export function sameTags(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((tag) => right.includes(tag));
}
