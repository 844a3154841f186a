import { describe, expect, test } from "vitest";

import { httpCaller } from "./support/http-caller.ts";
import { exampleOf, placesIn, replacedAt, ROUTES, valueAt } from "./support/route-examples.ts";
import { startSignInServer } from "./support/sign-in-server.ts";
import { createStockedFleet } from "./support/stocked-fleet.ts";

const server = await startSignInServer();
const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const routeTable = server.app
  .getHttpAdapter()
  .getInstance()
  .router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${route.path}`),
  );

const fleetTables = await server.sql(
  "SELECT table_name FROM information_schema.columns WHERE column_name = 'fleet_id'",
);
/** Every row that belongs to a fleet, as text. */
async function recordsOf(fleet) {
  const selects = fleetTables.map(
    ({ table_name }) => `SELECT t::text FROM ${table_name} t WHERE fleet_id = $1`,
  );
  const rows = await server.sql(`${selects.join(" UNION ALL ")} ORDER BY 1`, [fleet.id]);
  return rows.map(({ t }) => t).join("\n");
}

test("every route in the server's table is listed with its callers", () => {
  expect(routeTable.toSorted()).toEqual(Object.keys(ROUTES).toSorted());
});

describe.each(Object.entries(ROUTES))("%s", (route, [admitted]) => {
  test.each(admitted)("admits a(n) %s", async (role) => {
    const { fleet, method, path, body } = await exampleOf(server, route);
    const reply = await (fleet[role] ?? server.stranger).send(method, path, body);
    expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
    expect(reply.body?.rejected ?? []).toEqual([]);
    expect(reply.headers.get("Cache-Control")).toBe("no-store");
  });

  if (admitted.includes("stranger")) return;

  test("refuses everyone else, and changes nothing", async () => {
    const { fleet, method, path, body } = await exampleOf(server, route);
    const before = await recordsOf(fleet);
    for (const caller of [server.stranger, httpCaller(server.url, "khs_made-up")]) {
      expect((await caller.send(method, path, body)).status).toBe(401);
    }
    for (const role of ["operator", "supervisor", "gateway"]) {
      if (admitted.includes(role)) continue;
      expect((await fleet[role].send(method, path, body)).status, role).toBe(403);
    }
    expect(await recordsOf(fleet)).toBe(before);
  });

  test("lets no other fleet see, name or change a record", async () => {
    const theirs = await exampleOf(server, route);
    const { fleet, method, path, body } = await exampleOf(server, route);
    const caller = fleet[admitted.at(-1)];
    const before = await recordsOf(theirs.fleet);
    const theirIds = new Set(before.match(UUIDS));

    if (route.includes(":id")) {
      expect((await caller.send(method, theirs.path, body)).status).toBe(404);
      expect((await caller.send(method, theirs.path, theirs.body)).status).toBe(404);
    }
    for (const place of placesIn(body)) {
      const theirId = valueAt(theirs.body, place);
      if (!theirIds.has(theirId)) continue;
      const own = await exampleOf(server, route);
      const reply = await own.fleet[admitted.at(-1)].send(
        method,
        own.path,
        replacedAt(own.body, place, theirId),
      );
      // A job or a batch turns down the one item, and any other call is refused whole.
      const refused =
        reply.status === 404 ||
        reply.body.reasons?.[theirId] === "not found" ||
        reply.body.accepted === 0;
      expect(refused, `${place.join(".")}: ${JSON.stringify(reply.body)}`).toBe(true);
    }
    const seenIds = JSON.stringify(await caller.send(method, path, body)).match(UUIDS) ?? [];
    expect(seenIds.filter((id) => theirIds.has(id))).toEqual([]);
    expect(await recordsOf(theirs.fleet)).toBe(before);
  });
});

test("an operator can send neither a bulk hardware job nor a reboot", async () => {
  const { operator, ids, claim } = await createStockedFleet(server, 1);
  const job = { kind: "hardware", payload: { action: "ring" }, vehicleIds: ids };
  expect((await operator.post("/bulk-jobs", job)).status).toBe(403);
  expect((await operator.post(`/vehicles/${ids[0]}/commands`, { action: "reboot" })).status).toBe(
    403,
  );
  expect(await claim()).toEqual([]);
});
