import { meSchema } from "@kerbhound/domain/me";
import { z } from "zod";

import { createBackend } from "../backend/backend";
import type { Services } from "../services/services";
import { readSaved, remember } from "../storage/saved-json";
import { awaitedCodeSchema, ME_KEY, useSessionStore } from "./session-store";

/** Needs the network only if the cache is damaged. If it rejects, the user signs in again. */
export async function restoreSession(services: Services): Promise<void> {
  const { tokenStore, storage } = services;
  await remember(
    storage,
    "sign-in",
    useSessionStore,
    z.object({ awaitedCode: awaitedCodeSchema.nullable() }),
  );
  const token = await tokenStore.read();
  if (!token) return;
  const me =
    (await readSaved(storage, ME_KEY, meSchema)) ??
    (await createBackend(services)({ path: "/me", reply: meSchema, token }));
  useSessionStore.setState({ session: { token, me } });
}
