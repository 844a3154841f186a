import { Module } from "@nestjs/common";

import { InsightPushModule } from "../push/insight-push.module.ts";
import { FindingsRepository } from "./findings.repository.ts";
import { FindingsService } from "./findings.service.ts";
import { InsightsController } from "./insights.controller.ts";
import { InsightsRepository } from "./insights.repository.ts";
import { InsightsService } from "./insights.service.ts";
import { VehicleFlagsRepository } from "./vehicle-flags.repository.ts";

@Module({
  imports: [InsightPushModule],
  controllers: [InsightsController],
  providers: [
    FindingsRepository,
    FindingsService,
    InsightsRepository,
    InsightsService,
    VehicleFlagsRepository,
  ],
  exports: [FindingsService, InsightsService],
})
export class InsightsModule {}
