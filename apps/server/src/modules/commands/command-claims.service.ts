import { setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@kerbhound/domain/durations";
import type { ClaimedCommand } from "@kerbhound/domain/gateway";
import { Injectable, type OnModuleDestroy } from "@nestjs/common";

import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { CommandBell } from "./command-bell.ts";
import { CommandsRepository } from "./commands.repository.ts";

/** A connection can die without a word, so a waiting claim also looks for itself. */
const LOOK_AGAIN_MS = 5 * SECOND_MS;

@Injectable()
export class CommandClaimsService implements OnModuleDestroy {
  private readonly wakers = new Set<() => void>();
  private closing = false;

  constructor(
    private readonly writer: FleetWriter,
    private readonly commands: CommandsRepository,
    private readonly bell: CommandBell,
  ) {}

  /** Answers as soon as there are commands, or with none when the wait or the server ends. */
  async claim(
    fleetId: string,
    waitSeconds: number,
    hungUp: AbortSignal,
  ): Promise<ClaimedCommand[]> {
    const deadline = performance.now() + waitSeconds * SECOND_MS;
    let nap = new AbortController();
    const wake = (): void => nap.abort();
    const stopListening = this.bell.listen(fleetId, wake);
    hungUp.addEventListener("abort", wake);
    this.wakers.add(wake);
    try {
      while (!this.closing && !hungUp.aborted) {
        // Renewed before the look, so that a ring during it cuts the nap short.
        nap = new AbortController();
        const claimed = await this.take(fleetId, hungUp);
        const remainingMs = deadline - performance.now();
        if (claimed.length > 0 || remainingMs <= 0) return claimed;
        const napMs = Math.min(remainingMs, LOOK_AGAIN_MS);
        await sleep(napMs, undefined, { signal: nap.signal }).catch(() => {});
      }
      return [];
    } finally {
      stopListening();
      this.wakers.delete(wake);
    }
  }

  onModuleDestroy(): void {
    this.closing = true;
    for (const wake of this.wakers) wake();
  }

  private async take(fleetId: string, hungUp: AbortSignal): Promise<ClaimedCommand[]> {
    if (!(await this.commands.anyWaiting(fleetId))) return [];
    try {
      return await this.writer.write(fleetId, "interactive", async () => {
        const claimed = await this.commands.claim(fleetId);
        // Rolls back, leaving the commands for a caller who can hear them.
        hungUp.throwIfAborted();
        return claimed;
      });
    } catch (error) {
      if (hungUp.aborted) return [];
      throw error;
    }
  }
}
