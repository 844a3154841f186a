import { METRES_A_DEGREE, metresBetween, narrowingAt, type Position } from "@kerbhound/domain/geo";

/** Finds the points within a fixed reach of a place by looking in nine squares, not at them all. */
export class PointGrid<Point extends Position> {
  private readonly squares = new Map<number, Point[]>();
  private readonly rowDegrees: number;

  constructor(
    points: readonly Point[],
    private readonly reachM: number,
  ) {
    this.rowDegrees = reachM / METRES_A_DEGREE;
    for (const point of points) {
      const key = this.keyOf(point, 0, 0);
      const square = this.squares.get(key);
      if (square) square.push(point);
      else this.squares.set(key, [point]);
    }
  }

  /** Stops at `most`, which keeps a question about a full depot cheap. */
  near(place: Position, most = Infinity): Point[] {
    const found: Point[] = [];
    for (const north of [0, -1, 1]) {
      for (const east of [0, -1, 1]) {
        for (const point of this.squares.get(this.keyOf(place, north, east)) ?? []) {
          if (metresBetween(place, point) <= this.reachM && found.push(point) >= most) return found;
        }
      }
    }
    return found;
  }

  /** The points square by square, the fullest square first. */
  crowdedFirst(): Point[][] {
    return [...this.squares.values()].sort((a, b) => b.length - a.length);
  }

  private keyOf({ lat, lng }: Position, north: number, east: number): number {
    const row = Math.floor(lat / this.rowDegrees) + north;
    // Squares are as wide as the reach even at the far edge of the next row toward the pole.
    const narrowing = narrowingAt(Math.min(90, (Math.abs(row) + 2) * this.rowDegrees));
    const column = Math.floor((lng * narrowing) / this.rowDegrees) + east;
    // A small integer is the quickest key. Squares that share one are too far apart to matter.
    return ((row & 0x7fff) << 15) | (column & 0x7fff);
  }
}
