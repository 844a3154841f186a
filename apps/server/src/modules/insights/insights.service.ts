import type { Insight, InsightCount, InsightKind, InsightPage } from "@kerbhound/domain/insight";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { notFound } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { toPage } from "../../common/paging.ts";
import { InsightsRepository } from "./insights.repository.ts";
import { VehicleFlagsRepository } from "./vehicle-flags.repository.ts";

const NONE_OF_ANY_KIND: InsightPage["counts"] = {
  demand_gap: 0,
  low_battery_cluster: 0,
  idle_too_long: 0,
  damage_suspected: 0,
  misparked: 0,
};

@Injectable()
export class InsightsService {
  constructor(
    private readonly fleetWriter: FleetWriter,
    private readonly insights: InsightsRepository,
    private readonly flags: VehicleFlagsRepository,
  ) {}

  async page(fleetId: string, kind?: InsightKind, afterId?: string): Promise<InsightPage> {
    const [rows, { counts, analysedAt }] = await Promise.all([
      this.insights.listOpen(fleetId, kind, afterId),
      this.insights.totals(fleetId),
    ]);
    return {
      ...toPage(rows, ({ id }) => id),
      counts: { ...NONE_OF_ANY_KIND, ...counts },
      analysedAt,
    };
  }

  count(fleetId: string, createdAfter?: Date): Promise<InsightCount> {
    return this.insights.countOpen(fleetId, createdAfter);
  }

  /** Closed and dismissed ones too, since a push can be opened late. */
  async get(fleetId: string, id: string): Promise<Insight> {
    const insight = await this.insights.find(fleetId, id);
    if (!insight) throw notFound("Insight");
    return insight;
  }

  /** The open findings that flag a vehicle, the most severe first. */
  flagging(fleetId: string, vehicleId: string): Promise<Insight[]> {
    return this.insights.listFlagging(fleetId, vehicleId);
  }

  dismiss({ fleetId, id: operatorId }: OperatorCaller, id: string): Promise<Insight> {
    return this.fleetWriter.write(fleetId, "interactive", async (stamp) => {
      const insight = await this.insights.dismiss(fleetId, id, operatorId);
      if (!insight) throw notFound("Insight");
      await this.flags.correct(fleetId, insight.vehicleIds, stamp);
      return insight;
    });
  }
}
