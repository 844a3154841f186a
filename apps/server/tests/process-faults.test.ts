import { once } from "node:events";
import { createServer, request } from "node:http";
import { json } from "node:stream/consumers";

import { listen, shutDown } from "@kerbhound/dev-stack/listen";
import { expect, onTestFinished, test } from "vitest";

import { AnalysisService } from "../src/modules/analysis/analysis.service.ts";
import { streamReports } from "./support/report-stream.ts";
import { startProcess } from "./support/server-processes.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

// The test server is the instance that survives.
const server = await startTestServer();

test("a server killed during ingest loses no report that it acknowledged", async () => {
  const fleet = await createStockedFleet(server, 400);
  const victim = await startProcess(server.database.url);
  const reports = streamReports(fleet, victim.url);
  await reports.until(200);
  await victim.stop("SIGKILL");
  await reports.until("no answer");
  expect(await reports.stopAndFindLosses()).toEqual([]);
});

test("a server killed during hardware jobs hands out nothing twice or late", async () => {
  const fleet = await createStockedFleet(server, 200);
  const send = async ({ url }, action) => {
    const order = { kind: "hardware", payload: { action }, vehicleIds: fleet.ids };
    return (await fleet.supervisor.at(url).post("/bulk-jobs", order)).body.id;
  };
  const claim = async ({ url }) =>
    (await fleet.gateway.at(url).post("/gateway/commands/claim", {})).body.items;
  const confirm = ({ url }, commands) =>
    fleet.gateway.at(url).post(
      "/gateway/commands/results",
      commands.map(({ id }) => ({ id, ok: true })),
    );
  const outcomes = async (jobId) => {
    const { results, reasons } = await fleet.readJob(jobId);
    return fleet.ids.map((id) => reasons[id] ?? results[id]).sort();
  };

  const first = await startProcess(server.database.url);
  const halfDone = await send(first, "lock");
  const locks = await claim(first);
  await confirm(first, locks.slice(0, 80));
  const unclaimed = await send(first, "ring");
  await first.stop("SIGKILL");

  const second = await startProcess(server.database.url);
  const rings = await claim(second);
  expect(rings.map(({ action }) => action)).toEqual(Array(200).fill("ring"));
  await confirm(second, [...locks.slice(80, 150), ...rings]);
  const stranded = await send(second, "unlock");
  await second.stop("SIGKILL");

  await fleet.expireCommands();
  expect(await claim(server)).toEqual([]);
  expect(await outcomes(halfDone)).toEqual([
    ...Array(150).fill("ok"),
    ...Array(50).fill("timed out"),
  ]);
  expect(await outcomes(unclaimed)).toEqual(Array(200).fill("ok"));
  expect(await outcomes(stranded)).toEqual(Array(200).fill("timed out"));
});

test("SIGTERM ends a waiting claim, finishes a request in flight, and exits cleanly", async () => {
  const fleet = await createStockedFleet(server, 1);
  const { url, stop, ended } = await startProcess(server.database.url);
  const [{ now }] = await server.sql("SELECT now()");
  const claiming = fleet.gateway.at(url).post("/gateway/commands/claim", { waitSeconds: 25 });
  const newListeners = () =>
    server.sql(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'kerbhound commands' AND backend_start > $1`,
      [now],
    );
  await expect.poll(newListeners).toHaveLength(1);

  const upload = request(`${url}/gateway/reports`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${fleet.gateway.token}`,
      "Content-Type": "application/json",
      Expect: "100-continue",
    },
  });
  await once(upload, "continue");
  upload.write('[{"deviceId": "d1",');

  let claimed;
  claiming.then((reply) => (claimed = reply));
  stop("SIGTERM");
  // Polling gives up well before the claim's own 25 seconds.
  await expect.poll(() => claimed).toMatchObject({ status: 200, body: { items: [] } });

  const [reply] = await once(upload.end('"batteryPct": 7}]'), "response");
  expect(await json(reply)).toEqual({ accepted: 1, rejected: [] });
  expect(await ended).toBe("The server stopped (exit code 0).");
  expect(await fleet.list()).toMatchObject([{ batteryPct: 7 }]);
});

test("a relay that hangs and then drops a push holds up nothing, and gets it again", async () => {
  const pushes = [];
  const relay = createServer(async (incoming, reply) => {
    if (pushes.push(await json(incoming)) > 1) reply.end();
  });
  const PUSH_RELAY_URL = `http://127.0.0.1:${await listen(relay)}`;
  onTestFinished(() => shutDown(relay));
  const { url } = await startProcess(server.database.url, { PUSH_RELAY_URL });
  const fleet = await createStockedFleet(server, 1);
  await fleet.operator.patch("/me", { pushToken: "van-phone" });
  await fleet.push("reports", [{ deviceId: "d1", tippedOver: true }]);
  await server.app.get(AnalysisService).run(fleet.id);

  await expect.poll(() => pushes).toHaveLength(1);
  const [insight] = (await fleet.operator.at(url).get("/insights")).body.items;
  relay.closeAllConnections();
  await expect.poll(() => pushes[1]).toMatchObject({ token: "van-phone", insightId: insight.id });
});
