import { SECOND_MS } from "@kerbhound/domain/durations";
import { z } from "zod";

import { createBackend, type Backend } from "../backend/backend";
import { isRefusal } from "../backend/call-failure";
import type { Services } from "../services/services";
import { endSession, useSessionStore } from "./session-store";

const TRY_AGAIN_MS = 10 * SECOND_MS;

/** Until the server hears of it, the session would go on sending pushes to this phone. */
function revoke(backend: Backend, token: string): void {
  backend({ method: "POST", path: "/auth/sign-out", reply: z.unknown(), token }).catch(
    (error: unknown) => isRefusal(error) || setTimeout(() => revoke(backend, token), TRY_AGAIN_MS),
  );
}

/** The phone forgets the session at once, whether or not there is a network. */
export function signOut(services: Services): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) revoke(createBackend(services), session.token);
  return endSession(services, "signedOut");
}
