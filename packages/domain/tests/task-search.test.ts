import { expect, test } from "vitest";

import { readTaskSearch } from "../src/task-search.ts";

const CODES = ["V-0004", "V-0042", "V-0043", "V-0420", "V-00421", "C-12"];
const vehicles = CODES.map((code, key) => ({ key, code, id: code, deviceId: `86753090${key}` }));

test.each([
  ["V-0042", "any", ["V-0042"]],
  ["42", "any", ["V-0042"]],
  [" v 42 ", "any", ["V-0042"]],
  ["V-004", "any", ["V-0004", "V-0042", "V-0043", "V-00421"]],
  ["V-0042, V-0043", "any", ["V-0042", "V-0043"]],
  ["867530901", "any", ["V-0042"]],
  ["c 12", "any", ["C-12"]],
  ["V-9999", "any", []],
  ["c", ["collect", "charge"], null],
  ["BATT", ["swap_battery"], null],
  ["swap_battery", ["swap_battery"], null],
  ["Swap  battery V-0042 +3", ["swap_battery"], ["V-0042"]],
  ["collect c 12", ["collect"], ["C-12"]],
  ["_", "any", []],
])("%j means types %j and vehicles %j", (text, types, codes) => {
  const search = readTaskSearch(text, vehicles);
  expect(search.types.length === 6 ? "any" : search.types).toEqual(types);
  expect(search.vehicleIds && [...search.vehicleIds]).toEqual(codes);
});
