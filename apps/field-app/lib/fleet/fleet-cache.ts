import { feedReplySchema } from "@kerbhound/domain/feed";
import { readCursor } from "@kerbhound/domain/feed-cursor";
import { encodeFeed } from "@kerbhound/domain/feed-encode";
import { applyFeed } from "@kerbhound/domain/feed-merge";
import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { z } from "zod";

import type { KeyValueStore } from "../services/services";
import { cacheKey, readSaved } from "../storage/saved-json";

/** Few enough vehicles to encode between two frames. */
const PART_SIZE = 500;
const INDEX_KEY = cacheKey("fleet");

const indexSchema = z.object({
  slot: z.enum(["a", "b"]),
  cursor: z.string(),
  size: z.int().min(0).max(1e6),
});

function partStarts(size: number): number[] {
  return Array.from(
    { length: Math.max(1, Math.ceil(size / PART_SIZE)) },
    (_, part) => part * PART_SIZE,
  );
}

/**
 * Saves the fleet in the feed's own format, a part at a time. Parts go to the slot not in use and
 * the index is written last, so an app killed midway still has the copy before.
 */
export async function saveFleet(
  storage: KeyValueStore,
  fleet: LiveFleet,
  stillWanted: () => boolean,
): Promise<void> {
  const place = readCursor(fleet.cursor);
  // A fleet that awaits repair has a gap, which its cursor would hide after a restart.
  if (!place || fleet.repairAtMs !== undefined) return;
  const slot = (await readSaved(storage, INDEX_KEY, indexSchema))?.slot === "a" ? "b" : "a";
  const size = fleet.vehicles.length;
  for (const start of partStarts(size)) {
    if (!stillWanted()) return;
    const vehicles = fleet.vehicles
      .slice(start, start + PART_SIZE)
      .map((vehicle) => ({ recordStamp: 1, moveStamp: 1, ...vehicle }));
    const part = encodeFeed({ ...fleet, ...place, vehicles }, undefined, fleet.serverTimeMs);
    await storage.write(`${INDEX_KEY}/${slot}/${start}`, JSON.stringify(part));
  }
  if (stillWanted())
    await storage.write(INDEX_KEY, JSON.stringify({ slot, cursor: fleet.cursor, size }));
}

/** The saved fleet, if it is this fleet's and whole. */
export async function loadFleet(
  storage: KeyValueStore,
  fleetId: string,
): Promise<LiveFleet | undefined> {
  const index = await readSaved(storage, INDEX_KEY, indexSchema);
  if (!index) return undefined;
  const replies = await Promise.all(
    partStarts(index.size).map((start) =>
      readSaved(storage, `${INDEX_KEY}/${index.slot}/${start}`, feedReplySchema),
    ),
  );
  const parts = replies.flatMap((reply) =>
    reply?.fleetId === fleetId && reply.cursor === index.cursor ? applyFeed(undefined, reply) : [],
  );
  const vehicles = parts.flatMap((part) => part.vehicles);
  return parts[0] && vehicles.length === index.size ? { ...parts[0], vehicles } : undefined;
}
