// An "hour" here is a count of hours on the fleet's wall clock since 1970, so that 08:00 is the
// same hour of the day on both sides of a clock change. docs/insights.md explains the method.

const DAY = 24;
const WEEK = 7 * DAY;

/** How much another day tells about this one, where the same weekday counts 1. */
const LIKE_DAY = 0.6;
const UNLIKE_DAY = 0.03;
const HISTORY_HALF_LIFE = 3 * WEEK;
/** How much the hours around one tell about a cell's share of it, from two before to two after. */
const NEARBY_HOURS = [0.15, 0.9, 1, 0.9, 0.15];
/** A cell with this many starts on record for an hour is believed as much as the hours around. */
const TELLING_STARTS = 100;
/** These last hours set the day's level. They are kept out of the pattern they are compared with. */
const LEVEL_HOURS = 12;
const LEVEL_HALF_LIFE = 1.5;

/** Hours since Monday 00:00. 1970 began on a Thursday. */
function hourOfWeek(hour: number): number {
  return (hour + 3 * DAY) % WEEK;
}

function isWeekend(hour: number): boolean {
  return hourOfWeek(hour) >= 5 * DAY;
}

/** A sum for each hour of the week. */
class WeekTally {
  private readonly sums = new Float64Array(WEEK);

  add(hour: number, amount: number): void {
    this.sums[hourOfWeek(hour)] = this.at(hour) + amount;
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

  private at(hour: number): number {
    return this.sums[hourOfWeek(hour)] ?? 0;
  }
}

/** Forecasts trip starts per cell. It takes history an hour at a time, and keeps only sums. */
export class DemandForecaster {
  private readonly cells = new Map<string, WeekTally>();
  private readonly city = new WeekTally();
  private readonly latestStarts = new Map<number, number>();
  private readonly daysWithStarts = new Set<number>();
  private firstHour = Infinity;

  constructor(private readonly currentHour: number) {}

  get daysOfHistory(): number {
    return this.daysWithStarts.size;
  }

  /** In any order. The current hour is not over, so it and any later one are left out. */
  learn(hour: number, cell: string, starts: number): void {
    if (hour >= this.currentHour) return;
    if (hour >= this.currentHour - LEVEL_HOURS) {
      this.latestStarts.set(hour, (this.latestStarts.get(hour) ?? 0) + starts);
      return;
    }
    let tally = this.cells.get(cell);
    if (!tally) this.cells.set(cell, (tally = new WeekTally()));
    const weighted = starts * this.recency(hour, HISTORY_HALF_LIFE);
    tally.add(hour, weighted);
    this.city.add(hour, weighted);
    this.daysWithStarts.add(Math.floor(hour / DAY));
    this.firstHour = Math.min(this.firstHour, hour);
  }

  /** For each cell with any history, the starts expected in each of `hours`. */
  *forecast(hours: number[]): Generator<[cell: string, starts: number[]]> {
    const observed = this.observedHours();
    const level = this.level(observed);
    const citywide = hours.map((hour) => ({
      hour,
      shareOfAround: this.city.onLikeDays(hour) / (this.city.aroundOnLikeDays(hour) || 1),
      scale: level / (observed.onLikeDays(hour) || 1),
    }));
    for (const [cell, tally] of this.cells) {
      const starts = citywide.map(({ hour, shareOfAround, scale }) => {
        const smooth = tally.aroundOnLikeDays(hour) * shareOfAround;
        const trust = smooth / (smooth + TELLING_STARTS);
        return scale * (trust * tally.onLikeDays(hour) + (1 - trust) * smooth);
      });
      yield [cell, starts];
    }
  }

  /** A day without one start was a closure or a gap in the records, not a day of no demand. */
  private observedHours(): WeekTally {
    const observed = new WeekTally();
    for (const day of this.daysWithStarts) {
      const end = Math.min((day + 1) * DAY, this.currentHour - LEVEL_HOURS);
      for (let hour = Math.max(day * DAY, this.firstHour); hour < end; hour++) {
        observed.add(hour, this.recency(hour, HISTORY_HALF_LIFE));
      }
    }
    return observed;
  }

  /** How busy the last hours were against the usual, which is how weather and holidays show. */
  private level(observed: WeekTally): number {
    if (this.latestStarts.size === 0) return 1;
    // An average hour on both sides keeps a handful of night rides from swinging the morning.
    let actual = this.city.total() / observed.total();
    let usual = actual;
    for (let hour = this.currentHour - LEVEL_HOURS; hour < this.currentHour; hour++) {
      const weight = this.recency(hour, LEVEL_HALF_LIFE);
      actual += weight * (this.latestStarts.get(hour) ?? 0);
      usual += (weight * this.city.onLikeDays(hour)) / (observed.onLikeDays(hour) || 1);
    }
    return actual / usual;
  }

  private recency(hour: number, halfLife: number): number {
    return 0.5 ** ((this.currentHour - 1 - hour) / halfLife);
  }
}
