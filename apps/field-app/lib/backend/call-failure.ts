import { errorReplySchema } from "@kerbhound/domain/primitives";

/** A call that did not succeed. Its message is fit to show. */
export class CallFailure extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }

  static noAnswer(): CallFailure {
    return new CallFailure(null, "no_answer", "No answer from the server. Check your connection.");
  }

  static fromReply(status: number, body: unknown): CallFailure {
    const error = errorReplySchema.safeParse(body).data?.error;
    return error
      ? new CallFailure(status, error.code, error.message, error.details)
      : new CallFailure(status, "unreadable", "The server sent a reply that the app cannot read.");
  }
}

/** True when the server itself said no, so nothing was done and the same call would fail again. */
export function isRefusal(error: unknown): error is CallFailure {
  if (!(error instanceof CallFailure) || error.status === null || error.code === "unreadable")
    return false;
  return error.status < 500 && error.status !== 429;
}
