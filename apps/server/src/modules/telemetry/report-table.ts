import type { DeviceReport } from "@kerbhound/domain/gateway";

import { READINGS } from "./readings.ts";

/** Reports folded into a row for each device, which holds the newest of each reading. */
export class ReportTable {
  private readonly rows = new Map<string, number>();
  private readonly firstMs: number[] = [];
  private readonly lastMs: number[] = [];
  private readonly readings = READINGS.map(({ time, columns }) => ({
    time,
    lead: columns[0].field,
    readMs: [] as number[],
    columns: columns.map(({ field, name }) => ({ field, name, cells: [] as unknown[] })),
  }));

  get isEmpty(): boolean {
    return this.rows.size === 0;
  }

  /** Of two reports with one time, the later to be added wins. */
  add(report: DeviceReport, atMs: number): void {
    let row = this.rows.get(report.deviceId);
    if (row === undefined) this.rows.set(report.deviceId, (row = this.rows.size));
    this.firstMs[row] = Math.min(this.firstMs[row] ?? atMs, atMs);
    this.lastMs[row] = Math.max(this.lastMs[row] ?? atMs, atMs);
    for (const { lead, readMs, columns } of this.readings) {
      if (report[lead] == null || atMs < (readMs[row] ?? atMs)) continue;
      readMs[row] = atMs;
      for (const { field, cells } of columns) cells[row] = report[field];
    }
  }

  /** By name. A reading's times are left out where they are those of `last_at`, as most are. */
  columns(): Record<string, unknown[]> {
    const table: Record<string, unknown[]> = {
      device_id: [...this.rows.keys()],
      first_at: this.firstMs,
      last_at: this.lastMs,
    };
    for (const { time, readMs, columns } of this.readings) {
      for (const { name, cells } of columns) table[name] = cells;
      if (readMs.some((atMs, row) => atMs !== this.lastMs[row])) table[time] = readMs;
    }
    return table;
  }
}
