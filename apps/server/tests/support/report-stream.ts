import { expect } from "vitest";

import { LOOP, numberedVehicles } from "./stocked-fleet.ts";

const SENDERS = 4;

/** Keeps a stocked fleet reporting to `url`, each report further north, until it is stopped. */
export function streamReports(fleet, url: string) {
  const acknowledgedLat = new Map();
  const statuses = [];
  let running = true;

  async function send(sender) {
    const own = numberedVehicles(fleet.ids.length).filter((_, n) => n % SENDERS === sender);
    for (let round = 1; running; round++) {
      const lat = LOOP.lat + round / 10_000;
      const reports = own.map(({ deviceId }) => ({ deviceId, lat, lng: LOOP.lng }));
      const { status } = await fleet.gateway
        .at(url)
        .post("/gateway/reports", reports)
        .catch(() => ({ status: "no answer" }));
      statuses.push(status);
      if (status === 200) for (const { deviceId } of own) acknowledgedLat.set(deviceId, lat);
    }
  }
  const senders = Array.from({ length: SENDERS }, (_, sender) => send(sender));

  return {
    statuses,
    /** Waits for some more replies with this status. */
    async until(status) {
      const from = statuses.length;
      await expect
        .poll(() => statuses.slice(from).filter((seen) => seen === status).length)
        .toBeGreaterThan(2 * SENDERS);
    },
    /** Gives the vehicles that lack a report which the server acknowledged. */
    async stopAndFindLosses() {
      running = false;
      await Promise.all(senders);
      return (await fleet.list()).filter(
        ({ deviceId, lat }) => lat < acknowledgedLat.get(deviceId),
      );
    },
  };
}
