import { Module } from "@nestjs/common";

import { AccountsModule } from "../accounts/accounts.module.ts";
import { InsightsModule } from "../insights/insights.module.ts";
import { SpotsModule } from "../spots/spots.module.ts";
import { AnalysisService } from "./analysis.service.ts";
import { DemandFindingsService } from "./demand/demand-findings.service.ts";
import { DemandOutlookService } from "./demand/demand-outlook.service.ts";
import { HourlyTripsRepository } from "./demand/hourly-trips.repository.ts";
import { EvidenceRepository } from "./evidence.repository.ts";
import { NearbyStartsRepository } from "./nearby-starts.repository.ts";
import { VehicleFindingsService } from "./vehicle-findings.service.ts";

@Module({
  imports: [AccountsModule, InsightsModule, SpotsModule],
  providers: [
    AnalysisService,
    DemandFindingsService,
    DemandOutlookService,
    EvidenceRepository,
    HourlyTripsRepository,
    NearbyStartsRepository,
    VehicleFindingsService,
  ],
  exports: [AnalysisService],
})
export class AnalysisModule {}
