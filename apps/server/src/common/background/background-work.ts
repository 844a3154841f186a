import { Inject, Injectable, type BeforeApplicationShutdown } from "@nestjs/common";
import { parseCronItems, run, type CronItem, type Runner, type TaskList } from "graphile-worker";

import { SETTINGS, type CoreSettings } from "../../config/settings.ts";
import { Postgres } from "../database/postgres.ts";
import { LOG, type Log } from "../logging/log.ts";
import { workerLogger } from "./worker-logger.ts";

interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  maxAttempts?: number;
}

/** Scheduled and retried work. Each job runs once, on whichever instance takes it. */
@Injectable()
export class BackgroundWork implements BeforeApplicationShutdown {
  private readonly handlers: TaskList = {};
  private readonly schedules: CronItem[] = [];
  private runner: Runner | undefined;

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
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
