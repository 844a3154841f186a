import { TRIP_RULES } from "@kerbhound/domain/gateway";
import { GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { afterEach, expect, test, vi } from "vitest";

import { FleetWriter } from "../src/common/fleet-writes/fleet-writer.ts";
import { CommandBell } from "../src/modules/commands/command-bell.ts";
import { CommandClaimsService } from "../src/modules/commands/command-claims.service.ts";
import { CommandsRepository } from "../src/modules/commands/commands.repository.ts";
import { TripsService } from "../src/modules/trips/trips.service.ts";
import { createStockedFleet, minutesAgo } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const CLAIM = "/gateway/commands/claim";
const server = await startTestServer();
const other = await server.addInstance();
afterEach(() => vi.restoreAllMocks());

/** Starts a claim, and returns once it has looked and found nothing. */
async function startWaiting(fleet, instance) {
  const looks = vi.spyOn(instance.app.get(CommandsRepository), "anyWaiting");
  const reply = fleet.gateway.at(instance.url).post(CLAIM, { waitSeconds: 25 });
  await expect.poll(() => looks).toHaveResolvedWith(false);
  return { reply };
}

/** Keeps the fleet's writers waiting until `release` is called. */
function holdFleet(fleet) {
  const writer = server.app.get(FleetWriter);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  void writer.write(fleet.id, "routine", () => released);
  return { release, writes: vi.spyOn(writer, "write") };
}

test("a waiting claim gets a command sent through another instance", async () => {
  const fleet = await createStockedFleet(server, 1);
  const { reply } = await startWaiting(fleet, other);
  await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  expect((await reply).body.items).toMatchObject([{ deviceId: "d1", action: "ring" }]);
});

test("a claim ends empty when its wait is over, and takes no other fleet's commands", async () => {
  const [fleet, busy] = [await createStockedFleet(server, 1), await createStockedFleet(server, 1)];
  await busy.sendJob("hardware", { action: "ring" }, busy.ids);
  expect(await fleet.claim(0.05)).toEqual([]);
  expect((await fleet.gateway.post(CLAIM, { waitSeconds: 26 })).status).toBe(400);
});

test("racing claims at two instances hand out each command once", async () => {
  const fleet = await createStockedFleet(server, 50);
  const claimAt = async ({ url }) => (await fleet.gateway.at(url).post(CLAIM)).body.items;
  const rounds = await Promise.all(
    Array.from({ length: 6 }, async () => {
      await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
      return Promise.all([server, other, server, other].map(claimAt));
    }),
  );
  const ids = rounds.flat(2).map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([300, 300]);
});

test("the bell rings across instances, also after its connection was cut", async () => {
  const fleet = await createStockedFleet(server, 1);
  const rung = vi.fn();
  const stop = (await server.addInstance()).app.get(CommandBell).listen(fleet.id, rung);
  await expect.poll(() => rung).toHaveBeenCalledTimes(1);
  await server.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'kerbhound commands'`);
  await expect.poll(() => rung).toHaveBeenCalledTimes(2);
  await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  await expect.poll(() => rung).toHaveBeenCalledTimes(3);
  stop();
});

test("a caller that hangs up while queued takes nothing", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  const claims = vi.spyOn(server.app.get(CommandClaimsService), "claim");
  const { release, writes } = holdFleet(fleet);
  const line = new AbortController();
  const headers = { Authorization: `Bearer ${fleet.gateway.token}` };
  const call = fetch(server.url + CLAIM, { method: "POST", headers, signal: line.signal });

  await expect.poll(() => writes).toHaveBeenCalled();
  line.abort();
  await expect(call).rejects.toThrow("aborted");
  await expect.poll(() => claims.mock.lastCall[2].aborted).toBe(true);
  release();
  await expect.poll(() => claims).toHaveResolvedWith([]);
  expect(await fleet.claim()).toHaveLength(1);
});

test("a trip's start overtakes a claim that was queued before it", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.sendJob("hardware", { action: "lock" }, fleet.ids);
  const { release, writes } = holdFleet(fleet);
  const claimed = fleet.claim();
  await expect.poll(() => writes).toHaveBeenCalled();
  const start = new GatewayBatch(TRIP_RULES, [
    { id: "t", deviceId: "d1", startedAt: minutesAgo(0) },
  ]);
  const stored = server.app.get(TripsService).take(fleet.id, start);
  release();
  await stored;
  expect(await claimed).toEqual([]);
});

test("shutting down answers a waiting claim with nothing", { timeout: 20_000 }, async () => {
  const fleet = await createStockedFleet(server, 1);
  const closing = await server.addInstance();
  const { reply } = await startWaiting(fleet, closing);
  closing.app.get(CommandClaimsService).onModuleDestroy();
  expect(await reply).toMatchObject({ status: 200, body: { items: [] } });
});
