import { randomUUID } from "node:crypto";

import { AnalysisService } from "../../src/modules/analysis/analysis.service.ts";
import { createStockedFleet, LOOP, minutesAgo } from "./stocked-fleet.ts";
import { addTask, samplePhoto } from "./task-samples.ts";

const vehicle = (fleet) => fleet.ids[0];
const job = async (fleet) =>
  (await fleet.sendJob("tags", { add: ["event"] }, fleet.ids, fleet.operator)).id;
async function insight(fleet, server) {
  await fleet.push("reports", [{ deviceId: "d1", tippedOver: true }]);
  await server.app.get(AnalysisService).run(fleet.id);
  return (await fleet.operator.get("/insights")).body.items[0].id;
}

const SPOT = { name: "Grand & State", ...LOOP, radiusM: 30, capacity: 5, active: true };
const spot = async (fleet) => (await fleet.supervisor.post("/spots", SPOT)).body.id;
async function hold(fleet) {
  const path = `/spots/${await spot(fleet)}/reservations`;
  return (await fleet.operator.post(path, { vehicleIds: fleet.ids })).body.items[0];
}

const task = (status?) => async (fleet) => (await addTask(fleet, { status })).id;
const taskFields = ({ ids, operator }) => ({
  type: "repair",
  vehicleIds: ids,
  assigneeId: operator.id,
  priority: "high",
  dueAt: minutesAgo(-60),
  notes: "Loose stem",
});

const plain = () => ({});
const sending = (body) => () => ({ body });
/** A call on a record made for it. On a list's route, the record only fills the list. */
const on = (record, body?) => async (fleet, server) => ({ id: await record(fleet, server), body });

const ANYONE = ["stranger", "operator", "supervisor", "gateway"];
const STAFF = ["operator", "supervisor"];
const SUPERVISOR = ["supervisor"];
const GATEWAY = ["gateway"];

/**
 * Every route, who may call it, and how to make the `{id, body}` of a call that succeeds in a new
 * fleet of two vehicles. The guard and odd-input tests fail for a route that is missing here.
 */
