import { Module } from "@nestjs/common";

import { ActivityModule } from "../activity/activity.module.ts";
import { HoldsModule } from "../holds/holds.module.ts";
import { InsightsModule } from "../insights/insights.module.ts";
import { TasksModule } from "../tasks/tasks.module.ts";
import { TelemetryModule } from "../telemetry/telemetry.module.ts";
import { TripsModule } from "../trips/trips.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { VehicleDetailController } from "./vehicle-detail.controller.ts";
import { VehicleDetailService } from "./vehicle-detail.service.ts";

@Module({
  imports: [
    ActivityModule,
    HoldsModule,
    InsightsModule,
    TasksModule,
    TelemetryModule,
    TripsModule,
    VehiclesModule,
  ],
  controllers: [VehicleDetailController],
  providers: [VehicleDetailService],
})
export class VehicleDetailModule {}
