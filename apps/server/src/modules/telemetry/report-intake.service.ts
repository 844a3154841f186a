import { setImmediate } from "node:timers/promises";

import { DEVICE_FAULTS, type DeviceReport } from "@kerbhound/domain/gateway";
import { MAX_BATCH_ITEMS, type GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { Injectable } from "@nestjs/common";

import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ReportTable } from "./report-table.ts";
import { ReportsRepository, type SkippedDevice } from "./reports.repository.ts";

interface Arrival {
  batch: GatewayBatch<DeviceReport>;
  /** Dates the reports that have no time of their own. */
  arrivedMs: number;
}

/** Reports that will share one write. */
interface Pile {
  arrivals: Arrival[];
  /** Filled as they arrive, so that the database does not wait for that between writes. */
  table: ReportTable;
  size: number;
  committed?: Promise<void>;
}

/** Of the skipped devices' reports, rejects those that cannot be a vehicle's, and gives the rest. */
function sift(arrivals: Arrival[], skipped: SkippedDevice[]): ReportTable {
  const fittings = new Map(skipped.map(({ deviceId, fittedAt }) => [deviceId, fittedAt]));
  const rest = new ReportTable();
  if (skipped.length === 0) return rest;
  for (const { batch, arrivedMs } of arrivals) {
    for (const [index, report] of batch.items) {
      const fittedAt = fittings.get(report.deviceId);
      if (fittedAt === undefined) continue;
      const atMs = report.at ?? arrivedMs;
      if (fittedAt === null) batch.reject(index, "deviceId", DEVICE_FAULTS.unknown);
      else if (atMs < Date.parse(fittedAt)) batch.reject(index, "at", DEVICE_FAULTS.beforeFitting);
      else rest.add(report, atMs);
    }
  }
  return rest;
}

@Injectable()
export class ReportIntakeService {
  // A batch that arrives while its fleet is being written joins the pile that waits its turn.
  private readonly openPiles = new Map<string, Pile>();

  constructor(
    private readonly writer: FleetWriter,
    private readonly reports: ReportsRepository,
  ) {}

  /** Resolves once the batch is committed. */
  async take(fleetId: string, batch: GatewayBatch<DeviceReport>): Promise<void> {
    const { size } = batch.items;
    if (size === 0) return;
    const open = this.openPiles.get(fleetId);
    const pile = open && open.size + size <= MAX_BATCH_ITEMS ? open : this.openPile(fleetId);
    const arrivedMs = Date.now();
    pile.size += size;
    pile.arrivals.push({ batch, arrivedMs });
    batch.items.forEach((report) => pile.table.add(report, report.at ?? arrivedMs));
    await (pile.committed ??= this.storeInTurn(fleetId, pile));
    // Answers bring more batches. With the next write sent first, they are parsed while it runs.
    await setImmediate();
  }

  private openPile(fleetId: string): Pile {
    const pile: Pile = { arrivals: [], table: new ReportTable(), size: 0 };
    this.openPiles.set(fleetId, pile);
    return pile;
  }

  private storeInTurn(fleetId: string, pile: Pile): Promise<void> {
    const close = (): void => {
      if (this.openPiles.get(fleetId) === pile) this.openPiles.delete(fleetId);
    };
    const closeAndStore = (): Promise<void> => {
      close();
      return this.store(fleetId, pile);
    };
    return this.writer
      .inBareTurn(fleetId, "routine", closeAndStore, MAX_BATCH_ITEMS)
      .finally(close);
  }

  private async store(fleetId: string, { arrivals, table }: Pile): Promise<void> {
    while (!table.isEmpty) table = sift(arrivals, await this.reports.store(fleetId, table));
  }
}
