import { tzOffset } from "@date-fns/tz";
import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";

export const DAY = 24;
export const WEEK = 7 * DAY;
/** 1970 began on a Thursday. */
const MONDAY = -3 * DAY;

/** How much another day tells about this one, where the same weekday counts 1. */
const LIKE_DAY = 0.6;
const UNLIKE_DAY = 0.03;
/** How much the hours around one count, from two before it to two after. */
const NEARBY_HOURS = [0.1, 0.7, 1, 0.7, 0.1];

/** The forecast's unit of time: hours on the fleet's wall clock since 1970. */
export function wallClockHour(ms: number, timezone: string): number {
  return Math.floor((ms + tzOffset(timezone, new Date(ms)) * MINUTE_MS) / HOUR_MS);
}

/** The weight of an hour: 1 for the one just ended, and less the older it is. */
export function recency(hour: number, currentHour: number, halfLife: number): number {
  return 0.5 ** ((currentHour - 1 - hour) / halfLife);
}

function hourOfWeek(hour: number): number {
  return (hour - MONDAY) % WEEK;
}

function isWeekend(hour: number): boolean {
  return hourOfWeek(hour) >= 5 * DAY;
}

/** A sum for each hour of the week. */
export class WeekTally {
  private readonly sums = new Float64Array(WEEK);
  private likeDaySums: Float64Array | undefined;

  add(hour: number, amount: number): void {
    this.sums[hourOfWeek(hour)] = this.at(hour) + amount;
    this.likeDaySums = undefined;
  }

  at(hour: number): number {
    return this.sums[hourOfWeek(hour)] ?? 0;
  }

  /** The sum for this time of day, with each weekday weighted by its likeness to this hour's. */
  onLikeDays(hour: number): number {
    this.likeDaySums ??= this.sums.map((_, at) => this.addUpLikeDays(MONDAY + at));
    return this.likeDaySums[hourOfWeek(hour)] ?? 0;
  }

  aroundOnLikeDays(hour: number): number {
    return NEARBY_HOURS.reduce(
      (sum, weight, at) => sum + weight * this.onLikeDays(hour + at - 2),
      0,
    );
  }

  total(): number {
    return this.sums.reduce((sum, amount) => sum + amount);
  }

  private addUpLikeDays(hour: number): number {
    let sum = this.at(hour);
    for (let other = hour + DAY; other < hour + WEEK; other += DAY) {
      sum += this.at(other) * (isWeekend(other) === isWeekend(hour) ? LIKE_DAY : UNLIKE_DAY);
    }
    return sum;
  }
}
