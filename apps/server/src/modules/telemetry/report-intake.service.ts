import { setImmediate } from "node:timers/promises";

import { DEVICE_FAULTS, type DeviceReport } from "@kerbhound/domain/gateway";
import { MAX_BATCH_ITEMS, type GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { Injectable } from "@nestjs/common";

import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ReportsRepository, type DatedReport, type SkippedDevice } from "./reports.repository.ts";

interface WaitingReport extends DatedReport {
  batch: GatewayBatch<DeviceReport>;
  index: number;
}

/** Reports that will share one write. */
interface Pile {
  byDevice: Map<string, WaitingReport[]>;
  size: number;
  committed?: Promise<void>;
}

/** Rejects the reports that cannot be the vehicle's, and gives the rest. */
function sift(run: WaitingReport[], { fittedAt }: SkippedDevice): WaitingReport[] {
  return run.filter(({ atMs, batch, index }) => {
    if (!batch.items.has(index)) return false;
    if (fittedAt === null) batch.reject(index, "deviceId", DEVICE_FAULTS.unknown);
    else if (atMs < Date.parse(fittedAt)) batch.reject(index, "at", DEVICE_FAULTS.beforeFitting);
    return batch.items.has(index);
  });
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
    const nowMs = Date.now();
    pile.size += size;
    for (const [index, report] of batch.items) {
      const waiting = { atMs: report.at ?? nowMs, report, batch, index };
      const run = pile.byDevice.get(report.deviceId);
      if (run) run.push(waiting);
      else pile.byDevice.set(report.deviceId, [waiting]);
    }
    await (pile.committed ??= this.storeInTurn(fleetId, pile));
    // Answers bring more batches. With the next write sent first, they are parsed while it runs.
    await setImmediate();
  }

  private openPile(fleetId: string): Pile {
    const pile: Pile = { byDevice: new Map(), size: 0 };
    this.openPiles.set(fleetId, pile);
    return pile;
  }

  private storeInTurn(fleetId: string, pile: Pile): Promise<void> {
    const close = (): void => {
      if (this.openPiles.get(fleetId) === pile) this.openPiles.delete(fleetId);
    };
    const closeAndStore = (): Promise<void> => {
      close();
      return this.store(fleetId, pile.byDevice);
    };
    return this.writer
      .inBareTurn(fleetId, "routine", closeAndStore, MAX_BATCH_ITEMS)
      .finally(close);
  }

  private async store(fleetId: string, byDevice: Pile["byDevice"]): Promise<void> {
    let runs = [...byDevice.values()];
    // The sort is stable, so of two reports with one time, the later to arrive wins.
    for (const run of runs) run.sort((left, right) => left.atMs - right.atMs);
    while (runs.length > 0) {
      runs = (await this.reports.store(fleetId, runs))
        .map((skipped) => sift(byDevice.get(skipped.deviceId)!, skipped))
        .filter((run) => run.length > 0);
    }
  }
}
