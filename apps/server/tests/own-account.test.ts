import { meSchema } from "@kerbhound/domain/me";
import { expect, test } from "vitest";

import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();

test("a new account has its fleet, no push token and every notification on", async () => {
  const { id, supervisor } = await server.createFleet();
  const me = meSchema.parse((await supervisor.get("/me")).body);
  expect(me).toMatchObject({
    operator: { id: supervisor.id, role: "supervisor", displayName: "Sam Supervisor" },
    fleet: { id, timezone: "America/Chicago", batteryLowPct: 20, offlineAfterMin: 10 },
    pushToken: null,
  });
  expect(Object.values(me.notifications)).toEqual([true, true, true, true, true]);
});

test("toggles sent together all hold, and leave the others alone", async () => {
  const { operator } = await server.createFleet();
  const toggle = (notifications) => operator.patch("/me", { notifications });
  await toggle({ misparked: false, demand_gap: false });
  await Promise.all([toggle({ idle_too_long: false }), toggle({ misparked: true })]);
  expect((await operator.get("/me")).body.notifications).toEqual({
    demand_gap: false,
    low_battery_cluster: true,
    idle_too_long: false,
    damage_suspected: true,
    misparked: true,
  });
});

test("a shared phone's push token follows whoever registered it last", async () => {
  const { operator, supervisor } = await server.createFleet();
  const tokenOf = async (member) => (await member.get("/me")).body.pushToken;
  await operator.patch("/me", { pushToken: "van-phone" });
  await supervisor.patch("/me", { pushToken: "van-phone" });
  await supervisor.patch("/me", { notifications: { misparked: false } });
  expect([await tokenOf(operator), await tokenOf(supervisor)]).toEqual([null, "van-phone"]);
  expect((await supervisor.patch("/me", { pushToken: null })).body.pushToken).toBeNull();
});

test("a push token ends with its session", async () => {
  const { operator } = await server.createFleet();
  const holders = () => server.sql("SELECT FROM sessions WHERE push_token = 'own-phone'");
  await operator.patch("/me", { pushToken: "own-phone" });
  expect(await holders()).toHaveLength(1);
  await operator.post("/auth/sign-out");
  expect(await holders()).toHaveLength(0);
});

test("colleagues are the fleet's enabled members, without their addresses", async () => {
  const { operator, supervisor, addMember } = await server.createFleet();
  const gone = await addMember("operator", "Gil Gone");
  await server.sql("UPDATE operators SET disabled_at = now() WHERE id = $1", [gone.id]);
  expect((await operator.get("/operators")).body).toEqual({
    items: [
      { id: operator.id, role: "operator", displayName: "Olga Operator" },
      { id: supervisor.id, role: "supervisor", displayName: "Sam Supervisor" },
    ],
    next: null,
  });
});
