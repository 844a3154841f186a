import { SECOND_MS } from "@kerbhound/domain/durations";

import { isRefusal } from "./call-failure";

const DOUBLE_TAP_MS = SECOND_MS;

/**
 * Runs writes so that the same request keeps its key through a double tap and, for `retryWithinMs`,
 * after a lost reply. The server then does it once.
 */
export function createKeyedSender(
  newKey: () => string,
  retryWithinMs: number,
): <Reply>(request: string, send: (key: string) => Promise<Reply>) => Promise<Reply> {
  let last: { request: string; key: string; untilMs: number } | undefined;

  return async (request, send) => {
    if (last?.request !== request || Date.now() > last.untilMs) {
      last = { request, key: newKey(), untilMs: Date.now() + retryWithinMs };
    }
    const attempt = last;
    try {
      const reply = await send(attempt.key);
      attempt.untilMs = Math.min(attempt.untilMs, Date.now() + DOUBLE_TAP_MS);
      return reply;
    } catch (error) {
      if (isRefusal(error)) attempt.untilMs = 0;
      throw error;
    }
  };
}
