import { expect, test } from "vitest";

import { FLEET_ID, liveFleet } from "../../../packages/domain/tests/support/live-fleet.ts";
import { loadFleet, saveFleet } from "../lib/fleet/fleet-cache";
import { memoryStorage } from "./support/memory-storage";

const fleetOf = (size) =>
  liveFleet(
    Array.from({ length: size }, (_, at) =>
      at % 97
        ? { batteryPct: at % 101, lat: 41 + at / 1e5, tags: [`tag ${at % 7}`] }
        : { lat: null, lng: null, lastSeenMs: null },
    ),
  );

async function saved(fleet) {
  const storage = memoryStorage();
  await saveFleet(storage, fleet, () => true);
  return storage;
}

test.each([0, 1, 500, 20_000])(
  "a fleet of %i comes back whole, from small values",
  async (size) => {
    const fleet = fleetOf(size);
    const storage = await saved(fleet);
    expect(await loadFleet(storage, FLEET_ID)).toEqual(fleet);
    expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(
      200_000,
    );
  },
);

test("damage to any one value drops the whole copy", async () => {
  const storage = await saved(fleetOf(1200));
  for (const [key, sound] of [...storage.values]) {
    for (const damaged of [sound.slice(0, -9), "{}", null]) {
      storage.values.set(key, damaged);
      expect(await loadFleet(storage, FLEET_ID)).toBeUndefined();
    }
    storage.values.set(key, sound);
  }
  expect((await loadFleet(storage, FLEET_ID)).vehicles).toHaveLength(1200);
});

test("a save that is cut short leaves the copy before it", async () => {
  const before = fleetOf(1200);
  const storage = await saved(before);
  let partsLeft = 2;
  await saveFleet(storage, { ...fleetOf(1300), cursor: "e.2" }, () => partsLeft-- > 0);
  expect(await loadFleet(storage, FLEET_ID)).toEqual(before);
});

test("another fleet's copy is never opened", async () => {
  expect(await loadFleet(await saved(fleetOf(3)), crypto.randomUUID())).toBeUndefined();
});
