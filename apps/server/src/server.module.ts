import { Module, type DynamicModule } from "@nestjs/common";
import { DiscoveryModule } from "@nestjs/core";

import { CommonModule } from "./common/common.module.ts";
import type { Log } from "./common/logging/log.ts";
import type { Settings } from "./config/settings.ts";
import { AccountsModule } from "./modules/accounts/accounts.module.ts";
import { AnalysisModule } from "./modules/analysis/analysis.module.ts";
import { BulkJobsModule } from "./modules/bulk-jobs/bulk-jobs.module.ts";
import { FeedModule } from "./modules/feed/feed.module.ts";
import { GatewayModule } from "./modules/gateway/gateway.module.ts";
import { HealthCheckModule } from "./modules/health/health.module.ts";
import { InsightsModule } from "./modules/insights/insights.module.ts";
import { PruningModule } from "./modules/pruning/pruning.module.ts";
import { RiderEventsModule } from "./modules/rider-events/rider-events.module.ts";
import { SignInModule } from "./modules/sign-in/sign-in.module.ts";
import { SpotsModule } from "./modules/spots/spots.module.ts";
import { TasksModule } from "./modules/tasks/tasks.module.ts";
import { VehicleDetailModule } from "./modules/vehicle-detail/vehicle-detail.module.ts";
import { VehiclesModule } from "./modules/vehicles/vehicles.module.ts";

@Module({
  imports: [
    AccountsModule,
    AnalysisModule,
    BulkJobsModule,
    DiscoveryModule,
    FeedModule,
    GatewayModule,
    HealthCheckModule,
    InsightsModule,
    PruningModule,
    RiderEventsModule,
    SignInModule,
    SpotsModule,
    TasksModule,
    VehicleDetailModule,
    VehiclesModule,
  ],
})
export class ServerModule {
  static with(settings: Settings, log: Log): DynamicModule {
    return { module: ServerModule, imports: [CommonModule.with(settings, log)] };
  }
}
