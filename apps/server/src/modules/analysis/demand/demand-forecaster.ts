import { CellShares, FRESH_HOURS, PATTERN_HALF_LIFE } from "./cell-shares.ts";
import { DAY, recency, WeekTally } from "./week-tally.ts";

const TREND_HALF_LIFE = 3 * DAY;
const VISITORS_HALF_LIFE = 9;
const LEVEL_HALF_LIFE = 1.5;

/**
 * Forecasts a cell's trip starts from its weekly pattern, its trend over the last days, the riders
 * who came there today and will ride back, and the city's level over the last hours. It keeps only
 * sums, however much history it is given.
 */
export class DemandForecaster {
  private readonly starts: CellShares;
  private readonly arrivals: CellShares;
  private readonly freshStarts = new WeekTally();
  private readonly daysWithStarts = new Set<number>();
  private firstHour = Infinity;

  constructor(private readonly currentHour: number) {
    this.starts = new CellShares(currentHour, TREND_HALF_LIFE);
    this.arrivals = new CellShares(currentHour, VISITORS_HALF_LIFE);
  }

  get daysOfHistory(): number {
    return this.daysWithStarts.size;
  }

  /** In any order. The current hour is not over, so it and any later one are left out. */
  learn(hour: number, cell: string, starts: number, arrivals: number): void {
    if (hour >= this.currentHour) return;
    if (arrivals > 0) this.arrivals.learn(hour, cell, arrivals);
    if (starts === 0) return;
    this.starts.learn(hour, cell, starts);
    if (hour >= this.currentHour - FRESH_HOURS) return this.freshStarts.add(hour, starts);
    this.daysWithStarts.add(Math.floor(hour / DAY));
    this.firstHour = Math.min(this.firstHour, hour);
  }

  /** For each cell where trips have started, the starts expected in each of `hours`. */
  *forecast(hours: number[]): Generator<[cell: string, starts: number[]]> {
    const observed = this.observedHours();
    const level = this.level(observed);
    for (const cell of this.starts.cells()) {
      const trend = this.starts.change(cell);
      const today = trend * this.arrivals.change(cell, trend) * level;
      yield [
        cell,
        hours.map((hour) => this.citywide(hour, observed) * this.starts.usual(cell, hour) * today),
      ];
    }
  }

  private citywide(hour: number, observed: WeekTally): number {
    return this.starts.city.onLikeDays(hour) / (observed.onLikeDays(hour) || 1);
  }

  /** A day without one start was a closure or a gap in the records, not a day of no demand. */
  private observedHours(): WeekTally {
    const observed = new WeekTally();
    for (const day of this.daysWithStarts) {
      const end = Math.min((day + 1) * DAY, this.currentHour - FRESH_HOURS);
      for (let hour = Math.max(day * DAY, this.firstHour); hour < end; hour++) {
        observed.add(hour, recency(hour, this.currentHour, PATTERN_HALF_LIFE));
      }
    }
    return observed;
  }

  /** How busy the last hours were against the usual, which is how weather and holidays show. */
  private level(observed: WeekTally): number {
    if (this.freshStarts.total() === 0 || this.daysOfHistory === 0) return 1;
    // An average hour on both sides keeps a handful of night rides from swinging the morning.
    let actual = this.starts.city.total() / observed.total();
    let usual = actual;
    for (let hour = this.currentHour - FRESH_HOURS; hour < this.currentHour; hour++) {
      const weight = recency(hour, this.currentHour, LEVEL_HALF_LIFE);
      actual += weight * this.freshStarts.at(hour);
      usual += weight * this.citywide(hour, observed);
    }
    return actual / usual;
  }
}
