import { idSchema, timeSchema, type Paged } from "@kerbhound/domain/primitives";
import { z } from "zod";

const PAGE_SIZE = 30;

/** A page's LIMIT. The one row over tells whether another page follows. */
export const PAGE_ROWS = PAGE_SIZE + 1;

/** Reads `?after=` back into the sort key of the last row of the page before. */
export function afterSchema<Key>(keySchema: z.ZodType<Key>): z.ZodType<Key | undefined> {
  return z
    .string()
    .transform((after, context) => {
      if (after === "") return undefined;
      try {
        return keySchema.parse(JSON.parse(Buffer.from(after, "base64url").toString()));
      } catch {
        context.addIssue("Must be the `next` of an earlier page");
        return z.NEVER;
      }
    })
    .optional();
}

/** For `(time, id) < ($2, $3)`. The column must be timestamptz(3), as a key keeps no finer time. */
export const afterTimeSchema = afterSchema(
  z.tuple([timeSchema.transform((time) => new Date(time)), idSchema]),
);
export type AfterTime = z.infer<typeof afterTimeSchema>;

export function toPage<Row>(rows: Row[], sortKey: (row: Row) => unknown): Paged<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  if (rows.length <= PAGE_SIZE) return { items, next: null };
  const next = Buffer.from(JSON.stringify(sortKey(items.at(-1)!))).toString("base64url");
  return { items, next };
}
