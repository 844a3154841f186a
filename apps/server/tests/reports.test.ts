import { REPORT_RULES } from "@kerbhound/domain/gateway";
import { GatewayBatch } from "@kerbhound/domain/gateway-batch";
import fc from "fast-check";
import { expect, test } from "vitest";

import { Postgres } from "../src/common/database/postgres.ts";
import { FleetWriter } from "../src/common/fleet-writes/fleet-writer.ts";
import { ReportIntakeService } from "../src/modules/telemetry/report-intake.service.ts";
import { anyDelivery } from "./support/any-delivery.ts";
import { createStockedFleet, LOOP, minutesAgo } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const WAITING_FOR_A_LOCK =
  "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

const server = await startTestServer();
const silentFleet = (count = 1) => createStockedFleet(server, count, { silent: true });

test("a vehicle that never reported has no place, battery or hardware state", async () => {
  const fleet = await silentFleet();
  expect(await fleet.detail(fleet.ids[0])).toMatchObject({
    mode: "live",
    state: "offline",
    lat: null,
    batteryPct: null,
    rangeKm: null,
    lastSeenAt: null,
    hardware: { iotOnline: false, locked: null, updatedAt: null },
  });
});

test("0,0 leaves the pin while the rest of the report counts, and Greenwich is a place", async () => {
  const fleet = await silentFleet();
  const [fixAt, at] = [minutesAgo(5), minutesAgo(1)];
  await fleet.push("reports", [{ deviceId: "d1", at: fixAt, ...LOOP, batteryPct: 50 }]);
  expect(
    await fleet.push("reports", [{ deviceId: "d1", at, lat: 0, lng: 0, batteryPct: 41 }]),
  ).toEqual({
    accepted: 1,
    rejected: [{ index: 0, field: "lat", reason: "0,0 is not a fix", kept: true }],
  });
  expect(await fleet.list()).toMatchObject([{ ...LOOP, fixAt, batteryPct: 41, lastSeenAt: at }]);

  await fleet.push("reports", [{ deviceId: "d1", lat: 51.48, lng: 0 }]);
  expect(await fleet.list()).toMatchObject([{ lat: 51.48, lng: 0 }]);
});

test("one impossible position among a hundred is named, and the others move", async () => {
  const fleet = await createStockedFleet(server, 100);
  const reports = fleet.ids.map((_, at) => ({ deviceId: `d${at + 1}`, lat: 42, lng: -88 }));
  reports[37].lat = 999;
  expect((await fleet.push("reports", reports)).rejected).toMatchObject([
    { index: 37, field: "lat" },
  ]);
  const stayed = (await fleet.list()).filter(({ lat, lng }) => lat !== 42 || lng !== -88);
  expect(stayed).toMatchObject([{ code: "V-38", ...LOOP }]);
});

test("heartbeats keep a vehicle online without making its fix look new", async () => {
  const fleet = await silentFleet();
  const fixAt = minutesAgo(180);
  await fleet.push("reports", [{ deviceId: "d1", at: fixAt, ...LOOP }]);
  expect(await fleet.list()).toMatchObject([{ state: "offline" }]);
  await fleet.push("reports", [{ deviceId: "d1", at: null, lat: null, lng: null }]);
  expect(await fleet.list()).toMatchObject([{ state: "available", fixAt, ...LOOP }]);
});

test("a fleet's own limit decides when silence means offline", async () => {
  const fleet = await silentFleet();
  await fleet.push("reports", [{ deviceId: "d1", at: minutesAgo(25) }]);
  expect((await fleet.detail(fleet.ids[0])).hardware.iotOnline).toBe(false);
  await server.sql("UPDATE fleets SET offline_after_min = 40 WHERE id = $1", [fleet.id]);
  expect((await fleet.detail(fleet.ids[0])).hardware.iotOnline).toBe(true);
});

test.each([
  ["five years ahead", minutesAgo(-5 * 365 * 24 * 60), /2 minutes ahead/],
  ["31 days ago", minutesAgo(31 * 24 * 60), /30 days old/],
  ["without an offset", minutesAgo(0).slice(0, -1), /ISO 8601/],
  ["in epoch seconds", Math.floor(Date.now() / 1000), /ISO 8601/],
])("a report dated %s is rejected and blocks no true one", async (_, at, reason) => {
  const fleet = await silentFleet();
  const receipt = await fleet.push("reports", [
    { deviceId: "d1", at, lat: 1, lng: 1, batteryPct: 9 },
    { deviceId: "d1", ...LOOP },
  ]);
  expect(receipt).toEqual({
    accepted: 1,
    rejected: [{ index: 0, field: "at", reason: expect.stringMatching(reason), kept: false }],
  });
  expect(await fleet.list()).toMatchObject([{ ...LOOP, batteryPct: null }]);
});

test("a buffered report fills in only what no newer one gave", async () => {
  const fleet = await silentFleet();
  const at = minutesAgo(1);
  await fleet.push("reports", [{ deviceId: "d1", at, ...LOOP, batteryPct: 40 }]);
  await fleet.push("reports", [
    { deviceId: "d1", at: minutesAgo(10), lat: 1, lng: 1, batteryPct: 55, rangeKm: 12.5 },
  ]);
  expect(await fleet.list()).toMatchObject([
    { ...LOOP, batteryPct: 40, rangeKm: 12.5, lastSeenAt: at },
  ]);
});

test("of undated reports in one batch, the last counts", async () => {
  const fleet = await silentFleet();
  const reports = [70, 90, 60].map((batteryPct) => ({ deviceId: "d1", batteryPct }));
  await fleet.push("reports", reports);
  expect(await fleet.list()).toMatchObject([{ batteryPct: 60 }]);
});

