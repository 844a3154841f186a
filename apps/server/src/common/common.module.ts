import { Module, type DynamicModule } from "@nestjs/common";
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from "@nestjs/core";

import { SETTINGS, type CoreSettings } from "../config/settings.ts";
import { AccessGuard } from "./access/access.guard.ts";
import { AccessRepository } from "./access/access.repository.ts";
import { BackgroundWork } from "./background/background-work.ts";
import { JsonBodyInterceptor } from "./bodies/json-body.interceptor.ts";
import { Postgres } from "./database/postgres.ts";
import { ErrorReplyFilter } from "./errors/error-reply.filter.ts";
import { inputPipe } from "./errors/input.pipe.ts";
import { FleetCounterRepository } from "./fleet-writes/fleet-counter.repository.ts";
import { FleetWriter } from "./fleet-writes/fleet-writer.ts";
import { LOG, type Log } from "./logging/log.ts";
import { OperatorWriteInterceptor } from "./operator-writes/operator-write.interceptor.ts";
import { StoredRepliesRepository } from "./operator-writes/stored-replies.repository.ts";

@Module({})
export class CommonModule {
  static with(settings: CoreSettings, log: Log): DynamicModule {
    return {
      module: CommonModule,
      global: true,
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: LOG, useValue: log },
        { provide: APP_GUARD, useClass: AccessGuard },
        // In this order, so that no transaction stays open while a slow phone uploads.
        { provide: APP_INTERCEPTOR, useClass: JsonBodyInterceptor },
        { provide: APP_INTERCEPTOR, useClass: OperatorWriteInterceptor },
        { provide: APP_PIPE, useValue: inputPipe },
        { provide: APP_FILTER, useClass: ErrorReplyFilter },
        AccessRepository,
        BackgroundWork,
        FleetCounterRepository,
        FleetWriter,
        Postgres,
        StoredRepliesRepository,
      ],
      exports: [SETTINGS, LOG, BackgroundWork, FleetWriter, Postgres],
    };
  }
}
