import { Injectable, type OnModuleInit } from "@nestjs/common";
import PQueue from "p-queue";

import { BackgroundWork } from "../../common/background/background-work.ts";
import { FleetsRepository } from "../accounts/fleets.repository.ts";
import { FindingsService } from "../insights/findings.service.ts";
import type { AnalysisSummary } from "../insights/insights.types.ts";
import { DemandFindingsService } from "./demand/demand-findings.service.ts";
import { DemandOutlookService } from "./demand/demand-outlook.service.ts";
import { EvidenceRepository } from "./evidence.repository.ts";
import { VehicleFindingsService } from "./vehicle-findings.service.ts";

const FLEET_JOB = "analyse-fleet";

@Injectable()
export class AnalysisService implements OnModuleInit {
  // One run at a time, so that analysis costs an instance one connection and one fleet's memory.
  private readonly runs = new PQueue({ concurrency: 1 });

  constructor(
    private readonly background: BackgroundWork,
    private readonly fleets: FleetsRepository,
    private readonly evidence: EvidenceRepository,
    private readonly outlooks: DemandOutlookService,
    private readonly vehicleFindings: VehicleFindingsService,
    private readonly demandFindings: DemandFindingsService,
    private readonly findings: FindingsService,
  ) {}

  onModuleInit(): void {
    this.background.schedule("analyse-fleets", "*/5 * * * *", async () => {
      for (const { id } of await this.fleets.list()) {
        await this.background.enqueue(
          FLEET_JOB,
          { id },
          { key: `${FLEET_JOB} ${id}`, maxAttempts: 3 },
        );
      }
    });
    this.background.handle<{ id: string }>(FLEET_JOB, async ({ id }) => {
      await this.run(id);
    });
  }

  /** Analyses a fleet now. Safe beside another run for the same fleet, on any instance. */
  run(fleetId: string): Promise<AnalysisSummary> {
    return this.runs.add(async () => {
      const fleet = { ...(await this.fleets.get(fleetId)), nowMs: await this.evidence.nowMs() };
      const outlook = await this.outlooks.get(fleet);
      const vehicles = await this.evidence.listStreetVehicles(fleet);
      const found = await this.vehicleFindings.find(fleet, vehicles, outlook !== null);
      const gaps = outlook ? await this.demandFindings.find(fleet, vehicles, outlook, found) : [];
      return this.findings.publish(fleetId, [...found, ...gaps], new Date(fleet.nowMs));
    });
  }
}
