import { expect, test } from "vitest";

import { minutesAgo } from "../support/stocked-fleet.ts";
import { startTestServer } from "../support/test-server.ts";
import { createSpotFleet, north, refusalOf } from "./spot-fleet.ts";

const server = await startTestServer();

test("anyone in the fleet releases a vehicle, which puts it live in the spot", async () => {
  const fleet = await createSpotFleet(server, 1);
  await fleet.setMode(0, "storage");
  const [hold] = await fleet.hold([0]);
  const { body } = await fleet.release(hold, await fleet.addMember("operator", "Nico"));
  expect(body).toEqual({ ...hold, status: "released", releasedAt: expect.any(String) });
  expect(await fleet.readSpot()).toMatchObject({ reservedCount: 0, presentIds: fleet.ids });

  const { activity, ...vehicle } = await fleet.vehicle(0);
  expect(vehicle).toMatchObject({
    mode: "live",
    state: "available",
    spotId: fleet.spot.id,
    version: 3,
  });
  expect(activity.slice(0, 2)).toMatchObject([
    { kind: "released", after: "Grand & State", operatorName: "Nico" },
    { kind: "mode", before: "storage", after: "live", operatorName: "Nico" },
  ]);
  expect(refusalOf(await fleet.release(hold))).toMatch(/^409 not_held: .* already been released/);
});

test("releasing a vehicle that was live already restarts its idle time, and outdates edits", async () => {
  const fleet = await createSpotFleet(server, 1);
  await fleet.place([0]);
  const [{ age }] = await server.sql(
    "SELECT extract(epoch FROM now() - went_live_at)::float AS age FROM vehicles WHERE id = $1",
    fleet.ids,
  );
  expect(age).toBeLessThan(60);
  const stale = await fleet.operator.patch(`/vehicles/${fleet.ids[0]}`, {
    version: 1,
    tags: ["a"],
  });
  expect(stale.body.error.code).toBe("version_mismatch");
});

test.each([
  [180, 150],
  [42.6, 13],
  [30.2, 1],
])(
  "a vehicle %d m from the centre of a 30 m spot is %d m away, and nothing changes",
  async (from, away) => {
    const fleet = await createSpotFleet(server, 1, {}, { silent: true });
    const fixAt = minutesAgo(3);
    await fleet.move(0, { ...north(from), at: fixAt });
    await fleet.setMode(0, "collect");
    const [hold] = await fleet.hold([0]);
    const before = [await fleet.vehicle(0), await fleet.readSpot()];

    const reply = await fleet.release(hold);
    expect(refusalOf(reply)).toBe(`409 not_in_spot: Vehicle not in spot (${away} m away)`);
    expect(reply.body.error.details).toEqual({ metresAway: away, fixAt });
    expect([await fleet.vehicle(0), await fleet.readSpot()]).toEqual(before);

    await fleet.move(0, north(29.9));
    expect((await fleet.release(hold)).status).toBe(200);
  },
);

test("a vehicle that never had a fix cannot be released", async () => {
  const fleet = await createSpotFleet(server, 1, {}, { silent: true });
  const [hold] = await fleet.hold([0]);
  expect(refusalOf(await fleet.release(hold))).toBe(
    "409 not_in_spot: Vehicle not in spot (no GPS fix yet)",
  );
});

test("unloading a van releases the named holds that are in the spot, and explains the rest", async () => {
  const fleet = await createSpotFleet(server, 6, { capacity: 10 });
  const [first, far, cancelled, last] = await fleet.hold([0, 1, 2, 3, 4]);
  const [elsewhere] = await fleet.hold([5], await fleet.addSpot());
  await fleet.move(1, north(80));
  await fleet.setMode(2, "maintenance");
  const unload = (holds) =>
    fleet.operator.post(`/spots/${fleet.spot.id}/release`, {
      reservationIds: holds.map(({ id }) => id),
    });

  expect((await unload([first, elsewhere])).status).toBe(404);
  const { items, reasons } = (await unload([first, far, cancelled, last])).body;
  expect(items).toMatchObject([first, last].map(({ id }) => ({ id, status: "released" })));
  expect(reasons).toEqual({
    [far.id]: "Vehicle not in spot (50 m away)",
    [cancelled.id]: "This vehicle's reservation was cancelled when it went to maintenance",
  });
  expect(await fleet.readSpot()).toMatchObject({ presentCount: 2, reservedCount: 2 });
});

test("only a released vehicle counts as present, and only while its fix is inside", async () => {
  const fleet = await createSpotFleet(server, 3, { capacity: 1 });
  await fleet.place([0]);
  await fleet.move(0, north(31));
  await fleet.place([1]);
  expect((await fleet.readSpot()).presentIds).toEqual([fleet.ids[1]]);
  await fleet.move(0, north(5));
  expect(await fleet.readSpot()).toMatchObject({ inUseCount: 2, capacity: 1 });
});

test("a vehicle leaves its spot for storage, retirement or another spot, but not for repairs", async () => {
  const fleet = await createSpotFleet(server, 4, { capacity: 4 });
  const other = await fleet.addSpot();
  await fleet.place([0, 1, 2, 3]);
  const storing = await fleet.setMode(0, "storage");
  await fleet.setMode(1, "retired");
  await fleet.place([2], other);
  await fleet.setMode(3, "maintenance");
  expect(await fleet.list()).toMatchObject(
    [null, null, other.id, fleet.spot.id].map((spotId) => ({ spotId, version: 3 })),
  );
  await fleet.supervisor.post(`/bulk-jobs/${storing.id}/undo`);
  expect((await fleet.readSpot()).presentIds).toEqual([fleet.ids[0], fleet.ids[3]]);
});
