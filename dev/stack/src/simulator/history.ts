import { DAY_MS, HOUR_MS, SECOND_MS } from "@kerbhound/domain/durations";
import { isPlaced, metresBetween, type Position } from "@kerbhound/domain/geo";
import type { Vehicle } from "@kerbhound/domain/vehicle";

import { homeDistrict } from "../fleets/chicago.ts";
import { serialOfCode } from "../fleets/fleet-vehicle.ts";
import { SeededRandom } from "../fleets/random.ts";
import { kerbIn } from "../fleets/streets.ts";
import { isoTime, type GatewayLink, type SentRiderEvent, type SentTrip } from "./gateway-link.ts";
import { HOT_SPOTS, searchesBetween } from "./hot-spots.ts";
import { busyHoursBefore } from "./rhythm.ts";
import { tripEnded, tripFrom, TYPICAL_METRES_PER_SECOND } from "./rides.ts";
import { traitOf, type Trait } from "./traits.ts";

const HISTORY_MS = 28 * DAY_MS;
const HOURS_BETWEEN_TRIPS = 22;
/** Later codes get their last trip alone, which bounds the history of a large fleet. */
const LAST_SERIAL_WITH_FULL_HISTORY = 2000;
const HOT_SPOT_SHARE = 0.06;
const DETOUR = 1.3;

const HOURS_UNRIDDEN: Partial<Record<Trait, number>> = {
  landmark: 72,
  forgotten: 80,
  faulty: 6,
  jammed: 6,
  badly_parked: 3,
};
const GIVEN_UP_HOURS_AGO = [4.6, 2.3, 0.7];
const COMPLAINTS: Partial<Record<Trait, { kind: SentRiderEvent["kind"]; hoursAgo: number[] }>> = {
  jammed: { kind: "unlock_failed", hoursAgo: [5.2, 3.1, 1.4, 0.3] },
  badly_parked: { kind: "parking_report", hoursAgo: [0.8] },
};

interface Period {
  fromMs: number;
  toMs: number;
}

/** Worked backwards, so that the last trip ends where the vehicle stands. */
function* pastTrips(
  vehicle: Vehicle & Position,
  { fromMs, toMs }: Period,
  random: SeededRandom,
): Generator<SentTrip> {
  const { deviceId, code, lastSeenAt } = vehicle;
  const trait = traitOf(code);
  const serial = serialOfCode(code);

  for (const hoursAgo of trait === "faulty" ? GIVEN_UP_HOURS_AGO : []) {
    const startedMs = toMs - (hoursAgo + random.bell(0.15)) * HOUR_MS;
    const endedMs = startedMs + random.between(40, 90) * SECOND_MS;
    if (startedMs <= fromMs) continue;
    yield tripEnded(
      tripFrom(deviceId, vehicle, startedMs),
      vehicle,
      endedMs,
      random.between(5, 30),
    );
  }

  const untilMs =
    trait === "offline" && lastSeenAt
      ? Date.parse(lastSeenAt)
      : toMs - (HOURS_UNRIDDEN[trait] ?? 0) * HOUR_MS;
  // Nobody rode the stray to where it is.
  let end = trait === "stray" ? kerbIn(homeDistrict(serial), random) : vehicle;
  let endedMs = busyHoursBefore(untilMs, random.between(0, HOURS_BETWEEN_TRIPS));
  do {
    const leftAt = kerbIn(homeDistrict(serial), random);
    // Now and then a van has taken it to a hot spot in between.
    const start = random.chance(HOT_SPOT_SHARE) ? kerbIn(random.pick(HOT_SPOTS), random) : leftAt;
    const riddenM = metresBetween(start, end) * DETOUR + random.between(200, 900);
    const startedMs =
      endedMs - (riddenM / (TYPICAL_METRES_PER_SECOND + random.bell(0.5))) * SECOND_MS;
    if (startedMs <= fromMs) return;
    yield tripEnded(tripFrom(deviceId, start, startedMs), end, endedMs, riddenM);
    end = leftAt;
    endedMs = busyHoursBefore(startedMs, random.between(0.5, 1.5) * HOURS_BETWEEN_TRIPS);
  } while (serial <= LAST_SERIAL_WITH_FULL_HISTORY);
}

function complaintsAbout(
  { deviceId, code }: Vehicle,
  { fromMs, toMs }: Period,
  random: SeededRandom,
): SentRiderEvent[] {
  const complaint = COMPLAINTS[traitOf(code)];
  if (!complaint) return [];
  return complaint.hoursAgo
    .map((hours) => Math.round(toMs - hours * random.between(0.7, 1.1) * HOUR_MS))
    .filter((atMs) => atMs > fromMs)
    .map((atMs) => ({
      id: `${atMs}-${deviceId}`,
      at: isoTime(atMs),
      kind: complaint.kind,
      deviceId,
    }));
}

/** Sends what the Chicago fleet's riders did since a moment, or in the last four weeks. */
export async function sendHistory(
  gateway: GatewayLink,
  vehicles: Vehicle[],
  sinceMs = 0,
  toMs = Date.now(),
): Promise<void> {
  const period = { fromMs: Math.max(sinceMs, toMs - HISTORY_MS), toMs };
  const random = new SeededRandom(sinceMs);
  const onStreet = vehicles
    .filter(isPlaced)
    .filter(({ code, mode, spotId }) => traitOf(code) !== "still" && mode === "live" && !spotId);
  await Promise.all([
    gateway.send(
      "trips",
      onStreet.flatMap((vehicle) => [...pastTrips(vehicle, period, random)]),
    ),
    gateway.send("rider-events", [
      ...searchesBetween(period.fromMs, toMs, random),
      ...onStreet.flatMap((vehicle) => complaintsAbout(vehicle, period, random)),
    ]),
  ]);
}
