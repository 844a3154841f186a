import { insightSchema } from "@kerbhound/domain/insight";
import { expect, test } from "vitest";

import { startTestServer } from "../support/test-server.ts";
import { createAnalysedFleet, steadyTrips, timeAgo, tripOf } from "./analysed-fleet.ts";
import { place } from "./street-scene.ts";

const server = await startTestServer();
const NOTHING = { raised: 0, updated: 0, closed: 0, open: 0 };
const GIVEN_UP = { minutes: 1, distanceKm: 0.01 };
const STATION = place(3000);

/** Ten days of an hourly ride from one corner, where enough vehicles stand. */
async function healthyFleet(days = 10) {
  const fleet = await createAnalysedFleet(server);
  const [workhorse] = await fleet.addVehicles(5);
  await fleet.send("trips", steadyTrips(workhorse, days, 1));
  return { ...fleet, workhorse };
}

async function titlesAfterRun(fleet) {
  await fleet.analyse();
  return (await fleet.open()).map(({ title }) => title).sort();
}

async function setMode(fleet, code, mode) {
  const { items } = (await fleet.operator.get("/vehicles")).body;
  const { id, version } = items.find((vehicle) => vehicle.code === code);
  expect((await fleet.operator.patch(`/vehicles/${id}`, { version, mode })).status).toBe(200);
}

const searches = (where, count) =>
  Array.from({ length: count }, (_, at) => ({
    id: `${where.lng} ${at}`,
    kind: "search",
    at: timeAgo(1),
    ...where,
  }));

test("a new fleet and a healthy one get no findings", async () => {
  const fresh = await createAnalysedFleet(server);
  expect(await fresh.analyse()).toEqual(NOTHING);
  await fresh.addVehicles(20);
  await fresh.send("vehicles", [{ deviceId: "boxed", code: "V-99", model: "Max G30" }]);
  expect(await fresh.analyse()).toEqual(NOTHING);
  expect(await (await healthyFleet()).analyse()).toEqual(NOTHING);
});

test("all five kinds are raised once, and each closes when its cause is mended", async () => {
  const fleet = await healthyFleet();
  const flat = await fleet.addVehicles(3, { batteryPct: 9 });
  const fallen = await fleet.addVehicles(1, { tippedOver: true });
  const [broken, forgotten] = await fleet.addVehicles(2, place(150));
  await fleet.send("trips", [
    tripOf(broken, 2, GIVEN_UP),
    tripOf(broken, 3, GIVEN_UP),
    tripOf(forgotten, 60),
    ...steadyTrips(fleet.workhorse, 10, 3, STATION),
  ]);

  expect(await fleet.analyse()).toEqual({ ...NOTHING, raised: 5, open: 5 });
  const byKind = Object.fromEntries(
    (await fleet.open()).map((insight) => [insight.kind, insightSchema.parse(insight)]),
  );
  expect(Object.keys(byKind)).toHaveLength(5);
  expect(byKind.demand_gap.vehicleIds).toEqual(byKind.idle_too_long.vehicleIds);
  const detail = await fleet.operator.get(`/vehicles/${byKind.demand_gap.vehicleIds[0]}`);
  expect(detail.body.insights).toEqual([byKind.idle_too_long]);
  expect(await fleet.analyse()).toMatchObject({ raised: 0, closed: 0, open: 5 });

  await fleet.report([flat[0]], { batteryPct: 100 });
  await fleet.report(fallen, { tippedOver: false });
  await fleet.send("trips", [tripOf(broken, 1), tripOf(forgotten, 1)]);
  await fleet.addVehicles(10, STATION);
  expect(await fleet.analyse()).toEqual({ ...NOTHING, closed: 5 });
});

test("idleness runs from the first report until there is a trip or a change to live", async () => {
  const fleet = await createAnalysedFleet(server);
  const [code] = await fleet.addVehicles(1, { at: timeAgo(80) });
  await fleet.report([code], { batteryPct: 70 });
  expect(await titlesAfterRun(fleet)).toEqual(["V-1 idle for 3 days"]);
  await fleet.send("trips", [tripOf(code, 130)]);
  expect(await titlesAfterRun(fleet)).toEqual(["V-1 idle for 5 days"]);
  await setMode(fleet, code, "maintenance");
  expect(await titlesAfterRun(fleet)).toEqual([]);
  await setMode(fleet, code, "live");
  expect(await titlesAfterRun(fleet)).toEqual([]);
});

test("riders' complaints become findings, and suspicion lasts through the next attempt", async () => {
  const fleet = await createAnalysedFleet(server);
  const [stuck, blocking] = await fleet.addVehicles(2);
  const at = timeAgo(1);
  await fleet.send("rider-events", [
    ...["a", "b", "c"].map((id) => ({ id, at, kind: "unlock_failed", deviceId: stuck })),
    { id: "d", at, kind: "parking_report", deviceId: blocking, ...place(400) },
  ]);
  expect(await titlesAfterRun(fleet)).toEqual(["V-1 will not unlock", "V-2 badly parked"]);

  await fleet.send("trips", [{ id: "attempt", deviceId: stuck, startedAt: timeAgo(0) }]);
  await fleet.report([blocking], place(120));
  expect(await fleet.analyse()).toEqual({ ...NOTHING, closed: 1, open: 1 });
});

