import { Inject, Injectable, type OnModuleInit } from "@nestjs/common";

import { BackgroundWork } from "../../common/background/background-work.ts";
import { LOG, type Log } from "../../common/logging/log.ts";
import { PruningRepository, type RetentionTerm } from "./pruning.repository.ts";

/** docs/deploying.md states these terms to those who run the server. */
const TERMS: RetentionTerm[] = [
  { table: "sessions", column: "expires_at", keptFor: "0 days" },
  // These two outlast the sign-in limits that count them.
  { table: "sign_in_codes", column: "created_at", keptFor: "2 hours" },
  { table: "wrong_guesses", column: "created_at", keptFor: "8 days" },
  // A phone that lost a reply may stay in a drawer for weeks before it repeats the request.
  { table: "stored_replies", column: "created_at", keptFor: "30 days" },
  { table: "commands", column: "expires_at", keptFor: "7 days" },
  { table: "rider_events", column: "at", keptFor: "90 days" },
  { table: "insights", column: "closed_at", keptFor: "1 year" },
];

/** Keeps each transaction short, however large the backlog. */
const ROWS_AT_A_TIME = 10_000;

@Injectable()
export class PruningService implements OnModuleInit {
  constructor(
    private readonly background: BackgroundWork,
    private readonly records: PruningRepository,
    @Inject(LOG) private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.background.schedule("prune", "17 * * * *", () => this.prune());
  }

  async prune(): Promise<void> {
    for (const term of TERMS) {
      let rows: number;
      do {
        rows = await this.records.removeOld(term, ROWS_AT_A_TIME);
        if (rows > 0) this.log.info({ table: term.table, rows }, "Pruned old records");
      } while (rows === ROWS_AT_A_TIME);
    }
  }
}
