import { expect, test } from "vitest";

import { cellAt } from "../../src/modules/analysis/demand/demand-cells.ts";
import { detectDemandGaps } from "../../src/modules/analysis/detectors/demand-gap.detector.ts";
import { FLEET, hoursAgo, idsOf, place, vehicles } from "./street-scene.ts";

/** The rides expected at a place at 05:00, 06:00 and 07:00. */
const expecting = (where, ...rides) => [
  cellAt(where),
  { ...where, rides: [0, 0, 0, ...rides, 9, 0, 0, 0, 0, 0] },
];
const spot = (name, eastM, room, reservedCount = 0) => ({
  id: name,
  name,
  ...place(eastM),
  room,
  reservedCount,
});
const parked = (count, eastM, hours) =>
  vehicles(count, { ...place(eastM), unriddenSinceMs: hoursAgo(hours) });

function detect({ cells = [expecting(place(), 1, 3, 10)], ...evidence }) {
  const outlook = { windowStartMs: Date.parse("2027-01-08T11:00:00Z"), cells: new Map(cells) };
  const nothing = { rideable: [], missedSearches: [], spots: [] };
  return detectDemandGaps(
    { outlook, ...nothing, openCells: new Set(), suspectIds: new Set(), ...evidence },
    FLEET,
  );
}

test("a gap says how many vehicles are needed, by when, and charts the hours", async () => {
  const [gap] = await detect({ rideable: vehicles(5), spots: [spot("Grand & State", 100, 4)] });
  expect(gap).toMatchObject({
    title: "9 more vehicles needed by 07:00",
    message: "About 14 rides expected near Grand & State by 08:00; 5 vehicles are ready.",
    demand: { vehiclesNeeded: 9, spot: { name: "Grand & State" } },
  });
  expect(gap.demand.hours).toHaveLength(12);
  expect(gap.demand.hours.filter(({ inWindow }) => inWindow)).toMatchObject([
    { at: "2027-01-08T11:00:00.000Z", rides: 1 },
    { at: "2027-01-08T12:00:00.000Z", rides: 3 },
    { at: "2027-01-08T13:00:00.000Z", rides: 10 },
  ]);
});

test("the spot named is the nearest with room, and none if that is across town", async () => {
  const spots = [spot("Far", 1500, 9), spot("Full", 50, 0), spot("Museum", 800, 1)];
  const [gap] = await detect({ spots });
  expect(gap.demand.spot).toEqual({ id: "Museum", name: "Museum" });
  expect(gap.message).toContain("The nearest spot with room is Museum, 0.8 km away.");
  expect((await detect({ spots: [spot("Airport", 9000, 9)] }))[0].demand.spot).toBeNull();
});

test("vehicles reserved into the cell's spots count as supply", async () => {
  const [gap] = await detect({ spots: [spot("Here", 50, 0, 6), spot("Elsewhere", 3000, 0, 20)] });
  expect(gap.message).toContain("no vehicle is ready and 6 on the way");
  expect(gap.demand.vehiclesNeeded).toBe(8);
  expect(await detect({ spots: [spot("Here", 50, 0, 14)] })).toEqual([]);
});

test("searches show demand on a street that records no trips", async () => {
  expect(await detect({ cells: [], missedSearches: Array(4).fill(place(20)) })).toMatchObject([
    {
      ...place(20),
      title: "4 more vehicles needed now",
      message: expect.stringContaining("4 searches in the last 3 hours led to no ride."),
    },
  ]);
});

test("a shortfall too small to raise still keeps an open gap open", async () => {
  const openCells = new Set([cellAt(place())]);
  expect(await detect({ rideable: vehicles(12) })).toEqual([]);
  expect(await detect({ rideable: vehicles(12), openCells })).toHaveLength(1);
  expect(await detect({ rideable: vehicles(13), openCells })).toEqual([]);
});

test("it suggests vehicles past the idle limit, then others that stand, the nearest first", async () => {
  const [idleFar, idleNear, standing] = [
    parked(2, 6000, 60),
    parked(2, 4000, 60),
    parked(5, 2000, 20),
  ];
  const [justRidden, tooFar, suspect] = [
    parked(9, 1500, 2),
    parked(9, 12_000, 90),
    parked(1, 1500, 90),
  ];
  const [gap] = await detect({
    cells: [expecting(place(), 2, 2, 2)],
    rideable: [justRidden, tooFar, suspect, standing, idleFar, idleNear].flat(),
    suspectIds: new Set(idsOf(suspect)),
  });
  expect(gap.vehicleIds).toEqual(idsOf([...idleNear, ...idleFar, ...standing.slice(0, 2)]));
});

test("no vehicle is suggested twice, or out of a cell that needs it", async () => {
  const gaps = await detect({
    cells: [
      expecting(place(), 4, 0, 0),
      expecting(place(-2000), 5, 0, 0),
      expecting(place(2000), 3, 0, 0),
    ],
    rideable: parked(10, 2000, 60),
  });
  expect(gaps.map(({ vehicleIds }) => vehicleIds.length)).toEqual([5, 2]);
  expect(new Set(gaps.flatMap(({ vehicleIds }) => vehicleIds)).size).toBe(7);
});

test("a gap of any size suggests no more than one job can take", async () => {
  const cells = [expecting(place(), 100, 100, 100)];
  const [gap] = await detect({ cells, rideable: parked(400, 2000, 60) });
  expect([gap.demand.vehiclesNeeded, gap.vehicleIds.length]).toEqual([300, 200]);
});
