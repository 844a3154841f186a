import type { Finding } from "../../insights/insights.types.ts";
import type { StreetVehicle } from "../analysis.types.ts";
import type { VanLoad } from "../van-stops.ts";
import { sentences } from "../wording.ts";

/**
 * Rises from `least` toward `most` with `amount`, and is halfway at 1. Rounded, so that the passing
 * minutes alone do not rewrite a finding.
 */
export function severity(least: number, most: number, amount: number): number {
  return Math.round(100 * (least + ((most - least) * amount) / (amount + 1))) / 100;
}

export function findingOfLoad(
  { lat, lng, vehicles, part, parts }: VanLoad<StreetVehicle>,
  verdict: Pick<Finding, "kind" | "score" | "title" | "message">,
): Finding {
  return {
    ...verdict,
    message: sentences(verdict.message, parts > 1 && `Group ${part} of ${parts} at this place.`),
    vehicleIds: vehicles.map(({ id }) => id),
    lat,
    lng,
    cell: null,
    demand: null,
  };
}
