import { expect, test } from "vitest";

import { minutesAgo } from "../support/stocked-fleet.ts";
import { startTestServer } from "../support/test-server.ts";
import { createSpotFleet, north, refusalOf } from "./spot-fleet.ts";

const server = await startTestServer();

test.each(["maintenance", "storage", "retired"])("%s cancels a hold, and says so", async (mode) => {
  const fleet = await createSpotFleet(server, 2);
  const [hold] = await fleet.hold([0, 1]);
  await fleet.operator.patch(`/vehicles/${fleet.ids[0]}`, { version: 1, mode });
  await fleet.setMode(1, mode);
  expect((await fleet.readSpot()).reservations).toMatchObject(
    Array(2).fill({ status: "cancelled", cancelReason: mode }),
  );
  expect(refusalOf(await fleet.release(hold))).toMatch(new RegExp(`^409 not_held: .* ${mode}$`));
  expect(await fleet.vehicle(0)).toMatchObject({
    mode,
    state: "available",
    activity: [{ kind: "hold_cancelled", after: mode }, { kind: "mode" }, { kind: "reserved" }],
  });
});

test("a hold outlasts tags and other modes, but not maintenance that is set again", async () => {
  const fleet = await createSpotFleet(server, 2);
  await fleet.setMode(0, "maintenance");
  await fleet.hold([0, 1]);
  await fleet.sendJob("tags", { add: ["event"] }, fleet.ids);
  await fleet.setMode(1, "collect");
  expect((await fleet.readSpot()).reservedCount).toBe(2);
  await fleet.setMode(0, "maintenance");
  expect(await fleet.list()).toMatchObject([{ state: "available" }, { state: "reserved" }]);
});

test("an undo that puts a vehicle back in maintenance cancels its hold", async () => {
  const fleet = await createSpotFleet(server, 1);
  await fleet.setMode(0, "maintenance");
  const mistake = await fleet.setMode(0, "live");
  await fleet.hold([0]);
  await fleet.supervisor.post(`/bulk-jobs/${mistake.id}/undo`);
  expect(await fleet.vehicle(0)).toMatchObject({ mode: "maintenance", hold: null });
});

test("a trip cancels a hold, even if only its end is ever reported", async () => {
  const fleet = await createSpotFleet(server, 3);
  await fleet.hold([0, 1, 2]);
  await fleet.ride(0);
  await fleet.ride(1, north(900));
  expect((await fleet.list()).map(({ state }) => state)).toEqual([
    "in_trip",
    "available",
    "reserved",
  ]);
  expect((await fleet.readSpot()).reservations.map(({ cancelReason }) => cancelReason)).toEqual([
    null,
    "trip",
    "trip",
  ]);
  expect((await fleet.vehicle(0)).activity[0]).toMatchObject({
    kind: "hold_cancelled",
    after: "trip",
    operatorName: null,
  });
});

test("a later trip takes a vehicle out of its spot only by ending outside it", async () => {
  const fleet = await createSpotFleet(server, 5, { capacity: 5 });
  await fleet.place([0, 1, 2, 3, 4]);
  await fleet.ride(0);
  await fleet.ride(1, north(20));
  await fleet.ride(2, north(40));
  // An end without a place is taken to be at the last fix.
  await fleet.ride(3, {});
  await fleet.move(4, north(900));
  await fleet.ride(4, {});
  const [stayed, left] = [
    { spotId: fleet.spot.id, version: 2 },
    { spotId: null, version: 3 },
  ];
  expect(await fleet.list()).toMatchObject([stayed, stayed, left, stayed, left]);
});

test("a trip that is reported late never touches a hold or release made after it", async () => {
  const fleet = await createSpotFleet(server, 2);
  await fleet.place([1]);
  await fleet.passMinutes(120);
  const [hold] = await fleet.hold([0]);
  await fleet.place([1]);
  await fleet.ride(0, north(900), minutesAgo(60));
  await fleet.ride(1, north(900), minutesAgo(60));
  expect((await fleet.vehicle(0)).hold).toEqual(hold);
  expect(await fleet.vehicle(1)).toMatchObject({ spotId: fleet.spot.id, version: 2 });
});

test("a hold under an older trip that is still open waits for that trip to end", async () => {
  const fleet = await createSpotFleet(server, 1);
  const [hold] = await fleet.hold([0]);
  await fleet.startTrip("d1", "stuck");
  await fleet.setMode(0, "storage");
  expect(refusalOf(await fleet.release(hold))).toBe("409 in_trip: V-1 is in a trip");
  await fleet.supervisor.post(`/vehicles/${fleet.ids[0]}/close-trip`, { tripId: "stuck" });
  expect((await fleet.release(hold)).body.status).toBe("released");
});
