import { randomUUID } from "node:crypto";

import { bulkJobSchema } from "@kerbhound/domain/bulk-job";
import { expect, test } from "vitest";

import { createStockedFleet } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();

test("a tag added to 200, of which 50 have it, leaves one on each; 201 are refused", async () => {
  const fleet = await createStockedFleet(server, 201);
  const picked = fleet.ids.slice(0, 200);
  await fleet.sendJob("tags", { add: ["event"] }, picked.slice(0, 50));
  const repeated = [...picked, picked[0].toUpperCase()];
  const job = await fleet.sendJob("tags", { add: [" Event "] }, repeated, fleet.operator);

  expect(bulkJobSchema.parse(job)).toMatchObject({ vehicleIds: picked, changedCount: 150 });
  expect(Object.values(job.results)).toEqual(Array(200).fill("ok"));
  const tagged = Array(200).fill({ tags: ["event"], version: 2 });
  expect(await fleet.list()).toMatchObject([...tagged, { tags: [], version: 1 }]);

  const order = { kind: "tags", payload: { add: ["x"] }, vehicleIds: fleet.ids };
  expect(await fleet.operator.post("/bulk-jobs", order)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining("Pick at most 200 vehicles") } },
  });
});

test("a mode job fails a vehicle in a trip and another fleet's, and does the rest", async () => {
  const [fleet, theirs] = [
    await createStockedFleet(server, 2),
    await createStockedFleet(server, 1),
  ];
  const [parked, riding] = fleet.ids;
  await fleet.startTrip("d2");
  const job = await fleet.sendJob("mode", { mode: "storage" }, [...fleet.ids, ...theirs.ids]);
  expect(job.reasons).toEqual({ [riding]: "in trip", [theirs.ids[0]]: "not found" });
  expect(await fleet.list()).toMatchObject([{ mode: "storage" }, { mode: "live", version: 1 }]);
  expect(await theirs.list()).toMatchObject([{ mode: "live" }]);

  const entry = { kind: "mode", before: "live", after: "storage", jobId: job.id };
  expect((await fleet.detail(parked)).activity).toMatchObject([{ ...entry, outcome: "ok" }]);
  expect((await fleet.detail(riding)).activity).toMatchObject([{ ...entry, outcome: "failed" }]);
  expect((await fleet.sendJob("mode", { mode: "collect" }, [riding])).changedCount).toBe(1);
});

test("a vehicle with no room for a tag fails alone, and can still swap one", async () => {
  const fleet = await createStockedFleet(server, 2);
  const [full] = fleet.ids;
  await fleet.sendJob("tags", { add: Array.from({ length: 50 }, (_, at) => `${at}`) }, [full]);
  const job = await fleet.sendJob("tags", { add: ["more"] }, fleet.ids);
  expect([job.changedCount, job.reasons]).toEqual([1, { [full]: "over 50 tags" }]);
  expect((await fleet.sendJob("tags", { add: ["more"], remove: ["7"] }, [full])).changedCount).toBe(
    1,
  );
});

test("jobs racing over two instances each apply to current values", async () => {
  const fleet = await createStockedFleet(server, 20);
  const senders = [fleet.operator, fleet.supervisor.at((await server.addInstance()).url)];
  const tags = ["a", 'b "c"', "d,e", "null", "{f}\\", "🛴"];
  await Promise.all(
    tags.map((tag, at) => fleet.sendJob("tags", { add: [tag] }, fleet.ids, senders[at % 2])),
  );
  for (const vehicle of await fleet.list()) {
    expect([vehicle.tags.sort(), vehicle.version]).toEqual([tags, 7]);
  }
});

test("a double tap or a lost reply makes one job, and a key serves one request", async () => {
  const fleet = await createStockedFleet(server, 2);
  const elsewhere = fleet.supervisor.at((await server.addInstance()).url);
  const order = { kind: "hardware", payload: { action: "ring" }, vehicleIds: fleet.ids };
  const key = { "Idempotency-Key": randomUUID() };
  const send = (caller) => caller.post("/bulk-jobs", order, key);

  const replies = await Promise.all([fleet.supervisor, elsewhere, fleet.supervisor].map(send));
  replies.push(await send(elsewhere));
  for (const reply of replies) expect([reply.status, reply.body]).toEqual([201, replies[0].body]);

  const reuse = await elsewhere.post("/bulk-jobs", { ...order, payload: { action: "lock" } }, key);
  expect([reuse.status, reuse.body.error.code]).toEqual([409, "key_reused"]);
  expect(await fleet.claim()).toHaveLength(2);
});

test("history pages through the fleet's jobs, or one's own, newest first", async () => {
  const fleet = await createStockedFleet(server, 1);
  const sent = [];
  for (let number = 0; number < 35; number++) {
    const sender = number % 7 === 0 ? fleet.operator : fleet.supervisor;
    sent.unshift(await fleet.sendJob("tags", { add: [`${number}`] }, fleet.ids, sender));
  }
  const page = async (query) => (await fleet.operator.get(`/bulk-jobs${query}`)).body;
  const first = await page("");
  await fleet.sendJob("mode", { mode: "collect" }, fleet.ids);
  const second = await page(`?after=${first.next}`);
  expect([[...first.items, ...second.items], second.next]).toEqual([sent, null]);

  const own = sent.filter(({ operatorId }) => operatorId === fleet.operator.id);
  expect((await page("?mine=true")).items).toEqual(own);
  expect((await page("?after=nonsense")).error.code).toBe("invalid_input");

  const stranger = (await server.createFleet()).supervisor;
  expect((await stranger.get("/bulk-jobs")).body).toEqual({ items: [], next: null });
  expect((await stranger.get(`/bulk-jobs/${sent[0].id}`)).status).toBe(404);
});

test("the activity log cannot be rewritten", async () => {
  await expect(server.sql("UPDATE vehicle_activity SET refusal = NULL")).rejects.toThrow(
    "append-only",
  );
  await expect(server.sql("DELETE FROM command_outcomes")).rejects.toThrow("append-only");
});
