import type { ArgumentMetadata, PipeTransform } from "@nestjs/common";

import { invalidInput } from "./refusal.ts";

const MOST_PROBLEMS_NAMED = 10;

/** Checks each parameter against its zod schema, and names the parameter or fields at fault. */
export const inputPipe: PipeTransform = {
  async transform(value: unknown, { schema, data: name }: ArgumentMetadata): Promise<unknown> {
    if (!schema) return value;
    const result = await schema["~standard"].validate(value);
    if (!result.issues) return result.value;
    const problems = result.issues.slice(0, MOST_PROBLEMS_NAMED).map(({ path = [], message }) => ({
      field: (name ? [name, ...path] : path).map(String).join("."),
      message,
    }));
    const lines = problems.map(({ field, message }) => (field ? `${field}: ${message}` : message));
    throw invalidInput(lines.join("; "), problems);
  },
};
