import { insightPageSchema } from "@kerbhound/domain/insight";
import { expect, test } from "vitest";

import { pollingClient } from "../support/polling-client.ts";
import { startTestServer } from "../support/test-server.ts";
import { createAnalysedFleet } from "./analysed-fleet.ts";
import { place } from "./street-scene.ts";

const server = await startTestServer();

async function fleetWithCluster() {
  const fleet = await createAnalysedFleet(server);
  const flat = await fleet.addVehicles(4, { batteryPct: 9 });
  await fleet.analyse();
  const [insight] = await fleet.open();
  return { fleet, flat, insight, path: `/insights/${insight.id}` };
}

test("the feed pages newest first, the most severe first within a run", async () => {
  const fleet = await createAnalysedFleet(server);
  const page = async (query = "") =>
    insightPageSchema.parse((await fleet.operator.get(`/insights${query}`)).body);
  expect(await page()).toMatchObject({ items: [], next: null, analysedAt: null });

  for (let street = 0; street < 31; street++) {
    await fleet.addVehicles(1, { tippedOver: true, ...place(street * 500) });
  }
  await fleet.addVehicles(9, { batteryPct: 1 });
  await fleet.analyse();
  const [worst] = (await page()).items;
  await fleet.addVehicles(1, { tippedOver: true, ...place(-500) });
  await fleet.analyse();

  const first = await page();
  const second = await page(`?after=${first.next}`);
  expect(first.items.slice(0, 2)).toMatchObject([{ title: "V-41 tipped over" }, worst]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(33);
  expect(second).toMatchObject({
    items: { length: 3 },
    next: null,
    analysedAt: expect.any(String),
  });
  expect(await page("?kind=low_battery_cluster")).toMatchObject({
    items: [worst],
    counts: { low_battery_cluster: 1, misparked: 32, demand_gap: 0 },
  });
  const newer = await fleet.operator.get(`/insights/count?createdAfter=${worst.createdAt}`);
  expect(newer.body).toEqual({ count: 1 });
});

test.each(["?kind=flat", "?after=2", "/count?createdAfter=today", "/42"])(
  "/insights%s is refused",
  async (tail) => {
    const { operator } = await server.createFleet();
    expect((await operator.get(`/insights${tail}`)).body.error.code).toBe("invalid_input");
  },
);

test("a finding is updated while it lasts, and can still be opened once closed", async () => {
  const { fleet, flat, insight, path } = await fleetWithCluster();
  expect(await fleet.analyse()).toEqual({ raised: 0, updated: 0, closed: 0, open: 1 });
  await fleet.report([flat[0]], { batteryPct: 100 });
  await fleet.analyse();
  expect(await fleet.open()).toMatchObject([
    { id: insight.id, createdAt: insight.createdAt, title: "3 flat vehicles within 200 m" },
  ]);
  await fleet.report([flat[1]], { batteryPct: 100 });
  await fleet.analyse();
  expect(await fleet.open()).toEqual([]);
  expect((await fleet.operator.get(path)).body).toMatchObject({
    closedAt: expect.any(String),
    dismissed: false,
  });
});

test("a dismissed finding stays away for 24 hours, even as its group grows", async () => {
  const { fleet, path } = await fleetWithCluster();
  const dismissedAgo = (age) =>
    server.sql("UPDATE insights SET dismissed_at = now() - $2::interval WHERE fleet_id = $1", [
      fleet.id,
      age,
    ]);
  const dismissal = await fleet.supervisor.post(`${path}/dismiss`);
  expect(dismissal.body.dismissed).toBe(true);
  expect((await fleet.operator.get(path)).body).toEqual(dismissal.body);

  await fleet.addVehicles(1, { batteryPct: 3 });
  await dismissedAgo("23 hours 58 minutes");
  expect(await fleet.analyse()).toMatchObject({ raised: 0, open: 0 });
  await dismissedAgo("24 hours");
  expect(await fleet.analyse()).toMatchObject({ raised: 1, open: 1 });
});

test("only the fleet's own supervisor dismisses, and no other fleet sees it", async () => {
  const { fleet, path } = await fleetWithCluster();
  const other = await createAnalysedFleet(server);
  await other.analyse();
  expect((await fleet.operator.post(`${path}/dismiss`)).status).toBe(403);
  expect((await fleet.gateway.get(path)).status).toBe(403);
  expect((await other.supervisor.get(path)).status).toBe(404);
  expect((await other.supervisor.post(`${path}/dismiss`)).status).toBe(404);
  expect(await other.open()).toEqual([]);
  expect(await fleet.open()).toHaveLength(1);
});

test("flags reach a polling phone as findings are raised and dismissed", async () => {
  const { fleet, flat, path } = await fleetWithCluster();
  const phone = pollingClient(fleet.operator);
  const polledFlags = async () => (await phone.poll()).map(({ flags }) => flags.join());
  await expect.poll(polledFlags).toEqual(Array(4).fill("low_battery_cluster"));
  await fleet.report([flat[0]], { tippedOver: true });
  await fleet.analyse();
  await expect.poll(polledFlags).toContain("low_battery_cluster,misparked");
  await fleet.supervisor.post(`${path}/dismiss`);
  await expect.poll(polledFlags).toEqual(["misparked", "", "", ""]);
});

test("a run resends only the vehicles whose flags change, and never bumps a version", async () => {
  const { fleet, flat } = await fleetWithCluster();
  const rows = () =>
    server.sql("SELECT stamp, version FROM vehicles WHERE fleet_id = $1 ORDER BY code", [fleet.id]);
  const [charged, ...others] = await rows();
  await fleet.report([flat[0]], { batteryPct: 100 });
  await fleet.analyse();
  const [chargedNow, ...othersNow] = await rows();
  expect(othersNow).toEqual(others);
  expect(chargedNow.stamp).not.toBe(charged.stamp);
  expect(chargedNow.version).toBe(charged.version);
});
