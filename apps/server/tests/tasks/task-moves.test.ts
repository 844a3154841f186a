import { expect, test } from "vitest";

import { AnalysisService } from "../../src/modules/analysis/analysis.service.ts";
import { createStockedFleet, LOOP } from "../support/stocked-fleet.ts";
import { addTask } from "../support/task-samples.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const ELSEWHERE = { lat: 41.9, lng: -87.65 };
const outcome = ({ status, body }) => (status < 300 ? body.status : `${status} ${body.error.code}`);
const read = async (fleet, { id }) => (await fleet.operator.get(`/tasks/${id}`)).body;

test("a task needs only a type and vehicles, and takes its title from them", async () => {
  const { supervisor, ids } = await createStockedFleet(server, 3);
  const vehicleIds = [ids[1], ids[0], ids[1], ids[2]];
  const { status, body } = await supervisor.post("/tasks", { type: "swap_battery", vehicleIds });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: "Swap battery V-2 +2",
    vehicleIds: [ids[1], ids[0], ids[2]],
    status: "open",
    priority: "normal",
    assigneeId: null,
    dueAt: null,
    photoUrl: null,
    createdBy: supervisor.id,
    ...LOOP,
  });
});

test.each([
  ["open", "in_progress", "409 task_not_started", "cancelled", "open"],
  ["in_progress", "409 task_started", "done", "cancelled", "in_progress"],
  ["done", ...Array(4).fill("409 task_ended")],
  ["cancelled", ...Array(4).fill("409 task_ended")],
])("from %s: start gives %s, complete %s, cancel %s, edit %s", async (status, ...expected) => {
  const fleet = await createStockedFleet(server, 1);
  const path = async () => `/tasks/${(await addTask(fleet, { status })).id}`;
  const replies = [];
  for (const move of ["start", "complete", "cancel"])
    replies.push(await fleet.operator.post(`${await path()}/${move}`));
  replies.push(await fleet.supervisor.patch(await path(), { notes: "Bring a pump" }));
  expect(replies.map(outcome)).toEqual(expected);
});

test("an operator cannot work a colleague's task, or cancel an unassigned one", async () => {
  const fleet = await createStockedFleet(server, 1);
  const other = await fleet.addMember("operator", "Otto Other");
  for (const [move, fields] of [
    ["start", {}],
    ["cancel", {}],
    ["complete", { status: "in_progress" }],
    ["cancel", { assigneeId: null }],
  ]) {
    const task = await addTask(fleet, fields);
    expect(outcome(await other.post(`/tasks/${task.id}/${move}`))).toBe("403 forbidden");
    expect(await read(fleet, task)).toEqual(task);
  }
});

test("operators starting one task together, over two instances, leave one owner", async () => {
  const fleet = await createStockedFleet(server, 1);
  const urls = [server.url, (await server.addInstance()).url];
  const crew = await Promise.all([..."ABCDEF"].map((name) => fleet.addMember("operator", name)));
  for (let round = 0; round < 5; round++) {
    const task = await addTask(fleet, { assigneeId: null });
    const replies = await Promise.all(
      crew.map((member, at) => member.at(urls[at % 2]).post(`/tasks/${task.id}/start`)),
    );
    const winner = crew[replies.findIndex(({ status }) => status === 200)];
    expect(replies.flatMap(({ body }) => body.error?.message ?? [])).toEqual(
      Array(5).fill(`${winner.name} has already started this task`),
    );
    expect((await read(fleet, task)).assigneeId).toBe(winner.id);
  }
});

test("a completion is kept apart from the instructions, and is made once", async () => {
  const fleet = await createStockedFleet(server, 1);
  const task = await addTask(fleet, { status: "in_progress", notes: "By the gate" });
  const complete = () =>
    fleet.supervisor.post(
      `/tasks/${task.id}/complete`,
      { notes: "In the van" },
      { "Idempotency-Key": "one" },
    );
  const { body } = await complete();
  expect(body).toMatchObject({
    notes: "By the gate",
    completionNotes: "In the van",
    assigneeId: fleet.operator.id,
    completedBy: fleet.supervisor.id,
    completedAt: expect.any(String),
  });
  expect((await complete()).body).toEqual(body);
  expect(await read(fleet, task)).toEqual(body);
});

