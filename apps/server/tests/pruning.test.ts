import { expect, test } from "vitest";

import { PruningService } from "../src/modules/pruning/pruning.service.ts";
import { exampleOf, ROUTES } from "./support/route-examples.ts";
import { startSignInServer } from "./support/sign-in-server.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";

const server = await startSignInServer();
const prune = () => server.app.get(PruningService).prune();

async function rowsLeftAt(fleetId, table, column, age) {
  await server.sql(`UPDATE ${table} SET ${column} = now() - $2::interval WHERE fleet_id = $1`, [
    fleetId,
    age,
  ]);
  await prune();
  return (await server.sql(`SELECT FROM ${table} WHERE fleet_id = $1`, [fleetId])).length;
}

test.each([
  ["sessions", "expires_at", "-1 minute", "1 minute", "GET /me"],
  ["sign_in_codes", "created_at", "119 minutes", "121 minutes", "POST /auth/code"],
  ["stored_replies", "created_at", "29 days", "31 days", "PATCH /me"],
  ["commands", "expires_at", "6 days", "8 days", "POST /vehicles/:id/commands"],
  ["rider_events", "at", "89 days", "91 days", "POST /gateway/rider-events"],
  ["insights", "closed_at", "364 days", "367 days", "POST /insights/:id/dismiss"],
])("%s stay with %s %s ago, and go at %s", async (table, column, young, old, route) => {
  const { fleet, method, path, body } = await exampleOf(server, route);
  await fleet[ROUTES[route][0].at(-1)].send(method, path, body, { "Idempotency-Key": "k" });
  expect(await rowsLeftAt(fleet.id, table, column, young)).toBeGreaterThan(0);
  expect(await rowsLeftAt(fleet.id, table, column, old)).toBe(0);
});

test("wrong guesses outlast the week that counts them", async () => {
  const { fleetId, verify } = await server.newAccount();
  await verify("000000");
  expect(await rowsLeftAt(fleetId, "wrong_guesses", "created_at", "7 days 1 hour")).toBe(1);
  expect(await rowsLeftAt(fleetId, "wrong_guesses", "created_at", "9 days")).toBe(0);
});

test("a job keeps its results after its commands are pruned", async () => {
  const fleet = await createStockedFleet(server, 1);
  const job = await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
  const [command] = await fleet.claim();
  await fleet.push("commands/results", [{ id: command.id, ok: true }]);
  const finished = await fleet.readJob(job.id);
  expect(await rowsLeftAt(fleet.id, "commands", "expires_at", "8 days")).toBe(0);
  expect(await fleet.readJob(job.id)).toEqual(finished);
});

test("a backlog of several batches goes in one run", async () => {
  const { id } = await server.createFleet();
  await server.sql(
    `INSERT INTO rider_events (fleet_id, id, at, kind)
     SELECT $1, n, now(), 'search' FROM generate_series(1, 21000) n`,
    [id],
  );
  expect(await rowsLeftAt(id, "rider_events", "at", "91 days")).toBe(0);
});
