import fc from "fast-check";
import { expect, test } from "vitest";

import { latToWorldY, lngToWorldX, metresBetween, worldToPosition } from "../src/geo.ts";
import { sortVehicles } from "../src/vehicle-order.ts";
import { anyFleet, codesOf, liveFleet } from "./support/live-fleet.ts";

test("the order is that of a plain stable sort with unknown values last", () => {
  const fields = { battery: "batteryPct", lastSeen: "lastSeenMs" };
  fc.assert(
    fc.property(
      anyFleet,
      fc.constantFrom("battery", "lastSeen"),
      fc.boolean(),
      ({ vehicles }, by, descending) => {
        const value = (vehicle) => vehicle[fields[by]];
        const known = vehicles
          .filter((one) => value(one) !== null)
          .sort((one, other) => (value(one) - value(other)) * (descending ? -1 : 1));
        expect(sortVehicles(vehicles, { by, descending })).toEqual([
          ...known,
          ...vehicles.filter((one) => value(one) === null),
        ]);
      },
    ),
    { seed: 1 },
  );
});

test("distance is over the ground, so a degree of longitude counts for less", () => {
  const { vehicles } = liveFleet([
    { code: "nowhere", lat: null, lng: null },
    { code: "antipode", lat: -60, lng: -170 },
    { code: "north", lat: 60.001, lng: 10 },
    { code: "east", lat: 60, lng: 10.0015 },
  ]);
  const sort = { by: "distance", descending: false, from: { lat: 60, lng: 10 } };
  expect(codesOf(sortVehicles(vehicles, sort))).toEqual(["east", "north", "antipode", "nowhere"]);
});

test("a degree of the equator is 111.195 km, across the date line too", () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test("world coordinates lead back to the position", () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(degrees(85), degrees(180), (lat, lng) => {
      expect(
        metresBetween(worldToPosition(lngToWorldX(lng), latToWorldY(lat)), { lat, lng }),
      ).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});
