import { taskPrioritySchema, taskStatusSchema, taskTypeSchema } from "@kerbhound/domain/task";
import { applyTaskFeed } from "@kerbhound/domain/task-feed";
import { matchesTask } from "@kerbhound/domain/task-filters";
import { readTaskSearch } from "@kerbhound/domain/task-search";
import fc from "fast-check";
import { expect, test } from "vitest";

import { VehicleRegistryService } from "../../src/modules/vehicles/vehicle-registry.service.ts";
import {
  createStockedFleet,
  LOOP,
  minutesAgo,
  numberedVehicles,
} from "../support/stocked-fleet.ts";
import { addTask } from "../support/task-samples.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function everyPage(fleet, query = {}) {
  const { status, body } = await fleet.operator.get(`/tasks?${new URLSearchParams(query)}`);
  expect(status, JSON.stringify(body)).toBe(200);
  if (body.next === null) return body.items;
  expect(body.items).toHaveLength(30);
  return [...body.items, ...(await everyPage(fleet, { ...query, after: body.next }))];
}
const titles = async (fleet, query) => (await everyPage(fleet, query)).map(({ title }) => title);
const feed = async ({ operator }, since = "") =>
  (await operator.get(`/tasks/feed?since=${since}`)).body;

test("overdue tasks come first, then by due time and priority, then the latest to end", async () => {
  const fleet = await createStockedFleet(server, 1);
  const inOrder = [
    { dueAt: minutesAgo(5), priority: "low" },
    { dueAt: minutesAgo(-5) },
    { priority: "high" },
    { priority: "low" },
    { status: "cancelled" },
    { status: "done", dueAt: minutesAgo(60) },
  ];
  const tasks = [];
  for (const fields of inOrder.toReversed()) tasks.unshift(await addTask(fleet, fields));
  expect(await everyPage(fleet)).toEqual(tasks);
});

test("a search finds any of a task's vehicles, and knows of new codes and devices", async () => {
  const fleet = await createStockedFleet(server, 42);
  await addTask(fleet, { vehicleIds: [fleet.ids[3]] });
  await addTask(fleet, {
    type: "repair",
    vehicleIds: [fleet.ids[0], fleet.ids[41]],
    status: "done",
  });
  expect(await titles(fleet, { q: "V-4" })).toEqual(["Collect V-4"]);
  expect(await titles(fleet, { q: " v 0042" })).toEqual(["Repair V-1 +1"]);

  await fleet.push("vehicles", numberedVehicles(1, 43));
  await addTask(fleet, { vehicleIds: [(await fleet.list()).at(-1).id] });
  await server.app.get(VehicleRegistryService).setDevice(fleet.id, "V-4", "867530900");
  expect(await titles(fleet, { q: "43, 867530900" })).toEqual(["Collect V-4", "Collect V-43"]);
});

test("the server's pages hold just what the app's own filters let through", async () => {
  const fleet = await createStockedFleet(server, 210);
  const places = [LOOP, { lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 }];
  // 1.95 km and 2.05 km away, to the north and to the east.
  places.push({ ...LOOP, lat: 41.89564 }, { ...LOOP, lat: 41.89654 });
  places.push({ ...LOOP, lng: -87.60625 }, { ...LOOP, lng: -87.60504 });
  await fleet.push(
    "reports",
    places.map((place, at) => ({ deviceId: `d${at + 1}`, ...place })),
  );

  const people = [fleet.operator.id, fleet.supervisor.id];
  const anyTask = fc.record({
    status: fc.constantFrom(...taskStatusSchema.options),
    type: fc.constantFrom(...taskTypeSchema.options),
    priority: fc.constantFrom(...taskPrioritySchema.options),
    assigneeId: fc.constantFrom(null, ...people),
    dueAt: fc.constantFrom(null, minutesAgo(9), minutesAgo(-9)),
    vehicleIds: fc.shuffledSubarray(fleet.ids.slice(0, 7), { minLength: 1, maxLength: 3 }),
  });
  for (const fields of fc.sample(anyTask, { seed: 4, numRuns: 100 })) await addTask(fleet, fields);
  const all = await everyPage(fleet);
  expect(new Set(all.map(({ id }) => id)).size).toBe(100);
  expect(all).toHaveLength(100);

  const vehicles = (await fleet.list()).map((vehicle, key) => ({ ...vehicle, key }));
  const some = (values) => fc.oneof(fc.constant([]), fc.subarray(values));
  const anyQuery = fc.record({
    status: some(taskStatusSchema.options),
    type: some(taskTypeSchema.options),
    priority: some(taskPrioritySchema.options),
    assigneeId: some(["none", ...people]),
    near: fc.constantFrom(null, null, places[0], places[1]),
    q: fc.constantFrom("", "", "v", "3", "re", "collect v-2", "nothing"),
  });
  await fc.assert(
    fc.asyncProperty(anyQuery, async ({ near, ...query }) => {
      const filters = { ...query, near, search: readTaskSearch(query.q, vehicles) };
      const found = await everyPage(fleet, {
        ...query,
        ...(near && { near: [near.lat, near.lng] }),
      });
      expect(found).toEqual(all.filter((task) => matchesTask(task, filters)));
    }),
    { seed: 4, numRuns: 80 },
  );
});

test("a phone that polls while others write ends equal to the database", async () => {
  const fleet = await createStockedFleet(server, 1);
  let held;
  const poll = async () => (held = applyTaskFeed(held, await feed(fleet, held?.cursor)));
  let writing = true;
  const writers = Promise.all(
    taskStatusSchema.options.map(async (status) => {
      for (let count = 0; count < 10; count++) await addTask(fleet, { status });
    }),
  ).finally(() => (writing = false));
  while (writing) await poll();
  await writers;
  expect((await poll()).items).toEqual(await everyPage(fleet));
});

test("the feed sends only what changed, or all for a cursor that it cannot use", async () => {
  const fleet = await createStockedFleet(server, 1);
  const first = await addTask(fleet);
  const { cursor } = await feed(fleet);
  expect(await feed(fleet, cursor)).toEqual({ cursor, whole: false, items: [] });
  const second = await addTask(fleet, { status: "done" });
  expect(await feed(fleet, cursor)).toMatchObject({ whole: false, items: [second] });
  for (const unusable of ["another-epoch.1", `${cursor}000`])
    expect(await feed(fleet, unusable)).toMatchObject({ whole: true, items: [first, second] });
});
