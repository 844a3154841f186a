import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server.ts";
import { createAnalysedFleet, timeAgo } from "./analysed-fleet.ts";

const server = await startTestServer();
const storedBy = (fleet) =>
  server.sql("SELECT id, lat FROM rider_events WHERE fleet_id = $1 ORDER BY id", [fleet.id]);

test("a bad event spoils no other, and a bad position not its event", async () => {
  const [fleet, other] = [await createAnalysedFleet(server), await createAnalysedFleet(server)];
  const [deviceId] = await fleet.addVehicles(1);
  const [, foreign] = await other.addVehicles(2);
  const sound = { at: timeAgo(1), kind: "damage_report", deviceId };
  const { body } = await fleet.gateway.post("/gateway/rider-events", [
    { id: "a", at: "2019-05-06T08:00:00-07:00", kind: "search", lat: 51.48, lng: 0 },
    { ...sound, id: "b", lat: 0, lng: 0 },
    { ...sound, id: "c", kind: "praise" },
    { ...sound, id: "d", at: timeAgo(-1) },
    { ...sound, id: "e", deviceId: foreign },
  ]);
  expect(body).toMatchObject({
    accepted: 2,
    rejected: ["lat", "kind", "at", "deviceId"].map((field, at) => ({ index: at + 1, field })),
  });
  expect(await storedBy(fleet)).toEqual([
    { id: "a", lat: 51.48 },
    { id: "b", lat: null },
  ]);
});

test("an event sent many times, even at once, is stored once", async () => {
  const fleet = await createAnalysedFleet(server);
  const event = { id: "a", at: timeAgo(1), kind: "search", lat: 41.9, lng: -87.6 };
  await Promise.all([1, 2, 3].map(() => fleet.send("rider-events", [event, event])));
  expect(await storedBy(fleet)).toHaveLength(1);
});
