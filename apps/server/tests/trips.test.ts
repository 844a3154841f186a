import { vehicleDetailSchema } from "@kerbhound/domain/vehicle-detail";
import fc from "fast-check";
import { expect, test } from "vitest";

import { anyDelivery } from "./support/any-delivery.ts";
import { createStockedFleet, minutesAgo } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const start = { id: "t1", deviceId: "d1", startedAt: minutesAgo(20) };
const end = { ...start, endedAt: minutesAgo(5), endLat: 41.9, endLng: -87.6, distanceKm: 2.4 };

test("a trip's end, sent three times, is one trip, and a late start does not reopen it", async () => {
  const fleet = await createStockedFleet(server, 1);
  await fleet.push("trips", [start]);
  expect(await fleet.list()).toMatchObject([{ state: "in_trip", version: 1 }]);
  expect(await fleet.push("trips", [end, end])).toEqual({ accepted: 2, rejected: [] });
  await fleet.push("trips", [end, { ...start, distanceKm: 0 }]);
  expect(vehicleDetailSchema.parse(await fleet.detail(fleet.ids[0]))).toMatchObject({
    state: "available",
    trips: [{ id: "t1", endedAt: end.endedAt, distanceKm: 2.4 }],
  });
});

test("detail shows the last ten trips, newest first, however old", async () => {
  const fleet = await createStockedFleet(server, 1);
  const history = Array.from({ length: 12 }, (_, year) => {
    const at = `${2010 + year}-05-06T10:00:00+02:00`;
    return { id: `${2010 + year}`, deviceId: "d1", startedAt: at, endedAt: at };
  });
  expect((await fleet.push("trips", history)).accepted).toBe(12);
  const { trips } = await fleet.detail(fleet.ids[0]);
  expect(trips).toHaveLength(10);
  expect([trips[0].startedAt, trips[9].id]).toEqual(["2021-05-06T08:00:00.000Z", "2012"]);
});

test("a bad place or distance is dropped, while a bad time or owner turns the trip down", async () => {
  const fleet = await createStockedFleet(server, 2);
  const receipt = await fleet.push("trips", [
    { ...end, distanceKm: 9641, endLat: 0, endLng: 0 },
    { ...end, deviceId: "d2" },
    { ...end, id: "backwards", deviceId: "d2", endedAt: minutesAgo(30) },
    { id: "early", deviceId: "d2", startedAt: minutesAgo(-10) },
    { ...start, id: "stray", deviceId: "nobody" },
  ]);
  expect(receipt.accepted).toBe(1);
  expect(receipt.rejected.map(({ index, field, kept }) => `${index} ${field} ${kept}`)).toEqual([
    "0 distanceKm true",
    "0 endLat true",
    "1 id false",
    "2 endedAt false",
    "3 startedAt false",
    "4 deviceId false",
  ]);
  expect((await fleet.detail(fleet.ids[0])).trips).toMatchObject([
    { endLat: null, distanceKm: null },
  ]);
  expect(await fleet.detail(fleet.ids[1])).toMatchObject({ inTrip: false, trips: [] });
});

test("a supervisor closes a stuck trip, once, and the true end still replaces it", async () => {
  const fleet = await createStockedFleet(server, 2);
  const [id, otherId] = fleet.ids;
  await fleet.push("trips", [start]);
  const close = (caller, vehicleId = id) =>
    caller.post(`/vehicles/${vehicleId}/close-trip`, { tripId: "t1" });

  expect((await close(fleet.operator)).status).toBe(403);
  expect((await close(fleet.supervisor, otherId)).status).toBe(404);
  expect(await close(fleet.supervisor)).toMatchObject({
    status: 200,
    body: { id, state: "available" },
  });
  await fleet.push("trips", [start]);
  expect(await fleet.detail(id)).toMatchObject({
    inTrip: false,
    activity: [
      { kind: "trip_closed", before: "t1", operatorName: "Sam Supervisor", outcome: "ok" },
    ],
  });

  await fleet.startTrip("d1", "the next rider");
  expect((await close(fleet.supervisor)).body.error.code).toBe("trip_ended");
  await fleet.push("trips", [end]);
  expect(await fleet.detail(id)).toMatchObject({
    inTrip: true,
    trips: [{ endedAt: null }, { endedAt: end.endedAt, distanceKm: 2.4 }],
  });
});

test("in any order of arrival, a vehicle is in a trip exactly while its latest has no end", async () => {
  const notices = fc.array(fc.boolean(), { minLength: 1, maxLength: 4 }).map((hasEnded) =>
    hasEnded.flatMap((ended, at) => {
      const trip = { id: `t${at}`, deviceId: "d1", startedAt: minutesAgo(100 - at * 10) };
      const ending = { ...trip, endedAt: minutesAgo(95 - at * 10), distanceKm: at + 1 };
      return [{ ...trip, distanceKm: 0 }, ...(ended ? [ending] : [])];
    }),
  );
  await fc.assert(
    fc.asyncProperty(notices.chain(anyDelivery), async ({ inOrder, batches }) => {
      const fleet = await createStockedFleet(server, 1);
      for (const batch of batches) await fleet.push("trips", batch);

      const last = new Map(
        inOrder.map(({ deviceId, ...trip }) => [trip.id, { endedAt: null, ...trip }]),
      );
      const trips = [...last.values()].reverse();
      expect(await fleet.detail(fleet.ids[0])).toMatchObject({ trips, inTrip: !trips[0].endedAt });
    }),
    { seed: 12, numRuns: 30 },
  );
});
