import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@kerbhound/domain/durations";
import { expect, onTestFinished, test, vi } from "vitest";

import { pollingClient } from "../support/polling-client.ts";
import { minutesAgo } from "../support/stocked-fleet.ts";
import { startTestServer } from "../support/test-server.ts";
import { createSpotFleet, refusalOf } from "./spot-fleet.ts";

const server = await startTestServer();
const second = await server.addInstance();
const SPOT_FULL = "409 spot_full: Spot full";

test("a hold lasts 45 minutes, shows on its vehicle and is logged, but keeps the version", async () => {
  const fleet = await createSpotFleet(server, 3);
  const [hold, other] = await fleet.hold([2, 0]);
  expect([hold.vehicleCode, other.vehicleCode]).toEqual(["V-3", "V-1"]);
  expect(hold).toMatchObject({ status: "held", operatorId: fleet.operator.id, releasedAt: null });
  expect(Date.parse(hold.expiresAt) - Date.parse(hold.createdAt)).toBe(45 * MINUTE_MS);
  expect(await fleet.vehicle(2)).toMatchObject({
    state: "reserved",
    spotId: null,
    version: 1,
    hold,
    activity: [{ kind: "reserved", after: "Grand & State", operatorName: "Olga Operator" }],
  });
});

test("a full spot refuses, and so does one with room for only some", async () => {
  const fleet = await createSpotFleet(server, 3, { capacity: 2 });
  await fleet.hold([0]);
  expect(refusalOf(await fleet.reserve([1, 2]))).toBe(SPOT_FULL);
  expect(await fleet.hold([1, 1])).toHaveLength(1);
  expect(refusalOf(await fleet.reserve([2]))).toBe(SPOT_FULL);
  expect(await fleet.vehicle(2)).toMatchObject({ state: "available", activity: [] });
});

test("one vehicle that cannot be reserved is named, and none of the others is held", async () => {
  const fleet = await createSpotFleet(server, 4, { capacity: 10 }, { silent: true });
  await fleet.ride(1, undefined, minutesAgo(30));
  await fleet.setMode(2, "retired");
  await fleet.hold([3], await fleet.addSpot());
  fleet.ids.push(randomUUID());

  expect(refusalOf(await fleet.reserve([0, 1]))).toBe("409 in_trip: V-2 is in a trip");
  expect(refusalOf(await fleet.reserve([0, 2]))).toBe("409 retired: V-3 is retired");
  expect(refusalOf(await fleet.reserve([0, 3]))).toBe(
    "409 already_reserved: V-4 is already reserved",
  );
  expect(refusalOf(await fleet.reserve([0, 4]))).toBe("404 not_found: Vehicle not found");
  expect((await fleet.readSpot()).reservations).toEqual([]);
});

test("a vehicle that is present and reserved again uses one slot", async () => {
  const fleet = await createSpotFleet(server, 1, { capacity: 1 });
  await fleet.place([0]);
  await fleet.hold([0]);
  expect(await fleet.readSpot()).toMatchObject({
    reservedCount: 1,
    presentCount: 1,
    inUseCount: 1,
  });
});

test("after 45 minutes a hold is expired in every read and write, with no sweep", async () => {
  const fleet = await createSpotFleet(server, 2, { capacity: 1 });
  const [hold] = await fleet.hold([0]);
  await fleet.passMinutes(44);
  expect(refusalOf(await fleet.reserve([1]))).toBe(SPOT_FULL);

  await fleet.passMinutes(1);
  expect(await fleet.readSpot()).toMatchObject({
    inUseCount: 0,
    reservations: [{ status: "expired" }],
  });
  expect(await fleet.vehicle(0)).toMatchObject({ state: "available", hold: null });
  const expired = "409 not_held: This vehicle's reservation has expired";
  expect(refusalOf(await fleet.release(hold))).toBe(expired);
  expect(refusalOf(await fleet.cancel(hold))).toBe(expired);
  await fleet.setMode(0, "maintenance");
  await fleet.hold([0]);
  expect((await fleet.readSpot()).reservations).toMatchObject([
    { status: "held" },
    { status: "expired" },
  ]);
});

