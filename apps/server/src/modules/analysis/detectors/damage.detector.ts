import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";

import type { Finding } from "../../insights/insights.types.ts";
import type { FleetMoment, RiderRecord, StreetVehicle } from "../analysis.types.ts";
import type { PointGrid } from "../point-grid.ts";
import { counted, dayAndTime, sentences } from "../wording.ts";
import { severity } from "./finding-parts.ts";
import { GIVEN_UP_WITHIN_M, GIVEN_UP_WITHIN_MS, unanswered } from "./rider-record.ts";
import { isRideable } from "./vehicle-rules.ts";

const FEWEST_GIVEN_UP = 2;
const FEWEST_FAILED_UNLOCKS = 3;

/** A rider chooses among the vehicles this close together. */
export const SIDE_BY_SIDE_M = 50;
const PASSED_OVER_AFTER_MS = 24 * HOUR_MS;
/** Chance alone seldom leaves one vehicle standing while each of its neighbours goes this often. */
const FEWEST_TURNS_MISSED = 10;
/** In a larger crowd a sound vehicle can simply be out of reach. */
const LARGEST_ROW = 30;

export interface PassingTrade {
  /** Trips that started beside the vehicle since it was parked. */
  rides: number;
  /** The vehicles that stand there now, itself included. */
  rowSize: number;
}

interface Sign {
  /** 1 when there is just enough of it to speak. */
  weight: number;
  title: string;
  evidence: string;
}

/** The size of the vehicle's row, if it has stood there long enough for the rides to be counted. */
export function rowToWatch(
  vehicle: StreetVehicle,
  rideable: PointGrid<StreetVehicle>,
  fleet: FleetMoment,
): number | undefined {
  if (fleet.nowMs - vehicle.unriddenSinceMs < PASSED_OVER_AFTER_MS) return undefined;
  if (!isRideable(vehicle, fleet)) return undefined;
  const rowSize = rideable.near(vehicle, LARGEST_ROW + 1).length;
  return rowSize <= LARGEST_ROW ? rowSize : undefined;
}

function* riderSigns(
  vehicle: StreetVehicle,
  record: RiderRecord,
  timezone: string,
): Generator<Sign> {
  const { trips, complaints } = unanswered(vehicle, record);
  if (trips.length >= FEWEST_GIVEN_UP) {
    const within = `${GIVEN_UP_WITHIN_MS / MINUTE_MS} min and ${GIVEN_UP_WITHIN_M} m`;
    yield {
      weight: trips.length - FEWEST_GIVEN_UP + 1,
      title: `Riders keep giving up on ${vehicle.code}`,
      evidence: `Its last ${trips.length} trips each ended within ${within}.`,
    };
  }
  const reports = complaints.filter(({ kind }) => kind === "damage_report");
  if (reports[0]) {
    const when = dayAndTime(reports[0].atMs, timezone);
    yield {
      weight: reports.length,
      title: `Damage reported on ${vehicle.code}`,
      evidence:
        reports.length === 1
          ? `A rider reported damage on ${when}.`
          : `Riders reported damage ${reports.length} times, last on ${when}.`,
    };
  }
  const unlocks = complaints.filter(({ kind }) => kind === "unlock_failed");
  if (unlocks[0] && unlocks.length >= FEWEST_FAILED_UNLOCKS) {
    const when = dayAndTime(unlocks[0].atMs, timezone);
    yield {
      weight: unlocks.length / FEWEST_FAILED_UNLOCKS,
      title: `${vehicle.code} will not unlock`,
      evidence: `Unlocking failed ${unlocks.length} times, last on ${when}.`,
    };
  }
}

function* passedOverSigns(
  vehicle: StreetVehicle,
  { rides, rowSize }: PassingTrade,
  timezone: string,
): Generator<Sign> {
  // Even if it stands alone now, each of those rides took a neighbour.
  const weight = rides / Math.max(rowSize, 2) / FEWEST_TURNS_MISSED;
  if (weight < 1) return;
  const since = dayAndTime(vehicle.unriddenSinceMs, timezone);
  yield {
    weight: Math.min(weight, 2),
    title: `Riders pass over ${vehicle.code}`,
    evidence: `Unridden since ${since}, while ${counted(rides, "trip")} started within ${SIDE_BY_SIDE_M} m of it.`,
  };
}

export function detectDamage(
  vehicle: StreetVehicle,
  { record, trade }: { record?: RiderRecord | undefined; trade?: PassingTrade | undefined },
  { timezone }: FleetMoment,
): Finding | undefined {
  const signs = [
    ...(record ? riderSigns(vehicle, record, timezone) : []),
    ...(trade ? passedOverSigns(vehicle, trade, timezone) : []),
  ].sort((a, b) => b.weight - a.weight);
  if (!signs[0]) return undefined;
  return {
    kind: "damage_suspected",
    vehicleIds: [vehicle.id],
    lat: vehicle.lat,
    lng: vehicle.lng,
    score: severity(0.4, 1, signs.reduce((sum, { weight }) => sum + weight, 0) / 2),
    title: signs[0].title,
    message: sentences(...signs.map(({ evidence }) => evidence)),
    cell: null,
    demand: null,
  };
}
