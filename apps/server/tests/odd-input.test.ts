import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { exampleOf, placesIn, replacedAt, ROUTES } from "./support/route-examples.ts";
import { startSignInServer } from "./support/sign-in-server.ts";

const server = await startSignInServer();
const { paths } = (await server.stranger.get("/openapi.json")).body;

const NO_SUCH_ID = "00000000-0000-0000-0000-000000000000";
const ODD_TIMES = ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"];
const ODD_NUMBERS = ["-1", "0.5", "1e-320", "2147483648", "99999999999999999999", "1e999"];
const ODD_TEXTS = [
  "",
  "a\0b",
  "'; --%_\\",
  "__proto__",
  "🛴".repeat(300),
  "NaN",
  NO_SUCH_ID,
  ...ODD_TIMES,
];
const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);
/** As JSON text, since some have no JavaScript value that would be written so. */
const ODD_JSON = [
  ...[...ODD_TEXTS, "\ud800", null, true, [], [null], {}].map((value) => JSON.stringify(value)),
  ...ODD_NUMBERS,
  '{"__proto__": {"role": "supervisor"}, "toString": 1, "length": 1e9, "a\\u0000": 1}',
  nested(40_000),
];
const ODD_CURSORS = [
  ...ODD_JSON.slice(0, -1),
  ...ODD_JSON.slice(0, -1).map((json) => `[${json}, "${NO_SUCH_ID}"]`),
].map((json) => Buffer.from(json).toString("base64url"));

/** Calls a route again and again, each time in a fleet where the plain call would still succeed. */
async function prober(route) {
  let example = await exampleOf(server, route);
  async function send(change) {
    const { fleet, method, path, body, headers } = { ...example, ...change(example) };
    const reply = await fleet[ROUTES[route][0].at(-1)].send(method, path, body, headers);
    const sent = `${path} ${body}`.slice(0, 500);
    expect(reply.status, sent).toBeLessThan(500);
    if (reply.status >= 400) expect(reply.body.error.message, sent).toMatch(/\w/);
    const usedUp = method !== "GET" && reply.status < 300 && !reply.body?.rejected?.length;
    if (usedUp) example = await exampleOf(server, route);
    return reply;
  }
  return { send, places: placesIn(example.body) };
}

function withJsonAt(place, json) {
  return ({ body }) => {
    const text = JSON.stringify(replacedAt(body, place, "HERE")).replace('"HERE"', () => json);
    return { body: Buffer.from(text), headers: { "Idempotency-Key": "odd" } };
  };
}

describe.each(Object.keys(ROUTES))("%s", (route) => {
  const [method, pattern] = route.split(" ");
  const operation = paths[pattern.replace(":id", "{id}")]?.[method.toLowerCase()];
  const queries = (operation?.parameters ?? []).filter((parameter) => parameter.in === "query");

  test("answers odd queries and cursors with no fault of its own", async () => {
    const { send } = await prober(route);
    const asking = (query) => send(({ path }) => ({ path: `${path}?${query}` }));
    await asking("%E0%A4%A=%00&__proto__[x]=1");
    for (const { name } of queries) {
      await asking(`${name}=1&${name}=2`);
      const random = fc.sample(fc.string({ unit: "binary" }), { seed: 6, numRuns: 10 });
      const cursors = name === "after" ? ODD_CURSORS : [];
      for (const value of [...ODD_TEXTS, ...ODD_NUMBERS, ...cursors, ...random]) {
        await asking(`${name}=${encodeURIComponent(value)}`);
      }
    }
  });

  if (pattern.includes(":id")) {
    test("refuses a malformed id, and finds nothing under an unknown one", async () => {
      const { send } = await prober(route);
      const statusFor = async (id) =>
        (await send(() => ({ path: pattern.replace(":id", id) }))).status;
      for (const id of ["1", "%00", "%E0%A4%A", "'", `${NO_SUCH_ID}%0A`, "f".repeat(4000)]) {
        expect(await statusFor(id), id).toBe(400);
      }
      expect(await statusFor(NO_SUCH_ID)).toBe(404);
    });
  }

  if (method === "GET") return;

  test("refuses a body that is broken, mislabelled or too large", async () => {
    const { send } = await prober(route);
    const codeFor = async (text, headers = {}) =>
      (await send(() => ({ body: Buffer.from(text), headers }))).body.error.code;
    expect(await codeFor('{"a": ')).toBe("invalid_input");
    expect(await codeFor("a=1", { "Content-Type": "text/plain" })).toBe("not_json");
    expect(await codeFor("{}", { "Content-Encoding": "gzip" })).toBe("bad_request");
    expect(await codeFor(" ".repeat(23_000_000))).toBe("too_large");
  });

  if (!operation?.requestBody) return;

  test("answers an odd value anywhere in its body with no fault of its own", async () => {
    const { send, places } = await prober(route);
    await send(() => ({ body: undefined }));
    for (const place of places) for (const json of ODD_JSON) await send(withJsonAt(place, json));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...places),
        fc.json({ stringUnit: "binary" }),
        async (place, json) => {
          await send(withJsonAt(place, json));
        },
      ),
      { seed: 6, numRuns: 30 },
    );
  });
});
