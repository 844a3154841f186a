import fc from "fast-check";
import { expect, test } from "vitest";

import { changeTags, normaliseTag, tagChangeSchema, tagListSchema } from "../src/tags.ts";

test("the ways of typing one tag are one tag", () => {
  const typed = [" Café  Nord ", "CAFE\u0301 NORD", "ｃａｆé\u00a0nord"];
  expect(tagListSchema.parse(typed)).toEqual(["café nord"]);
});

test.each([
  [{ add: [" "] }, "must not be empty"],
  [{ add: ["x".repeat(33)] }, "at most 32 characters"],
  [{ add: ["a\0b"] }, "cannot be stored"],
  [{ add: ["Event"], remove: ["event "] }, "both added and removed"],
  [{}, "Name a tag"],
])("the change %j is refused", (change, message) => {
  expect(() => tagChangeSchema.parse(change)).toThrow(message);
});

test("a stored tag, typed again, is the same tag", () => {
  const tricky = fc.constantFrom(..."İIßẞΣσǅ¨´ﬁ℃Ｊ\u030c\u0301\u0345 \t\u00a0");
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: tricky })), (typed) => {
      expect(normaliseTag(normaliseTag(typed))).toBe(normaliseTag(typed));
    }),
    { seed: 2, numRuns: 3000 },
  );
});

test("a change adds and removes what it names, once, and leaves the rest", () => {
  const all = [..."abcdef"];
  const some = fc.shuffledSubarray(all);
  fc.assert(
    fc.property(some, some, fc.nat(6), (tags, named, split) => {
      const change = { add: named.slice(0, split), remove: named.slice(split) };
      const changed = changeTags(tags, change);
      const expected = all.filter((tag) => (named.includes(tag) ? change.add : tags).includes(tag));
      expect([...changed].sort()).toEqual(expected);
      expect(changeTags(changed, change)).toEqual(changed);
    }),
    { seed: 3 },
  );
});