export const ROUTES = {
  "GET /health": [ANYONE, plain],
  "GET /openapi.json": [ANYONE, plain],
  "POST /auth/code": [ANYONE, ({ operator }) => ({ body: { email: operator.email } })],
  "POST /auth/verify": [
    ANYONE,
    async (fleet, server) => {
      const account = await server.newAccount(fleet);
      return { body: { email: account.email, code: await account.getCode() } };
    },
  ],
  "POST /auth/sign-out": [STAFF, plain],
  "GET /me": [STAFF, plain],
  "PATCH /me": [
    STAFF,
    () => ({ body: { pushToken: `phone ${randomUUID()}`, notifications: { misparked: false } } }),
  ],
  "GET /operators": [STAFF, plain],

  "GET /vehicles": [[...STAFF, ...GATEWAY], plain],
  "GET /vehicles/feed": [STAFF, plain],
  "GET /vehicles/:id": [STAFF, on(vehicle)],
  "PATCH /vehicles/:id": [STAFF, on(vehicle, { version: 1, mode: "collect", tags: ["event"] })],
  "POST /vehicles/:id/commands": [STAFF, on(vehicle, { action: "ring" })],
  "POST /vehicles/:id/close-trip": [
    SUPERVISOR,
    on((fleet) => fleet.startTrip("d1", "stuck").then(() => vehicle(fleet)), { tripId: "stuck" }),
  ],
  "POST /bulk-jobs": [
    STAFF,
    ({ ids }) => ({
      body: { kind: "tags", payload: { add: ["a"], remove: ["b"] }, vehicleIds: ids },
    }),
  ],
  "GET /bulk-jobs": [STAFF, on(job)],
  "GET /bulk-jobs/:id": [STAFF, on(job)],
  "POST /bulk-jobs/:id/undo": [STAFF, on(job)],

  "GET /spots": [STAFF, on(spot)],
  "POST /spots": [SUPERVISOR, sending(SPOT)],
  "GET /spots/:id": [STAFF, on(async (fleet) => (await hold(fleet)).spotId)],
  "PATCH /spots/:id": [SUPERVISOR, on(spot, { ...SPOT, capacity: 8 })],
  "POST /spots/:id/reservations": [
    STAFF,
    async (fleet) => ({ id: await spot(fleet), body: { vehicleIds: [vehicle(fleet)] } }),
  ],
  "POST /spots/:id/release": [
    STAFF,
    (fleet) =>
      hold(fleet).then(({ id, spotId }) => ({ id: spotId, body: { reservationIds: [id] } })),
  ],
  "POST /reservations/:id/release": [STAFF, hold],
  "POST /reservations/:id/cancel": [STAFF, hold],

  "GET /tasks": [STAFF, on(task("done"))],
  "GET /tasks/feed": [STAFF, on(task())],
  "GET /tasks/:id": [STAFF, on(task())],
  "GET /tasks/:id/photo": [
    STAFF,
    on(async (fleet) => (await addTask(fleet, { status: "done", photo: await samplePhoto() })).id),
  ],
  "POST /tasks": [
    SUPERVISOR,
    async (fleet, server) => ({
      body: { ...taskFields(fleet), insightId: await insight(fleet, server) },
    }),
  ],
  "PATCH /tasks/:id": [
    SUPERVISOR,
    async (fleet) => ({ id: await task()(fleet), body: { ...taskFields(fleet), version: 1 } }),
  ],
  "POST /tasks/:id/start": [STAFF, on(task())],
  "POST /tasks/:id/complete": [
    STAFF,
    async (fleet) => ({
      id: await task("in_progress")(fleet),
      body: { notes: "Tightened", photo: await samplePhoto(), vehicleIds: [vehicle(fleet)] },
    }),
  ],
  "POST /tasks/:id/cancel": [STAFF, on(task())],

  "GET /insights": [STAFF, on(insight)],
  "GET /insights/count": [STAFF, on(insight)],
  "GET /insights/:id": [STAFF, on(insight)],
  "POST /insights/:id/dismiss": [SUPERVISOR, on(insight)],

  "POST /gateway/vehicles": [GATEWAY, sending([{ deviceId: "d3", code: "V-3", model: "City" }])],
  "POST /gateway/reports": [
    GATEWAY,
    () => {
      const readings = { batteryPct: 5, rangeKm: 1.5, locked: true, signalDbm: -70, firmware: "2" };
      return { body: [{ deviceId: "d1", at: minutesAgo(0), ...LOOP, ...readings }] };
    },
  ],
  "POST /gateway/trips": [
    GATEWAY,
    sending([
      {
        id: "t",
        deviceId: "d1",
        startedAt: minutesAgo(9),
        startLat: 41,
        startLng: -87,
        endedAt: minutesAgo(1),
        distanceKm: 2,
      },
    ]),
  ],
  "POST /gateway/rider-events": [
    GATEWAY,
    sending([{ id: "e", at: minutesAgo(1), kind: "damage_report", deviceId: "d1", ...LOOP }]),
  ],
  "POST /gateway/commands/claim": [
    GATEWAY,
    on((fleet) => fleet.sendJob("hardware", { action: "ring" }, fleet.ids), { waitSeconds: 0 }),
  ],
  "POST /gateway/commands/results": [
    GATEWAY,
    async (fleet) => {
      await fleet.sendJob("hardware", { action: "ring" }, fleet.ids);
      const [{ id }] = await fleet.claim();
      return { body: [{ id, ok: false, reason: "jammed" }] };
    },
  ],
};

/** A new fleet, and a call to the route that would succeed in it. */
export async function exampleOf(server, route: string) {
  const fleet = await createStockedFleet(server, 2);
  const { id, body } = await ROUTES[route][1](fleet, server);
  const [method, pattern] = route.split(" ");
  return { fleet, method, path: pattern.replace(":id", id), body };
}

/** The paths to a JSON value itself and to everything inside it. */
export function placesIn(value, path = []) {
  const inner = value && typeof value === "object" ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([key, child]) => placesIn(child, [...path, key]))];
}

export function valueAt(value, path) {
  return path.reduce((parent, key) => parent[key], value);
}

export function replacedAt(value, path, replacement) {
  if (path.length === 0) return replacement;
  const copy = structuredClone(value);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}
