import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { ChildService } from "../services/child-service.ts";

/** Ends the process on a signal or a failure, after every child that it started. */
export class StackLifetime {
  private readonly stopping = new AbortController();
  private readonly endings: Promise<unknown>[] = [];
  readonly signal = this.stopping.signal;

  constructor() {
    setMaxListeners(0, this.signal);
    for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(name, () => this.end(0));
    process.on("uncaughtException", (error) => this.fail(error));
    // A signal sent to npm alone ends the shell between it and this process, and goes no further.
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && this.end(0), 250).unref();
  }

  /** For a child that was given the signal and is meant to finish. */
  awaited<Result>(child: Promise<Result>): Promise<Result> {
    this.endings.push(child);
    return child;
  }

  /** For a child that was given the signal and is meant to stay. */
  needed(starting: Promise<ChildService>): Promise<ChildService> {
    this.endings.push(
      starting.then(
        async ({ ended }) => void this.fail(await ended),
        // Whoever awaits the start reports its failure.
        () => {},
      ),
    );
    return starting;
  }

  async fail(cause: unknown): Promise<void> {
    // Ctrl-C reaches the children too, and their end can be noticed before the signal itself.
    await sleep(50);
    if (!this.signal.aborted) console.error(cause);
    await this.end(1);
  }

  private async end(exitCode: number): Promise<void> {
    if (this.signal.aborted) return;
    this.stopping.abort();
    await Promise.allSettled(this.endings);
    process.exit(exitCode);
  }
}
