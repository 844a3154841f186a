import { execFileSync } from "node:child_process";

import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import { startDatabaseLink } from "./support/database-link.ts";
import { httpCaller } from "./support/http-caller.ts";
import { comparable, pollingClient } from "./support/polling-client.ts";
import { streamReports } from "./support/report-stream.ts";
import { asDatabaseAdmin } from "./support/scratch-database.ts";
import { startProcess } from "./support/server-processes.ts";
import { createStockedFleet, numberedVehicles } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const { name, url: databaseUrl } = server.database;
const AWAY = { status: 503, body: { error: { code: "database_away" } } };

async function expectToCatchUp(phone, fleet) {
  const stored = (await fleet.list()).map(comparable);
  await expect.poll(async () => (await phone.poll()).map(comparable)).toEqual(stored);
}

const closingDatabase = () => ({
  url: databaseUrl,
  async cut() {
    await asDatabaseAdmin(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await asDatabaseAdmin(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
    );
  },
  mend: () => asDatabaseAdmin(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
});

test.each([
  ["the network", startDatabaseLink],
  ["the database", closingDatabase],
])("when %s cuts its connections, the server answers 503 and then recovers", async (_by, start) => {
  const fleet = await createStockedFleet(server, 100);
  const link = await start(databaseUrl);
  const { url } = await startProcess(link.url);
  const phone = pollingClient(fleet.operator.at(url));
  const claim = (waitSeconds) =>
    fleet.gateway.at(url).post("/gateway/commands/claim", { waitSeconds });
  const reports = streamReports(fleet, url);
  await reports.until(200);
  await Promise.all([phone.poll(), claim(0)]);

  await link.cut();
  await reports.until(503);
  await expect.poll(() => httpCaller(url).get("/health")).toMatchObject(AWAY);
  await expect.poll(() => fleet.operator.at(url).get("/vehicles/feed")).toMatchObject(AWAY);

  await link.mend();
  await reports.until(200);
  expect(await reports.stopAndFindLosses()).toEqual([]);
  expect(new Set(reports.statuses)).toEqual(new Set([200, 503]));
  await expectToCatchUp(phone, fleet);
  const claiming = claim(25);
  await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  expect((await claiming).body.items).toHaveLength(100);
});

test("background work that loses the database in mid-job starts again", async () => {
  const link = await startDatabaseLink(databaseUrl);
  const { lines } = await startProcess(link.url);
  const startPruning = () => server.sql("SELECT graphile_worker.add_job('prune')");
  const blocker = new pg.Client(databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query("BEGIN; LOCK wrong_guesses");
  await startPruning();
  const waiters = () =>
    server.sql("SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event = 'relation'", [
      name,
    ]);
  await expect.poll(waiters).not.toEqual([]);

  link.cut();
  await blocker.query("ROLLBACK");
  await expect.poll(() => lines.join()).toContain("Starting background work again");
  link.mend();

  const { id } = await server.createFleet();
  await server.sql("UPDATE sessions SET expires_at = now() WHERE fleet_id = $1", [id]);
  await startPruning();
  await expect.poll(() => server.sql("SELECT FROM sessions WHERE fleet_id = $1", [id])).toEqual([]);
});

test("after a restore under a running server, a phone ends equal to the database", async () => {
  const fleet = await createStockedFleet(server, 20);
  const { url } = await startProcess(databaseUrl);
  const phone = pollingClient(fleet.operator.at(url));
  await fleet.sendJob("tags", { add: ["kept"] }, fleet.ids);
  const dump = execFileSync("pg_dump", ["--format=custom", databaseUrl]);

  await fleet.sendJob("tags", { add: ["lost"] }, fleet.ids);
  await fleet.push("vehicles", numberedVehicles(5, 21));
  expect(await phone.poll()).toHaveLength(25);

  await server.database.drop();
  await asDatabaseAdmin(`CREATE DATABASE ${name}`);
  expect(await fleet.operator.at(url).get("/me")).toMatchObject(AWAY);
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", databaseUrl], {
    input: dump,
  });
  await expect.poll(async () => (await fleet.operator.get("/me")).status).toBe(200);
  // The counter passes the phone's cursor again, so only the epoch can tell that it went back.
  for (const batteryPct of [1, 2, 3, 4])
    await fleet.push("reports", [{ deviceId: "d1", batteryPct }]);

  await expectToCatchUp(phone, fleet);
  expect(phone.fleet.vehicles.map(({ tags }) => tags)).toEqual(Array(20).fill(["kept"]));
});
