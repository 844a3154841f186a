import fc from "fast-check";
import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server.ts";
import { createSpotFleet, north } from "./spot-fleet.ts";

const server = await startTestServer();

// Two spots of 30 m that overlap, on a line along which the vehicles move.
const CENTRES = [0, 40];
const CAPACITY = 2;
const INDEXES = [0, 1, 2, 3];

const index = fc.constantFrom(...INDEXES);
const metres = fc.constantFrom(0, 20, 40, 500);
const step = (kind, fields, weight) => ({
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  weight,
});
const anyStep = fc.oneof(
  step(
    "reserve",
    { spot: fc.nat(1), indexes: fc.subarray(INDEXES, { minLength: 1, maxLength: 2 }) },
    8,
  ),
  step("release", { index }, 8),
  step("move", { index, metres }, 4),
  step("ride", { index, metres }, 2),
  step("mode", { index, mode: fc.constantFrom("live", "collect", "maintenance", "storage") }, 2),
  step("cancel", { index }, 1),
  step("wait", {}, 1),
);

/** Takes one step on the server, and the same step on a plain model of the rules. */
function modelOf(fleet, spots) {
  const vehicles = INDEXES.map(() => ({ metres: 0, spot: null, hold: null }));
  const within = (spot, at) => spot !== null && Math.abs(CENTRES[spot] - at) <= 30;
  const reserved = (spot) => INDEXES.filter((at) => vehicles[at].hold?.spot === spot);
  const present = (spot) =>
    INDEXES.filter((at) => vehicles[at].spot === spot && within(spot, vehicles[at].metres));
  const inUse = (spot, added = []) => new Set([...reserved(spot), ...present(spot), ...added]).size;

  const steps = {
    async reserve({ spot, indexes }) {
      const fits = indexes.every((at) => !vehicles[at].hold) && inUse(spot, indexes) <= CAPACITY;
      const { status, body } = await fleet.reserve(indexes, spots[spot]);
      expect(status).toBe(fits ? 201 : 409);
      body.items?.forEach(({ id }, at) => (vehicles[indexes[at]].hold = { id, spot }));
    },
    async release(_, vehicle) {
      if (!vehicle.hold) return;
      const arrived = within(vehicle.hold.spot, vehicle.metres);
      expect((await fleet.release(vehicle.hold)).status).toBe(arrived ? 200 : 409);
      if (arrived) Object.assign(vehicle, { spot: vehicle.hold.spot, hold: null });
    },
    async cancel(_, vehicle) {
      if (vehicle.hold) await fleet.cancel(vehicle.hold);
      vehicle.hold = null;
    },
    async move(move, vehicle) {
      await fleet.move(move.index, north(move.metres));
      vehicle.metres = move.metres;
    },
    async ride(ride, vehicle) {
      await fleet.ride(ride.index, north(ride.metres));
      vehicle.hold = null;
      if (!within(vehicle.spot, ride.metres)) vehicle.spot = null;
    },
    async mode({ index: at, mode }, vehicle) {
      await fleet.setMode(at, mode);
      if (mode === "maintenance" || mode === "storage") vehicle.hold = null;
      if (mode === "storage") vehicle.spot = null;
    },
    async wait() {
      await fleet.passMinutes(45);
      for (const vehicle of vehicles) vehicle.hold = null;
    },
  };
  return {
    take: (next) => steps[next.kind](next, vehicles[next.index]),
    spots: () =>
      spots.map((_, spot) => ({
        reservedCount: reserved(spot).length,
        presentCount: present(spot).length,
        inUseCount: inUse(spot),
      })),
    vehicles: () =>
      vehicles.map(({ spot, hold }) => ({
        spotId: spots[spot]?.id ?? null,
        state: hold ? "reserved" : "available",
      })),
  };
}

test("the counts and the vehicles follow the rules through any night's work", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 25, maxLength: 40 }), async (steps) => {
      const fleet = await createSpotFleet(server, INDEXES.length, {
        name: "A",
        capacity: CAPACITY,
      });
      const other = await fleet.addSpot({ name: "B", capacity: CAPACITY, ...north(CENTRES[1]) });
      const model = modelOf(fleet, [fleet.spot, other]);
      for (const next of steps) {
        await model.take(next);
        expect((await fleet.operator.get("/spots")).body.items).toMatchObject(model.spots());
        expect(await fleet.list()).toMatchObject(model.vehicles());
      }
    }),
    { seed: 4, numRuns: 6 },
  );
});
