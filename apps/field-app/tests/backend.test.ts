import { createFakeServer } from "@kerbhound/dev-stand-ins/fake-adapter";
import { FIXED_ME, fixedVehicles } from "@kerbhound/dev-stand-ins/fixed-records";
import { meSchema } from "@kerbhound/domain/me";
import { vehicleSchema } from "@kerbhound/domain/vehicle";
import axios from "axios";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { createBackend } from "../lib/backend/backend";
import { isRefusal } from "../lib/backend/call-failure";
import { isCutOff, useConnectionStore } from "../lib/backend/connection-store";
import { createKeyedSender } from "../lib/backend/idempotency-keys";
import { beginSession, useSessionStore } from "../lib/session/session-store";
import { memoryStorage } from "./support/memory-storage";

const path = `/vehicles/${fixedVehicles()[0].id}`;
let server, services, backend;
const failure = (call) =>
  call.then(
    () => undefined,
    (error) => error,
  );
const getMe = () => failure(backend({ path: "/me", reply: meSchema }));
const offline = () => isCutOff(useConnectionStore.getState());

beforeEach(async () => {
  vi.useFakeTimers();
  server = createFakeServer();
  services = {
    http: axios.create({ adapter: server.adapter }),
    storage: memoryStorage(),
    tokenStore: { write: vi.fn(), clear: vi.fn() },
  };
  backend = createBackend(services);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await beginSession(services, "first", FIXED_ME);
});

afterEach(() => vi.useRealTimers());

describe("answers", () => {
  test("a 401 clears the token and the cache, and nothing else", async () => {
    await services.storage.write("queued", "work");
    server.spoil("GET /me", { status: 401 });
    expect(await getMe()).toMatchObject({ status: 401 });
    expect(server.calls[0].headers.Authorization).toBe("Bearer first");
    expect(useSessionStore.getState()).toMatchObject({ session: null, expired: true });
    expect(services.tokenStore.clear).toHaveBeenCalled();
    expect(await services.storage.keys()).toEqual(["queued"]);
  });

  test("a late 401 for the last user leaves the next one signed in", async () => {
    server.spoil("GET /me", { status: 401, delayMs: 5000 });
    const late = getMe();
    await beginSession(services, "second", FIXED_ME);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await late).toMatchObject({ status: 401 });
    expect(useSessionStore.getState().session.token).toBe("second");
  });

  test.each([
    [403, true],
    [409, true],
    [500, false],
  ])("a %i keeps the session, and counts as a refusal: %s", async (status, refusal) => {
    server.spoil("GET /me", { status });
    expect(isRefusal(await getMe())).toBe(refusal);
    expect(useSessionStore.getState().session.token).toBe("first");
  });

  test("a reply that does not fit the data model is an error", async () => {
    await expect(backend({ path: "/me", reply: vehicleSchema })).rejects.toThrow("cannot read");
  });

  test.each([
    [9000, undefined],
    [11_000, "no_answer"],
  ])("silence for %i ms ends as %s", async (delayMs, code) => {
    server.spoil("GET /me", { delayMs });
    const call = getMe();
    await vi.advanceTimersByTimeAsync(10_000);
    expect((await call)?.code).toBe(code);
  });
});

describe("being offline", () => {
  test("takes two unanswered calls in a row, and any answer ends it", async () => {
    const seen = [];
    for (const status of ["no answer", "no answer", 500, "no answer"]) {
      server.spoil("GET /me", { status });
      await getMe();
      seen.push(offline());
    }
    expect(seen).toEqual([false, true, false, false]);
  });

  test("takes one when the phone says so too, but never the phone's word alone", async () => {
    useConnectionStore.setState({ networkConnected: false });
    await getMe();
    expect(offline()).toBe(false);
    server.spoil("GET /me", { status: "no answer" });
    await getMe();
    expect(offline()).toBe(true);
  });
});

describe("a write's key", () => {
  test.each([
    ["is kept for a double tap", undefined, 300, "collect", true],
    ["is new for a deliberate repeat", undefined, 1500, "collect", false],
    ["is kept after a lost reply", "no answer", 20_000, "collect", true],
    ["is kept after a server fault", 500, 20_000, "collect", true],
    ["is new once a lost try is too old", "no answer", 31_000, "collect", false],
    ["is new after a refusal", 409, 0, "collect", false],
    ["is new for another request", "no answer", 0, "storage", false],
  ])("%s", async (_name, status, pauseMs, secondMode, same) => {
    const sendKeyed = createKeyedSender(() => crypto.randomUUID(), 30_000);
    const send = (mode) =>
      failure(
        sendKeyed(mode, (idempotencyKey) =>
          backend({ method: "PATCH", path, body: { mode }, reply: vehicleSchema, idempotencyKey }),
        ),
      );
    server.spoil(`PATCH ${path}`, { status });
    await send("collect");
    await vi.advanceTimersByTimeAsync(pauseMs);
    await send(secondMode);
    const [first, second] = server.calls.map(({ headers }) => headers["Idempotency-Key"]);
    expect(first === second).toBe(same);
  });
});
