import { SECOND_MS } from "@kerbhound/domain/durations";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import type { RequestHandler } from "express";
import helmet from "helmet";

import type { Log } from "./common/logging/log.ts";
import { requestLog } from "./common/logging/request-log.ts";
import { serveOpenApi } from "./common/open-api.ts";
import type { Settings } from "./config/settings.ts";
import { ServerModule } from "./server.module.ts";

/** The server sends data and never a page, so the headers that guard pages stay off each poll. */
const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Else a phone's HTTP cache would keep replies on its disk after sign-out. */
const neverStored: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

/** Longer than a load balancer's usual minute, so that it never reuses a closing connection. */
const KEEP_ALIVE_MS = 75 * SECOND_MS;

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
  app.set("trust proxy", settings.TRUST_PROXY);
  app.use(requestLog(log), securityHeaders, neverStored, compression());
  serveOpenApi(app);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  await app.listen(settings.PORT, settings.HOST);
  return app;
}