test.each([0.12, 255, -1, "41"])(
  "a battery of %j is named and the last value stays",
  async (bad) => {
    const fleet = await createStockedFleet(server, 1);
    const receipt = await fleet.push("reports", [{ deviceId: "d1", batteryPct: bad, rangeKm: 3 }]);
    expect(receipt).toMatchObject({ accepted: 1, rejected: [{ field: "batteryPct", kept: true }] });
    expect(await fleet.list()).toMatchObject([{ batteryPct: 80, rangeKm: 3 }]);
  },
);

test.each(['1.2 "beta", {x}\\', "NULL", "版本 2"])(
  "firmware %j is stored as sent",
  async (firmware) => {
    const fleet = await silentFleet();
    await fleet.push("reports", [{ deviceId: "d1", firmware }]);
    expect((await fleet.detail(fleet.ids[0])).hardware.firmware).toBe(firmware);
  },
);

test("a device that only another fleet has is unknown, and that fleet is untouched", async () => {
  const [ours, theirs] = [await silentFleet(1), await silentFleet(2)];
  const reports = ["d1", "d2"].map((deviceId) => ({ deviceId, batteryPct: 5 }));
  expect(await ours.push("reports", reports)).toEqual({
    accepted: 1,
    rejected: [{ index: 1, field: "deviceId", reason: "No vehicle has this device", kept: false }],
  });
  expect(await theirs.list()).toMatchObject([{ batteryPct: null }, { batteryPct: null }]);
});

test("a body that is not an array of at most 5,000 is refused whole", async () => {
  const { gateway } = await silentFleet();
  const tooMany = await gateway.post("/gateway/reports", Array(5001).fill({ deviceId: "d1" }));
  expect(tooMany).toMatchObject({ status: 400, body: { error: { code: "invalid_input" } } });
  expect((await gateway.post("/gateway/reports", { deviceId: "d1" })).status).toBe(400);
});

test("batches that wait share one write, and each is told of its own faults", async () => {
  const fleet = await silentFleet(3);
  const batches = [1, 2, 3, 4].map(
    (number) => new GatewayBatch(REPORT_RULES, [{ deviceId: `d${number}`, batteryPct: number }]),
  );
  const nextStamp = () => server.app.get(FleetWriter).write(fleet.id, "routine", async (at) => at);
  const take = (batch) => server.app.get(ReportIntakeService).take(fleet.id, batch);
  const [before] = await Promise.all([nextStamp(), ...batches.map(take)]);
  expect(await nextStamp()).toBe(before + 2);
  expect(batches.map((batch) => batch.receipt().accepted)).toEqual([1, 1, 1, 0]);
  expect((await fleet.list()).map(({ batteryPct }) => batteryPct)).toEqual([1, 2, 3]);
});

test("a write that waited for another instance builds on its readings, under a later stamp", async () => {
  const fleet = await silentFleet();
  const other = await server.addInstance();
  let sent;
  const earlierStamp = await other.app
    .get(FleetWriter)
    .write(fleet.id, "routine", async (stamp) => {
      sent = fleet.push("reports", [
        { deviceId: "d1", at: minutesAgo(2), ...LOOP, batteryPct: 55 },
      ]);
      await expect.poll(() => server.sql(WAITING_FOR_A_LOCK)).toHaveLength(1);
      await other.app
        .get(Postgres)
        .rows(
          "UPDATE vehicle_telemetry SET stamp = $2, battery_pct = 40, battery_at = now() WHERE fleet_id = $1",
          [fleet.id, stamp],
        );
      return stamp;
    });
  expect(await sent).toEqual({ accepted: 1, rejected: [] });
  expect(await fleet.list()).toMatchObject([{ ...LOOP, batteryPct: 40 }]);
  expect(
    await server.sql("SELECT stamp::int FROM vehicle_telemetry WHERE fleet_id = $1", [fleet.id]),
  ).toEqual([{ stamp: earlierStamp + 1 }]);
});

test("any order, split and repetition of reports gives what they would in time order", async () => {
  const readings = fc.record(
    {
      place: fc.record({ lat: fc.integer({ min: 1, max: 80 }), lng: fc.nat(170) }),
      batteryPct: fc.nat(100),
      rangeKm: fc.nat(60),
      locked: fc.boolean(),
      alarmOn: fc.boolean(),
      headlightOn: fc.boolean(),
      tippedOver: fc.boolean(),
      signalDbm: fc.integer({ min: -120, max: -40 }),
      firmware: fc.constantFrom("1.0", "1.1", "2.0"),
    },
    { requiredKeys: [] },
  );
  const reports = fc
    .array(readings, { minLength: 1, maxLength: 8 })
    .map((all) =>
      all.map(({ place, ...rest }, at) => ({ at: minutesAgo(20 - at), ...place, ...rest })),
    );
  await fc.assert(
    fc.asyncProperty(reports.chain(anyDelivery), async ({ inOrder, batches }) => {
      const fleet = await silentFleet();
      const send = (batch) =>
        fleet.push(
          "reports",
          batch.map((one) => ({ deviceId: "d1", ...one })),
        );
      for (const batch of batches) await send(batch);

      const { at, ...expected } = Object.assign({}, ...inOrder);
      const { hardware, ...vehicle } = await fleet.detail(fleet.ids[0]);
      expect({ ...vehicle, ...hardware }).toMatchObject({
        ...expected,
        lastSeenAt: at,
        fixAt: inOrder.findLast(({ lat }) => lat)?.at ?? null,
      });
    }),
    { seed: 11, numRuns: 40 },
  );
});
