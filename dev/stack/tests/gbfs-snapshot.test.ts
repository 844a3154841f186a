import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, expect, test } from "vitest";

import { readGbfsSnapshot } from "../src/fleets/gbfs-snapshot.ts";

const NOW = "2027-01-08T12:00:00.000Z";
const TAKEN = 1_664_142_791;
const folder = await mkdtemp(path.join(tmpdir(), "kerbhound-gbfs-"));
afterAll(() => rm(folder, { recursive: true }));

async function read(content) {
  const file = path.join(folder, `${randomUUID()}.json`);
  await writeFile(file, typeof content === "string" ? content : JSON.stringify(content));
  return readGbfsSnapshot(file, Date.parse(NOW));
}
const withBikes = (...bikes) => ({ last_updated: TAKEN, data: { bikes } });

test("GBFS 1 gives vehicles with no battery, also from numeric ids and quoted coordinates", async () => {
  const bike = { bike_id: 7, lat: "38.83", lon: "-76.89", vehicle_type: "scooter" };
  expect(await read(withBikes(bike))).toEqual([
    {
      deviceId: "7",
      code: "V-0001",
      model: "scooter",
      at: NOW,
      lat: 38.83,
      lng: -76.89,
      batteryPct: null,
      rangeKm: null,
    },
  ]);
});

test("GBFS 2 keeps each report's age, and none lies in the future", async () => {
  const vehicles = await read(
    withBikes(
      { bike_id: "007", last_reported: TAKEN - 90, current_range_meters: 0 },
      { bike_id: "7", last_reported: TAKEN + 2, current_range_meters: 39_500 },
    ),
  );
  expect(vehicles).toMatchObject([
    { deviceId: "007", code: "V-0001", at: "2027-01-08T11:58:30.000Z", rangeKm: 0, lat: null },
    { deviceId: "7", code: "V-0002", at: NOW, rangeKm: 39.5 },
  ]);
});

test("GBFS 3 gives the battery as a percentage, also when saved with a byte order mark", async () => {
  const vehicle = {
    vehicle_id: "a",
    vehicle_type_id: "ES400",
    current_fuel_percent: 0.57,
    last_reported: "2024-05-01T07:55:00Z",
  };
  const snapshot = { last_updated: "2024-05-01T10:00:00+02:00", data: { vehicles: [vehicle] } };
  expect(await read(`\uFEFF${JSON.stringify(snapshot)}`)).toMatchObject([
    { deviceId: "a", model: "ES400", batteryPct: 57, at: "2027-01-08T11:55:00.000Z" },
  ]);
});

test.each([
  ["a spreadsheet", "code,device\nV-1,86", "not JSON"],
  ["a bare list", [], "free_bike_status.json"],
  ["a station feed", { last_updated: TAKEN, data: { stations: [{}] } }, "free_bike_status.json"],
  ["an empty fleet", withBikes(), "Must list bikes or vehicles"],
  ["a missing id", withBikes({ bike_id: "a" }, {}), "Vehicle 2 has no vehicle_id or bike_id"],
  ["a repeated id", withBikes({ bike_id: "a" }, { bike_id: "a" }), "The id a is listed twice"],
  ["a wrong latitude", withBikes({ bike_id: "a", lat: 999, lon: 0 }), "data.bikes[0].lat"],
  ["a charge of 57", withBikes({ bike_id: "a", current_fuel_percent: 57 }), "from 0 to 1"],
  ["milliseconds", withBikes({ bike_id: "a", last_reported: TAKEN * 1000 }), "Must be seconds"],
])("%s is refused with its cause", async (_name, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});
