import { recency, WEEK, WeekTally } from "./week-tally.ts";

export const PATTERN_HALF_LIFE = 6 * WEEK;
/** The last hours are kept out of the pattern, since they are to be compared with it. */
export const FRESH_HOURS = 12;
/** With this many on record for an hour, a cell's own count weighs as much as the hours around. */
const TELLING_COUNT = 100;
/** Added to both sides of a comparison, so that a few rides more or less do not move it. */
const STEADYING_COUNT = 30;

/** How a city's trip starts, or its arrivals, divide among its cells: usually, and lately. */
export class CellShares {
  readonly city = new WeekTally();
  private readonly cityLately = new WeekTally();
  private readonly byCell = new Map<string, { pattern: WeekTally; lately: number }>();

  constructor(
    private readonly currentHour: number,
    private readonly latelyHalfLife: number,
  ) {}

  learn(hour: number, cell: string, count: number): void {
    let own = this.byCell.get(cell);
    if (!own) this.byCell.set(cell, (own = { pattern: new WeekTally(), lately: 0 }));
    const lately = count * recency(hour, this.currentHour, this.latelyHalfLife);
    own.lately += lately;
    this.cityLately.add(hour, lately);

    if (hour >= this.currentHour - FRESH_HOURS) return;
    const weighted = count * recency(hour, this.currentHour, PATTERN_HALF_LIFE);
    own.pattern.add(hour, weighted);
    this.city.add(hour, weighted);
  }

  cells(): Iterable<string> {
    return this.byCell.keys();
  }

  /** The cell's usual share of an hour. A quiet cell's is read mostly from the hours around. */
  usual(cell: string, hour: number): number {
    const pattern = this.byCell.get(cell)?.pattern;
    const citywide = this.city.onLikeDays(hour);
    if (!pattern || citywide === 0) return 0;
    const smooth = (citywide * pattern.aroundOnLikeDays(hour)) / this.city.aroundOnLikeDays(hour);
    const trust = smooth / (smooth + TELLING_COUNT);
    return (trust * pattern.onLikeDays(hour) + (1 - trust) * smooth) / citywide;
  }

  /** Its recent share over its usual one, beyond a factor that is `known` already. */
  change(cell: string, known = 1): number {
    let usualCount = 0;
    for (let hour = 0; hour < WEEK; hour++)
      usualCount += this.cityLately.at(hour) * this.usual(cell, hour);
    const lately = this.byCell.get(cell)?.lately ?? 0;
    return (lately + STEADYING_COUNT) / (usualCount * known + STEADYING_COUNT);
  }
}
