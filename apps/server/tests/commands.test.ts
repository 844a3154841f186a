import { randomUUID } from "node:crypto";

import { bulkJobSchema } from "@kerbhound/domain/bulk-job";
import { vehicleDetailSchema } from "@kerbhound/domain/vehicle-detail";
import { expect, test } from "vitest";

import { createStockedFleet, minutesAgo } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const confirm = (fleet, commands) =>
  fleet.push(
    "commands/results",
    commands.map(({ id }) => ({ id, ok: true })),
  );

test("a bulk lock is ok where the hardware confirms, and fails a vehicle in a trip", async () => {
  const fleet = await createStockedFleet(server, 5);
  await fleet.startTrip("d3");
  const job = await fleet.sendJob("hardware", { action: "lock" }, fleet.ids);
  expect(Object.values(job.results).join(" ")).toBe("pending pending failed pending pending");
  expect(job.finishedAt).toBeNull();

  const commands = await fleet.claim();
  expect(commands.map(({ deviceId }) => deviceId)).toEqual(["d1", "d2", "d4", "d5"]);
  expect(Date.parse(commands[3].expiresAt) - Date.parse(job.createdAt)).toBe(30_000);
  expect(await confirm(fleet, commands)).toEqual({ accepted: 4, rejected: [] });

  const done = bulkJobSchema.parse(await fleet.readJob(job.id));
  expect(Object.values(done.results).join(" ")).toBe("ok ok failed ok ok");
  expect(done.reasons).toEqual({ [fleet.ids[2]]: "in trip" });
  expect(done.finishedAt).not.toBeNull();
  expect(vehicleDetailSchema.parse(await fleet.detail(fleet.ids[0]))).toMatchObject({
    version: 1,
    hardware: { locked: true, headlightOn: null },
    lastCommand: { after: "lock", outcome: "ok", jobId: job.id, operatorName: "Sam Supervisor" },
  });
  expect((await fleet.detail(fleet.ids[2])).activity).toMatchObject([{ reason: "in trip" }]);
});

test("one silent vehicle holds up no other, and times out by itself", async () => {
  const fleet = await createStockedFleet(server, 5);
  const job = await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  await confirm(fleet, (await fleet.claim()).toSpliced(1, 1));
  expect(Object.values((await fleet.readJob(job.id)).results).join(" ")).toBe(
    "ok pending ok ok ok",
  );
  await fleet.expireCommands();
  const { results, reasons } = await fleet.readJob(job.id);
  expect(Object.values(results).join(" ")).toBe("ok failed ok ok ok");
  expect(reasons).toEqual({ [fleet.ids[1]]: "timed out" });
});

test("a gateway that comes back late is handed nothing, at any instance", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.sendJob("hardware", { action: "lock" }, fleet.ids);
  await fleet.expireCommands();
  const restarted = fleet.gateway.at((await server.addInstance()).url);
  expect(await fleet.claim()).toEqual([]);
  expect((await restarted.post("/gateway/commands/claim")).body).toEqual({ items: [] });
});

test("an unconfirmed lock fails in every read, changes nothing, and stays failed", async () => {
  const fleet = await createStockedFleet(server, 1);
  const [id] = fleet.ids;
  await fleet.sendJob("hardware", { action: "lock" }, [id]);
  const commands = await fleet.claim();
  await fleet.expireCommands();
  expect(await confirm(fleet, commands)).toMatchObject({
    accepted: 0,
    rejected: [{ field: "id" }],
  });

  const timedOut = { outcome: "failed", reason: "timed out" };
  expect(await fleet.detail(id)).toMatchObject({
    hardware: { locked: false },
    lastCommand: timedOut,
    activity: [timedOut],
  });
  expect((await fleet.operator.get("/bulk-jobs")).body.items[0].reasons).toEqual({
    [id]: "timed out",
  });
});

test("results outlive the pruning of their commands", async () => {
  const fleet = await createStockedFleet(server, 2);
  const job = await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  await confirm(fleet, (await fleet.claim()).slice(0, 1));
  await server.sql("DELETE FROM commands WHERE fleet_id = $1", [fleet.id]);
  expect(Object.values((await fleet.readJob(job.id)).results)).toEqual(["ok", "failed"]);
});

