import type { INestApplicationContext, Type } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import { pino } from "pino";

import { CommonModule } from "../common/common.module.ts";
import { migrate } from "../common/database/migrate.ts";
import { readCoreSettings } from "../config/settings.ts";
import { AccountsModule } from "../modules/accounts/accounts.module.ts";
import { FleetsRepository } from "../modules/accounts/fleets.repository.ts";
import { printing, type AdminAction, type AdminOutcome } from "./admin-output.ts";

class AdminContextModule {}

/**
 * Makes a command's action that runs with the server's own services, on a database that it
 * migrates first. A `--fleet` that does not exist is refused here, for every command.
 */
export function withServices<Options extends object>(
  work: (services: INestApplicationContext, options: Options) => Promise<AdminOutcome>,
  modules: Type[] = [],
): AdminAction<Options> {
  return printing(async (options: Options & { fleet?: string }) => {
    const settings = readCoreSettings(process.env);
    // Standard output is kept for the result.
    const log = pino({ level: settings.LOG_LEVEL === "debug" ? "debug" : "warn" }, process.stderr);
    await migrate(settings.DATABASE_URL, log);
    const imports = [CommonModule.with(settings, log), AccountsModule, ...modules];
    const services = await NestFactory.createApplicationContext(
      { module: AdminContextModule, imports },
      { logger: false, abortOnError: false },
    );
    try {
      if (options.fleet) await services.get(FleetsRepository).get(options.fleet);
      return await work(services, options);
    } finally {
      await services.close();
    }
  });
}
