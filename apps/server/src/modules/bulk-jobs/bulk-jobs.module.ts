import { Module } from "@nestjs/common";

import { ActivityModule } from "../activity/activity.module.ts";
import { CommandsModule } from "../commands/commands.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { BulkJobsController } from "./bulk-jobs.controller.ts";
import { BulkJobsRepository } from "./bulk-jobs.repository.ts";
import { BulkJobsService } from "./bulk-jobs.service.ts";
import { JobHistoryService } from "./job-history.service.ts";

@Module({
  imports: [ActivityModule, CommandsModule, VehiclesModule],
  controllers: [BulkJobsController],
  providers: [BulkJobsRepository, BulkJobsService, JobHistoryService],
})
export class BulkJobsModule {}
