import { expect, test } from "vitest";

import { StaffService } from "../src/modules/accounts/staff.service.ts";
import { startSignInServer } from "./support/sign-in-server.ts";

// The addresses below are only ever the text of a header. Every call goes to loopback.
const server = await startSignInServer({ TRUST_PROXY: "1" });
const { newAccount } = server;
const instances = [server.url, (await server.addInstance()).url];
const STRANGER = { from: "203.0.113.9" };
const OWNER = { from: "198.51.100.7" };

async function countStatuses(times, call) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, n) => call(n)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test("ten wrong guesses an hour are heard, in parallel and over two instances", async () => {
  const account = await newAccount();
  const guess = (n) => account.verify("000000", { at: instances[n % 2] });
  expect(await countStatuses(40, guess)).toEqual({ 400: 10, 429: 30 });

  await account.age("wrong_guesses", "18 minutes");
  const code = await account.getCode();
  expect((await account.verify(code)).body.error.message).toBe(
    "Too many wrong codes. Try again in 42 minutes.",
  );
  await account.age("wrong_guesses", "42 minutes");
  expect((await account.verify(code)).status).toBe(200);
});

test("five unused codes an hour are sent, in parallel and over two instances", async () => {
  const account = await newAccount();
  const ask = (n) => account.askForCode({ at: instances[n % 2] });
  expect(await countStatuses(12, ask)).toEqual({ 204: 5, 429: 7 });
  await account.age("sign_in_codes", "1 hour");
  expect((await ask(0)).status).toBe(204);
});

test("used codes do not count", async () => {
  const account = await newAccount();
  for (let shift = 0; shift < 7; shift++) {
    expect((await account.verify(await account.getCode())).status).toBe(200);
  }
});

test("one stranger cannot lock an operator out, however patient", async () => {
  const account = await newAccount();
  let heard = 0;
  for (let hour = 0; hour < 31; hour++) {
    await account.age("wrong_guesses", "1 hour");
    heard += (await countStatuses(10, () => account.verify("000000", STRANGER)))[400] ?? 0;
  }
  expect(heard).toBe(100);
  expect(await countStatuses(6, () => account.askForCode(STRANGER))).toEqual({ 204: 5, 429: 1 });
  expect((await account.verify(await account.getCode(OWNER), OWNER)).status).toBe(200);
});

test("many strangers get 300 guesses a week, until an administrator unblocks", async () => {
  const account = await newAccount();
  let heard = 0;
  for (let host = 1; host <= 31; host++) {
    const guess = () => account.verify("000000", { from: `203.0.113.${host}` });
    heard += (await countStatuses(10, guess))[400] ?? 0;
  }
  expect(heard).toBe(300);
  await account.age("wrong_guesses", "6 days");
  const blocked = await account.verify(await account.getCode(OWNER), OWNER);
  expect(blocked.body.error.code).toBe("sign_in_blocked");

  await server.app.get(StaffService).edit(account.email, {}, { unblock: true });
  expect((await account.verify(await account.getCode(OWNER), OWNER)).status).toBe(200);
});

test.each([
  ["a forged header with no proxy", "", (n) => `203.0.113.${n}`],
  ["a forged entry ahead of the proxy's", "1", (n) => `203.0.113.${n}, 198.51.100.7`],
  ["the same, with TRUST_PROXY=true", "true", (n) => `203.0.113.${n}, 198.51.100.7`],
  ["the same, with the proxy named", "loopback", (n) => `203.0.113.${n}, 198.51.100.7`],
  ["a header that holds no address", "1", (n) => `nonsense-${n}`],
  ["many addresses of one IPv6 network", "1", (n) => `2001:db8:0:1::${n}`],
])("%s wins no more guesses", async (_trick, TRUST_PROXY, header) => {
  const { url } = await server.addInstance({ TRUST_PROXY });
  const account = await newAccount();
  const statuses = [];
  for (let n = 1; n <= 11; n++) {
    statuses.push((await account.verify("000000", { at: url, from: header(n) })).status);
  }
  expect(statuses).toEqual([...Array(10).fill(400), 429]);
});
