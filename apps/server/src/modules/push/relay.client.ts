import { SECOND_MS } from "@kerbhound/domain/durations";
import { Inject, Injectable } from "@nestjs/common";

import { LOG, type Log } from "../../common/logging/log.ts";
import { SETTINGS, type CoreSettings } from "../../config/settings.ts";

const ANSWER_WITHIN_MS = 5 * SECOND_MS;

export interface RelayMessage {
  token: string;
  title: string;
  body: string;
  insightId: string;
}

@Injectable()
export class RelayClient {
  constructor(
    @Inject(SETTINGS) private readonly settings: CoreSettings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Throws only if trying again could help. With no relay set, the message is dropped. */
  async post(message: RelayMessage, stop: AbortSignal): Promise<void> {
    const { PUSH_RELAY_URL, PUSH_RELAY_TOKEN } = this.settings;
    if (!PUSH_RELAY_URL) return;
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 can collect it before it fires.
    const patience = new AbortController();
    const timer = setTimeout(
      () => patience.abort(new Error("No answer in time")),
      ANSWER_WITHIN_MS,
    );
    const { ok, status, body } = await fetch(PUSH_RELAY_URL, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(PUSH_RELAY_TOKEN && { Authorization: `Bearer ${PUSH_RELAY_TOKEN}` }),
      },
      body: JSON.stringify(message),
      redirect: "manual",
      signal: AbortSignal.any([stop, patience.signal]),
    }).finally(() => clearTimeout(timer));
    await body?.cancel();
    if (status >= 500 || status === 408 || status === 429) throw new Error(`It answered ${status}`);
    if (!ok) this.log.warn({ status }, "The push relay refused a message");
  }
}
