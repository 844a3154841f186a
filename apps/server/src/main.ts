import { SECOND_MS } from "@kerbhound/domain/durations";
import type { INestApplication } from "@nestjs/common";
import { pino } from "pino";

import { BackgroundWork } from "./common/background/background-work.ts";
import { migrate } from "./common/database/migrate.ts";
import { explainError } from "./common/errors/explain-error.ts";
import type { Log } from "./common/logging/log.ts";
import { readSettings } from "./config/settings.ts";
import { startHttpServer } from "./http-server.ts";

/** Under the 30 s after which most orchestrators kill a process. */
const LONGEST_STOP_MS = 25 * SECOND_MS;

function stopOnSignal(app: INestApplication, log: Log): void {
  const signals = ["SIGTERM", "SIGINT"];
  for (const signal of signals) {
    process.once(signal, () => {
      log.info({ signal }, "Finishing the requests in flight");
      setTimeout(() => {
        log.error("Stopped with requests unfinished");
        process.exit(1);
      }, LONGEST_STOP_MS);
    });
  }
  app.enableShutdownHooks(signals, { useProcessExit: true });
}

try {
  const settings = readSettings(process.env);
  const log = pino({
    level: settings.LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
  });
  await migrate(settings.DATABASE_URL, log);
  const app = await startHttpServer(settings, log);
  stopOnSignal(app, log);
  await app.get(BackgroundWork).start();
  log.info({ url: await app.getUrl() }, "Kerbhound is listening");
} catch (error) {
  console.error(explainError(error));
  process.exit(1);
}
