import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runAdmin } from "@kerbhound/dev-stack/server-process";
import { afterAll, expect, test } from "vitest";

import { createStockedFleet, numberedVehicles } from "./support/stocked-fleet.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), "kerbhound-"));
afterAll(() => rm(folder, { recursive: true }));

async function importRows(fleet, rows, ...flags) {
  const file = join(folder, "list.csv");
  await writeFile(file, ["code,deviceId,model", ...rows].join("\n"));
  return runAdmin(server.database.url, ["vehicles", "import", "--fleet", fleet.id, file, ...flags]);
}

test("8,000 vehicles with one code twice write nothing; mended, they are added once", async () => {
  const fleet = await createStockedFleet(server, 0);
  const rows = numberedVehicles(8000).map(({ code, deviceId }) => `${code},${deviceId},City`);
  await expect(importRows(fleet, rows.with(7000, "v-42,d7001,City"))).rejects.toThrow(
    "Row 7002: Code v-42 is listed twice, first in row 43",
  );
  expect(await fleet.list()).toEqual([]);

  expect(await importRows(fleet, rows)).toEqual({ added: 8000, updated: 0, unchanged: 0 });
  expect(await importRows(fleet, rows)).toEqual({ added: 0, updated: 0, unchanged: 8000 });
});

test("a dry run gives the counts of the real one, and writes nothing", async () => {
  const fleet = await createStockedFleet(server, 2);
  const before = await fleet.list();
  const rows = ["V-1,d1,Scooter", "V-2,d2,Vélo", "V-3,0003,Scooter"];
  const counts = { added: 1, updated: 1, unchanged: 1 };
  expect(await importRows(fleet, rows, "--dry-run")).toEqual(counts);
  expect(await fleet.list()).toEqual(before);
  expect(await importRows(fleet, rows)).toEqual(counts);
  expect(await fleet.list()).toMatchObject([{}, { model: "Vélo" }, { deviceId: "0003" }]);
});

test("one damaged row keeps the sound ones out", async () => {
  const fleet = await createStockedFleet(server, 0);
  await expect(importRows(fleet, ["V-1,d1,City", "V-2,3.5E+14,City"])).rejects.toThrow("Row 3");
  expect(await fleet.list()).toEqual([]);
});

test("one run names faults of every kind, in the order of their rows", async () => {
  const fleet = await createStockedFleet(server, 1);
  const rows = ["V-9,d1,City", "V-2,3.5E+14,City", "", "V-3,d3,"];
  await expect(importRows(fleet, rows)).rejects.toThrow(
    /Row 2: .*already belongs to V-1\n.*Row 3: .*rounded.*\n.*Row 5: model: Must not be empty$/,
  );
});

test("a list past the limit is refused", async () => {
  const fleet = await createStockedFleet(server, 0);
  await expect(importRows(fleet, Array(100_001).fill("a,b,c"))).rejects.toThrow("over 100,000");
});
