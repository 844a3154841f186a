import { hardwareActionSchema } from "@kerbhound/domain/bulk-job";
import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";
import { vehicleModeSchema, vehicleStateSchema } from "@kerbhound/domain/vehicle";
import fc from "fast-check";
import { expect, test } from "vitest";

import { generateChicagoFleet } from "../src/fleets/chicago-fleet.ts";
import { SeededRandom } from "../src/fleets/random.ts";
import { isoTime } from "../src/simulator/gateway-link.ts";
import { SimulatedFleet } from "../src/simulator/simulated-fleet.ts";
import { traitOf } from "../src/simulator/traits.ts";

const EXPIRY_MS = 30_000;
const vehicles = generateChicagoFleet(300).map((vehicle) => ({
  ...vehicle,
  lastSeenAt: vehicle.at,
  mode: "live",
  state: "available",
}));
const charged = { ...vehicles.at(0), batteryPct: 80 };
const { deviceId } = charged;
const command = (action, id = action) => ({ id, deviceId, action, expiresAt: isoTime(EXPIRY_MS) });

/** A fleet of one, which a rider takes at once if they may. */
function fleetOfOne({ trait = "ordinary", seed = 2, ...fields }) {
  const fleet = new SimulatedFleet(() => trait, new SeededRandom(seed));
  fleet.follow([{ ...charged, ...fields }], 0);
  return { fleet, trips: fleet.takeOutbox().trips };
}

function sentBy(fleet, nowMs) {
  fleet.deliverCommands(nowMs);
  return fleet.takeOutbox();
}

test("a parked vehicle carries a command out once and reports its effect", () => {
  const { fleet } = fleetOfOne({ mode: "collect" });
  fleet.dispatch([command("unlock")], 0);
  expect(sentBy(fleet, 2000)).toMatchObject({
    reports: [{ deviceId, locked: false }],
    answers: [{ id: "unlock", ok: true }],
  });
  expect(sentBy(fleet, 4000).answers).toEqual([]);
});

test("a ride that begins while commands travel makes the vehicle refuse the guarded ones", () => {
  const { fleet } = fleetOfOne({ mode: "collect" });
  fleet.dispatch(
    hardwareActionSchema.options.map((action) => command(action)),
    0,
  );
  fleet.follow([charged], 0);
  const { answers, reports } = sentBy(fleet, 2000);
  expect(answers.filter(({ ok }) => !ok)).toEqual(
    ["lock", "headlight_off", "reboot", "open_battery"].map((id) => ({
      id,
      ok: false,
      reason: "in trip",
    })),
  );
  expect(answers).toHaveLength(hardwareActionSchema.options.length);
  expect(reports.filter(({ locked }) => locked)).toEqual([]);
});

test.each([
  ["has expired", "ordinary", EXPIRY_MS],
  ["goes to an offline vehicle", "offline", EXPIRY_MS - 1],
  ["goes to a vehicle that never answers", "deaf", EXPIRY_MS - 1],
])("a command that %s has no effect and no answer", (_name, trait, nowMs) => {
  const { fleet } = fleetOfOne({ trait, mode: "collect" });
  fleet.dispatch([command("unlock")], 0);
  expect(sentBy(fleet, nowMs)).toEqual({ trips: [], reports: [], answers: [] });
});

test("a slow vehicle answers late, in time and in order", () => {
  const ids = ["a", "b", "c", "d"];
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { fleet } = fleetOfOne({ trait: "slow", mode: "collect", seed });
      fleet.dispatch(
        ids.map((id) => command("ring", id)),
        0,
      );
      expect(sentBy(fleet, 5000).answers).toEqual([]);
      const answers = [8, 11, 14, 29].flatMap((second) => sentBy(fleet, second * 1000).answers);
      expect(answers.map(({ id }) => id)).toEqual(ids);
    }),
    { seed: 1 },
  );
});

test("only a live, available vehicle is rented", () => {
  const rented = vehicleModeSchema.options
    .flatMap((mode) => vehicleStateSchema.options.map((state) => ({ mode, state })))
    .filter((fields) => fleetOfOne(fields).trips.length > 0);
  expect(rented).toEqual([{ mode: "live", state: "available" }]);
});

test("after a day of riding about 12% are low on battery, and V-0042 is as it was", () => {
  const fleet = new SimulatedFleet(traitOf, new SeededRandom(1));
  const latest = new Map();
  let endedTrips = 0;
  for (let nowMs = 0; nowMs < 24 * HOUR_MS; nowMs += MINUTE_MS) {
    fleet.follow(vehicles, nowMs);
    fleet.move(MINUTE_MS, nowMs);
    const { reports, trips } = fleet.takeOutbox();
    for (const report of reports) latest.set(report.deviceId, report);
    endedTrips += trips.filter(({ endedAt }) => endedAt).length;
  }
  const low = [...latest.values()].filter(({ batteryPct }) => batteryPct < 20);
  expect(endedTrips).toBeGreaterThan(500);
  expect(low.length / vehicles.length).toBeGreaterThan(0.1);
  expect(low.length / vehicles.length).toBeLessThan(0.14);
  const { deviceId, lat, lng, batteryPct } = vehicles[41];
  expect(latest.get(deviceId)).toMatchObject({ lat, lng, batteryPct });
});
