import type { Finding } from "../../insights/insights.types.ts";
import type { FleetMoment, StreetVehicle } from "../analysis.types.ts";
import { vanLoads, WALK_M } from "../van-stops.ts";
import { counted, dayAndTime, timeSpan } from "../wording.ts";
import { findingOfLoad, severity } from "./finding-parts.ts";
import { idleness } from "./vehicle-rules.ts";

export function* detectIdle(vehicles: StreetVehicle[], fleet: FleetMoment): Generator<Finding> {
  const idle = vehicles.filter((one) => one.state === "available" && idleness(one, fleet) >= 1);
  for (const load of vanLoads(idle)) {
    const count = load.vehicles.length;
    const longest = load.vehicles.reduce((a, b) => (b.unriddenSinceMs < a.unriddenSinceMs ? b : a));
    const latestMs = Math.max(...load.vehicles.map(({ unriddenSinceMs }) => unriddenSinceMs));
    const span = timeSpan(fleet.nowMs - latestMs);
    const since = dayAndTime(longest.unriddenSinceMs, fleet.timezone);
    yield findingOfLoad(load, {
      kind: "idle_too_long",
      score: severity(0.1, 0.7, (count * idleness(longest, fleet)) / 8),
      title:
        count === 1
          ? `${longest.code} idle for ${span}`
          : `${count} vehicles idle for ${span} or more`,
      message:
        count === 1
          ? `No trip since ${since}. The fleet's limit is ${counted(fleet.idleAfterHours, "hour")}.`
          : `All within ${WALK_M} m of one stop. The longest has had no trip since ${since}.`,
    });
  }
}
