import { expect, test } from "vitest";

import { SPOT } from "./spots/spot-fleet.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";
import { addTask, samplePhoto } from "./support/task-samples.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();

const newSpot = async ({ supervisor }) => (await supervisor.post("/spots", SPOT)).body;

test.each([
  ["a vehicle", ({ ids }) => `/vehicles/${ids[0]}`, { tags: ["event"] }, "code"],
  ["a task", async (fleet) => `/tasks/${(await addTask(fleet)).id}`, { notes: "Gate" }, "status"],
  [
    "a spot",
    async (fleet) => `/spots/${(await newSpot(fleet)).id}`,
    { name: "Pier" },
    "inUseCount",
  ],
  ["an account", () => "/me", { pushToken: "van-phone" }, "fleet"],
])("%s can be read, changed and sent back whole", async (_, pathIn, change, readOnly) => {
  const fleet = await createStockedFleet(server, 1);
  const path = await pathIn(fleet);
  const edit = async (body) => (await fleet.supervisor.patch(path, body)).body;
  const record = (await fleet.supervisor.get(path)).body;
  expect((await edit({ ...record, colour: 1 })).error.message).toContain("colour");
  expect((await edit({ [readOnly]: record[readOnly] })).error.message).toContain(readOnly);
  expect(await edit({ ...record, ...change })).toMatchObject(change);
});

test("null in an optional field is the same as leaving it out", async () => {
  const fleet = await createStockedFleet(server, 1);
  const { supervisor, ids } = fleet;
  const job = await fleet.sendJob("tags", { add: ["event"], remove: null }, ids);
  expect(job.payload).toEqual({ add: ["event"], remove: [] });
  const edit = { version: 2, mode: "collect", tags: null };
  expect((await supervisor.patch(`/vehicles/${ids[0]}`, edit)).body.tags).toEqual(["event"]);
  expect((await supervisor.post("/spots", { ...SPOT, active: null })).body.active).toBe(true);
  expect(await fleet.claim(null)).toEqual([]);

  const task = await addTask(fleet, { status: "in_progress", priority: null, notes: null });
  const completion = { notes: null, photo: null, vehicleIds: null };
  const { body } = await supervisor.post(`/tasks/${task.id}/complete`, completion);
  expect(body).toMatchObject({ status: "done", priority: "normal", notes: "", photoUrl: null });
});

test("null in a task's edit clears that field and no other", async () => {
  const fleet = await createStockedFleet(server, 1);
  const { id } = await addTask(fleet, { notes: "Gate", dueAt: "2030-01-01T10:00+0100" });
  const edit = async (body) => (await fleet.supervisor.patch(`/tasks/${id}`, body)).body;
  expect(await edit({ assigneeId: null })).toMatchObject({ assigneeId: null, notes: "Gate" });
  expect(await edit({ notes: null })).toMatchObject({
    notes: "",
    dueAt: "2030-01-01T09:00:00.000Z",
  });
});

test.each([
  ["2024-05-06T08:30Z", "2024-05-06T08:30:00.000Z"],
  ["2024-05-06T08:30-07:00", "2024-05-06T15:30:00.000Z"],
  ["2024-05-06T08:30:15+0530", "2024-05-06T03:00:15.000Z"],
  ["2024-05-06T08:30:15.250000+02", "2024-05-06T06:30:15.250Z"],
])("a gateway's %s is %s", async (startedAt, stored) => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.push("trips", [{ id: "t", deviceId: "d1", startedAt }]);
  expect((await fleet.detail(fleet.ids[0])).trips).toMatchObject([{ startedAt: stored }]);
});

test("a time with no offset, or no such day, is never guessed at", async () => {
  const fleet = await createStockedFleet(server, 1);
  const times = [
    "2024-05-06",
    "2024-05-06T08:30",
    "2024-05-06T08:30:00",
    "2024-02-30T08:30Z",
    1e12,
  ];
  const trips = times.map((startedAt) => ({ id: "t", deviceId: "d1", startedAt }));
  expect(await fleet.push("trips", trips)).toMatchObject({
    accepted: 0,
    rejected: times.map(() => ({
      field: "startedAt",
      reason: expect.stringContaining("ISO 8601"),
    })),
  });
});

test.each(["/tasks", "/bulk-jobs", "/insights"])("an empty cursor starts %s", async (path) => {
  const { operator } = await server.createFleet();
  expect((await operator.get(`${path}?after=`)).body).toMatchObject({ items: [], next: null });
});

test("a photo may come as a data URL", async () => {
  const fleet = await createStockedFleet(server, 1);
  const photo = `data:image/jpeg;base64,${await samplePhoto()}`;
  const { photoUrl } = await addTask(fleet, { status: "done", photo });
  expect((await fleet.operator.get(photoUrl)).status).toBe(200);
});

test.each([
  ["/vehicles/42", "id"],
  ["/insights?kind=gossip", "kind"],
  ["/insights/count?createdAfter=today", "createdAfter"],
  ["/bulk-jobs?mine=perhaps", "mine"],
  ["/bulk-jobs?after=2", "after"],
  ["/tasks?near=home", "near"],
])("%s is refused with the name of its parameter", async (path, field) => {
  const { status, body } = await (await createStockedFleet(server, 1)).supervisor.get(path);
  expect([status, body.error.details[0].field]).toEqual([400, field]);
  expect(body.error.message).toMatch(new RegExp(`^${field}: `));
});
