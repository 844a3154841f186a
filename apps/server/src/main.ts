import { pino } from "pino";

import { BackgroundWork } from "./common/background/background-work.ts";
import { migrate } from "./common/database/migrate.ts";
import { explainError } from "./common/errors/explain-error.ts";
import { readSettings } from "./config/settings.ts";
import { startHttpServer } from "./http-server.ts";

try {
  const settings = readSettings(process.env);
  const log = pino({ level: settings.LOG_LEVEL });
  await migrate(settings.DATABASE_URL, log);
  const app = await startHttpServer(settings, log);
  app.enableShutdownHooks(["SIGTERM", "SIGINT"], { useProcessExit: true });
  await app.get(BackgroundWork).start();
  log.info({ url: await app.getUrl() }, "Kerbhound is listening");
} catch (error) {
  console.error(explainError(error));
  process.exit(1);
}
