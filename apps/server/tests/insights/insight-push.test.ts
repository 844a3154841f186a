import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { listen, LOOPBACK, shutDown } from "@kerbhound/dev-stack/listen";
import { afterAll, beforeEach, expect, test } from "vitest";

import { BackgroundWork } from "../../src/common/background/background-work.ts";
import { startTestServer } from "../support/test-server.ts";
import { createAnalysedFleet } from "./analysed-fleet.ts";
import { place } from "./street-scene.ts";

const accept = (response) => response.writeHead(204).end();
const ignore = () => {};
let answer, calls;
beforeEach(() => {
  answer = accept;
  calls = [];
});
const relay = createServer(async (request, response) => {
  const message = await json(request);
  calls.push({ message, response, authorization: request.headers.authorization });
  answer(response, message);
});
const url = `http://${LOOPBACK}:${await listen(relay)}/push`;
afterAll(() => shutDown(relay));

const server = await startTestServer({ PUSH_RELAY_URL: url, PUSH_RELAY_TOKEN: "relay-secret" });
const background = server.app.get(BackgroundWork);
await background.start();

const titlesSentTo = ({ id }) =>
  calls.filter(({ message }) => message.token === id).map(({ message }) => message.title);
const registerPhone = (member, more = {}) => member.patch("/me", { pushToken: member.id, ...more });

/** Brings retries forward until no push is waiting. */
function allSettled() {
  return expect
    .poll(async () => {
      await server.sql(
        "SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs",
      );
      return server.sql("SELECT FROM waiting_pushes");
    })
    .toEqual([]);
}

/** One cluster of flat vehicles of each size. The larger, the more severe. */
async function fleetWithClusters(...sizes) {
  const fleet = await createAnalysedFleet(server);
  await registerPhone(fleet.operator);
  for (const size of sizes) await fleet.addVehicles(size, { batteryPct: 5, ...place(size * 1000) });
  return fleet;
}
const flat = (size) => `${size} flat vehicles within 200 m`;

test("a new finding is posted to the relay once, and its id opens it", async () => {
  const fleet = await fleetWithClusters(3);
  await fleet.analyse();
  await allSettled();
  await fleet.addVehicles(1, { batteryPct: 5, ...place(3000) });
  await fleet.analyse();
  await allSettled();

  const [{ id, message }] = await fleet.open();
  expect(calls.map((call) => [call.authorization, call.message])).toEqual([
    [
      "Bearer relay-secret",
      { token: fleet.operator.id, title: flat(3), body: message, insightId: id },
    ],
  ]);
});

test("an operator gets the three most severe of the kinds they have left on", async () => {
  const fleet = await fleetWithClusters(4, 9, 3, 6);
  await fleet.addVehicles(1, { tippedOver: true });
  await registerPhone(fleet.supervisor, { notifications: { low_battery_cluster: false } });
  await fleet.analyse();
  await allSettled();
  expect(titlesSentTo(fleet.operator)).toEqual([flat(9), flat(6), flat(4)]);
  expect(titlesSentTo(fleet.supervisor)).toEqual(["V-23 tipped over"]);
  expect(calls).toHaveLength(4);
});

test.each([
  ["fails", (response) => response.writeHead(503).end()],
  ["drops the connection", (response) => response.destroy()],
])("when the relay %s, pushes are tried again in their order", async (_, fail) => {
  answer = (response) => (calls.length <= 2 ? fail(response) : accept(response));
  const fleet = await fleetWithClusters(3, 4);
  await fleet.analyse();
  await allSettled();
  expect(titlesSentTo(fleet.operator)).toEqual([flat(4), flat(4), flat(4), flat(3)]);
});

test("a push that the relay refuses for good is not tried again", async () => {
  answer = (response) => response.writeHead(410).end();
  await (await fleetWithClusters(3)).analyse();
  await allSettled();
  expect(calls).toHaveLength(1);
});

test("a session that ends while its push waits gets nothing more", async () => {
  answer = ignore;
  const fleet = await fleetWithClusters(3, 4);
  const leavers = await Promise.all(
    ["Ana", "Ben", "Cy"].map((name) => fleet.addMember("operator", name)),
  );
  for (const leaver of leavers) await registerPhone(leaver);
  await fleet.analyse();
  await expect.poll(() => calls.length).toBe(4);

  await leavers[0].post("/auth/sign-out");
  await server.sql("UPDATE sessions SET expires_at = now() WHERE operator_id = $1", [
    leavers[1].id,
  ]);
  await server.sql("UPDATE operators SET disabled_at = now() WHERE id = $1", [leavers[2].id]);
  answer = accept;
  for (const { response } of calls.splice(0)) response.destroy();
  await allSettled();
  expect(calls.map(({ message }) => message.token)).toEqual([fleet.operator.id, fleet.operator.id]);
});

test("a hanging relay holds up no scheduled analysis, and is given up on", async () => {
  answer = ignore;
  const fleets = await Promise.all([3, 4, 5, 6, 7, 8].map((size) => fleetWithClusters(size)));
  await fleets[0].analyse();
  await expect.poll(() => calls.length).toBe(1);
  const [hanging] = calls;
  let mostHanging = 1;
  answer = (response) => (hanging.response.closed ? accept(response) : mostHanging++);

  await background.enqueue("analyse-fleets", {});
  for (const fleet of fleets) await expect.poll(() => fleet.open()).toHaveLength(1);
  await expect.poll(() => hanging.response.closed).toBe(true);
  await allSettled();
  expect(mostHanging).toBe(1);
  expect(fleets.map(({ operator }) => titlesSentTo(operator).length)).toEqual([2, 1, 1, 1, 1, 1]);
});
