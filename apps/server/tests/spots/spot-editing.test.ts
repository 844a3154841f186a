import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server.ts";
import { createSpotFleet, north, refusalOf, SPOT } from "./spot-fleet.ts";

const server = await startTestServer();

test("a new fleet has no spots, and a new spot is active and empty", async () => {
  const { id, operator, supervisor } = await server.createFleet();
  expect((await operator.get("/spots")).body).toEqual({ items: [] });
  const { body } = await supervisor.post("/spots", { ...SPOT, name: " <b>Café</b> '; -- " });
  expect(body).toEqual({
    ...SPOT,
    id: expect.any(String),
    fleetId: id,
    name: "<b>Café</b> '; --",
    active: true,
    reservedCount: 0,
    presentCount: 0,
    inUseCount: 0,
  });
  expect((await operator.get("/spots")).body).toEqual({ items: [body] });
});

test.each([
  ["radiusM", [10, 200], [9, 201, 12.5, "12,5", null], "Must be a whole number from 10 to 200"],
  ["capacity", [1, 100], [0, 101, 1.5, "5"], "Must be a whole number from 1 to 100"],
  ["name", ["A"], ["", "  "], "Must not be empty"],
  ["lat", [-90, 0], [90.1], "Must be a number from -90 to 90"],
])("%s takes %j and refuses %j", async (field, good, bad, rule) => {
  const fleet = await createSpotFleet(server, 1);
  for (const value of good) {
    expect((await fleet.editSpot({ [field]: value })).body).toEqual({
      ...fleet.spot,
      [field]: value,
    });
  }
  for (const value of bad) {
    const refusal = `400 invalid_input: ${field}: ${rule}`;
    expect(refusalOf(await fleet.editSpot({ [field]: value }))).toBe(refusal);
    expect(refusalOf(await fleet.supervisor.post("/spots", { ...SPOT, [field]: value }))).toBe(
      refusal,
    );
  }
});

test("an inactive spot stays so through other edits, takes no holds, and honours its old ones", async () => {
  const fleet = await createSpotFleet(server, 2);
  const [hold] = await fleet.hold([0]);
  await fleet.editSpot({ active: false });
  await fleet.editSpot({ name: "Closed for works" });
  expect(refusalOf(await fleet.reserve([1]))).toMatch(/^409 spot_inactive/);
  expect((await fleet.release(hold)).status).toBe(200);
});

test("a spot that is shrunk or moved tells the truth about what is in it", async () => {
  const fleet = await createSpotFleet(server, 4);
  await fleet.move(2, north(25));
  await fleet.place([0, 1, 2]);
  expect((await fleet.editSpot({ capacity: 1 })).body).toMatchObject({
    inUseCount: 3,
    capacity: 1,
  });
  expect(refusalOf(await fleet.reserve([3]))).toBe("409 spot_full: Spot full");
  expect((await fleet.editSpot({ radiusM: 20 })).body.presentCount).toBe(2);
  expect((await fleet.editSpot(north(500))).body.presentCount).toBe(0);
});
