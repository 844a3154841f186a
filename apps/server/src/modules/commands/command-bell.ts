import { Inject, Injectable, type OnModuleDestroy } from "@nestjs/common";
import pg from "pg";

import { LOG, type Log } from "../../common/logging/log.ts";
import { SETTINGS, type Settings } from "../../config/settings.ts";
import { COMMANDS_CHANNEL } from "./commands.repository.ts";

const RECONNECT_MS = 500;

/** Rings when a fleet may have new commands, whichever instance took the job. */
@Injectable()
export class CommandBell implements OnModuleDestroy {
  private readonly fleetByListener = new Map<() => void, string>();
  private connection: pg.Client | undefined;
  private closed = false;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Returns the function that stops listening. */
  listen(fleetId: string, onRing: () => void): () => void {
    this.fleetByListener.set(onRing, fleetId);
    this.connect();
    return () => void this.fleetByListener.delete(onRing);
  }

  async onModuleDestroy(): Promise<void> {
    this.closed = true;
    await this.connection?.end();
  }

  private ring(onlyFleetId?: string): void {
    for (const [onRing, fleetId] of this.fleetByListener) {
      if (onlyFleetId === undefined || fleetId === onlyFleetId) onRing();
    }
  }

  private connect(): void {
    if (this.connection || this.closed || this.fleetByListener.size === 0) return;
    const connection = new pg.Client({
      connectionString: this.settings.DATABASE_URL,
      application_name: "kerbhound commands",
      connectionTimeoutMillis: 5000,
      keepAlive: true,
    });
    const startOver = (error: Error): void => {
      if (this.connection !== connection || this.closed) return;
      this.log.warn({ cause: error.message }, "Not listening for commands; connecting again");
      this.connection = undefined;
      void connection.end();
      setTimeout(() => this.connect(), RECONNECT_MS).unref();
    };
    this.connection = connection;
    connection.on("error", startOver).on("notification", ({ payload }) => this.ring(payload));
    connection
      .connect()
      .then(() => connection.query(`LISTEN ${COMMANDS_CHANNEL}`))
      // Commands may have come while nobody listened.
      .then(() => this.ring(), startOver);
  }
}
