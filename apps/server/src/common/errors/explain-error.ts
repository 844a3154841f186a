/** An error's message followed by its causes', for a person at a terminal or reading a log. */
export function explainError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A host name with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return error.errors.map(explainError).join("; ");
  return error.cause ? `${error.message} (${explainError(error.cause)})` : error.message;
}
