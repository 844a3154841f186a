import { worldToPosition } from "@kerbhound/domain/geo";
import fc from "fast-check";
import { expect, test } from "vitest";

import { toWorld, worldWidth } from "../lib/map/camera";
import { PIN_SIZE, RING_SIZE } from "../lib/map/clusters";
import { planReserve } from "../lib/spots/reserve-plan";
import { blankSpotForm, spotFormSchema } from "../lib/spots/spot-form";
import {
  LABEL_HEIGHT,
  labelWidth,
  placeLabels,
  shapeOf,
  shapesInView,
  spotAt,
  thinned,
  UNDRAWN,
} from "../lib/spots/spot-layout";

const CENTRE = { lat: 41.89, lng: -87.63 };
const SPOT = {
  id: "s",
  name: "Corner",
  ...CENTRE,
  radiusM: 30,
  capacity: 10,
  inUseCount: 3,
  active: true,
};

function pointsFromCentre(x, y, zoom) {
  const middle = toWorld(CENTRE);
  return worldToPosition(middle.x + x / worldWidth(zoom), middle.y + y / worldWidth(zoom));
}

const readForm = (fields) =>
  spotFormSchema.safeParse({ ...blankSpotForm(CENTRE), name: "A", ...fields });

test.each(["12,5", "12.5", "1 25", "1e2", "0x20", "-30", "30m", "", "9", "201", "9".repeat(400)])(
  "a radius typed as %j is refused, and never read as some other number",
  (radiusM) => {
    expect(readForm({ radiusM }).error.issues).toMatchObject([
      { path: ["radiusM"], message: "Must be a whole number from 10 to 200" },
    ]);
  },
);

test("the form gives the server's fields, and asks for a centre when it has none", () => {
  expect(readForm({ radiusM: " 025 " }).data).toEqual({
    name: "A",
    ...CENTRE,
    radiusM: 25,
    capacity: 10,
    active: true,
  });
  expect(readForm({ centre: null }).error.issues[0].message).toBe("Tap the map to place the spot");
});

test.each([14, 15.5, 17, 19])(
  "at zoom %d a label leaves the centre only for what is parked there",
  (zoom) => {
    const [alone] = placeLabels([shapeOf(SPOT)], zoom, []);
    expect(worldToPosition(alone.x, alone.y).lat).toBeCloseTo(CENTRE.lat, 7);
    const [moved] = placeLabels([shapeOf(SPOT)], zoom, [{ ...CENTRE, ...RING_SIZE }]);
    expect((alone.y - moved.y) * worldWidth(zoom)).toBeCloseTo(36);
  },
);

test("no label meets a marker or another label", () => {
  const places = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 18 });
  fc.assert(
    fc.property(places, places, fc.constantFrom(14, 16.3, 19), (spots, pins, zoom) => {
      const markers = pins.map(([x, y]) => ({ ...pointsFromCentre(x, y, zoom), ...PIN_SIZE }));
      const shapes = spots.map(([x, y]) => shapeOf({ ...SPOT, ...pointsFromCentre(x, y, zoom) }));
      const boxes = markers.map((marker) => ({
        ...toWorld(marker),
        width: marker.width - UNDRAWN.width,
        height: marker.height - UNDRAWN.height,
      }));
      for (const { x, y } of placeLabels(shapes, zoom, markers)) {
        const label = { x, y, width: labelWidth("3/10"), height: LABEL_HEIGHT };
        const gap = (box, along, side) =>
          Math.abs(box[along] - label[along]) * worldWidth(zoom) - (box[side] + label[side]) / 2;
        for (const box of boxes)
          expect(Math.max(gap(box, "x", "width"), gap(box, "y", "height"))).toBeGreaterThan(-0.01);
        boxes.push(label);
      }
    }),
    { seed: 4 },
  );
});

test("a circle is in view while any of it is, and the nearest to the middle comes first", () => {
  const spots = [260, 0, 220].map((x) => ({ ...SPOT, id: x, ...pointsFromCentre(x, 0, 17) }));
  const seen = shapesInView(
    spots.map(shapeOf),
    { ...CENTRE, zoom: 17 },
    { width: 400, height: 800 },
  );
  expect(seen.map(({ spot }) => spot.id)).toEqual([0, 220]);
});

test("a tap opens a spot from within its circle or beside a tiny one, but not from a huge one", () => {
  const opens = (points, zoom) =>
    spotAt([shapeOf(SPOT)], toWorld(pointsFromCentre(points, 0, zoom)), zoom) === SPOT;
  expect([opens(32, 17), opens(20, 14)]).toEqual([true, true]);
  expect([opens(36, 17), opens(26, 14), opens(50, 19)]).toEqual([false, false, false]);
});

test("too many spots are thinned all over the view, and a few are all kept", () => {
  const shapes = Array.from({ length: 1000 }, (_, at) =>
    shapeOf({
      ...SPOT,
      id: String((at * 373) % 1000),
      row: Math.floor(at / 25),
      ...pointsFromCentre((at % 25) * 16, Math.floor(at / 25) * 20, 14),
    }),
  );
  const kept = thinned(shapes, 18, 14);
  expect(kept.length).toBeLessThanOrEqual(18);
  expect(new Set(kept.map(({ spot }) => Math.floor(spot.row / 10))).size).toBe(4);
  expect(thinned(shapes.slice(0, 18), 18, 14)).toHaveLength(18);
});

test("a plan names what it leaves out, and counts only the rest against the spot's room", () => {
  const vehicle = (code, facts) => ({
    code,
    mode: "live",
    inTrip: false,
    heldUntilMs: null,
    spotId: null,
    ...CENTRE,
    ...facts,
  });
  const picked = [
    vehicle("A", { heldUntilMs: 999 }),
    vehicle("B", { heldUntilMs: 1001 }),
    vehicle("C", { inTrip: true }),
    vehicle("D", { spotId: SPOT.id }),
  ];
  expect(planReserve({ ...SPOT, capacity: 4 }, picked, 1000)).toEqual({
    vehicles: [picked[0], picked[3]],
    leftOut: "Left out: C (in a trip); B (already reserved)",
    refusal: undefined,
  });
  expect(planReserve({ ...SPOT, capacity: 3 }, picked, 1000).refusal.message).toBe("Spot full");
});
