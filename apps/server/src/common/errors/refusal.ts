/** A request turned down for a known cause. The message is fit to show to an operator. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

/** Also the answer for another fleet's record, so that its existence does not leak. */
export function notFound(subject: string): Refusal {
  return new Refusal(404, "not_found", `${subject} not found`);
}

export function forbidden(message = "Only a supervisor can do this"): Refusal {
  return new Refusal(403, "forbidden", message);
}

export function conflict(code: string, message: string, details?: unknown): Refusal {
  return new Refusal(409, code, message, details);
}

export function invalidInput(message: string, details?: unknown): Refusal {
  return new Refusal(400, "invalid_input", message, details);
}

/** Something that the server depends on is away. `cause` is logged, and never sent. */
export function unavailable(code: string, message: string, cause: unknown): Refusal {
  return Object.assign(new Refusal(503, code, message), { cause });
}
