import { SECOND_MS } from "@kerbhound/domain/durations";
import { create } from "zustand";

import { useStoreInView } from "../navigation/use-store-in-view";

/** How far the server's clock is ahead of the phone's, which may be set wrong. */
export const useClockStore = create(() => ({ offsetMs: 0 }));

export function setServerTime(serverTimeMs: number): void {
  const offsetMs = serverTimeMs - Date.now();
  // Replies take varying times to arrive. Following each would make ages stutter.
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) > 2 * SECOND_MS)
    useClockStore.setState({ offsetMs });
}

export function serverNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

/** One timer serves every label, so that they all change in one render. */
function everySecond(listener: () => void): () => void {
  if (listeners.size === 0)
    ticker = setInterval(() => listeners.forEach((tick) => tick()), SECOND_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

const wholeSeconds = {
  subscribe: everySecond,
  getState: () => Math.floor(serverNow() / SECOND_MS) * SECOND_MS,
};

/** A value that follows the server's clock. It renders only when the value changes, and in view. */
export function useTicking<Value extends string | number | boolean | null>(
  valueAt: (nowMs: number) => Value,
): Value {
  return useStoreInView(wholeSeconds, valueAt);
}
