import { z } from "zod";

import { TIME_RULE, timeSchema } from "./primitives.ts";

function isRecord(sent: unknown): sent is Record<string, unknown> {
  return typeof sent === "object" && sent !== null && !Array.isArray(sent);
}

function without(sent: object, unwanted: (field: string, value: unknown) => boolean): object {
  return Object.fromEntries(Object.entries(sent).filter((entry) => !unwanted(...entry)));
}

/** Many languages write a field that was never set as null. */
export function nullAsAbsent<Body>(schema: z.ZodType<Body>): z.ZodType<Body> {
  return z.preprocess(
    (sent) => (isRecord(sent) ? without(sent, (_field, value) => value === null) : sent),
    schema,
  );
}

/**
 * Lets a caller read a record, change it and send it back, which its `mark` field gives away. Any
 * other body is still refused for a field that cannot be set, since its sender means to set it.
 */
export function orWholeRecord<Edit extends z.ZodObject>(
  edit: Edit,
  record: z.ZodObject,
  mark: string = "id",
): z.ZodType<z.output<Edit>> {
  const isReadOnly = (field: string): boolean => field in record.shape && !(field in edit.shape);
  return z.preprocess(
    (sent) => (isRecord(sent) && mark in sent ? without(sent, isReadOnly) : sent),
    edit,
  );
}

function spellTimeInFull(time: string): string {
  return time
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
    .replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = "00") => `${hours}:${minutes}`);
}

/** Also ISO 8601's shorter forms: Java leaves out zero seconds, and strftime writes +0100. */
export const sentTimeSchema = z.union(
  [timeSchema, z.string(TIME_RULE).overwrite(spellTimeInFull).pipe(timeSchema)],
  TIME_RULE,
);
