import { vehicleSchema } from "@kerbhound/domain/vehicle";
import { expect, test } from "vitest";

import { SPOT } from "./spots/spot-fleet.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();

async function oneVehicle() {
  const fleet = await createStockedFleet(server, 1);
  const [id] = fleet.ids;
  return { fleet, id, edit: (body) => fleet.operator.patch(`/vehicles/${id}`, body) };
}

test("an edit of mode and tags is one version, logged with who, before and after", async () => {
  const { fleet, id, edit } = await oneVehicle();
  await fleet.push("reports", [{ deviceId: "d1", batteryPct: 12 }]);
  const { body } = await edit({ version: 1, mode: "collect", tags: ["Flat ", "flat"] });
  expect(vehicleSchema.strict().parse(body)).toMatchObject({
    version: 2,
    mode: "collect",
    tags: ["flat"],
  });
  const by = { operatorName: "Olga Operator", outcome: "ok", jobId: null };
  expect((await fleet.detail(id)).activity).toMatchObject([
    { kind: "tags", before: [], after: ["flat"], ...by },
    { kind: "mode", before: "live", after: "collect", ...by },
  ]);
  expect((await edit({ version: 2, mode: "collect" })).body.version).toBe(2);
});

test("of two edits to one version, one wins and the other is told to reload", async () => {
  const { fleet, id, edit } = await oneVehicle();
  const replies = await Promise.all(["a", "b"].map((tag) => edit({ version: 1, tags: [tag] })));
  const [won, lost] = replies.sort((left, right) => left.status - right.status);
  expect([won.status, lost.status, lost.body.error.code]).toEqual([200, 409, "version_mismatch"]);
  expect(await fleet.detail(id)).toMatchObject({
    tags: won.body.tags,
    activity: [{ kind: "tags" }],
  });
});

test.each(["storage", "retired"])("an edit to %s during a trip is refused whole", async (mode) => {
  const { fleet, edit } = await oneVehicle();
  await fleet.startTrip("d1");
  const { status, body } = await edit({ version: 1, mode, tags: ["x"] });
  expect([status, body.error.code]).toEqual([409, "in_trip"]);
  expect(await fleet.list()).toMatchObject([{ mode: "live", tags: [], version: 1 }]);
});

test("storage takes a vehicle out of its spot, and an undo puts it back", async () => {
  const { fleet, id, edit } = await oneVehicle();
  const spotId = (await fleet.supervisor.post("/spots", SPOT)).body.id;
  await server.sql("UPDATE vehicles SET spot_id = $2 WHERE id = $1", [id, spotId]);
  expect((await edit({ version: 1, mode: "collect" })).body.spotId).toBe(spotId);
  const job = await fleet.sendJob("mode", { mode: "storage" }, [id]);
  expect(await fleet.list()).toMatchObject([{ spotId: null }]);
  await fleet.supervisor.post(`/bulk-jobs/${job.id}/undo`);
  expect(await fleet.list()).toMatchObject([{ mode: "collect", spotId }]);
});

test("only a change to live mode restarts the idle clock", async () => {
  const { id, edit } = await oneVehicle();
  const wentLive = async () =>
    (await server.sql("SELECT went_live_at FROM vehicles WHERE id = $1", [id]))[0].went_live_at;
  await edit({ version: 1, mode: "live", tags: ["x"] });
  await edit({ version: 2, mode: "collect" });
  expect(await wentLive()).toBeNull();
  await edit({ version: 3, mode: "live" });
  expect(await wentLive()).toBeInstanceOf(Date);
});

test("another fleet's vehicle is not found", async () => {
  const { id } = await oneVehicle();
  const { supervisor } = await server.createFleet();
  expect((await supervisor.get(`/vehicles/${id}`)).status).toBe(404);
  expect((await supervisor.patch(`/vehicles/${id}`, { version: 1, tags: [] })).status).toBe(404);
});
