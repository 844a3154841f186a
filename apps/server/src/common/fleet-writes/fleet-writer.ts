import { AsyncResource } from "node:async_hooks";

import { Injectable } from "@nestjs/common";
import PQueue from "p-queue";

import { Postgres } from "../database/postgres.ts";
import { notFound, Refusal } from "../errors/refusal.ts";
import { FleetCounterRepository } from "./fleet-counter.repository.ts";

/** Trip starts and command results go first, so that no claim hands out a lock ahead of them. */
const PRIORITIES = { urgent: 2, interactive: 1, routine: 0 };
export type WritePriority = keyof typeof PRIORITIES;

const MOST_WAITING = 500;

/**
 * The one way to change what a fleet's live feed shows. Writers take the fleet's counter first, so
 * they run one at a time across all instances and need no other lock.
 */
@Injectable()
export class FleetWriter {
  // Writers wait here and not on the lock, so that a busy fleet holds one connection and not all.
  private readonly queues = new Map<string, PQueue>();

  constructor(
    private readonly postgres: Postgres,
    private readonly counters: FleetCounterRepository,
  ) {}

  /**
   * Runs `work` in a short transaction. It must set `stamp` on every row of `vehicles` and
   * `vehicle_telemetry` that it changes. Inside a transaction it joins that one without queueing.
   */
  async write<Result>(
    fleetId: string,
    priority: WritePriority,
    work: (stamp: number) => Promise<Result>,
  ): Promise<Result> {
    const stampAndWork = async (): Promise<Result> => {
      const stamp = await this.counters.nextStamp(fleetId);
      if (stamp === undefined) throw notFound("Fleet");
      return work(stamp);
    };
    return this.postgres.inTransaction
      ? stampAndWork()
      : this.inTurn(fleetId, priority, stampAndWork);
  }

  /** Waits for the fleet's turn, then opens a transaction in which `write` can be called. */
  async inTurn<Result>(
    fleetId: string,
    priority: WritePriority,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queues.get(fleetId) ?? new PQueue({ concurrency: 1 });
    this.queues.set(fleetId, queue);
    const options = { priority: PRIORITIES[priority] };
    if (queue.sizeBy(options) >= MOST_WAITING) {
      throw new Refusal(429, "busy", "The server is busy with this fleet. Try again in a moment.");
    }
    // Unbound, the work would run in the async context of the writer before it.
    return queue.add(
      AsyncResource.bind(() => this.postgres.transaction(work)),
      options,
    );
  }
}
