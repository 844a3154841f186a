import { startInbox } from "@kerbhound/dev-stack/inbox";
import { runAdmin } from "@kerbhound/dev-stack/server-process";
import { expect, onTestFinished, test } from "vitest";

import { httpCaller } from "./support/http-caller.ts";
import { pollingClient } from "./support/polling-client.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const admin = (line, env = {}) => runAdmin(server.database.url, line.split(" "), { env });
const NO_SUCH_ID = "00000000-0000-4000-8000-000000000000";

test("a fleet's new settings are listed, and reach a polling phone", async () => {
  const { id, operator } = await server.createFleet();
  const phone = pollingClient(operator);
  await phone.poll();
  const fleet = await admin(`fleet set --fleet ${id} --battery-low-pct 35 --offline-after-min 45`);
  expect(fleet).toMatchObject({ batteryLowPct: 35, offlineAfterMin: 45, idleAfterHours: 48 });
  expect(await admin("fleet list")).toContainEqual(fleet);
  await expect
    .poll(() => phone.poll().then(() => phone.fleet))
    .toMatchObject({ batteryLowPct: 35, offlineAfterMin: 45 });
});

test("a new role holds at once, in the session that is open", async () => {
  const { supervisor } = await server.createFleet();
  await admin(`operator set --email ${supervisor.email.toUpperCase()} --role operator --name Zoë`);
  expect((await supervisor.get("/me")).body.operator).toMatchObject({
    role: "operator",
    displayName: "Zoë",
  });
  expect((await supervisor.post(`/insights/${NO_SUCH_ID}/dismiss`)).status).toBe(403);
});

test("disabling ends an account's sessions, and enabling does not bring them back", async () => {
  const { id, operator } = await server.createFleet();
  await admin(`operator disable --email ${operator.email}`);
  const staff = await admin(`operator list --fleet ${id}`);
  expect(staff.map(({ role, disabled }) => [role, disabled]).sort()).toEqual([
    ["operator", true],
    ["supervisor", false],
  ]);
  expect((await admin(`operator set --email ${operator.email} --enable`)).disabled).toBe(false);
  expect((await operator.get("/me")).status).toBe(401);
});

test("unblocking forgets wrong guesses and keeps sessions", async () => {
  const { id, operator } = await server.createFleet();
  await server.stranger.post("/auth/verify", { email: operator.email, code: "000000" });
  const guesses = () => server.sql("SELECT FROM wrong_guesses WHERE fleet_id = $1", [id]);
  expect(await guesses()).toHaveLength(1);
  await admin(`operator set --email ${operator.email} --unblock`);
  expect(await guesses()).toHaveLength(0);
  expect((await operator.get("/me")).status).toBe(200);
});

test("an address belongs to one account", async () => {
  const { id, operator, supervisor } = await server.createFleet();
  const taken = `${operator.email} already belongs to an operator`;
  await expect(
    admin(`operator add --fleet ${id} --email ${operator.email} --name Al --role operator`),
  ).rejects.toThrow(taken);
  await expect(
    admin(`operator set --email ${supervisor.email} --new-email ${operator.email}`),
  ).rejects.toThrow(taken);
});

test("a revoked key stops at once, and the fleet's other key goes on", async () => {
  const fleet = await server.createFleet();
  const { id, key } = await admin(`key create --fleet ${fleet.id}`);
  const gateway = httpCaller(server.url, key);
  expect((await gateway.get("/vehicles")).status).toBe(200);
  await admin(`key revoke --id ${id}`);
  expect((await gateway.get("/vehicles")).status).toBe(401);
  expect((await fleet.gateway.get("/vehicles")).status).toBe(200);
  const keys = await admin(`key list --fleet ${fleet.id}`);
  expect(keys.map(({ revokedAt }) => revokedAt)).toEqual([null, expect.any(String)]);
});

test("a swapped unit's reports move the vehicle, and the old unit's are rejected", async () => {
  const fleet = await createStockedFleet(server, 1);
  await admin(`vehicles set-device --fleet ${fleet.id} --code V-1 --device-id 007`);
  const receipt = await fleet.push("reports", [
    { deviceId: "007", batteryPct: 9 },
    { deviceId: "d1", batteryPct: 50 },
  ]);
  expect(receipt).toMatchObject({ accepted: 1, rejected: [{ index: 1 }] });
  expect(await fleet.list()).toMatchObject([{ deviceId: "007", batteryPct: 9 }]);
});

test("analyse raises findings now", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.push("reports", [{ deviceId: "d1", tippedOver: true }]);
  expect(await admin(`analyse --fleet ${fleet.id}`)).toMatchObject({ raised: 1, open: 1 });
  expect((await fleet.operator.get("/insights")).body.items).toMatchObject([{ kind: "misparked" }]);
});

test("a test message needs the mail settings and no database", async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  await admin("mail test --to it@example.com", { SMTP_URL: inbox.url, DATABASE_URL: undefined });
  expect(inbox.mails).toMatchObject([{ to: "it@example.com", code: null }]);
});

test.each([
  ["fleet create --name A --timezone CET+1", "is not a time zone"],
  [`fleet set --fleet ${NO_SUCH_ID} --battery-low-pct 12,5`, "whole number from 0 to 100"],
  [`key create --fleet ${NO_SUCH_ID}`, "Fleet not found"],
  [`key revoke --id ${NO_SUCH_ID}`, "Key not found"],
  ["operator disable --email nobody@example.com", "Operator nobody@example.com not found"],
  ["operator set --email nobody@example.com", "Name something to change"],
])("`%s` fails with its cause", async (line, cause) => {
  await expect(admin(line)).rejects.toThrow(cause);
});