test("a vehicle is passed over only by the trips that start beside it", async () => {
  const fleet = await createAnalysedFleet(server);
  const [favourite, shunned] = await fleet.addVehicles(2, place(30, 30));
  const [roundTheCorner] = await fleet.addVehicles(1, place(-40, -40));
  const earlier = [tripOf(shunned, 30), tripOf(roundTheCorner, 30)];
  await fleet.send("trips", [...earlier, ...steadyTrips(favourite, 1, 2).slice(0, 48)]);
  expect(await titlesAfterRun(fleet)).toEqual(["Riders pass over V-2"]);
  expect((await fleet.open())[0].message).toContain("48 trips started within 50 m");
});

test("nothing is said of strays or demand until a week of history has come, however late", async () => {
  const fleet = await healthyFleet(3);
  await fleet.addVehicles(1, place(-340, 340));
  await fleet.addVehicles(1, place(370, -370));
  await fleet.send("rider-events", searches(STATION, 6));
  expect(await titlesAfterRun(fleet)).toEqual([]);

  await fleet.send("trips", steadyTrips(fleet.workhorse, 10, 1).slice(3 * 24));
  expect(await titlesAfterRun(fleet)).toEqual([
    expect.stringMatching(/^6 more vehicles needed/),
    "V-7 left far from riders",
  ]);
});

test("a demand gap names the nearest active spot with room, and counts vehicles on their way", async () => {
  const fleet = await healthyFleet();
  await fleet.send("rider-events", searches(STATION, 6));
  const addSpot = async (fields) =>
    (await fleet.supervisor.post("/spots", { ...STATION, radiusM: 30, capacity: 1, ...fields }))
      .body;
  const full = await addSpot({ name: "Full" });
  await addSpot({ name: "Inactive", active: false });
  const { id, name } = await addSpot({ name: "Further", ...place(3900) });
  const [vehicle] = (await fleet.operator.get("/vehicles")).body.items;
  await fleet.operator.post(`/spots/${full.id}/reservations`, { vehicleIds: [vehicle.id] });
  await fleet.analyse();
  expect(await fleet.open()).toMatchObject([{ demand: { vehiclesNeeded: 5, spot: { id, name } } }]);
});

test("a search that had a vehicle near, or led to a ride, is no missed demand", async () => {
  const fleet = await healthyFleet();
  await fleet.send("rider-events", [...searches(place(200), 20), ...searches(STATION, 6)]);
  await fleet.send("trips", [tripOf(fleet.workhorse, 0.95, { from: place(3100) })]);
  expect(await fleet.analyse()).toEqual(NOTHING);
});

test("trips count once when sent twice, and where they started once that is known", async () => {
  const fleet = await healthyFleet();
  const trips = steadyTrips(fleet.workhorse, 10, 2, STATION);
  await fleet.send(
    "trips",
    trips.map(({ id, deviceId, startedAt }) => ({ id, deviceId, startedAt })),
  );
  expect(await fleet.analyse()).toEqual(NOTHING);
  for (let sending = 0; sending < 2; sending++) {
    await fleet.send("trips", trips);
    await fleet.analyse();
    expect(await fleet.open()).toMatchObject([{ demand: { vehiclesNeeded: 6 } }]);
  }
});

test("more rides are expected out of a place to which riders have just come", async () => {
  const fleet = await healthyFleet();
  const endingAt =
    ({ lat, lng }) =>
    (trip) => ({ ...trip, endLat: lat, endLng: lng });
  await fleet.send("trips", steadyTrips(fleet.workhorse, 10, 2, STATION).map(endingAt(place())));
  await fleet.analyse();
  expect(await fleet.open()).toMatchObject([{ demand: { vehiclesNeeded: 6 } }]);

  await server.sql(
    `UPDATE trips SET end_lat = start_lat, end_lng = start_lng
     WHERE fleet_id = $1 AND ended_at > now() - interval '9 hours'`,
    [fleet.id],
  );
  await fleet.analyse();
  expect(await fleet.open()).toMatchObject([
    { demand: { vehiclesNeeded: expect.toBeOneOf([8, 9]) } },
  ]);
});

test("runs at once on several instances raise each finding once", async () => {
  const fleet = await healthyFleet();
  await fleet.addVehicles(600, { batteryPct: 5 });
  await fleet.send("trips", steadyTrips(fleet.workhorse, 10, 2, STATION));
  const instances = [server, await server.addInstance(), await server.addInstance()];
  const summaries = await Promise.all(instances.map(fleet.analyse));
  expect(summaries.map(({ raised }) => raised).sort()).toEqual([0, 0, 4]);
  const flagged = await server.sql(
    "SELECT FROM vehicles WHERE fleet_id = $1 AND flags = '{low_battery_cluster}'",
    [fleet.id],
  );
  expect(flagged).toHaveLength(600);
});
