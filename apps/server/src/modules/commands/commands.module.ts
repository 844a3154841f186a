import { Module } from "@nestjs/common";

import { TelemetryModule } from "../telemetry/telemetry.module.ts";
import { CommandAnswersService } from "./command-answers.service.ts";
import { CommandBell } from "./command-bell.ts";
import { CommandClaimsService } from "./command-claims.service.ts";
import { CommandsRepository } from "./commands.repository.ts";

@Module({
  imports: [TelemetryModule],
  providers: [CommandAnswersService, CommandBell, CommandClaimsService, CommandsRepository],
  exports: [CommandAnswersService, CommandClaimsService, CommandsRepository],
})
export class CommandsModule {}
