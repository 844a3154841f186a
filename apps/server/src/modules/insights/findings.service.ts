import { Injectable } from "@nestjs/common";

import { Postgres } from "../../common/database/postgres.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { InsightPushService } from "../push/insight-push.service.ts";
import { FindingsRepository } from "./findings.repository.ts";
import { InsightsRepository } from "./insights.repository.ts";
import type { AnalysisSummary, Finding } from "./insights.types.ts";
import { reconcileFindings } from "./reconcile-findings.ts";
import { VehicleFlagsRepository } from "./vehicle-flags.repository.ts";

/** Reports and commands wait while flags are written, so a large change takes several turns. */
const FLAGS_A_TURN = 500;

@Injectable()
export class FindingsService {
  constructor(
    private readonly postgres: Postgres,
    private readonly fleetWriter: FleetWriter,
    private readonly findings: FindingsRepository,
    private readonly insights: InsightsRepository,
    private readonly flags: VehicleFlagsRepository,
    private readonly push: InsightPushService,
  ) {}

  /** The H3 cells that have an open demand gap. */
  async openCells(fleetId: string): Promise<Set<string>> {
    return new Set(await this.findings.listOpenCells(fleetId));
  }

  /** Makes the fleet's open insights, and its vehicles' flags, those of a whole analysis. */
  async publish(fleetId: string, found: Finding[], analysedAt: Date): Promise<AnalysisSummary> {
    const changes = await this.postgres.transaction(async () => {
      if (!(await this.findings.becomeLatest(fleetId, analysedAt))) {
        return { raised: 0, updated: 0, closed: 0 };
      }
      const known = await this.findings.listKnown(fleetId);
      const { raised, updated, closedIds } = await reconcileFindings(found, known);
      await this.push.announce(fleetId, await this.findings.raise(fleetId, raised));
      // Last, since a dismissal waits on these rows while it holds the fleet's write turn.
      await this.findings.update(fleetId, updated);
      await this.findings.close(fleetId, closedIds);
      return { raised: raised.length, updated: updated.length, closed: closedIds.length };
    });
    await this.correctFlags(fleetId);
    return { ...changes, open: (await this.insights.countOpen(fleetId)).count };
  }

  private async correctFlags(fleetId: string): Promise<void> {
    const vehicleIds = await this.flags.listOutOfDate(fleetId);
    while (vehicleIds.length > 0) {
      const some = vehicleIds.splice(-FLAGS_A_TURN);
      await this.fleetWriter.write(fleetId, "routine", (stamp) =>
        this.flags.correct(fleetId, some, stamp),
      );
    }
  }
}
