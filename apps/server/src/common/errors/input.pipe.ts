import { StandardSchemaValidationPipe } from "@nestjs/common";

import { invalidInput } from "./refusal.ts";

const MOST_PROBLEMS_NAMED = 10;

/** Checks each parameter against its zod schema, and names the fields at fault. */
class ZodPipe extends StandardSchemaValidationPipe {
  /** Zod copies only the keys that a schema names, so a body need not be walked for the others. */
  protected override stripProtoKeys(): void {}
}

export const inputPipe = new ZodPipe({
  exceptionFactory: (issues) => {
    const problems = issues.slice(0, MOST_PROBLEMS_NAMED).map(({ path = [], message }) => ({
      field: path.map(String).join("."),
      message,
    }));
    const lines = problems.map(({ field, message }) => (field ? `${field}: ${message}` : message));
    return invalidInput(lines.join("; "), problems);
  },
});
