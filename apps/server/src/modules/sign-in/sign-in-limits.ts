import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";

import { Refusal } from "../../common/errors/refusal.ts";
import type { SignInAttempt } from "../accounts/sign-in-attempts.repository.ts";

interface Limit {
  most: number;
  withinMs: number;
}

const CODES_AN_HOUR: Limit = { most: 5, withinMs: HOUR_MS };
const GUESSES_AN_HOUR: Limit = { most: 10, withinMs: HOUR_MS };
/** A third of the ceiling, which one patient stranger could otherwise reach in 30 hours. */
const GUESSES_A_WEEK: Limit = { most: 100, withinMs: 7 * DAY_MS };
/** The one limit that counts all requesters together. */
const GUESS_CEILING: Limit = { most: 300, withinMs: 7 * DAY_MS };

/** How long until one more attempt fits. `attempts` come newest first. */
function waitMs(attempts: SignInAttempt[], { most, withinMs }: Limit): number {
  return Math.max(0, withinMs - (attempts[most - 1]?.ageMs ?? Infinity));
}

function inMinutes(ms: number): string {
  const minutes = Math.ceil(ms / MINUTE_MS);
  return minutes === 1 ? "in a minute" : `in ${minutes} minutes`;
}

export function checkMayAskForCode(unusedCodes: SignInAttempt[], requester: string): void {
  const own = unusedCodes.filter((code) => code.requester === requester);
  const wait = waitMs(own, CODES_AN_HOUR);
  if (wait > 0) {
    const message = `Too many codes asked for. Use the latest one, or ask again ${inMinutes(wait)}.`;
    throw new Refusal(429, "too_many_codes", message);
  }
}

export function checkMayGuess(wrongGuesses: SignInAttempt[], requester: string): void {
  const own = wrongGuesses.filter((guess) => guess.requester === requester);
  if (waitMs(wrongGuesses, GUESS_CEILING) > 0 || waitMs(own, GUESSES_A_WEEK) > 0) {
    const message = "Sign-in is blocked after too many wrong codes. Ask your administrator.";
    throw new Refusal(429, "sign_in_blocked", message);
  }
  const wait = waitMs(own, GUESSES_AN_HOUR);
  if (wait > 0) {
    const message = `Too many wrong codes. Try again ${inMinutes(wait)}.`;
    throw new Refusal(429, "too_many_guesses", message);
  }
}
