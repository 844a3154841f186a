import { promisify } from "node:util";
import zlib from "node:zlib";

import { readCursor } from "@kerbhound/domain/feed-cursor";
import { encodeFeed, replyStart, type StampedFleet } from "@kerbhound/domain/feed-encode";

import { CopiedVehicles } from "./copied-vehicles.ts";
import type { FleetChanges } from "./feed.repository.ts";

/** Short of a second by enough to store a report and send a reply, so the feed lags one at most. */
const FRESH_FOR_MS = 750;
const gzip = promisify(zlib.gzip);

/** Whether the caller may have seen something, at another instance, that this copy lacks. */
function isBehind(fleet: StampedFleet, cursor = ""): boolean {
  const place = readCursor(cursor);
  return place !== undefined && (place.epoch !== fleet.epoch || place.stamp > fleet.stamp);
}

/** One instance's read-only copy of a watched fleet, and the replies made from it. */
export class FleetCopy {
  private vehicles = new CopiedVehicles();
  private fleet: StampedFleet | undefined;
  /** When the read that gave `fleet` began. */
  private readAt = -Infinity;
  private refreshing: Promise<void> | undefined;
  /** By the stamp that they follow. Phones poll in step with the copy, so they share a handful. */
  private readonly replies = new Map<number, Promise<Buffer>>();

  constructor(private readonly changesAfter: (stamp: number) => Promise<FleetChanges>) {}

  async gzippedReply(cursor: string | undefined): Promise<Buffer> {
    const askedAt = performance.now();
    while (
      !this.fleet ||
      this.readAt < askedAt - (isBehind(this.fleet, cursor) ? 0 : FRESH_FOR_MS)
    ) {
      await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined)));
    }
    const start = replyStart(this.fleet, cursor);
    const reply =
      this.replies.get(start) ?? gzip(JSON.stringify(encodeFeed(this.fleet, cursor, Date.now())));
    this.replies.set(start, reply);
    return reply;
  }

  private async refresh(): Promise<void> {
    const readAt = performance.now();
    const { records, telemetry, ...head } = await this.changesAfter(this.fleet?.stamp ?? 0);
    this.replies.clear();
    if (this.fleet && (head.epoch !== this.fleet.epoch || head.stamp < this.fleet.stamp)) {
      // The database may have lost what the copy holds. The waiting callers load it afresh.
      this.fleet = undefined;
      this.vehicles = new CopiedVehicles();
      return;
    }
    for (const row of records) this.vehicles.takeRecord(row);
    for (const row of telemetry) this.vehicles.takeTelemetry(row);
    this.fleet = { ...head, vehicles: this.vehicles.list };
    this.readAt = readAt;
  }
}
