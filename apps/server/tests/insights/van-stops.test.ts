import { shifted } from "@kerbhound/dev-stack/chicago";
import { metresBetween } from "@kerbhound/domain/geo";
import fc from "fast-check";
import { expect, test } from "vitest";

import { PointGrid } from "../../src/modules/analysis/point-grid.ts";
import { vanLoads } from "../../src/modules/analysis/van-stops.ts";
import { place } from "./street-scene.ts";

const metres = fc.integer({ min: -400, max: 400 });
const scatter = fc
  .tuple(
    fc.record({ lat: fc.integer({ min: -75, max: 75 }), lng: fc.integer({ min: -179, max: 179 }) }),
    fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 60, size: "max" }),
  )
  .map(([city, offsets]) => offsets.map((offset, id) => ({ id, ...shifted(city, ...offset) })));
const sortedIds = (points) => points.map(({ id }) => id).sort();

test("the grid finds what measuring every point would, in any city", () => {
  fc.assert(
    fc.property(scatter, fc.integer({ min: 20, max: 500 }), (points, reachM) => {
      const inReach = points.filter((point) => metresBetween(points[0], point) <= reachM);
      expect(sortedIds(new PointGrid(points, reachM).near(points[0]))).toEqual(sortedIds(inReach));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test("groups share no vehicle, keep within a walk of their stop, and leave no group behind", () => {
  fc.assert(
    fc.property(scatter, fc.integer({ min: 1, max: 4 }), (points, fewest) => {
      const left = new Set(points);
      for (const load of vanLoads(points, fewest)) {
        expect(load.vehicles.length).toBeGreaterThanOrEqual(fewest);
        for (const member of load.vehicles) {
          expect(metresBetween(load, member)).toBeLessThanOrEqual(200);
          expect(left.delete(member)).toBe(true);
        }
      }
      for (const one of left) {
        const near = [...left].filter((other) => metresBetween(one, other) <= 200);
        expect(near.length).toBeLessThan(fewest);
      }
    }),
    { seed: 5 },
  );
});

test.each([
  [200, [200]],
  [201, [101, 100]],
  [20_000, Array(100).fill(200)],
])("a depot of %i is split into even loads that one job can take", (count, sizes) => {
  const depot = Array.from({ length: count }, (_, index) => place(index % 50, index % 37));
  expect([...vanLoads(depot)].map(({ vehicles }) => vehicles.length)).toEqual(sizes);
});
