import { expect, test } from "vitest";

import { VehicleRegistryService } from "../src/modules/vehicles/vehicle-registry.service.ts";
import { createStockedFleet, LOOP, minutesAgo, numberedVehicles } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const registry = server.app.get(VehicleRegistryService);

test("registering again updates the model and nothing else", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.sendJob("mode", { mode: "retired" }, fleet.ids);
  const again = { deviceId: " d1 ", code: "V-1", model: "Cargo bike" };
  expect(await fleet.push("vehicles", [again, again])).toEqual({ accepted: 2, rejected: [] });
  expect((await fleet.gateway.get("/vehicles")).body.items).toMatchObject([
    { id: fleet.ids[0], model: "Cargo bike", mode: "retired", version: 2, ...LOOP },
  ]);
});

test("a code or a device cannot take another partner", async () => {
  const fleet = await createStockedFleet(server, 1);
  const pairs = ["v-1 new", "V-9 d1", "V-2 007", "v-2 008", "V-3 007"].map((pair) =>
    pair.split(" "),
  );
  const sent = pairs.map(([code, deviceId]) => ({ code, deviceId, model: "Bike" }));
  const { accepted, rejected } = await fleet.push("vehicles", sent);
  expect(accepted).toBe(1);
  expect(rejected.map(({ index, reason }) => [index, reason])).toEqual([
    [0, "v-1 already has device d1"],
    [1, "Device d1 already belongs to V-1"],
    [3, "Code v-2 is listed twice, first at index 2"],
    [4, "Device 007 is listed twice, first at index 2"],
  ]);
  expect(await fleet.list()).toMatchObject([{ deviceId: "d1" }, { deviceId: "007", mode: "live" }]);
});

test("an import is all or nothing, names both rows of a clash, and can be run again", async () => {
  const fleet = await createStockedFleet(server, 2);
  const rows = numberedVehicles(6000);
  rows[0].model = "Bike";
  const { problems } = await registry.importAll(fleet.id, [...rows, rows[40], { code: "V-0" }]);
  expect(problems).toEqual([
    { index: 6000, otherIndex: 40, field: "code", reason: "Code V-41 is listed twice" },
    { index: 6001, field: "deviceId", reason: "Must be text" },
  ]);
  const tally = { added: 5998, updated: 1, unchanged: 1, problems: [] };
  expect(await registry.importAll(fleet.id, rows, { dryRun: true })).toEqual(tally);
  expect(await fleet.list()).toMatchObject([{ model: "Scooter" }, { model: "Scooter" }]);

  const progress = [];
  const onProgress = (done) => progress.push(done);
  expect(await registry.importAll(fleet.id, rows, { onProgress })).toEqual(tally);
  expect((await fleet.list()).map(({ code }) => code)).toEqual(rows.map(({ code }) => code));
  expect(progress).toEqual([5000, 5998]);
  expect(await registry.importAll(fleet.id, rows)).toMatchObject({ added: 0, unchanged: 6000 });
});

test("a swapped unit fails pending commands and is not believed about its past", async () => {
  const fleet = await createStockedFleet(server, 1);
  const [id] = fleet.ids;
  await fleet.push("reports", [
    { deviceId: "d1", at: minutesAgo(-1), batteryPct: 70, firmware: "old" },
  ]);
  const claimedJob = await fleet.sendJob("hardware", { action: "lock" }, [id]);
  const [command] = await fleet.claim();
  const waitingJob = await fleet.sendJob("hardware", { action: "ring" }, [id]);

  expect(await registry.setDevice(fleet.id, "v-1", "spare")).toMatchObject({ deviceId: "spare" });
  expect(await fleet.claim()).toEqual([]);
  expect((await fleet.push("commands/results", [{ id: command.id, ok: true }])).accepted).toBe(0);
  for (const job of [claimedJob, waitingJob]) {
    expect((await fleet.readJob(job.id)).reasons).toEqual({ [id]: "device replaced" });
  }

  const receipt = await fleet.push("reports", [
    { deviceId: "spare", at: minutesAgo(1), rangeKm: 9, firmware: "on the bench" },
    { deviceId: "spare", batteryPct: 33 },
    { deviceId: "d1", batteryPct: 1 },
  ]);
  expect(receipt).toMatchObject({
    accepted: 1,
    rejected: [{ field: "at" }, { field: "deviceId" }],
  });
  expect((await fleet.startTrip("spare")).rejected).toMatchObject([{ field: "startedAt" }]);
  const detail = await fleet.detail(id);
  expect(detail).toMatchObject({ batteryPct: 33, rangeKm: null, hardware: { firmware: null } });
  expect(detail.activity[0]).toMatchObject({ kind: "device", before: "d1", after: "spare" });
});

test("a unit cannot be fitted to two vehicles, nor to an unknown one", async () => {
  const fleet = await createStockedFleet(server, 2);
  await expect(registry.setDevice(fleet.id, "V-1", "d2")).rejects.toThrow("already belongs to V-2");
  await expect(registry.setDevice(fleet.id, "V-7", "d7")).rejects.toThrow("Vehicle V-7 not found");
  await registry.setDevice(fleet.id, "V-1", "d1");
  expect((await fleet.detail(fleet.ids[0])).activity).toEqual([]);
});
