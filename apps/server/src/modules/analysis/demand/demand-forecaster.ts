import { DAY, WEEK, WeekTally } from "./week-tally.ts";

const PATTERN_HALF_LIFE = 6 * WEEK;
/** With this many starts on record for an hour, a cell's own count weighs as much as its share. */
const TELLING_STARTS = 100;

const TREND_HALF_LIFE = 3 * DAY;
/** Added to both sides of a cell's trend, so that a few rides more or less do not move it. */
const STEADYING_STARTS = 30;

/** These last hours set the day's level. They are kept out of the pattern they are compared with. */
const LEVEL_HOURS = 12;
const LEVEL_HALF_LIFE = 1.5;

/**
 * Forecasts a cell's trip starts as its weekly pattern, times its trend over the last days, times
 * the city's level over the last hours. It keeps only sums, however much history it is given.
 */
export class DemandForecaster {
  private readonly cells = new Map<string, { pattern: WeekTally; lately: number }>();
  private readonly city = new WeekTally();
  private readonly cityLately = new WeekTally();
  private readonly lastHours = new WeekTally();
  private readonly daysWithStarts = new Set<number>();
  private firstHour = Infinity;

  constructor(private readonly currentHour: number) {}

  get daysOfHistory(): number {
    return this.daysWithStarts.size;
  }

  /** In any order. The current hour is not over, so it and any later one are left out. */
  learn(hour: number, cell: string, starts: number): void {
    if (hour >= this.currentHour) return;
    let own = this.cells.get(cell);
    if (!own) this.cells.set(cell, (own = { pattern: new WeekTally(), lately: 0 }));
    const lately = starts * this.recency(hour, TREND_HALF_LIFE);
    own.lately += lately;
    this.cityLately.add(hour, lately);

    if (hour >= this.currentHour - LEVEL_HOURS) return this.lastHours.add(hour, starts);
    const weighted = starts * this.recency(hour, PATTERN_HALF_LIFE);
    own.pattern.add(hour, weighted);
    this.city.add(hour, weighted);
    this.daysWithStarts.add(Math.floor(hour / DAY));
    this.firstHour = Math.min(this.firstHour, hour);
  }

  /** For each cell with any history, the starts expected in each of `hours`. */
  *forecast(hours: number[]): Generator<[cell: string, starts: number[]]> {
    const observed = this.observedHours();
    const level = this.level(observed);
    const around = new WeekTally();
    for (let hour = 0; hour < WEEK; hour++) around.add(hour, this.city.aroundOnLikeDays(hour));

    for (const [cell, { pattern, lately }] of this.cells) {
      let usualLately = 0;
      for (let hour = 0; hour < WEEK; hour++) {
        usualLately += this.cityLately.at(hour) * this.share(pattern, hour, around);
      }
      const trend = (lately + STEADYING_STARTS) / (usualLately + STEADYING_STARTS);
      const usual = (hour: number): number =>
        this.usualCitywide(hour, observed) * this.share(pattern, hour, around);
      yield [cell, hours.map((hour) => usual(hour) * trend * level)];
    }
  }

  /** A cell's share of the city's starts. A quiet cell's is read mostly from the hours around. */
  private share(pattern: WeekTally, hour: number, cityAround: WeekTally): number {
    const citywide = this.city.onLikeDays(hour);
    if (citywide === 0) return 0;
    const smooth = (citywide * pattern.aroundOnLikeDays(hour)) / cityAround.at(hour);
    const trust = smooth / (smooth + TELLING_STARTS);
    return (trust * pattern.onLikeDays(hour) + (1 - trust) * smooth) / citywide;
  }

  private usualCitywide(hour: number, observed: WeekTally): number {
    return this.city.onLikeDays(hour) / (observed.onLikeDays(hour) || 1);
  }

  /** A day without one start was a closure or a gap in the records, not a day of no demand. */
  private observedHours(): WeekTally {
    const observed = new WeekTally();
    for (const day of this.daysWithStarts) {
      const end = Math.min((day + 1) * DAY, this.currentHour - LEVEL_HOURS);
      for (let hour = Math.max(day * DAY, this.firstHour); hour < end; hour++) {
        observed.add(hour, this.recency(hour, PATTERN_HALF_LIFE));
      }
    }
    return observed;
  }

  /** How busy the last hours were against the usual, which is how weather and holidays show. */
  private level(observed: WeekTally): number {
    if (this.lastHours.total() === 0 || this.daysOfHistory === 0) return 1;
    // An average hour on both sides keeps a handful of night rides from swinging the morning.
    let actual = this.city.total() / observed.total();
    let usual = actual;
    for (let hour = this.currentHour - LEVEL_HOURS; hour < this.currentHour; hour++) {
      const weight = this.recency(hour, LEVEL_HALF_LIFE);
      actual += weight * this.lastHours.at(hour);
      usual += weight * this.usualCitywide(hour, observed);
    }
    return actual / usual;
  }

  private recency(hour: number, halfLife: number): number {
    return 0.5 ** ((this.currentHour - 1 - hour) / halfLife);
  }
}
