import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { Postgres } from "../src/common/database/postgres.ts";
import { FleetWriter } from "../src/common/fleet-writes/fleet-writer.ts";
import { FeedRepository } from "../src/modules/feed/feed.repository.ts";
import { comparable, pollingClient } from "./support/polling-client.ts";
import { createStockedFleet, minutesAgo, numberedVehicles } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const other = await server.addInstance();

async function watchedFleet(count) {
  const fleet = await createStockedFleet(server, count);
  const client = pollingClient(fleet.operator);
  await client.poll();
  return { fleet, client };
}

test("after the whole fleet, a poll carries only what moved and what was edited", async () => {
  const { fleet, client } = await watchedFleet(5);
  expect(client.fleet.vehicles.map(comparable)).toEqual((await fleet.list()).map(comparable));
  await fleet.push("reports", [{ deviceId: "d2", lat: 42, lng: -88 }]);
  await fleet.sendJob("tags", { add: ["event"] }, [fleet.ids[4]]);

  await client.poll(fleet.operator.at(other.url));
  expect(client.lastReply).toMatchObject({
    moves: { keyStep: [2, 3] },
    records: { code: ["V-5"] },
  });
  expect(client.fleet.vehicles.map(comparable)).toEqual((await fleet.list()).map(comparable));
});

test("an instance behind the caller's cursor catches up before it answers", async () => {
  const { fleet, client } = await watchedFleet(2);
  await fleet.sendJob("mode", { mode: "collect" }, fleet.ids);
  const ahead = await client.poll(fleet.operator.at(other.url));
  const { cursor } = client.fleet;
  expect(await client.poll()).toBe(ahead);
  expect(client.lastReply).toMatchObject({ cursor, moves: { keyStep: [] } });
});

test("holds, flags and the fleet's thresholds reach the feed", async () => {
  const { fleet, client } = await watchedFleet(1);
  await server.sql("UPDATE fleets SET battery_low_pct = 35, offline_after_min = 45 WHERE id = $1", [
    fleet.id,
  ]);
  await server.app.get(FleetWriter).write(fleet.id, "routine", (stamp) =>
    server.app.get(Postgres).rows(
      `UPDATE vehicles SET stamp = $2, flags = '{misparked}', held_until = now() + interval '1 hour'
       WHERE fleet_id = $1`,
      [fleet.id, stamp],
    ),
  );
  await expect
    .poll(() => client.poll())
    .toMatchObject([{ state: "reserved", flags: ["misparked"] }]);
  expect(client.fleet).toMatchObject({ batteryLowPct: 35, offlineAfterMin: 45 });
  expect(await fleet.list()).toMatchObject([{ state: "reserved" }]);
});

test("another fleet's cursor, a future one or a garbled one gets the caller's whole fleet", async () => {
  const [ours, theirs] = [await watchedFleet(2), await watchedFleet(1)];
  for (const since of [theirs.client.fleet.cursor, `${ours.client.fleet.cursor}000`, "x", ""]) {
    const { body } = await ours.fleet.operator.get(`/vehicles/feed?since=${since}`);
    expect(body).toMatchObject({
      fleetId: ours.fleet.id,
      since: 0,
      records: { id: ours.fleet.ids },
    });
  }
});

test("after the counters are restored, a client drops what the database lost", async () => {
  const fleet = await createStockedFleet(server, 2);
  await fleet.sendJob("mode", { mode: "collect" }, fleet.ids);
  const client = pollingClient(fleet.operator);
  await client.poll();
  const lost = fleet.ids[1];
  await server.sql(`
    DELETE FROM vehicle_telemetry WHERE vehicle_id = '${lost}';
    DELETE FROM vehicles WHERE id = '${lost}';
    UPDATE vehicles SET mode = 'live', version = 1, stamp = 1 WHERE fleet_id = '${fleet.id}';
    CLUSTER fleet_counters USING fleet_counters_pkey`);
  await expect.poll(() => client.poll()).toMatchObject([{ code: "V-1", mode: "live", version: 1 }]);
});

test("a new fleet's feed is empty, and readable without gzip", async () => {
  const { operator } = await server.createFleet();
  const reply = await operator.send("GET", "/vehicles/feed", undefined, {
    "Accept-Encoding": "identity",
  });
  expect(reply.headers.get("Content-Encoding")).toBeNull();
  expect(reply.body).toMatchObject({ since: 0, records: { id: [] } });
});

test("a failed read fails its poll and no later one", async () => {
  const fleet = await createStockedFleet(server, 1);
  vi.spyOn(server.app.get(FeedRepository), "changesAfter").mockRejectedValueOnce(new Error("lost"));
  expect((await fleet.operator.get("/vehicles/feed")).status).toBe(500);
  expect(await pollingClient(fleet.operator).poll()).toHaveLength(1);
});

test.each([1, 2, 3])(
  "clients polling two instances under concurrent writers end equal to the database (seed %i)",
  async (seed) => {
    const fleet = await createStockedFleet(server, 60);
    const numbers = fc.uniqueArray(fc.nat(59), { minLength: 1, maxLength: 3 });
    const step = fc.record({
      kind: fc.constantFrom("reports", "reports", "tags", "mode", "vehicles", "trips"),
      url: fc.constantFrom(server.url, other.url),
      picked: numbers,
      value: fc.nat(100),
    });

    function write({ kind, url, picked, value }, turn) {
      const push = (items) => fleet.gateway.at(url).post(`/gateway/${kind}`, items);
      const vehicleIds = picked.map((number) => fleet.ids[number]);
      const job = (payload) =>
        fleet.operator.at(url).post("/bulk-jobs", { kind, payload, vehicleIds });
      const devices = picked.map((number) => `d${number + 1}`);
      const report = { lat: 41 + value / 997, lng: -87, batteryPct: value, alarmOn: value > 80 };
      const trip = { startedAt: minutesAgo(value + 1), endedAt: value % 2 ? minutesAgo(0) : null };

      if (kind === "tags") return job({ add: [`t${value % 5}`] });
      if (kind === "mode") return job({ mode: value % 2 ? "live" : "storage" });
      if (kind === "vehicles") return push(numberedVehicles(2, 100 + turn * 2));
      if (kind === "trips") return push([{ id: `${turn}`, deviceId: devices[0], ...trip }]);
      return push(devices.map((deviceId) => ({ deviceId, ...report })));
    }

    const steps = fc.sample(fc.noBias(step), { seed, numRuns: 150 }).entries();
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async () => {
        for (const [turn, one] of steps) expect((await write(one, turn)).status).toBeLessThan(300);
      }),
    ).finally(() => (writing = false));

    const routes = [[server], [other], [server, other]];
    const clients = routes.map(([{ url }]) => pollingClient(fleet.operator.at(url)));
    const polling = clients.map(async (client, at) => {
      for (let turn = 0; writing; turn++) {
        const caller = fleet.operator.at(routes[at][turn % routes[at].length].url);
        // A foreign cursor makes the instance read again, so copies are taken all through the race.
        await caller.get("/vehicles/feed?since=foreign.1");
        await client.poll(caller);
        expect(client.fleet.cursor).toBe(client.lastReply.cursor);
        expect(client.lastReply.since > 0).toBe(turn > 0);
      }
    });
    await Promise.all([writers, ...polling]);

    const stored = (await fleet.list()).map(comparable);
    expect(stored.length).toBeGreaterThan(60);
    for (const client of clients) {
      await expect.poll(async () => (await client.poll()).map(comparable)).toEqual(stored);
    }
  },
);
