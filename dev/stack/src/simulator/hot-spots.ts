import { MINUTE_MS } from "@kerbhound/domain/durations";

import type { District } from "../fleets/chicago.ts";
import type { SeededRandom } from "../fleets/random.ts";
import { kerbIn } from "../fleets/streets.ts";
import { isoTime, type SentRiderEvent } from "./gateway-link.ts";
import { busyness } from "./rhythm.ts";

/** Places at the fleet's edge that people ride away from, and where they then look in vain. */
export const HOT_SPOTS: District[] = [
  { name: "Medical District", lat: 41.8712, lng: -87.6785, spreadM: 50 },
  { name: "Uptown", lat: 41.9692, lng: -87.6585, spreadM: 50 },
  { name: "Humboldt Park", lat: 41.9003, lng: -87.7068, spreadM: 50 },
];

const SLOT_MS = 5 * MINUTE_MS;
/** Shift workers look for a ride at any hour. */
const SURE_SLOT_EVERY = 4;

/** The searches that riders made at the hot spots after `fromMs`, up to `toMs`. */
export function searchesBetween(
  fromMs: number,
  toMs: number,
  random: SeededRandom,
): SentRiderEvent[] {
  const searches: SentRiderEvent[] = [];
  for (let slot = Math.floor(fromMs / SLOT_MS) + 1; slot * SLOT_MS <= toMs; slot++) {
    for (const [index, spot] of HOT_SPOTS.entries()) {
      const atMs = slot * SLOT_MS - random.between(0, SLOT_MS);
      if (slot % SURE_SLOT_EVERY === index || random.chance(busyness(atMs) / (5 + 5 * index))) {
        const id = `search-${slot}-${index}`;
        searches.push({ id, at: isoTime(atMs), kind: "search", ...kerbIn(spot, random) });
      }
    }
  }
  return searches;
}
