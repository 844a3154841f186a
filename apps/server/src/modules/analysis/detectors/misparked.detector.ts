import { DAY_MS } from "@kerbhound/domain/durations";
import { isPlaced, metresBetween } from "@kerbhound/domain/geo";

import type { Finding } from "../../insights/insights.types.ts";
import type { Complaint, FleetMoment, RiderRecord, StreetVehicle } from "../analysis.types.ts";
import { vanLoads } from "../van-stops.ts";
import { counted, dayAndTime, sentences } from "../wording.ts";
import { findingOfLoad, severity } from "./finding-parts.ts";
import { unanswered } from "./rider-record.ts";

export const STRAY_BEYOND_M = 500;
/** Pushing a vehicle out of a doorway leaves no record, so a report has to lapse. */
const REPORT_STANDS_MS = 2 * DAY_MS;
/** Beyond the error of two GPS fixes: the vehicle is no longer where it was reported. */
const MOVED_M = 75;

interface ParkingEvidence {
  records: ReadonlyMap<string, RiderRecord>;
  /** The vehicles with no trip start within {@link STRAY_BEYOND_M}. */
  strays: ReadonlySet<StreetVehicle>;
}

function standingReports(
  vehicle: StreetVehicle,
  record: RiderRecord | undefined,
  nowMs: number,
): Complaint[] {
  if (!record) return [];
  return unanswered(vehicle, record).complaints.filter(
    (report) =>
      report.kind === "parking_report" &&
      nowMs - report.atMs < REPORT_STANDS_MS &&
      !(isPlaced(report) && metresBetween(report, vehicle) > MOVED_M),
  );
}

export function* detectMisparked(
  vehicles: StreetVehicle[],
  { records, strays }: ParkingEvidence,
  { nowMs, timezone }: FleetMoment,
): Generator<Finding> {
  const reportsOf = (one: StreetVehicle): Complaint[] =>
    standingReports(one, records.get(one.id), nowMs);
  // A new spot has no trips yet, and its vehicles are there on purpose.
  const isStray = (one: StreetVehicle): boolean => strays.has(one) && !one.inSpot;
  const misparked = vehicles.filter(
    (one) => !one.inTrip && (one.tippedOver || isStray(one) || reportsOf(one).length > 0),
  );

  for (const load of vanLoads(misparked)) {
    const count = load.vehicles.length;
    const tipped = load.vehicles.filter(({ tippedOver }) => tippedOver).length;
    const stray = load.vehicles.filter(isStray).length;
    const reports = load.vehicles.flatMap(reportsOf).sort((a, b) => b.atMs - a.atMs);
    const reportedOn = reports[0] && dayAndTime(reports[0].atMs, timezone);

    const subject = count === 1 ? load.vehicles[0]?.code : `${count} vehicles`;
    const some = (part: number): string => (count === 1 ? "It is" : counted(part, "is", "are"));
    let fault = "badly parked";
    if (stray === count) fault = "left far from riders";
    if (tipped === count) fault = "tipped over";

    yield findingOfLoad(load, {
      kind: "misparked",
      score: severity(0.25, 0.9, (reports.length + tipped / 2 + stray / 3) / 2),
      title: `${subject} ${fault}`,
      message: sentences(
        tipped > 0 && `${some(tipped)} lying on the ground, says the tilt sensor.`,
        reports.length === 1 && `A rider reported bad parking on ${reportedOn}.`,
        reports.length > 1 &&
          `Riders reported bad parking ${reports.length} times, last on ${reportedOn}.`,
        stray > 0 && `${some(stray)} over ${STRAY_BEYOND_M} m from anywhere that trips start.`,
      ),
    });
  }
}
