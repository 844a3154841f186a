import { signedInSchema } from "@kerbhound/domain/sign-in";
import { expect, test } from "vitest";

import { httpCaller } from "./support/http-caller.ts";
import { startSignInServer } from "./support/sign-in-server.ts";

const server = await startSignInServer();
const { inbox, newAccount } = server;

test("a mailed code opens a session, whatever the address's case or outer spaces", async () => {
  const { email, id, fleetId } = await newAccount();
  const typed = `  ${email.toUpperCase()} `;
  expect((await server.stranger.post("/auth/code", { email: typed })).status).toBe(204);
  const { code, subject } = inbox.mails.find(({ to }) => to === email);
  expect(subject).toMatch(/^\d{6} is your Kerbhound code$/);

  const { status, body } = await server.stranger.post("/auth/verify", { email: typed, code });
  expect(status).toBe(200);
  expect(body).toEqual(signedInSchema.parse(body));
  expect(body.operator).toMatchObject({ id, fleetId, email, role: "operator" });
  expect((await httpCaller(server.url, body.token).get("/me")).body.operator).toEqual(
    body.operator,
  );
});

test("an unknown or disabled account is refused by both calls", async () => {
  const account = await newAccount();
  const code = await account.getCode();
  await server.sql("UPDATE operators SET disabled_at = now() WHERE id = $1", [account.id]);
  for (const email of [account.email, "nobody@example.com"]) {
    for (const path of ["/auth/code", "/auth/verify"]) {
      expect(await server.stranger.post(path, { email, code })).toMatchObject({
        status: 403,
        body: { error: { message: "Not an operator of any fleet" } },
      });
    }
  }
});

test("a code works once, even when it is sent many times at once", async () => {
  const account = await newAccount();
  const code = await account.getCode();
  const replies = await Promise.all([1, 2, 3, 4].map(() => account.verify(code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test("a code opens only the account that it was sent to", async () => {
  const [owner, other] = [await newAccount(), await newAccount()];
  expect((await other.verify(await owner.getCode())).body.error.code).toBe("wrong_code");
});

test.each([
  ["9 minutes", 200],
  ["10 minutes", 400],
])("a code that is %s old gets %i", async (age, status) => {
  const account = await newAccount();
  const code = await account.getCode();
  await account.age("sign_in_codes", age);
  expect((await account.verify(code)).status).toBe(status);
});

test("the three newest codes stay valid until one is used", async () => {
  const account = await newAccount();
  const codes = [];
  while (codes.length < 4) codes.push(await account.getCode());
  expect((await account.verify(codes[0])).status).toBe(400);
  expect((await account.verify(codes[1])).status).toBe(200);
  expect((await account.verify(codes[3])).status).toBe(400);
});

test("the database holds neither a code nor a token", async () => {
  const account = await newAccount();
  const { token } = await account.signIn();
  const code = await account.getCode();
  const [stored] = await server.sql(
    "SELECT * FROM sign_in_codes JOIN sessions USING (operator_id) WHERE operator_id = $1",
    [account.id],
  );
  expect(Object.values(stored)).not.toContain(code);
  expect(JSON.stringify(stored)).not.toContain(token);
});

test("a session lasts 30 days", async () => {
  const account = await newAccount();
  const phone = await account.signIn();
  const pass = (time) =>
    server.sql(
      "UPDATE sessions SET expires_at = expires_at - $2::interval WHERE operator_id = $1",
      [account.id, time],
    );
  await pass("29 days 22 hours");
  expect((await phone.get("/me")).status).toBe(200);
  await pass("3 hours");
  expect((await phone.get("/me")).status).toBe(401);
});

test("signing out ends that session alone", async () => {
  const account = await newAccount();
  const [phone, tablet] = [await account.signIn(), await account.signIn()];
  const reply = await phone.post("/auth/sign-out", undefined, { "Idempotency-Key": "one" });
  expect(reply.status).toBe(204);
  expect((await phone.get("/me")).status).toBe(401);
  expect((await tablet.get("/me")).status).toBe(200);
});

test("a depot of 100 phones behind one address signs in and polls", async () => {
  const fleet = await server.createFleet();
  const statuses = await Promise.all(
    Array.from({ length: 100 }, async () => {
      const phone = await (await newAccount(fleet)).signIn();
      return (await phone.get("/vehicles/feed")).status;
    }),
  );
  expect(new Set(statuses)).toEqual(new Set([200]));
});
