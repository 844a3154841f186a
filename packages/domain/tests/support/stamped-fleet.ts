import { encodeFeed } from "../../src/feed-encode.ts";
import { applyFeed } from "../../src/feed-merge.ts";
import { feedReplySchema } from "../../src/feed.ts";

export const NOW = Date.parse("2027-01-08T02:00:00Z");

/** The server's side of a feed, with `count` parked vehicles. */
export function stampedFleet(count: number, head = {}) {
  const fleet = {
    fleetId: "00000000-0000-4000-8000-000000000001",
    epoch: "e1",
    stamp: 0,
    batteryLowPct: 20,
    offlineAfterMin: 10,
    vehicles: [],
    ...head,
    add(fields = {}) {
      const key = fleet.vehicles.length + 1;
      const stamp = ++fleet.stamp;
      fleet.vehicles.push({
        ...{ key, id: `id${key}`, code: `V-${key}`, deviceId: `d${key}`, model: "Scooter" },
        ...{ mode: "live", tags: ["old"], flags: [], spotId: null, version: 1, heldUntilMs: null },
        ...{
          lat: 41.8,
          lng: -87.6,
          batteryPct: 80,
          lastSeenMs: NOW,
          inTrip: false,
          alarmOn: false,
        },
        ...{ recordStamp: stamp, moveStamp: stamp, ...fields },
      });
    },
    move: (at, fields) => Object.assign(fleet.vehicles[at], fields, { moveStamp: ++fleet.stamp }),
    edit(at, fields) {
      Object.assign(fleet.vehicles[at], fields, { recordStamp: ++fleet.stamp }).version++;
    },
    /** A reply as it arrives, after `damage` has had its way with the JSON. */
    reply(cursor?, { nowMs = NOW, damage = (_json) => {} } = {}) {
      const json = JSON.parse(JSON.stringify(encodeFeed(fleet, cursor, nowMs)));
      damage(json);
      return feedReplySchema.parse(json);
    },
    poll: (held?, options = {}) => applyFeed(held, fleet.reply(held?.cursor, options)),
  };
  while (fleet.vehicles.length < count) fleet.add();
  return fleet;
}
