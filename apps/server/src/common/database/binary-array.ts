import pg from "pg";

const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const HEADER_BYTES = 20;
const NULL_LENGTH = -1;

type Writer = (view: DataView, at: number, value: number) => void;

const { BOOL, FLOAT8, INT2, TIMESTAMPTZ } = pg.types.builtins;
const ELEMENTS = {
  bool: { oid: BOOL, bytes: 1, write: (view, at, value) => view.setInt8(at, value) },
  int2: { oid: INT2, bytes: 2, write: (view, at, value) => view.setInt16(at, value) },
  float8: { oid: FLOAT8, bytes: 8, write: (view, at, value) => view.setFloat64(at, value) },
  timestamptz: {
    oid: TIMESTAMPTZ,
    bytes: 8,
    write: (view, at, ms) => view.setBigInt64(at, BigInt((ms - POSTGRES_EPOCH_MS) * 1000)),
  },
} satisfies Record<string, { oid: number; bytes: number; write: Writer }>;

export type BinaryType = keyof typeof ELEMENTS;

/**
 * An array parameter in PostgreSQL's binary form, which pg sends as it is. Neither side then turns
 * numbers into text or back. Times are given in epoch milliseconds.
 */
export function binaryArray(type: BinaryType, cells: readonly unknown[]): Buffer {
  const { oid, bytes, write } = ELEMENTS[type];
  const buffer = Buffer.allocUnsafe(HEADER_BYTES + cells.length * (4 + bytes));
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  const header = { dimensions: 1, mayHoldNulls: 1, oid, length: cells.length, firstIndex: 1 };
  Object.values(header).forEach((word, place) => view.setInt32(4 * place, word));
  let at = HEADER_BYTES;
  for (const cell of cells) {
    view.setInt32(at, cell == null ? NULL_LENGTH : bytes);
    at += 4;
    if (cell == null) continue;
    write(view, at, Number(cell));
    at += bytes;
  }
  return buffer.subarray(0, at);
}
