/** A place in a fleet's run of changes. Stamps compare only within one epoch. */
export interface FeedPlace {
  epoch: string;
  stamp: number;
}

export function writeCursor({ epoch, stamp }: FeedPlace): string {
  return `${epoch}.${stamp}`;
}

export function readCursor(cursor: string): FeedPlace | undefined {
  const [, epoch, stamp] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor) ?? [];
  return epoch === undefined ? undefined : { epoch, stamp: Number(stamp) };
}

/** How far a cursor has come in this epoch: 0 for a missing, garbled or foreign one. */
export function stampIn(epoch: string, cursor = ""): number {
  const place = readCursor(cursor);
  return place?.epoch === epoch ? place.stamp : 0;
}
