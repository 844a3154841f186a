import { setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@kerbhound/domain/durations";
import { Inject, Injectable, type BeforeApplicationShutdown } from "@nestjs/common";
import { parseCronItems, run, type CronItem, type Runner, type TaskList } from "graphile-worker";

import { SETTINGS, type CoreSettings } from "../../config/settings.ts";
import { Postgres } from "../database/postgres.ts";
import { explainError } from "../errors/explain-error.ts";
import { LOG, type Log } from "../logging/log.ts";
import { workerLogger } from "./worker-logger.ts";

interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  maxAttempts?: number;
}

const RESTART_AFTER_MS = 2 * SECOND_MS;
const LONGEST_STOP_MS = 5 * SECOND_MS;

/** Scheduled and retried work. Each job runs once, on whichever instance takes it. */
@Injectable()
export class BackgroundWork implements BeforeApplicationShutdown {
  private readonly handlers: TaskList = {};
  private readonly schedules: CronItem[] = [];
  private runner: Runner | undefined;
  private stopping = false;

  constructor(
    private readonly postgres: Postgres,
    @Inject(SETTINGS) private readonly settings: CoreSettings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Call from `onModuleInit`. A handler that throws is tried again later. */
  handle<Payload>(name: string, handler: (payload: Payload) => Promise<void>): void {
    this.handlers[name] = (payload) => handler(payload as Payload);
  }

  /** Call from `onModuleInit`. `cron` is in UTC. */
  schedule(name: string, cron: string, handler: () => Promise<void>): void {
    this.handle(name, handler);
    this.schedules.push({
      task: name,
      match: cron,
      options: { backfillPeriod: 0, maxAttempts: 1 },
    });
  }

  /** Joins the caller's transaction, so the job exists only if that commits. */
  async enqueue(name: string, payload: object, options: EnqueueOptions = {}): Promise<void> {
    await this.postgres.rows(
      "SELECT graphile_worker.add_job($1, $2::json, job_key => $3, max_attempts => $4)",
      [name, JSON.stringify(payload), options.key, options.maxAttempts],
    );
  }

  async start(): Promise<void> {
    this.runner = await run({
      connectionString: this.settings.DATABASE_URL,
      taskList: this.handlers,
      parsedCronItems: parseCronItems(this.schedules),
      concurrency: 4,
      maxPoolSize: 4,
      noHandleSignals: true,
      logger: workerLogger(this.log),
      // Unbatched, failing to record a job's end is an unhandled rejection, which ends the process.
      // Batched, it only stops the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const restart = (cause: unknown): Promise<void> => this.restart(cause);
    void this.runner.promise.then(restart, restart);
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    // A runner that has stopped already rejects, and one that has lost its database can hang.
    const stopped = this.runner?.stop().catch(() => {});
    await Promise.race([stopped, sleep(LONGEST_STOP_MS, undefined, { ref: false })]);
  }

  private async restart(cause: unknown): Promise<void> {
    await sleep(RESTART_AFTER_MS, undefined, { ref: false });
    if (this.stopping) return;
    this.log.warn({ cause: cause && explainError(cause) }, "Starting background work again");
    this.start().catch((error: unknown) => this.restart(error));
  }
}