test("a completion is refused if the task has gained a vehicle, but not if it has lost one", async () => {
  const fleet = await createStockedFleet(server, 3);
  const [one, two, three] = fleet.ids;
  const { id } = await addTask(fleet, { status: "in_progress", vehicleIds: [one, two] });
  const complete = () => fleet.operator.post(`/tasks/${id}/complete`, { vehicleIds: [one, two] });
  await fleet.supervisor.patch(`/tasks/${id}`, { vehicleIds: [one, three] });
  expect((await complete()).body.error).toMatchObject({
    code: "task_grew",
    details: { vehicleIds: [three] },
  });
  await fleet.supervisor.patch(`/tasks/${id}`, { vehicleIds: [two] });
  expect(outcome(await complete())).toBe("done");
});

test("an edit changes only what it names, and reassigning reopens the task", async () => {
  const fleet = await createStockedFleet(server, 1);
  const task = await addTask(fleet, { status: "in_progress", notes: "Keep me", priority: "high" });
  const edit = (changes) => fleet.supervisor.patch(`/tasks/${task.id}`, changes);
  expect((await edit({ dueAt: "2027-03-01T04:00:00-06:00", version: task.version })).body).toEqual({
    ...task,
    dueAt: "2027-03-01T10:00:00.000Z",
    version: task.version + 1,
  });
  expect(outcome(await edit({ notes: "", version: task.version }))).toBe("409 version_mismatch");
  expect((await edit({ assigneeId: null })).body).toMatchObject({
    status: "open",
    startedAt: null,
    notes: "Keep me",
  });
});

test("a disabled operator gets no new task, but theirs can still be edited", async () => {
  const fleet = await createStockedFleet(server, 1);
  const { id, type, vehicleIds, assigneeId } = await addTask(fleet);
  await server.sql("UPDATE operators SET disabled_at = now() WHERE id = $1", [assigneeId]);
  const refused = await fleet.supervisor.post("/tasks", { type, vehicleIds, assigneeId });
  expect(refused.body.error.message).toBe("Assignee not found");
  expect(outcome(await fleet.supervisor.patch(`/tasks/${id}`, { priority: "low" }))).toBe("open");
});

test("a task follows its first vehicle until it ends", async () => {
  const fleet = await createStockedFleet(server, 1, { silent: true });
  const task = await addTask(fleet);
  expect(task).toMatchObject({ lat: null, lng: null });
  await fleet.push("reports", [{ deviceId: "d1", ...LOOP }]);
  expect(await read(fleet, task)).toMatchObject(LOOP);
  await fleet.operator.post(`/tasks/${task.id}/cancel`);
  await fleet.push("reports", [{ deviceId: "d1", ...ELSEWHERE }]);
  expect(await read(fleet, task)).toMatchObject(LOOP);
});

test("a task made from an insight stays at the insight's place", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.push("reports", [{ deviceId: "d1", tippedOver: true }]);
  await server.app.get(AnalysisService).run(fleet.id);
  const [insight] = (await fleet.operator.get("/insights")).body.items;
  await fleet.push("reports", [{ deviceId: "d1", ...ELSEWHERE }]);
  expect(await addTask(fleet, { insightId: insight.id })).toMatchObject(LOOP);
});

test("a vehicle's detail lists its own active tasks", async () => {
  const fleet = await createStockedFleet(server, 2);
  await addTask(fleet);
  await addTask(fleet, { vehicleIds: fleet.ids, status: "done" });
  const active = await addTask(fleet, { vehicleIds: fleet.ids, status: "in_progress" });
  expect((await fleet.detail(fleet.ids[1])).tasks).toEqual([active]);
});
