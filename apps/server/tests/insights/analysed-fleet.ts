import { randomUUID } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";
import { expect } from "vitest";

import { AnalysisService } from "../../src/modules/analysis/analysis.service.ts";
import { place } from "./street-scene.ts";

export const timeAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

export function tripOf(deviceId, hoursAgo, { minutes = 10, distanceKm = 2, from = place() } = {}) {
  const startedAt = timeAgo(hoursAgo);
  const endedAt = new Date(Date.parse(startedAt) + minutes * MINUTE_MS).toISOString();
  const start = { startLat: from.lat, startLng: from.lng };
  return { id: randomUUID(), deviceId, startedAt, endedAt, distanceKm, ...start };
}

/** Trips at a steady rate, day and night, from a whole hour up to now. Newest first. */
export function steadyTrips(deviceId, days, perHour, from = place()) {
  const hours = days * 24 + (Date.now() % HOUR_MS) / HOUR_MS;
  return Array.from({ length: Math.ceil(hours * perHour) }, (_, index) =>
    tripOf(deviceId, index / perHour, { from, minutes: 1 }),
  );
}

/** A test fleet that is fed through the gateway's calls and read through the operator's. */
export async function createAnalysedFleet(server) {
  // A zone without summer time, so that steady demand is steady on any date.
  const fleet = await server.createFleet({ timezone: "Asia/Tokyo" });
  async function send(call, items) {
    expect((await fleet.gateway.post(`/gateway/${call}`, items)).body.rejected).toEqual([]);
  }
  const report = (deviceIds, readings) =>
    send(
      "reports",
      deviceIds.map((deviceId) => ({ deviceId, ...readings })),
    );
  let registered = 0;

  return {
    ...fleet,
    send,
    report,
    /** Gives their device ids, which are their codes too. */
    async addVehicles(count, readings = {}) {
      const codes = Array.from({ length: count }, () => `V-${++registered}`);
      await send(
        "vehicles",
        codes.map((code) => ({ deviceId: code, code, model: "Max G30" })),
      );
      await report(codes, { at: timeAgo(0.01), ...place(), batteryPct: 80, ...readings });
      return codes;
    },
    analyse: ({ app } = server) => app.get(AnalysisService).run(fleet.id),
    open: async (query = "") => (await fleet.operator.get(`/insights${query}`)).body.items,
  };
}
