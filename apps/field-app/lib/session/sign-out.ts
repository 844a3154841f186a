import { SECOND_MS } from "@kerbhound/domain/durations";
import { z } from "zod";

import { createBackend } from "../backend/backend";
import { isRefusal } from "../backend/call-failure";
import type { Services } from "../services/services";
import { endSession, useSessionStore } from "./session-store";

const TRY_AGAIN_MS = 10 * SECOND_MS;

/** Until the server hears of it, the session would go on sending pushes to this phone. */
async function revoke(services: Services, token: string): Promise<void> {
  const { endedTokenStore } = services;
  const call = { method: "POST", path: "/auth/sign-out", reply: z.unknown(), token } as const;
  while (!(await createBackend(services)(call).then(() => true, isRefusal)))
    await new Promise((resolve) => setTimeout(resolve, TRY_AGAIN_MS));
  if ((await endedTokenStore.read()) === token) await endedTokenStore.clear();
}

/** Takes up a sign-out that the app was closed too soon to deliver. */
export async function resumeSignOut(services: Services): Promise<void> {
  const token = await services.endedTokenStore.read();
  if (token) void revoke(services, token);
}

/** The phone forgets the session at once, whether or not there is a network. */
export async function signOut(services: Services): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  await Promise.allSettled([
    services.endedTokenStore.write(session.token),
    endSession(services, "signedOut"),
  ]);
  void revoke(services, session.token);
}
