import { gzipSync } from "node:zlib";

import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";

import { Postgres } from "../src/common/database/postgres.ts";
import { ROUTES } from "./support/route-examples.ts";
import { createStockedFleet, LOOP, minutesAgo } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();

test("the OpenAPI document gives every route a summary and its callers", async () => {
  const { paths } = (await server.stranger.get("/openapi.json")).body;
  for (const [route, [admitted]] of Object.entries(ROUTES)) {
    const [method, path] = route.replace(":id", "{id}").split(" ");
    if (path === "/openapi.json") continue;
    const { summary, security } = paths[path][method.toLowerCase()];
    expect(summary, route).toMatch(/\w/);
    const bearers = security
      .flatMap(Object.keys)
      .flatMap((name) => (name === "operator" ? [name, "supervisor"] : name));
    expect(bearers, route).toEqual(admitted.includes("stranger") ? [] : admitted);
  }
});

test("the OpenAPI document carries the rules of the schemas, and no broken reference", async () => {
  const document = (await server.stranger.get("/openapi.json")).body;
  const { requestBody, responses } = document.paths["/gateway/reports"].post;
  const schemaOf = ({ content }) => content["application/json"].schema;
  expect(schemaOf(requestBody)).toMatchObject({
    maxItems: 5000,
    items: { required: ["deviceId"], properties: { batteryPct: { maximum: 100 } } },
  });
  expect(schemaOf(responses["2XX"]).required).toEqual(["accepted", "rejected"]);
  expect(document.paths["/vehicles/feed"].get.parameters).toMatchObject([
    { name: "since", required: false },
  ]);
  const referred = JSON.stringify(document).match(/(?<=#\/components\/schemas\/)\w+/g);
  expect(new Set(referred)).toEqual(new Set(Object.keys(document.components.schemas)));
});

test("a fault of the server's is logged with its cause under the reply's id, and not sent", async () => {
  const lines = [];
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line)) });
  const { url } = await server.addInstance({}, log);
  const { id, operator } = await server.createFleet();
  await server.sql("ALTER TABLE sessions ADD CONSTRAINT broken CHECK (push_token IS NULL)");
  onTestFinished(() => server.sql("ALTER TABLE sessions DROP CONSTRAINT broken"));

  await operator.at(url).get("/vehicles/feed");
  const { status, body, headers } = await operator.at(url).patch("/me", { pushToken: "private" });
  expect([status, body]).toEqual([
    500,
    { error: { code: "server_error", message: "The server hit a problem. Try again." } },
  ]);
  await expect
    .poll(() => lines)
    .toMatchObject([
      {
        requestId: headers.get("X-Request-Id"),
        path: "/me",
        fleetId: id,
        cause: expect.stringContaining('check constraint "broken"'),
      },
      { requestId: headers.get("X-Request-Id"), status: 500 },
    ]);
  expect(JSON.stringify(lines)).not.toContain("private");
});

test("an unknown route is a coded error", async () => {
  expect(await server.stranger.get("/nothing")).toMatchObject({
    status: 404,
    body: { error: { code: "not_found" } },
  });
});

test("a stranger's body is small, or not parsed at all", async () => {
  const broken = Buffer.from("[".repeat(3000));
  expect((await server.stranger.post("/auth/code", broken)).status).toBe(413);
  expect((await server.stranger.post("/gateway/reports", broken)).status).toBe(401);
});

test("a compressed body is limited by its expanded size", async () => {
  const { gateway } = await server.createFleet();
  const send = (text) =>
    gateway.post("/gateway/reports", gzipSync(text), { "Content-Encoding": "gzip" });
  expect((await send("[]")).status).toBe(200);
  expect((await send("[]".padEnd(9_000_000))).body.error.message).toContain("at most 8 MB");
});

test("5,000 reports with every field at its longest fit in one body, indented too", async () => {
  const fleet = await createStockedFleet(server, 0);
  const deviceId = "é".repeat(200);
  await fleet.push("vehicles", [{ deviceId, code: "V-1", model: "City" }]);
  const report = {
    ...{ deviceId, at: minutesAgo(0), ...LOOP, batteryPct: 100, rangeKm: 100 / 3, signalDbm: -100 },
    ...{ locked: false, alarmOn: false, headlightOn: false, tippedOver: false },
    firmware: "é".repeat(100),
  };
  const body = Buffer.from(JSON.stringify(Array(5000).fill(report), null, 4));
  expect((await fleet.gateway.post("/gateway/reports", body)).body.accepted).toBe(5000);
});

test("a write repeated under its key is done once, and another under that key is refused", async () => {
  const { operator, ids } = await createStockedFleet(server, 1);
  const edit = (mode) =>
    operator.send("PATCH", `/vehicles/${ids[0]}`, { version: 1, mode }, { "Idempotency-Key": "k" });
  const replies = await Promise.all([edit("collect"), edit("collect"), edit("collect")]);
  expect(replies.map(({ body }) => body.version)).toEqual([2, 2, 2]);
  expect((await edit("storage")).body.error.code).toBe("key_reused");
});

test("a transaction that swallowed a failed statement does not pass for committed", async () => {
  const postgres = server.app.get(Postgres);
  const work = () => postgres.rows("SELECT 1 / 0").catch(() => {});
  await expect(postgres.transaction(work)).rejects.toThrow("after a failed statement");
});
