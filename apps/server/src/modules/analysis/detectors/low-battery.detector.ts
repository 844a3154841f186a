import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import type { Finding } from "../../insights/insights.types.ts";
import type { FleetMoment, StreetVehicle } from "../analysis.types.ts";
import { vanLoads, WALK_M } from "../van-stops.ts";
import { counted, sentences } from "../wording.ts";
import { findingOfLoad, severity } from "./finding-parts.ts";

const FEWEST_WORTH_A_STOP = 3;

export function* detectLowBattery(
  vehicles: StreetVehicle[],
  { batteryLowPct }: FleetMoment,
): Generator<Finding> {
  // Offline vehicles stay in: a flat battery is the commonest reason for silence.
  const low = vehicles.filter((one) => !one.inTrip && isLowBattery(one.batteryPct, batteryLowPct));
  for (const load of vanLoads(low, FEWEST_WORTH_A_STOP)) {
    const count = load.vehicles.length;
    const lowest = Math.min(...load.vehicles.map(({ batteryPct }) => batteryPct ?? batteryLowPct));
    const offline = load.vehicles.filter(({ state }) => state === "offline").length;
    yield findingOfLoad(load, {
      kind: "low_battery_cluster",
      score: severity(0.25, 0.95, (count * (2 - lowest / batteryLowPct)) / 12),
      title: `${count} flat vehicles within ${WALK_M} m`,
      message: sentences(
        `All under ${batteryLowPct}%, lowest ${lowest}%.`,
        offline > 0 && `${counted(offline, "is", "are")} offline.`,
        "One stop collects them.",
      ),
    });
  }
}
