import { AsyncResource } from "node:async_hooks";

import { Injectable } from "@nestjs/common";
import PQueue from "p-queue";

import { Postgres } from "../database/postgres.ts";
import { notFound, Refusal } from "../errors/refusal.ts";
import { FleetCounterRepository } from "./fleet-counter.repository.ts";

/** Trip starts and command results go first, so that no claim hands out a lock ahead of them. */
const PRIORITIES = { urgent: 2, interactive: 1, routine: 0 };
type WritePriority = keyof typeof PRIORITIES;

/** Bounds a queue's memory and its wait: 20 full batches, or 500 small writes, of each priority. */
const MOST_WAITING_ITEMS = 100_000;
const LEAST_ITEMS_A_WRITE = 200;

interface Lane {
  queue: PQueue;
  waitingItems: Record<WritePriority, number>;
}

/**
 * The one way to change what a fleet's live feed shows. Writers take the fleet's counter first, so
 * they run one at a time across all instances and need no other lock.
 */
@Injectable()
export class FleetWriter {
  // Writers wait here and not on the lock, so that a busy fleet holds one connection and not all.
  private readonly lanes = new Map<string, Lane>();

  constructor(
    private readonly postgres: Postgres,
    private readonly counters: FleetCounterRepository,
  ) {}

  /**
   * Runs `work` in a short transaction. It must set `stamp` on every row of `vehicles` and
   * `vehicle_telemetry` that it changes. Inside a transaction it joins that one without queueing.
   * A write that carries a batch gives its size as `items`.
   */
  async write<Result>(
    fleetId: string,
    priority: WritePriority,
    work: (stamp: number) => Promise<Result>,
    items: number = 0,
  ): Promise<Result> {
    const stampAndWork = async (): Promise<Result> => {
      const stamp = await this.counters.nextStamp(fleetId);
      if (stamp === undefined) throw notFound("Fleet");
      return work(stamp);
    };
    return this.postgres.inTransaction
      ? stampAndWork()
      : this.inTurn(fleetId, priority, stampAndWork, items);
  }

  /** Waits for the fleet's turn, then opens a transaction in which `write` can be called. */
  inTurn<Result>(
    fleetId: string,
    priority: WritePriority,
    work: () => Promise<Result>,
    items: number = 0,
  ): Promise<Result> {
    return this.inBareTurn(fleetId, priority, () => this.postgres.transaction(work), items);
  }

  /**
   * A turn with no transaction, for a statement that takes `NEXT_STAMP` itself: one round trip in
   * place of four. It may wait for the counter after its snapshot is taken, so it can rely only on
   * the rows that it updates, which PostgreSQL reads again.
   */
  async inBareTurn<Result>(
    fleetId: string,
    priority: WritePriority,
    work: () => Promise<Result>,
    items: number,
  ): Promise<Result> {
    const { queue, waitingItems } = this.laneOf(fleetId);
    const weight = Math.max(items, LEAST_ITEMS_A_WRITE);
    if (waitingItems[priority] >= MOST_WAITING_ITEMS) {
      throw new Refusal(429, "busy", "The server is busy with this fleet. Try again in a moment.");
    }
    waitingItems[priority] += weight;
    // Unbound, the work would run in the async context of the writer before it.
    const takeTurn = AsyncResource.bind(() => {
      waitingItems[priority] -= weight;
      return work();
    });
    return queue.add(takeTurn, { priority: PRIORITIES[priority] });
  }

  private laneOf(fleetId: string): Lane {
    const lane = this.lanes.get(fleetId) ?? {
      queue: new PQueue({ concurrency: 1 }),
      waitingItems: { urgent: 0, interactive: 0, routine: 0 },
    };
    this.lanes.set(fleetId, lane);
    return lane;
  }
}
