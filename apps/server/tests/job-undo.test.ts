import { expect, test } from "vitest";

import { createStockedFleet } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const undo = (caller, job) => caller.post(`/bulk-jobs/${job.id}/undo`);

test("an undo reverses only what its job changed", async () => {
  const fleet = await createStockedFleet(server, 3);
  await fleet.sendJob("tags", { add: ["event"] }, [fleet.ids[0]]);
  await fleet.sendJob("tags", { add: ["old", "kept"] }, [fleet.ids[1]]);
  const job = await fleet.sendJob("tags", { add: ["event"], remove: ["old"] }, fleet.ids);

  const { body } = await undo(fleet.supervisor, job);
  expect(body).toMatchObject({
    undoOf: job.id,
    payload: job.payload,
    vehicleIds: fleet.ids.slice(1),
  });
  expect((await fleet.list()).map(({ tags }) => tags)).toEqual([["event"], ["old", "kept"], []]);
  expect((await fleet.readJob(job.id)).undoneBy).toBe(body.id);
});

test("a vehicle edited since, even to the same mode, is left as it is", async () => {
  const fleet = await createStockedFleet(server, 5);
  const [setAgain, patchedAgain, thereAndBack, tagged, onlyRung] = fleet.ids;
  const job = await fleet.sendJob("mode", { mode: "maintenance" }, fleet.ids);
  await fleet.sendJob("mode", { mode: "collect" }, [thereAndBack]);
  await fleet.sendJob("mode", { mode: "maintenance" }, [setAgain, thereAndBack]);
  await fleet.operator.patch(`/vehicles/${patchedAgain}`, { version: 2, mode: "maintenance" });
  await fleet.sendJob("tags", { add: ["no brakes"] }, [tagged]);
  await fleet.sendJob("hardware", { action: "ring" }, [onlyRung]);
  await fleet.push("reports", [{ deviceId: "d5", batteryPct: 3 }]);

  const { body } = await undo(fleet.supervisor, job);
  expect(Object.values(body.reasons)).toEqual(Array(4).fill("changed since"));
  expect((await fleet.list()).map(({ mode }) => mode)).toEqual([
    ...Array(4).fill("maintenance"),
    "live",
  ]);
});

test("an undo does not put a vehicle in a trip back into storage", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.sendJob("mode", { mode: "storage" }, fleet.ids);
  const job = await fleet.sendJob("mode", { mode: "live" }, fleet.ids);
  await fleet.startTrip("d1");
  expect(Object.values((await undo(fleet.supervisor, job)).body.reasons)).toEqual(["in trip"]);
  expect(await fleet.list()).toMatchObject([{ mode: "live" }]);
});

test("a job is undone by its author or a supervisor", async () => {
  const fleet = await createStockedFleet(server, 1);
  const send = () => fleet.sendJob("mode", { mode: "collect" }, fleet.ids, fleet.operator);
  const job = await send();
  expect((await undo(await fleet.addMember("operator", "Otto"), job)).status).toBe(403);
  expect((await undo((await server.createFleet()).supervisor, job)).status).toBe(404);
  expect((await undo(fleet.operator, job)).status).toBe(201);
  expect((await undo(fleet.supervisor, await send())).status).toBe(201);
});

test("a job is undone once, and a command, an undo or a job that changed nothing never", async () => {
  const fleet = await createStockedFleet(server, 1);
  const job = await fleet.sendJob("mode", { mode: "collect" }, fleet.ids);
  const racing = await Promise.all([undo(fleet.supervisor, job), undo(fleet.supervisor, job)]);
  expect(racing.map(({ status }) => status).sort()).toEqual([201, 409]);

  for (const other of [
    racing.find(({ status }) => status === 201).body,
    await fleet.sendJob("hardware", { action: "ring" }, fleet.ids),
    await fleet.sendJob("mode", { mode: "live" }, fleet.ids),
  ]) {
    expect((await undo(fleet.supervisor, other)).body.error.code).toBe("not_undoable");
  }
});
