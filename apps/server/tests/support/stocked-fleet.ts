import { expect } from "vitest";

export const LOOP = { lat: 41.8781, lng: -87.6298 };

export function minutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/** Registrations V-1, V-2… with devices d1, d2… */
export function numberedVehicles(count: number, from = 1) {
  return Array.from({ length: count }, (_, at) => ({
    deviceId: `d${from + at}`,
    code: `V-${from + at}`,
    model: "Scooter",
  }));
}

/** A test fleet with registered vehicles, which have each reported once unless `silent`. */
export async function createStockedFleet(server, count: number, { silent = false } = {}) {
  const fleet = await server.createFleet();

  async function push(path: string, items: unknown[]) {
    const reply = await fleet.gateway.post(`/gateway/${path}`, items);
    expect(reply.status, JSON.stringify(reply.body)).toBe(200);
    return reply.body;
  }
  const read = async (path: string) => (await fleet.operator.get(path)).body;
  const list = async () => (await read("/vehicles")).items;

  const stock = numberedVehicles(count);
  await push("vehicles", stock);
  const reports = stock.map(({ deviceId }) => ({
    deviceId,
    ...LOOP,
    batteryPct: 80,
    locked: false,
  }));
  if (!silent) await push("reports", reports);

  return {
    ...fleet,
    ids: (await list()).map(({ id }) => id),
    push,
    list,
    detail: (id: string) => read(`/vehicles/${id}`),
    readJob: (id: string) => read(`/bulk-jobs/${id}`),
    async sendJob(kind: string, payload: object, vehicleIds: string[], sender = fleet.supervisor) {
      const reply = await sender.post("/bulk-jobs", { kind, payload, vehicleIds });
      expect(reply.status, JSON.stringify(reply.body)).toBe(201);
      return reply.body;
    },
    claim: async (waitSeconds = 0) =>
      (await fleet.gateway.post("/gateway/commands/claim", { waitSeconds })).body.items,
    startTrip: (deviceId: string, id = `trip of ${deviceId}`) =>
      push("trips", [{ id, deviceId, startedAt: minutesAgo(1) }]),
    expireCommands: () =>
      server.sql("UPDATE commands SET expires_at = now() WHERE fleet_id = $1", [fleet.id]),
  };
}