test("a hold, its release, its cancelling and its expiry all reach the live feed", async () => {
  const fleet = await createSpotFleet(server, 3);
  const phone = pollingClient(fleet.operator.at(second.url));
  const shown = () => expect.poll(() => phone.poll(), { timeout: 5000 });
  await phone.poll();
  const holds = await fleet.hold([0, 1, 2]);
  await shown().toMatchObject(Array(3).fill({ state: "reserved" }));

  await fleet.release(holds[0]);
  await fleet.cancel(holds[1]);
  await shown().toMatchObject([
    { state: "available", spotId: fleet.spot.id, version: 2 },
    { state: "available", spotId: null, version: 1 },
    { state: "reserved" },
  ]);

  vi.useFakeTimers({ toFake: ["Date"], now: Date.parse(holds[2].expiresAt) + 1 });
  onTestFinished(() => void vi.useRealTimers());
  await fleet.push("reports", [{ deviceId: "d3" }]);
  await shown().toMatchObject([{}, {}, { state: "available" }]);
});

test("only its holder or a supervisor cancels a hold, and only once", async () => {
  const fleet = await createSpotFleet(server, 2);
  const [first, other] = await fleet.hold([0, 1]);
  expect((await fleet.cancel(first, await fleet.addMember("operator", "Nico"))).status).toBe(403);
  expect((await fleet.cancel(first)).body).toMatchObject({
    status: "cancelled",
    cancelReason: "by_hand",
  });
  expect(refusalOf(await fleet.cancel(first))).toMatch(/^409 not_held/);
  await fleet.cancel(other, fleet.supervisor);
  expect((await fleet.readSpot()).inUseCount).toBe(0);
  expect((await fleet.vehicle(1)).activity[0]).toMatchObject({
    kind: "hold_cancelled",
    before: "Grand & State",
    operatorName: "Sam Supervisor",
  });
});

test("a spot lists every hold, and then the twenty reservations that ended last", async () => {
  const fleet = await createSpotFleet(server, 60, { capacity: 100 });
  const all = [...fleet.ids.keys()];
  await fleet.hold(all);
  await fleet.passMinutes(50);
  const [first] = await fleet.hold(all);
  await fleet.release(first);
  expect((await fleet.readSpot()).reservations.map(({ status }) => status)).toEqual([
    ...Array(59).fill("held"),
    "released",
    ...Array(19).fill("expired"),
  ]);
});

test("50 simultaneous reservations for 3 slots, over two instances, leave 3 held", async () => {
  const fleet = await createSpotFleet(server, 50);
  const callers = [fleet.operator, fleet.supervisor.at(second.url)];
  const replies = await Promise.all(
    fleet.ids.map((_, index) => fleet.reserve([index], fleet.spot, callers[index % 2])),
  );
  expect(replies.filter(({ status }) => status !== 201).map(refusalOf)).toEqual(
    Array(47).fill(SPOT_FULL),
  );
  expect((await fleet.readSpot()).reservations).toHaveLength(3);
  expect((await fleet.list()).filter(({ state }) => state === "reserved")).toHaveLength(3);
});

test("two spots racing for one vehicle leave one hold", async () => {
  const fleet = await createSpotFleet(server, 10, { capacity: 10 });
  const rival = await fleet.addSpot({ capacity: 10 });
  for (const index of fleet.ids.keys()) {
    const replies = await Promise.all([
      fleet.reserve([index]),
      fleet.reserve([index], rival, fleet.supervisor.at(second.url)),
    ]);
    expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(["already_reserved"]);
  }
  expect((await fleet.readSpot()).reservedCount + (await fleet.readSpot(rival)).reservedCount).toBe(
    10,
  );
});