test("the first result stands, with the hardware's own reason", async () => {
  const fleet = await createStockedFleet(server, 2);
  const job = await fleet.sendJob("hardware", { action: "lock" }, fleet.ids);
  const [first, second] = await fleet.claim();
  const jammed = { id: first.id, ok: false, reason: "bolt jammed" };
  expect((await confirm(await createStockedFleet(server, 1), [first])).accepted).toBe(0);
  await fleet.push("commands/results", [jammed, { id: second.id, ok: false }]);

  const later = [jammed, { id: first.id, ok: true }, { id: randomUUID(), ok: true }];
  expect(await fleet.push("commands/results", later)).toMatchObject({
    accepted: 1,
    rejected: [{ index: 1 }, { index: 2 }],
  });
  const { reasons } = await fleet.readJob(job.id);
  expect(Object.values(reasons)).toEqual(["bolt jammed", "refused by the vehicle"]);
  expect((await fleet.detail(fleet.ids[0])).hardware.locked).toBe(false);
});

test("commands go out in order, and the last decides the lock however answers arrive", async () => {
  const fleet = await createStockedFleet(server, 1);
  const actions = ["unlock", "headlight_on", "lock"];
  for (const action of actions) await fleet.sendJob("hardware", { action }, fleet.ids);
  const commands = await fleet.claim();
  expect(commands.map(({ action }) => action)).toEqual(actions);

  const before = minutesAgo(0.001);
  for (const command of commands.reverse()) await confirm(fleet, [command]);
  await fleet.push("reports", [{ deviceId: "d1", at: before, locked: false }]);
  expect((await fleet.detail(fleet.ids[0])).hardware).toMatchObject({
    locked: true,
    headlightOn: true,
  });
  await fleet.push("reports", [{ deviceId: "d1", locked: false }]);
  expect((await fleet.detail(fleet.ids[0])).hardware.locked).toBe(false);
});

test("the guard reads the open trip, even of an offline vehicle, which is otherwise tried", async () => {
  const fleet = await createStockedFleet(server, 1, { silent: true });
  await fleet.startTrip("d1");
  const harmless = ["unlock", "ring", "headlight_on"];
  for (const action of ["lock", "reboot", "headlight_off", "open_battery", ...harmless]) {
    const { body } = await fleet.supervisor.post(`/vehicles/${fleet.ids[0]}/commands`, { action });
    expect(Object.values(body.reasons)).toEqual(harmless.includes(action) ? [] : ["in trip"]);
  }
  expect((await fleet.claim()).map(({ action }) => action)).toEqual(harmless);
});

test("a waiting lock is withdrawn when a trip begins, even one already over", async () => {
  const fleet = await createStockedFleet(server, 3);
  const lock = await fleet.sendJob("hardware", { action: "lock" }, fleet.ids);
  await fleet.sendJob("hardware", { action: "ring" }, [fleet.ids[0]]);
  await fleet.startTrip("d1");
  await fleet.push("trips", [
    { id: "brief", deviceId: "d2", startedAt: minutesAgo(-0.1), endedAt: minutesAgo(-0.2) },
    { id: "history", deviceId: "d3", startedAt: minutesAgo(60), endedAt: minutesAgo(50) },
  ]);
  expect(await fleet.claim()).toMatchObject([
    { deviceId: "d3", action: "lock" },
    { deviceId: "d1", action: "ring" },
  ]);
  expect(Object.values((await fleet.readJob(lock.id)).reasons)).toEqual(["in trip", "in trip"]);
});

test("an operator commands one vehicle, but neither reboots nor sends hardware jobs", async () => {
  const fleet = await createStockedFleet(server, 1);
  const command = (action, caller = fleet.operator) =>
    caller.post(`/vehicles/${fleet.ids[0]}/commands`, { action });
  const bulk = (action, caller) =>
    caller.post("/bulk-jobs", { kind: "hardware", payload: { action }, vehicleIds: fleet.ids });

  expect((await command("reboot")).status).toBe(403);
  expect((await bulk("ring", fleet.operator)).status).toBe(403);
  expect((await bulk("open_battery", fleet.supervisor)).status).toBe(400);
  expect((await command("ring", (await server.createFleet()).supervisor)).status).toBe(404);
  expect((await command("open_battery")).body).toMatchObject({
    kind: "hardware",
    vehicleIds: fleet.ids,
  });
  expect(await fleet.claim()).toMatchObject([{ action: "open_battery" }]);
});
