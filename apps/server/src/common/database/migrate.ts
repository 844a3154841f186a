import { fileURLToPath } from "node:url";

import { SECOND_MS } from "@kerbhound/domain/durations";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

import { workerLogger } from "../background/worker-logger.ts";
import type { Log } from "../logging/log.ts";

const MIGRATIONS = fileURLToPath(new URL("../../../../../infra/migrations", import.meta.url));

/** Safe when several instances start together: one migrates and the others wait. */
export async function migrate(databaseUrl: string, log: Log): Promise<void> {
  try {
    await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10 * SECOND_MS },
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      singleTransaction: true,
      log: (message) => log.debug(message),
    });
    await runMigrations({ connectionString: databaseUrl, logger: workerLogger(log) });
  } catch (cause) {
    throw new Error("Could not prepare the database that DATABASE_URL names", { cause });
  }
}
