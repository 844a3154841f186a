import { Module } from "@nestjs/common";

import { AccountsModule } from "../accounts/accounts.module.ts";
import { InsightsModule } from "../insights/insights.module.ts";
import { AnalysisService } from "./analysis.service.ts";
import { DemandFindingsService } from "./demand/demand-findings.service.ts";
import { DemandOutlookService } from "./demand/demand-outlook.service.ts";
import { HourlyStartsRepository } from "./demand/hourly-starts.repository.ts";
import { EvidenceRepository } from "./evidence.repository.ts";
import { NearbyStartsRepository } from "./nearby-starts.repository.ts";
import { VehicleFindingsService } from "./vehicle-findings.service.ts";

@Module({
  imports: [AccountsModule, InsightsModule],
  providers: [
    AnalysisService,
    DemandFindingsService,
    DemandOutlookService,
    EvidenceRepository,
    HourlyStartsRepository,
    NearbyStartsRepository,
    VehicleFindingsService,
  ],
  exports: [AnalysisService],
})
export class AnalysisModule {}
