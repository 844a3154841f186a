// Replays a trips file through the damage detector, which sees only what had happened by then.
// The file records no repairs, so a vehicle counts as broken when nobody rides it for 72 hours.
import { HOUR_MS } from "@kerbhound/domain/durations";
import { isPlaced } from "@kerbhound/domain/geo";

import {
  detectDamage,
  rowToWatch,
  SIDE_BY_SIDE_M,
} from "../../apps/server/src/modules/analysis/detectors/damage.detector.ts";
import { PointGrid } from "../../apps/server/src/modules/analysis/point-grid.ts";
import { readTrips, wallClockMs } from "./trips-file.ts";

const UNRIDDEN_MS = 72 * HOUR_MS;
const COLUMNS = ["vehicle_id", "start_local", "end_local", "end_lat", "end_lng", "distance_km"];

const [file, from = "1970-01-01", until = "9999-01-01"] = process.argv.slice(2);
const [fromMs, untilMs] = [from, until].map((date) => wallClockMs(`${date}T00:00`));
if (!file || !(fromMs < untilMs)) {
  console.error("Usage: npm run backtest:damage -- TRIPS.csv.gz [FROM [UNTIL]]");
  process.exit(1);
}

const trips = readTrips(file, COLUMNS).filter(({ startedMs }) => startedMs < untilMs);
const lastJudgedMs = trips.at(-1).startedMs - UNRIDDEN_MS;
const fleetAt = (nowMs) => ({ timezone: "UTC", batteryLowPct: 20, nowMs });

/** Each stretch that a vehicle stood between two trips, with the trips before it, newest first. */
function* parkings() {
  const tripsByVehicle = new Map(trips.map(({ vehicleId }) => [vehicleId, []]));
  for (const trip of trips) tripsByVehicle.get(trip.vehicleId).push(trip);
  tripsByVehicle.delete("");
  for (const [id, own] of tripsByVehicle) {
    let ended = [];
    for (const [at, trip] of own.entries()) {
      // The gateway refuses a trip that ends before it starts.
      if (!(trip.endedMs >= trip.startedMs)) continue;
      ended = [trip, ...ended.slice(0, 9)];
      yield {
        ...trip.to,
        id,
        state: "available",
        batteryPct: null,
        unriddenSinceMs: trip.endedMs,
        nextRideMs: own[at + 1]?.startedMs ?? Infinity,
        record: { trips: ended, complaints: [] },
      };
    }
  }
}

const outcomes = {
  "After a trip: not flagged": [],
  "After a trip: flagged, riders gave up": [],
  "After standing a day: all": [],
  "After standing a day: flagged, passed over": [],
};
const [afterSound, afterGivenUp, afterStanding, afterPassedOver] = Object.values(outcomes);
function judge(group, parked, nowMs) {
  if (nowMs >= fromMs && nowMs <= lastJudgedMs) group.push(parked.nextRideMs - nowMs > UNRIDDEN_MS);
}

const allParkings = [...parkings()];
for (const parked of allParkings) {
  const nowMs = parked.unriddenSinceMs;
  const flagged = detectDamage(parked, { record: parked.record }, fleetAt(nowMs));
  judge(flagged ? afterGivenUp : afterSound, parked, nowMs);
}

const starts = new PointGrid(
  trips.map((trip) => ({ ...trip.from, atMs: trip.startedMs })).filter(isPlaced),
  SIDE_BY_SIDE_M,
);
const toCome = allParkings.filter(isPlaced).sort((a, b) => b.unriddenSinceMs - a.unriddenSinceMs);
let standing = [];
for (let nowMs = trips[0].startedMs; nowMs <= lastJudgedMs; nowMs += HOUR_MS) {
  while (toCome.at(-1)?.unriddenSinceMs <= nowMs) standing.push(toCome.pop());
  standing = standing.filter(({ nextRideMs }) => nextRideMs > nowMs);
  const rideable = new PointGrid(standing, SIDE_BY_SIDE_M);
  for (const parked of standing) {
    const rowSize = parked.passedOver ? undefined : rowToWatch(parked, rideable, fleetAt(nowMs));
    if (rowSize === undefined) continue;
    if (!parked.startsBeside) judge(afterStanding, parked, nowMs);
    parked.startsBeside ??= starts.near(parked).filter(({ atMs }) => atMs > parked.unriddenSinceMs);
    const rides = parked.startsBeside.filter(({ atMs }) => atMs <= nowMs).length;
    parked.passedOver = detectDamage(parked, { trade: { rides, rowSize } }, fleetAt(nowMs));
    if (parked.passedOver) judge(afterPassedOver, parked, nowMs);
  }
}

console.table(
  Object.entries(outcomes).map(([moment, broken]) => ({
    moment,
    cases: broken.length,
    "then unridden 72 h, %": Number(
      ((100 * broken.filter(Boolean).length) / broken.length).toFixed(1),
    ),
  })),
);
