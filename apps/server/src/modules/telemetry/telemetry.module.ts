import { Module } from "@nestjs/common";

import { ReportIntakeService } from "./report-intake.service.ts";
import { ReportsRepository } from "./reports.repository.ts";
import { TelemetryRepository } from "./telemetry.repository.ts";

@Module({
  providers: [ReportIntakeService, ReportsRepository, TelemetryRepository],
  exports: [ReportIntakeService, TelemetryRepository],
})
export class TelemetryModule {}
