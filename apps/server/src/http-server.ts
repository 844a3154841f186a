import { randomUUID } from "node:crypto";

import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import helmet from "helmet";
import { pinoHttp } from "pino-http";

import type { Log } from "./common/logging/log.ts";
import type { Settings } from "./config/settings.ts";
import { ServerModule } from "./server.module.ts";

/** Listens on a migrated database. Background work is started apart, by the entry. */
export async function startHttpServer(
  settings: Settings,
  log: Log,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(ServerModule.with(settings, log), {
    logger: false,
    abortOnError: false,
    bodyParser: false,
    // So that /vehicles/feed wins over /vehicles/:id, whichever module loads first.
    routeResolutionStrategy: "specificity",
  });
  app.set("etag", false);
  app.use(
    pinoHttp({ logger: log, genReqId: () => randomUUID(), redact: ["req.headers"] }),
    helmet(),
    compression(),
  );
  app.useBodyParser("json", { limit: "5mb" });
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
