import type { BulkJob } from "@kerbhound/domain/bulk-job";
import type { Paged } from "@kerbhound/domain/primitives";
import { Injectable } from "@nestjs/common";

import { notFound } from "../../common/errors/refusal.ts";
import { toPage, type AfterTime } from "../../common/paging.ts";
import { resultOf, type CommandOutcome } from "../commands/job-result.ts";
import { BulkJobsRepository, type StoredJob } from "./bulk-jobs.repository.ts";

function withResults({ refusals, outcomes, open, ...job }: StoredJob): BulkJob {
  const work = { isCommand: job.kind === "hardware", startedAt: job.createdAt, open };
  const outcomeOf = new Map<string, CommandOutcome>();
  for (const outcome of outcomes ?? []) {
    for (const id of outcome.vehicleIds) outcomeOf.set(id, outcome);
  }

  const results: BulkJob["results"] = {};
  const reasons: BulkJob["reasons"] = {};
  let finishedMs = 0;
  for (const id of job.vehicleIds) {
    const result = resultOf(work, refusals[id] ?? null, outcomeOf.get(id) ?? null);
    results[id] = result.outcome;
    if (result.reason !== null) reasons[id] = result.reason;
    finishedMs = Math.max(finishedMs, result.settledMs ?? Infinity);
  }
  const finishedAt = finishedMs === Infinity ? null : new Date(finishedMs).toISOString();
  return { ...job, results, reasons, finishedAt };
}

@Injectable()
export class JobHistoryService {
  constructor(private readonly jobs: BulkJobsRepository) {}

  async get(fleetId: string, id: string): Promise<BulkJob> {
    const job = await this.jobs.find(fleetId, id);
    if (!job) throw notFound("Job");
    return withResults(job);
  }

  async page(
    fleetId: string,
    operatorId: string | undefined,
    after: AfterTime,
  ): Promise<Paged<BulkJob>> {
    const jobs = await this.jobs.page(fleetId, operatorId, after);
    return toPage(jobs.map(withResults), ({ createdAt, id }) => [createdAt, id]);
  }
}
