import { startInbox } from "@kerbhound/dev-stack/inbox";
import { afterAll, expect } from "vitest";

import { httpCaller } from "./http-caller.ts";
import { startTestServer } from "./test-server.ts";

/** A test server that mails its codes to an inbox. */
export async function startSignInServer(environment = {}) {
  const inbox = await startInbox();
  afterAll(() => inbox.stop());
  const server = await startTestServer({ SMTP_URL: inbox.url, ...environment });

  async function newAccount(fleet?) {
    fleet ??= await server.createFleet();
    const { id, email } = await fleet.addMember("operator", "Noa Newcomer");
    const post = (path, body, { from = "", at = server.url } = {}) =>
      httpCaller(at).post(path, body, from ? { "X-Forwarded-For": from } : {});
    const askForCode = (route?) => post("/auth/code", { email }, route);
    const verify = (code, route?) => post("/auth/verify", { email, code }, route);
    async function getCode(route?) {
      expect((await askForCode(route)).status).toBe(204);
      return inbox.mails.findLast(({ to }) => to === email).code;
    }
    return {
      id,
      email,
      fleetId: fleet.id,
      askForCode,
      getCode,
      verify,
      signIn: async () => httpCaller(server.url, (await verify(await getCode())).body.token),
      age: (table, time) =>
        server.sql(
          `UPDATE ${table} SET created_at = created_at - $2::interval WHERE operator_id = $1`,
          [id, time],
        ),
    };
  }
  return { ...server, inbox, newAccount };
}
