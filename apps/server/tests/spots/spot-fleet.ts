import { randomUUID } from "node:crypto";

import { METRES_A_DEGREE } from "@kerbhound/domain/geo";
import { spotDetailSchema } from "@kerbhound/domain/spot";
import { expect } from "vitest";

import { createStockedFleet, LOOP } from "../support/stocked-fleet.ts";

export const SPOT = { name: "Grand & State", ...LOOP, radiusM: 30, capacity: 3 };

/** So many metres north of where the spots and the vehicles are. */
export function north(metres: number) {
  return { ...LOOP, lat: LOOP.lat + metres / METRES_A_DEGREE };
}

/** An error's status, code and message on one line. */
export function refusalOf({ status, body }) {
  return `${status} ${body.error?.code}: ${body.error?.message}`;
}

async function succeeding(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** A stocked fleet with one spot, at whose centre all its vehicles stand. Vehicles go by index. */
export async function createSpotFleet(server, count: number, fields = {}, options = {}) {
  const fleet = await createStockedFleet(server, count, options);
  const addSpot = (own = {}) => succeeding(fleet.supervisor.post("/spots", { ...SPOT, ...own }));
  const spot = await addSpot(fields);
  const reserve = (indexes: number[], { id } = spot, caller = fleet.operator) =>
    caller.post(`/spots/${id}/reservations`, { vehicleIds: indexes.map((at) => fleet.ids[at]) });
  const hold = async (indexes: number[], at = spot) =>
    (await succeeding(reserve(indexes, at))).items;
  const release = ({ id }, caller = fleet.operator) => caller.post(`/reservations/${id}/release`);

  return {
    ...fleet,
    spot,
    addSpot,
    reserve,
    hold,
    release,
    cancel: ({ id }, caller = fleet.operator) => caller.post(`/reservations/${id}/cancel`),
    async place(indexes: number[], at = spot) {
      for (const held of await hold(indexes, at)) await succeeding(release(held));
    },
    editSpot: (edit) => fleet.supervisor.patch(`/spots/${spot.id}`, edit),
    readSpot: async ({ id } = spot) =>
      spotDetailSchema.parse(await succeeding(fleet.operator.get(`/spots/${id}`))),
    vehicle: (index: number) => fleet.detail(fleet.ids[index]),
    move: (index: number, place) =>
      fleet.push("reports", [{ deviceId: `d${index + 1}`, ...place }]),
    setMode: (index: number, mode: string) => fleet.sendJob("mode", { mode }, [fleet.ids[index]]),
    /** A trip that begins now, and has ended if it is given an end. */
    ride(index: number, end?, startedAt = new Date().toISOString()) {
      const ending = end && { endedAt: new Date().toISOString(), endLat: end.lat, endLng: end.lng };
      const trip = { id: randomUUID(), deviceId: `d${index + 1}`, startedAt, ...ending };
      return fleet.push("trips", [trip]);
    },
    /** Moves every reservation so far into the past. */
    passMinutes: (minutes: number) =>
      server.sql(
        `WITH copies AS (
           UPDATE vehicles SET held_until = held_until - $2::interval WHERE fleet_id = $1
         )
         UPDATE reservations SET created_at = created_at - $2, expires_at = expires_at - $2,
           released_at = released_at - $2, cancelled_at = cancelled_at - $2
         WHERE fleet_id = $1`,
        [fleet.id, `${minutes} minutes`],
      ),
  };
}
