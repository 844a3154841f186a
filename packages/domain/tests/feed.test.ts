import fc from "fast-check";
import { expect, test } from "vitest";

import { MINUTE_MS } from "../src/durations.ts";
import { applyFeed } from "../src/feed-merge.ts";
import { latToWorldY, lngToWorldX } from "../src/geo.ts";
import { deriveState } from "../src/vehicle-state.ts";
import { NOW, stampedFleet } from "./support/stamped-fleet.ts";

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((at) => at / 1e6);
const recently = fc.option(fc.integer({ min: NOW - 15 * MINUTE_MS, max: NOW + 15 * MINUTE_MS }));
const telemetry = fc
  .record({
    place: fc.option(fc.record({ lat: degrees(90), lng: degrees(180) })),
    batteryPct: fc.option(fc.nat(100)),
    lastSeenMs: recently,
    inTrip: fc.boolean(),
    alarmOn: fc.boolean(),
  })
  .map(({ place, ...rest }) => ({ lat: null, lng: null, ...place, ...rest }));
const record = fc.record({
  model: fc.string({ unit: "binary" }),
  mode: fc.constantFrom("live", "collect", "retired"),
  tags: fc.subarray(["a", "b", "c"]),
  flags: fc.subarray(["misparked", "idle_too_long"]),
  spotId: fc.option(fc.uuid()),
  heldUntilMs: recently,
});

test("whatever changes, and whichever old replies arrive again, a poll gives the fleet as it is", () => {
  const kind = fc.constantFrom("add", "move", "edit", "poll", "replay");
  const steps = fc.array(fc.record({ kind, pick: fc.nat(), telemetry, record }), { minLength: 15 });
  fc.assert(
    fc.property(steps, (all) => {
      const fleet = stampedFleet(2);
      const replies = [fleet.reply()];
      let held;
      for (const [minute, { kind, pick, telemetry, record }] of [
        ...all,
        { kind: "poll" },
      ].entries()) {
        const nowMs = NOW + minute * MINUTE_MS;
        if (kind === "add") fleet.add({ ...telemetry, ...record });
        if (kind === "move") fleet.move(pick % fleet.vehicles.length, telemetry);
        if (kind === "edit") fleet.edit(pick % fleet.vehicles.length, record);
        if (kind === "replay") held = applyFeed(held, replies[pick % replies.length]);
        if (kind !== "poll") continue;

        replies.push(fleet.reply(held?.cursor, { nowMs }));
        held = applyFeed(held, replies.at(-1));
        expect(held.vehicles).toEqual(
          fleet.vehicles.map(({ recordStamp, moveStamp, ...facts }) => ({
            ...facts,
            state: deriveState(facts, nowMs, 10),
            x: facts.lng === null ? -1 : lngToWorldX(facts.lng),
            y: facts.lat === null ? -1 : latToWorldY(facts.lat),
          })),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("unchanged vehicles keep their identity, also when a restart sends them all again", () => {
  const fleet = stampedFleet(3);
  const first = fleet.poll();
  expect(fleet.poll(first).vehicles).toBe(first.vehicles);
  fleet.epoch = "e2";
  expect(fleet.poll(first, { nowMs: NOW + 3000 }).vehicles).toBe(first.vehicles);

  fleet.move(1, { batteryPct: 79 });
  const { vehicles } = fleet.poll(first);
  expect(vehicles.map((vehicle, at) => vehicle === first.vehicles[at])).toEqual([
    true,
    false,
    true,
  ]);
  expect(vehicles[1].tags).toBe(first.vehicles[1].tags);
  expect(first.vehicles[1].batteryPct).toBe(80);
});

test("time alone ends a hold and then takes a vehicle offline, by the fleet's current limit", () => {
  const fleet = stampedFleet(1);
  fleet.edit(0, { heldUntilMs: NOW + MINUTE_MS });
  let held;
  const stateAfter = (ms) => (held = fleet.poll(held, { nowMs: NOW + ms })).vehicles[0].state;
  const times = [0, MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS + 1];
  expect(times.map(stateAfter)).toEqual(["reserved", "available", "available", "offline"]);
  fleet.offlineAfterMin = 30;
  expect(stateAfter(11 * MINUTE_MS)).toBe("available");
});

test("a version goes down only when the epoch changes", () => {
  const fleet = stampedFleet(1);
  const first = fleet.poll();
  const ahead = { ...first, vehicles: [{ ...first.vehicles[0], version: 3, mode: "storage" }] };
  fleet.edit(0, { mode: "collect", flags: ["misparked"] });
  expect(fleet.poll(ahead).vehicles).toMatchObject([
    { version: 3, mode: "storage", flags: ["misparked"] },
  ]);
  fleet.epoch = "restored";
  expect(fleet.poll(ahead).vehicles).toMatchObject([{ version: 2, mode: "collect" }]);
});

test("two fleets are never mixed", () => {
  const held = stampedFleet(3).poll();
  const other = stampedFleet(2, { fleetId: "00000000-0000-4000-8000-000000000002" });
  const afterChanges = applyFeed(held, other.reply("e1.1"));
  expect(afterChanges).toMatchObject({ fleetId: other.fleetId, vehicles: [] });
  expect(other.poll(afterChanges)).toEqual(other.poll());
  expect(applyFeed(held, other.reply())).toEqual(other.poll());
});

test("a gap between replies heals at the next poll", () => {
  const fleet = stampedFleet(2);
  const held = fleet.poll();
  fleet.move(0, { batteryPct: 1 });
  const missed = fleet.reply(held.cursor);
  fleet.move(1, { batteryPct: 2 });
  expect(fleet.poll(applyFeed(held, fleet.reply(missed.cursor)))).toEqual(fleet.poll());
});

test.each([
  ["mode", (json) => (json.records.mode[0] = "hovering")],
  ["tags", (json) => (json.records.tags[0] = [7])],
  ["position", (json) => (json.moves.north[0] = "far")],
  ["battery", (json) => (json.moves.batteryPct[0] = 255)],
])("an unreadable %s holds back one vehicle for one poll", (_, damage) => {
  const fleet = stampedFleet(3);
  const held = fleet.poll();
  fleet.edit(1, { mode: "collect" });
  fleet.edit(2, { mode: "collect" });
  const damaged = fleet.poll(held, { damage });
  expect(damaged.vehicles.map(({ mode }) => mode)).toEqual(["live", "live", "collect"]);
  expect(fleet.poll(damaged)).toEqual(fleet.poll());
});

test("a record that is unreadable even in the whole fleet is asked for again only after a pause", () => {
  const fleet = stampedFleet(2);
  const first = fleet.poll(undefined, { damage: (json) => (json.records.code[0] = null) });
  fleet.move(0, { batteryPct: 5 });
  const second = fleet.poll(first);
  expect(second).toMatchObject({ cursor: "e1.3", vehicles: [{ code: "V-2" }] });
  const later = { nowMs: NOW + 5 * MINUTE_MS };
  expect(fleet.poll(fleet.poll(second, later), later)).toEqual(fleet.poll(undefined, later));
});

test("a flag of an unknown kind is left out, and a reply without its tables is refused", () => {
  const fleet = stampedFleet(1);
  fleet.edit(0, { flags: ["misparked", "stolen"] });
  expect(fleet.poll().vehicles).toMatchObject([{ flags: ["misparked"] }]);
  for (const moves of [undefined, null, "text", { keyStep: [1] }]) {
    const damage = (json) => (json.moves = moves);
    expect(() => fleet.reply(undefined, { damage })).toThrow("Must be a table of columns");
  }
});
