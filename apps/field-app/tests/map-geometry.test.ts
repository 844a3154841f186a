import { generateChicagoFleet } from "@kerbhound/dev-stack/chicago-fleet";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { liveFleet } from "../../../packages/domain/tests/support/live-fleet.ts";
import {
  areaAround,
  areaInView,
  cameraFraming,
  isInArea,
  screenToWorld,
  worldWidth,
} from "../lib/map/camera";
import { createClusterer, sizeOf, zoomSeparates } from "../lib/map/clusters";
import { fleetArea } from "../lib/map/fleet-area";
import { insideLoop } from "../lib/map/lasso";

const PHONE = { width: 412, height: 850 };
const DOWNTOWN = { lat: 41.89, lng: -87.63 };
const { vehicles } = liveFleet([...generateChicagoFleet(8000), { lat: null, lng: null }]);
const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const anyView = fc.record({
  camera: fc.record({
    lat: between(41.875, 41.906),
    lng: between(-87.656, -87.625),
    zoom: between(2, 19),
  }),
  size: fc.constantFrom(PHONE, { width: 360, height: 680 }, { width: 1366, height: 960 }),
});
const sceneOf = (fields) => ({ vehicles, size: PHONE, batteryLowPct: 20, ...fields });

describe("clusters", () => {
  test("at any zoom they are few, apart, and hold each vehicle in view once", () => {
    fc.assert(
      fc.property(anyView, (view) => {
        const clusters = createClusterer()(sceneOf(view));
        expect(clusters.length).toBeLessThanOrEqual(130);

        const held = clusters.flatMap((cluster) => cluster.vehicles);
        const area = areaInView(view.camera, view.size);
        const inView = (vehicle) => vehicle.lat !== null && isInArea(vehicle, area);
        expect(new Set(held).size).toBe(held.length);
        expect(held.filter(inView).length).toBe(vehicles.filter(inView).length);
        expect(clusters.reduce((sum, { lowCount }) => sum + lowCount, 0)).toBe(
          held.filter(({ batteryPct }) => batteryPct !== null && batteryPct < 20).length,
        );

        const scale = worldWidth(view.camera.zoom + 0.01);
        const covers = (one, other) =>
          Math.abs(one.x - other.x) * scale < (sizeOf(one).width + sizeOf(other).width) / 2 &&
          Math.abs(one.y - other.y) * scale < (sizeOf(one).height + sizeOf(other).height) / 2;
        expect(
          clusters.some((one, at) => clusters.slice(0, at).some((other) => covers(one, other))),
        ).toBe(false);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test("rings keep their ids and places while their vehicles shuffle about", () => {
    const camera = { ...DOWNTOWN, zoom: 13 };
    const cluster = createClusterer();
    const placesFor = (lat) =>
      cluster(sceneOf({ camera, vehicles: liveFleet([{}, {}, { lat }]).vehicles })).map(
        ({ id, x, y }) => ({ id, x, y }),
      );
    const before = placesFor(41.8901);
    expect(before).toHaveLength(1);
    expect(placesFor(41.8904)).toEqual(before);
  });

  test("the focused vehicle is left out, and its neighbours make room", () => {
    const pile = liveFleet(Array(14).fill({})).vehicles;
    const [rest] = createClusterer()(
      sceneOf({ camera: { ...DOWNTOWN, zoom: 17 }, vehicles: pile, focused: pile[0] }),
    );
    expect(rest.vehicles).toEqual(pile.slice(1));
    expect(Math.abs(rest.y - pile[0].y) * worldWidth(17)).toBeCloseTo(52);
  });

  test.each([
    ["on one point", 41.89, 12, false],
    ["5 m apart", 41.890045, 12, false],
    ["50 m apart", 41.89045, 12, true],
    ["at the nearest zoom already", 41.89045, 19, false],
  ])("zooming separates vehicles %s", (_name, lat, zoom, separates) => {
    expect(zoomSeparates(liveFleet([{}, { lat }]), { ...DOWNTOWN, zoom })).toBe(separates);
  });
});

describe("the lasso", () => {
  const circle = (turns) =>
    Array.from({ length: 200 * turns }, (_, step) => ({
      x: Math.cos((step * Math.PI) / 100),
      y: Math.sin((step * Math.PI) / 100),
    }));

  test.each([1, 1.4, 2])("drawn %f times round takes what is inside and nothing else", (turns) => {
    fc.assert(
      fc.property(fc.record({ x: between(-2, 2), y: between(-2, 2) }), (point) => {
        const radius = Math.hypot(point.x, point.y);
        fc.pre(Math.abs(radius - 1) > 0.01);
        expect(insideLoop([point], circle(turns))).toEqual(radius < 1 ? [point] : []);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("leaves out what lies in a bay of the loop", () => {
    const horseshoe = [
      [0, 0],
      [3, 0],
      [3, 3],
      [2, 3],
      [2, 1],
      [1, 1],
      [1, 3],
      [0, 3],
    ].map(([x, y]) => ({ x, y }));
    expect(
      insideLoop(
        [0.5, 1.5, 2.5].map((x) => ({ x, y: 2 })),
        horseshoe,
      ).map(({ x }) => x),
    ).toEqual([0.5, 2.5]);
  });
});

describe("the camera", () => {
  test("frames any vehicles clear of the controls", () => {
    const cover = { top: 180, bottom: 110 };
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 200, max: 7000 }), { minLength: 1 }), (places) => {
        const framed = places.map((place) => vehicles[place]).filter(({ lat }) => lat !== null);
        const camera = cameraFraming(areaAround(framed), PHONE, 17, cover);
        const clear = areaAround(
          [
            { x: 0, y: cover.top },
            { x: PHONE.width, y: PHONE.height - cover.bottom },
          ].map((corner) => screenToWorld(corner, camera, PHONE)),
        );
        expect(framed.filter((vehicle) => !isInArea(vehicle, clear))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test.each([2, 5, 300])("the area of %i vehicles leaves out a stray 1,000 km away", (size) => {
    const city = Array.from({ length: size }, (_, at) => ({
      lat: 41.85 + (0.08 * at) / size,
      lng: -87.63 - (at % 5) / 100,
    }));
    const all = liveFleet([...city, { lat: 39, lng: -76 }]).vehicles;
    expect(fleetArea(all)).toEqual(areaAround(all.slice(0, size)));
  });
});
