import { feedReplySchema } from "@kerbhound/domain/feed";
import { applyFeed } from "@kerbhound/domain/feed-merge";

const SHARED_FIELDS = "id code deviceId model mode state tags spotId version batteryPct".split(" ");

/** What a vehicle from the feed and one from GET /vehicles must agree on. */
export function comparable(vehicle) {
  const toSteps = (degrees) => degrees && Math.round(degrees * 1e6);
  return {
    ...Object.fromEntries(SHARED_FIELDS.map((field) => [field, vehicle[field]])),
    lat: toSteps(vehicle.lat),
    lng: toSteps(vehicle.lng),
    lastSeenMs: vehicle.lastSeenMs ?? (vehicle.lastSeenAt ? Date.parse(vehicle.lastSeenAt) : null),
  };
}

/** Follows the live feed as the app does. */
export function pollingClient(defaultCaller) {
  const client = {
    fleet: undefined,
    lastReply: undefined,
    async poll(caller = defaultCaller) {
      const query = client.fleet ? `?since=${client.fleet.cursor}` : "";
      client.lastReply = feedReplySchema.parse((await caller.get(`/vehicles/feed${query}`)).body);
      client.fleet = applyFeed(client.fleet, client.lastReply);
      return client.fleet.vehicles;
    },
  };
  return client;
}
