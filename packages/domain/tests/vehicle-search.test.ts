import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { vehicleScanned } from "../src/scanned-code.ts";
import { searchVehicles } from "../src/vehicle-search.ts";
import { codesOf, liveFleet } from "./support/live-fleet.ts";

const { vehicles } = liveFleet([
  { code: "V-0420" },
  { code: "V-1042" },
  { code: "V-0042", deviceId: "861077040004077" },
  { code: "V-0002" },
  { code: "B2-0007" },
  { code: "Vélo 9" },
  { code: "QKX-TRW" },
  { code: "MAPLE" },
]);
const find = (text) => codesOf(searchVehicles(vehicles, text).hits);

describe("one code", () => {
  test.each([
    "42",
    "v0042",
    "V-0042 ",
    "v42",
    "v 42",
    "0042",
    "V–0042",
    "ｖ４２",
    "V-0042,",
    "861077040004077",
    "04077",
  ])("%j puts V-0042 first", (text) => expect(find(text)[0]).toBe("V-0042"));

  test.each([
    ["b2-7", "B2-0007"],
    ["b2 7", "B2-0007"],
    ["b20007", "B2-0007"],
    ["velo 9", "Vélo 9"],
    ["qkx trw", "QKX-TRW"],
    ["qkx t", "QKX-TRW"],
  ])("%j finds %s", (text, code) => expect(find(text)).toEqual([code]));

  test("codes that begin with the text come before those that only hold it", () => {
    expect(find("42")).toEqual(["V-0042", "V-0420", "V-1042"]);
  });

  test.each(["", " - ", ".*", "zz9"])("%j finds nothing", (text) => expect(find(text)).toEqual([]));

  test("every code is found at each keystroke, and first once it is whole", () => {
    const code = fc.stringMatching(/^[A-C]{0,2}-?[0-9]{1,5}[A-C]?$/);
    fc.assert(
      fc.property(fc.uniqueArray(code, { minLength: 1, maxLength: 30 }), (codes) => {
        const fleet = liveFleet(codes.map((one) => ({ code: one }))).vehicles;
        const sought = codes.at(-1);
        for (let typed = sought.startsWith("-") ? 2 : 1; typed < sought.length; typed++) {
          expect(codesOf(searchVehicles(fleet, sought.slice(0, typed)).hits)).toContain(sought);
        }
        expect(searchVehicles(fleet, sought).hits[0].code).toBe(sought);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("a pasted list", () => {
  test.each(["\n", "\r\n", "\t", ", ", ";", " "])(
    "parted by %j finds each and names the rest",
    (gap) => {
      const { hits, missing } = searchVehicles(
        vehicles,
        ["v-1042", "V-9999", "42", "V-0042", "QKX-TRW", "maple", "V-0002"].join(gap),
      );
      expect(codesOf(hits)).toEqual(["V-1042", "V-0042", "QKX-TRW", "MAPLE", "V-0002"]);
      expect(missing).toEqual(["V-9999"]);
    },
  );

  test("keeps a code that has a space in it whole", () => {
    expect(find("V 42 Vélo 9 V 2")).toEqual(["V-0042", "Vélo 9", "V-0002"]);
  });

  test("never takes a vehicle that only resembles a listed code", () => {
    expect(searchVehicles(vehicles, "V-104, V-0002")).toMatchObject({
      hits: [{ code: "V-0002" }],
      missing: ["V-104"],
    });
  });
});

describe("a scanned code", () => {
  test.each([
    "V-0042",
    "0042",
    "861077040004077",
    "https://ride.example.com/v2/V-0042",
    "https://ride.example.com/unlock?v=2&code=v0042#top",
    "ride://V%2D0042/",
    "https://ride.example.com/100%/V-0042",
  ])("%s is V-0042", (text) => expect(vehicleScanned(vehicles, text)?.code).toBe("V-0042"));

  test.each(["https://example.com/menu/2", "V-104", "https://ride.example.com/V-0042/V-0002", ""])(
    "%j names no single vehicle",
    (text) => expect(vehicleScanned(vehicles, text)).toBeUndefined(),
  );
});
