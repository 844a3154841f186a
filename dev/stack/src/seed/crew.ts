import type { SignedIn } from "@kerbhound/domain/sign-in";

import type { Login } from "../services/dev-routes.ts";
import type { ServerCaller } from "../services/server-caller.ts";
import type { Backend } from "./backend.ts";
import { LOGINS } from "./logins.ts";

export type CrewMember = ServerCaller & { id: string };
export type Crew = Record<keyof typeof LOGINS, CrewMember>;

async function hire(backend: Backend, fleetId: string, login: Login): Promise<CrewMember> {
  const { email, name, role } = login;
  await backend.admin([
    "operator",
    "add",
    `--fleet=${fleetId}`,
    `--email=${email}`,
    `--name=${name}`,
    `--role=${role}`,
  ]);
  const stranger = backend.callerWith();
  const [{ code }] = await Promise.all([
    backend.inbox.takeNext(email),
    stranger.post("/auth/code", { email }),
  ]);
  const { token, operator } = await stranger.post<SignedIn>("/auth/verify", { email, code });
  return { id: operator.id, ...backend.callerWith(token) };
}

/** Adds the test logins to a fleet and signs each in with an e-mailed code. */
export async function hireCrew(backend: Backend, fleetId: string): Promise<Crew> {
  const members = Object.entries(LOGINS).map(async ([key, login]) => [
    key,
    await hire(backend, fleetId, login),
  ]);
  return Object.fromEntries(await Promise.all(members)) as Crew;
}
