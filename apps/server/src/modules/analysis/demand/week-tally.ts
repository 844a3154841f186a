import { tzOffset } from "@date-fns/tz";
import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";

export const DAY = 24;
export const WEEK = 7 * DAY;

/** How much another day tells about this one, where the same weekday counts 1. */
const LIKE_DAY = 0.6;
const UNLIKE_DAY = 0.03;
/** How much the hours around one count, from two before it to two after. */
const NEARBY_HOURS = [0.1, 0.7, 1, 0.7, 0.1];

/** The forecast's unit of time: hours on the fleet's wall clock since 1970. */
export function wallClockHour(ms: number, timezone: string): number {
  return Math.floor((ms + tzOffset(timezone, new Date(ms)) * MINUTE_MS) / HOUR_MS);
}

/** Hours since Monday 00:00. 1970 began on a Thursday. */
function hourOfWeek(hour: number): number {
  return (hour + 3 * DAY) % WEEK;
}

function isWeekend(hour: number): boolean {
  return hourOfWeek(hour) >= 5 * DAY;
}

/** A sum for each hour of the week. */
export class WeekTally {
  private readonly sums = new Float64Array(WEEK);

  add(hour: number, amount: number): void {
    this.sums[hourOfWeek(hour)] = this.at(hour) + amount;
  }

  at(hour: number): number {
    return this.sums[hourOfWeek(hour)] ?? 0;
  }

  /** The sum for this time of day, with each weekday weighted by its likeness to this hour's. */
  onLikeDays(hour: number): number {
    let sum = this.at(hour);
    for (let other = hour + DAY; other < hour + WEEK; other += DAY) {
      sum += this.at(other) * (isWeekend(other) === isWeekend(hour) ? LIKE_DAY : UNLIKE_DAY);
    }
    return sum;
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
}
