import { MINUTE_MS } from "@kerbhound/domain/durations";
import type { Position } from "@kerbhound/domain/geo";

import { DEV_LOCATION, shifted, type District } from "../fleets/chicago.ts";
import { serialOfCode, type FleetVehicle } from "../fleets/fleet-vehicle.ts";
import { rangeKmOf } from "../fleets/models.ts";
import { SeededRandom } from "../fleets/random.ts";
import { kerbIn } from "../fleets/streets.ts";
import { isoTime, type SentReport } from "./gateway-link.ts";
import { traitOf } from "./traits.ts";

const LANDMARK_KERB = shifted(DEV_LOCATION, 2, 140);
const CROWDED_CORNER = shifted(DEV_LOCATION, 112, 95);
const FLAT_ON_THE_CORNER: Record<string, number> = { "V-0010": 7, "V-0045": 11, "V-0080": 18 };
const RICHMOND_VIRGINIA: Position = { lat: 37.5385, lng: -77.4343 };
const DEPOT: Position = { lat: 41.9036, lng: -87.6553 };
const QUIET_STREETS: District[] = [
  { name: "Bucktown", lat: 41.9178, lng: -87.6822, spreadM: 30 },
  { name: "Douglas", lat: 41.8385, lng: -87.6178, spreadM: 30 },
];
const FIRMWARE_MIX = ["4.12.1", "4.12.1", "4.12.1", "4.11.6", "4.9.3"];

function oddity({ code, at }: FleetVehicle, random: SeededRandom): Partial<SentReport> {
  switch (traitOf(code)) {
    case "landmark":
      return { ...LANDMARK_KERB, batteryPct: 12 };
    case "stacked":
      return { ...CROWDED_CORNER, batteryPct: FLAT_ON_THE_CORNER[code] ?? random.integer(35, 95) };
    case "stray":
      return RICHMOND_VIRGINIA;
    case "depot":
      return shifted(DEPOT, random.bell(6), random.bell(12));
    case "forgotten":
      return {
        ...kerbIn(QUIET_STREETS[serialOfCode(code) % QUIET_STREETS.length] as District, random),
        batteryPct: random.integer(35, 70),
      };
    case "tipped":
      return { tippedOver: true };
    case "alarming":
      return { alarmOn: true };
    case "offline":
      // From a quarter of an hour to nearly two days, most of them recent.
      return { at: isoTime(Date.parse(at) - 15 * MINUTE_MS * 2 ** random.between(0, 7.5)) };
    default:
      return {};
  }
}

/** The Chicago fleet's first reports, which set each odd vehicle up as its trait says. */
export function openingReports(vehicles: FleetVehicle[]): SentReport[] {
  const random = new SeededRandom(1);
  return vehicles
    .filter(({ code }) => traitOf(code) !== "never_seen")
    .map((vehicle) => {
      const { code, model, ...report } = { ...vehicle, ...oddity(vehicle, random) };
      return {
        locked: true,
        alarmOn: false,
        headlightOn: false,
        tippedOver: false,
        signalDbm: random.integer(-105, -65),
        firmware: random.pick(FIRMWARE_MIX),
        ...report,
        rangeKm: rangeKmOf(model, report.batteryPct ?? 0),
      };
    });
}
