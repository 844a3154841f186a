import { DAY_MS, HOUR_MS } from "@kerbhound/domain/durations";
import type { Position } from "@kerbhound/domain/geo";
import { latLngToCell } from "h3-js";

/** Hexagons about 1 km across. */
const H3_RESOLUTION = 8;

/** How far back the engine looks at where and when trips start. */
export const HISTORY_MS = 56 * DAY_MS;

/** A longer trip is an outing or a forgotten lock, so its end does not count as an arrival. */
export const LONGEST_ERRAND_MS = HOUR_MS;

/** Demand is weighed against supply over this many hours. */
export const WINDOW_HOURS = 3;
/** The chart shows the window with some hours on either side. */
export const CHART_HOURS = 12;
export const CHART_HOURS_BEFORE = 3;

/** Placed where most of the cell's trips start, since its middle may be a river. */
export interface CellOutlook extends Position {
  /** The starts expected in each hour of the chart. */
  rides: number[];
}

export interface DemandOutlook {
  windowStartMs: number;
  cells: ReadonlyMap<string, CellOutlook>;
}

export function cellAt({ lat, lng }: Position): string {
  return latLngToCell(lat, lng, H3_RESOLUTION);
}
