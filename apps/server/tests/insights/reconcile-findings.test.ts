import fc from "fast-check";
import { expect, test } from "vitest";

import { reconcileFindings } from "../../src/modules/insights/reconcile-findings.ts";

/** Each letter is a vehicle. */
const group = (letters, kind = "idle_too_long") => ({ kind, cell: null, vehicleIds: [...letters] });
const open = (letters) => ({ ...group(letters), id: letters, dismissed: false });
const dismissed = (letters) => ({ ...open(letters), dismissed: true });
const NO_CHANGE = { raised: [], updated: [], closedIds: [] };

test.each(["abcd", "bc", "bcd"])("group abc is still itself as %s", async (letters) => {
  expect(await reconcileFindings([group(letters)], [open("abc")])).toEqual({
    ...NO_CHANGE,
    updated: [{ ...open(letters), id: "abc" }],
  });
});

test("one vehicle in common does not make a new group the old one, nor does another kind", async () => {
  for (const found of [group("cxy"), group("abc", "misparked")]) {
    expect(await reconcileFindings([found], [open("abc")])).toEqual({
      raised: [found],
      updated: [],
      closedIds: ["abc"],
    });
  }
});

test("the larger part keeps the identity through a split or a merge", async () => {
  expect(await reconcileFindings([group("ab"), group("cde")], [open("abcde")])).toMatchObject({
    raised: [group("ab")],
    updated: [{ ...group("cde"), id: "abcde" }],
  });
  expect(await reconcileFindings([group("abcde")], [open("ab"), open("cde")])).toMatchObject({
    updated: [{ id: "cde" }],
    closedIds: ["ab"],
  });
});

test("a dismissed group stays away when it grows or splits", async () => {
  expect(await reconcileFindings([group("abx"), group("cd")], [dismissed("abcd")])).toEqual(
    NO_CHANGE,
  );
});

test("a demand gap is known by its cell, whichever vehicles it suggests", async () => {
  const gap = (cell, letters) => ({ ...group(letters, "demand_gap"), cell });
  const known = [{ ...gap("north", "ab"), id: "gap", dismissed: false }];
  expect(await reconcileFindings([gap("south", "ab"), gap("north", "xy")], known)).toMatchObject({
    raised: [{ cell: "south" }],
    updated: [{ id: "gap", vehicleIds: ["x", "y"] }],
  });
});

test("however groups are reshuffled, storing the changes leaves nothing more to change", async () => {
  const grouping = fc
    .array(fc.nat(4), { minLength: 12, maxLength: 12 })
    .map((groupOf) =>
      [1, 2, 3, 4]
        .map((number) => [..."abcdefghijkl"].filter((_, at) => groupOf[at] === number).join(""))
        .filter(Boolean),
    );
  await fc.assert(
    fc.asyncProperty(grouping, grouping, fc.nat(2), async (before, after, dismissals) => {
      const known = before.map((letters, at) => (at < dismissals ? dismissed : open)(letters));
      const found = after.map((letters) => group(letters));
      const { raised, updated, closedIds } = await reconcileFindings(found, known);
      const stored = known
        .filter(({ id }) => !closedIds.includes(id))
        .map((old) => updated.find(({ id }) => id === old.id) ?? old)
        .concat(raised.map((finding, id) => ({ ...finding, id, dismissed: false })));
      expect(await reconcileFindings(found, stored)).toEqual(NO_CHANGE);
    }),
    { seed: 5, numRuns: 500 },
  );
});
