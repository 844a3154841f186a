import type { Me } from "@kerbhound/domain/me";
import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import type { Services } from "../services/services";
import { cacheKey, clearCache, save } from "../storage/saved-json";

export const ME_KEY = cacheKey("me");
export const awaitedCodeSchema = z.object({ email: z.string(), sentAtMs: z.number() });
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

interface SessionState {
  session: { token: string; me: Me } | null;
  /** Kept on the phone, since the app may be killed while its user reads the mail. */
  awaitedCode: AwaitedCode | null;
  /** True when the server, and not the user, ended the last session. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  awaitedCode: null,
  expired: false,
}));

/** A store that starts afresh when a session ends, so that a shared phone keeps nothing. */
export function createSessionBoundStore<State>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  useSessionStore.subscribe(({ session }, before) => {
    if (before.session && !session) store.setState(initial, true);
  });
  return store;
}

export async function beginSession(
  { tokenStore, storage }: Services,
  token: string,
  me: Me,
): Promise<void> {
  await clearCache(storage);
  await tokenStore.write(token);
  save(storage, ME_KEY, me);
  useSessionStore.setState({ session: { token, me }, awaitedCode: null, expired: false });
}

export function updateMe({ storage }: Services, me: Me): void {
  const { session } = useSessionStore.getState();
  if (session?.me.operator.id !== me.operator.id) return;
  save(storage, ME_KEY, me);
  useSessionStore.setState({ session: { ...session, me } });
}

export async function endSession(
  { tokenStore, storage }: Services,
  cause: "expired" | "signedOut",
): Promise<void> {
  useSessionStore.setState({ session: null, expired: cause === "expired" });
  await Promise.all([tokenStore.clear(), clearCache(storage)]);
}
