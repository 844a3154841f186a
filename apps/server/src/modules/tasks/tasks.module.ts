import { Module } from "@nestjs/common";

import { AccountsModule } from "../accounts/accounts.module.ts";
import { InsightsModule } from "../insights/insights.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { TaskReadsService } from "./task-reads.service.ts";
import { TaskRowsRepository } from "./task-rows.repository.ts";
import { TaskSearchService } from "./task-search.service.ts";
import { TasksController } from "./tasks.controller.ts";
import { TasksRepository } from "./tasks.repository.ts";
import { TasksService } from "./tasks.service.ts";

@Module({
  imports: [AccountsModule, InsightsModule, VehiclesModule],
  controllers: [TasksController],
  providers: [
    TaskReadsService,
    TaskRowsRepository,
    TaskSearchService,
    TasksRepository,
    TasksService,
  ],
  exports: [TaskReadsService],
})
export class TasksModule {}
