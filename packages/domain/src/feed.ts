import { z } from "zod";

import { readCursor } from "./feed-cursor.ts";
import { idSchema, timeSchema } from "./primitives.ts";
import { vehicleModeSchema, type VehicleMode } from "./vehicle.ts";

/** Positions travel as whole millionths of a degree, which is 11 cm at most. */
export const STEPS_PER_DEGREE = 1e6;

export const IN_TRIP_BIT = 1;
export const ALARM_BIT = 2;

/** The half of a vehicle that seldom changes. */
interface RecordRow {
  id: string;
  code: string;
  deviceId: string;
  model: string;
  mode: VehicleMode;
  tags: readonly string[];
  flags: readonly string[];
  spotId: string | null;
  version: number;
  heldUntilMs: number | null;
}

/** The half that reports and trips change. */
interface MoveRow {
  /** Steps from the reply's origin. */
  north: number | null;
  east: number | null;
  batteryPct: number | null;
  /** Counted back from the reply's `serverTime`. */
  seenAgoMs: number | null;
  bits: number;
}

interface FeedRows {
  /** Each row's key, less the key of the row before it. */
  keyStep: number[];
  /** Set on arrival, to the rows that failed their check. */
  unreadable?: number[];
}

type Columns<Row> = FeedRows & { [Field in keyof Row]: Row[Field][] };
type CellCheck = (cell: unknown) => boolean;

const MODES = new Set<unknown>(vehicleModeSchema.options);
const isText: CellCheck = (cell) => typeof cell === "string";
const isTextList: CellCheck = (cell) => Array.isArray(cell) && cell.every(isText);
const isKeyStep: CellCheck = (cell) => Number.isInteger(cell) && (cell as number) > 0;

function nullOrWithin(min: number, max: number): CellCheck {
  return (cell) => cell === null || (typeof cell === "number" && cell >= min && cell <= max);
}
const isMilliseconds = nullOrWithin(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

/** Cells get plain checks, since a zod schema for each would cost a phone more than its merge. */
function columnsSchema<Row>(checks: Record<keyof Row, CellCheck>): z.ZodType<Columns<Row>> {
  const fields = Object.keys(checks) as (keyof Row)[];
  return z
    .custom<Columns<Row>>((value) => {
      const table = value as Columns<Row> | null | undefined;
      return (
        Array.isArray(table?.keyStep) &&
        table.keyStep.every(isKeyStep) &&
        fields.every((field) => Array.isArray(table[field]))
      );
    }, "Must be a table of columns")
    .overwrite((table) => {
      const unreadable: number[] = [];
      const rowCount = table.keyStep.length;
      for (const field of fields) {
        const column: unknown[] = table[field];
        const isSound = checks[field];
        for (let row = 0; row < rowCount; row++) if (!isSound(column[row])) unreadable.push(row);
      }
      return unreadable.length > 0 ? { ...table, unreadable } : table;
    });
}

export const feedReplySchema = z.object({
  fleetId: idSchema,
  cursor: z.string().refine(readCursor, "Must be a feed cursor"),
  /** The stamp that these changes follow. From 0, they are the whole fleet. */
  since: z.int().min(0),
  serverTime: timeSchema,
  batteryLowPct: z.int(),
  offlineAfterMin: z.int(),
  origin: z.object({ north: z.int(), east: z.int() }),
  records: columnsSchema<RecordRow>({
    id: isText,
    code: isText,
    deviceId: isText,
    model: isText,
    mode: (cell) => MODES.has(cell),
    tags: isTextList,
    flags: isTextList,
    spotId: (cell) => cell === null || isText(cell),
    version: Number.isInteger,
    heldUntilMs: isMilliseconds,
  }),
  /** Has a row for every vehicle in `records` too. */
  moves: columnsSchema<MoveRow>({
    north: nullOrWithin(-180 * STEPS_PER_DEGREE, 180 * STEPS_PER_DEGREE),
    east: nullOrWithin(-360 * STEPS_PER_DEGREE, 360 * STEPS_PER_DEGREE),
    batteryPct: nullOrWithin(0, 100),
    seenAgoMs: isMilliseconds,
    bits: Number.isInteger,
  }),
});
export type FeedReply = z.infer<typeof feedReplySchema>;
