import { setTimeout as sleep } from "node:timers/promises";

import { DEVICE_FAULTS, type DeviceReport } from "@kerbhound/domain/gateway";
import { MAX_BATCH_ITEMS, type GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { Injectable } from "@nestjs/common";

import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ReportsRepository, type DatedReport, type SkippedDevice } from "./reports.repository.ts";

const HEAD_START_MS = 2;

interface WaitingReport extends DatedReport {
  batch: GatewayBatch<DeviceReport>;
  index: number;
}

/** Reports that will share one write. */
interface Pile {
  byDevice: Map<string, WaitingReport[]>;
  size: number;
  committed: Promise<void>;
}

/** Rejects the reports that cannot be the vehicle's, and gives the rest. */
function sift(run: WaitingReport[], { fittedAt }: SkippedDevice): WaitingReport[] {
  return run.filter(({ atMs, batch, index }) => {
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
    await pile.committed;
    // Answers bring more batches. With the next write sent first, they are parsed while it runs.
    if (this.openPiles.has(fleetId)) await sleep(HEAD_START_MS);
  }

  private openPile(fleetId: string): Pile {
    const byDevice: Pile["byDevice"] = new Map();
    const close = (): void => {
      if (this.openPiles.get(fleetId)?.byDevice === byDevice) this.openPiles.delete(fleetId);
    };
    const closeAndStore = (stamp: number): Promise<void> => {
      close();
      return this.store(fleetId, stamp, byDevice);
    };
    const written = this.writer.write(fleetId, "routine", closeAndStore, MAX_BATCH_ITEMS);
    const pile = { byDevice, size: 0, committed: written.finally(close) };
    this.openPiles.set(fleetId, pile);
    return pile;
  }

  private async store(fleetId: string, stamp: number, byDevice: Pile["byDevice"]): Promise<void> {
    const runs = [...byDevice.values()];
    // The sort is stable, so of two reports with one time, the later to arrive wins.
    for (const run of runs) run.sort((left, right) => left.atMs - right.atMs);
    const skipped = await this.reports.store(fleetId, stamp, runs);
    const sinceFitting = skipped
      .map((device) => sift(byDevice.get(device.deviceId)!, device))
      .filter((run) => run.length > 0);
    if (sinceFitting.length > 0) await this.reports.store(fleetId, stamp, sinceFitting);
  }
}
