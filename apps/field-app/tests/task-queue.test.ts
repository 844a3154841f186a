import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { expect, test } from "vitest";

import { CallFailure } from "../lib/backend/call-failure";
import { clearCache } from "../lib/storage/saved-json";
import { QueueStorage } from "../lib/tasks/queue-storage";
import { TaskQueue } from "../lib/tasks/task-queue";
import { memoryStorage } from "./support/memory-storage";

function newPhone(stored = {}) {
  const storage = memoryStorage();
  const disk = storage.values;
  for (const [key, value] of Object.entries(stored)) disk.set(key, value);
  // As on a phone, keys do not come in the order that they were written.
  storage.keys = async () => [...disk.keys()].sort();
  const launch = (operatorId = "olga", newId = randomUUID) =>
    new TaskQueue(new QueueStorage(storage, operatorId), newId);
  return { disk, storage, launch };
}

/** Gives the calls that were made. */
async function send(queue, answer = (_call) => {}) {
  const calls = [];
  await queue.sendAll({
    send: async (call) => calls.push(call) && answer(call),
    onDelivered() {},
    onRefused() {},
  });
  return calls;
}

const failing =
  (status, code = "", message = "No") =>
  () =>
    Promise.reject(new CallFailure(status, code, message));
const task = (id) => ({ id, title: `Collect ${id}`, vehicleIds: ["v1"] });
const completion = (id, more = {}) => ({ move: "complete", task: task(id), ...more });
const paths = (calls) => calls.map(({ path }) => path);

const FORMAT_1 = {
  "task-queue/olga/photos/e1": "/9j/4A==",
  "task-queue/olga/entries/e1":
    '{"format":1,"id":"e1","order":1,"move":"complete","taskId":"a","title":"Collect a","vehicleIds":["v1"],"notes":"In the van","hasPhoto":true,"refusal":null}',
};

test("it writes format 1", async () => {
  const phone = newPhone();
  await phone
    .launch("olga", () => "e1")
    .add(completion("a", { notes: "In the van", photo: "/9j/4A==" }));
  expect(Object.fromEntries(phone.disk)).toEqual(FORMAT_1);
});

test("an entry of format 1 is always sent as the same request", async () => {
  const phone = newPhone(FORMAT_1);
  const [{ path, idempotencyKey, body }] = await send(phone.launch());
  expect([path, idempotencyKey, JSON.stringify(body)]).toEqual([
    "/tasks/a/complete",
    "e1",
    '{"notes":"In the van","vehicleIds":["v1"],"photo":"/9j/4A=="}',
  ]);
  expect(phone.disk.size).toBe(0);
});

test("through restarts, faults and lost replies, each entry is applied once and in order", async () => {
  const anyStep = fc.constantFrom(
    "add",
    "add",
    "restart",
    "send",
    "lose the reply",
    null,
    401,
    429,
    503,
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 60, size: "max" }), async (steps) => {
      const phone = newPhone();
      let queue = phone.launch();
      const made = [];
      const applied = new Map();
      const apply = ({ idempotencyKey, body }) => applied.set(idempotencyKey, body.photo);
      for (const step of [...steps, "send"]) {
        if (step === "add") {
          made.push(`photo ${made.length}`);
          await queue.add(completion(String(made.length), { photo: made.at(-1) }));
        } else if (step === "restart") queue = phone.launch();
        else if (step === "send") await Promise.all([send(queue, apply), send(queue, apply)]);
        else if (step === "lose the reply")
          await send(queue, (call) => apply(call) && failing(null)());
        else await send(queue, failing(step));
      }
      expect([...applied.values()]).toEqual(made);
      expect(phone.disk.size).toBe(0);
    }),
    { seed: 18, numRuns: 200 },
  );
});

test("it outlasts a session, and another operator's queue does not hold it", async () => {
  const phone = newPhone(FORMAT_1);
  await clearCache(phone.storage);
  expect(await send(phone.launch("sam"))).toEqual([]);
  expect(await send(phone.launch("olga"))).toHaveLength(1);
});

test("a refused entry keeps its notes and photo, blocks no other, and gives way to a new one", async () => {
  const phone = newPhone(FORMAT_1);
  await phone.launch().add(completion("b"));
  const refuseFirst = ({ path }) => path.includes("/a/") && failing(409, "task_grew", "It grew")();
  expect(await send(phone.launch(), refuseFirst)).toHaveLength(2);

  const queue = phone.launch();
  expect(await send(queue)).toEqual([]);
  const { entries } = queue.store.getState();
  expect(entries).toMatchObject([{ notes: "In the van", refusal: "It grew" }]);
  expect(await queue.storage.readPhoto(entries[0])).toBe("/9j/4A==");

  await queue.add(completion("a"));
  expect(paths(await send(queue))).toEqual(["/tasks/a/complete"]);
  expect(phone.disk.size).toBe(0);
});

test.each([
  ["a proxy's size limit", 413, "The photo is too large to send"],
  ["a Wi-Fi portal's page", 403, null],
])("%s (%i) leaves the refusal %j", async (_, status, refusal) => {
  const queue = newPhone(FORMAT_1).launch();
  await send(queue, () => Promise.reject(CallFailure.fromReply(status, "<html>")));
  expect(queue.store.getState().entries).toMatchObject([{ refusal }]);
});

test("a start that a supervisor has made meanwhile is no refusal", async () => {
  const phone = newPhone();
  await phone.launch().add({ move: "start", task: task("a") });
  await send(phone.launch(), failing(409, "task_started"));
  expect(phone.disk.size).toBe(0);
});

test("a damaged entry or photo is reported, and costs no other entry", async () => {
  const phone = newPhone({ ...FORMAT_1, "task-queue/olga/entries/e0": '{"format":1,"id' });
  phone.disk.delete("task-queue/olga/photos/e1");
  const queue = phone.launch();
  await queue.add(completion("b"));
  expect(paths(await send(queue))).toEqual(["/tasks/b/complete"]);
  expect(queue.store.getState()).toMatchObject({
    damagedIds: ["e0"],
    entries: [{ notes: "In the van", refusal: "Its photo could not be read" }],
  });
});

test.each(["photos", "entries"])(
  "work is not queued if the disk cannot take its %s",
  async (part) => {
    const phone = newPhone();
    const { write } = phone.storage;
    phone.storage.write = (key, value) =>
      key.includes(part) ? Promise.reject(new Error("Disk full")) : write(key, value);
    const queue = phone.launch();
    await expect(queue.add(completion("a", { photo: "/9j/4A==" }))).rejects.toThrow("Disk full");
    expect(queue.store.getState().entries).toEqual([]);
    expect(phone.disk.size).toBe(0);
  },
);

test("a double tap queues the work once", async () => {
  const queue = newPhone().launch();
  await Promise.all([queue.add(completion("a")), queue.add(completion("a"))]);
  expect(await send(queue)).toHaveLength(1);
});
