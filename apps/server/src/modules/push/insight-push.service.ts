import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";

import { BackgroundWork } from "../../common/background/background-work.ts";
import { explainError } from "../../common/errors/explain-error.ts";
import { RelayClient } from "./relay.client.ts";
import { WaitingPushesRepository } from "./waiting-pushes.repository.ts";

const SEND_JOB = "send-pushes";
/** The waits between them grow from 3 seconds to a minute. The schedule takes over after that. */
const MOST_QUICK_TRIES = 5;
const PHONES_AT_ONCE = 25;

@Injectable()
export class InsightPushService implements OnModuleInit, OnModuleDestroy {
  private readonly shutdown = new AbortController();
  private sending = false;
  private askedAgain = false;

  constructor(
    private readonly background: BackgroundWork,
    private readonly waiting: WaitingPushesRepository,
    private readonly relay: RelayClient,
  ) {}

  onModuleInit(): void {
    // The schedule also picks up what an instance was sending when it died.
    this.background.schedule(SEND_JOB, "*/2 * * * *", () => this.sendAlone());
  }

  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  /** Call in the transaction that raises the insights. */
  async announce(fleetId: string, insightIds: string[]): Promise<void> {
    if (insightIds.length === 0 || !(await this.waiting.add(fleetId, insightIds))) return;
    await this.background.enqueue(SEND_JOB, {}, { maxAttempts: MOST_QUICK_TRIES });
  }

  /** One job sends for all, so that a hanging relay holds one background worker and no more. */
  private async sendAlone(): Promise<void> {
    this.askedAgain = true;
    if (this.sending) return;
    this.sending = true;
    try {
      while (this.askedAgain) {
        this.askedAgain = false;
        await this.sendWaiting();
      }
    } finally {
      this.sending = false;
    }
  }

  private async sendWaiting(): Promise<void> {
    await this.waiting.dropStale();
    const failures = new Map<number, unknown>();
    let doneIds: number[];
    // A round in which nothing gets through ends it: the line is empty, or the relay is away.
    do {
      const pushes = await this.waiting.claim(PHONES_AT_ONCE, [...failures.keys()]);
      await Promise.all(
        pushes.map(async ({ id, message }) => {
          if (!message) return;
          await this.relay
            .post(message, this.shutdown.signal)
            .catch((cause) => failures.set(id, cause));
        }),
      );
      const ids = pushes.map(({ id }) => id);
      doneIds = ids.filter((id) => !failures.has(id));
      await this.waiting.settle(
        doneIds,
        ids.filter((id) => failures.has(id)),
      );
    } while (doneIds.length > 0);

    const [cause] = failures.values();
    if (cause) throw new Error(`The push relay did not take a message: ${explainError(cause)}`);
  }
}
