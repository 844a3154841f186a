import fc from "fast-check";
import { expect, test } from "vitest";

import { steadyFeed } from "../lib/insights/steady-feed";

const cards = (ids, title = "then") => [...ids].map((id) => ({ id, title }));

test.each([
  ["a new insight waits", "cde", "abcde", false, "cde", 2],
  ["a closed one keeps its place", "cde", "cd", false, "cde", 1],
  ["an older page is added below", "cde", "cdefg", true, "cdefg", 0],
  ["one pushed off the last page has not closed", "cde", "bcd", true, "cde", 1],
  ["a whole page of new ones waits", "de", "ab", true, "de", 2],
])("%s", (_, shown, latest, hasOlder, rows, changedCount) => {
  expect(steadyFeed(cards(shown), cards(latest), hasOlder)).toEqual({
    rows: cards(rows),
    changedCount,
  });
});

test("no card moves or appears twice, and each has its latest words", () => {
  const feed = fc.subarray([..."abcdefgh"]);
  fc.assert(
    fc.property(feed, feed, fc.boolean(), (shown, latest, hasOlder) => {
      const { rows } = steadyFeed(cards(shown), cards(latest, "now"), hasOlder);
      expect(rows.slice(0, shown.length)).toEqual(
        shown.map((id) => ({ id, title: latest.includes(id) ? "now" : "then" })),
      );
      expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
    }),
    { seed: 5 },
  );
});
