import { randomUUID } from "node:crypto";

import type { BulkJob, CommandOrder, JobOrder, JobWork } from "@kerbhound/domain/bulk-job";
import {
  FAILURE_REASONS,
  maySendCommand,
  maySendJob,
  mayUndoJob,
  refusalOf,
  whyNotUndoable,
} from "@kerbhound/domain/job-rules";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { conflict, forbidden, notFound } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ActivityRepository, type Author } from "../activity/activity.repository.ts";
import { CommandsRepository } from "../commands/commands.repository.ts";
import { VehicleEditsService, type EditTally } from "../vehicles/vehicle-edits.service.ts";
import { VehiclesRepository, type TargetVehicle } from "../vehicles/vehicles.repository.ts";
import { BulkJobsRepository } from "./bulk-jobs.repository.ts";
import { editFor, reverse, type EditWork } from "./job-edits.ts";
import { JobHistoryService } from "./job-history.service.ts";

type HardwareWork = Extract<JobWork, { kind: "hardware" }>;

@Injectable()
export class BulkJobsService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly jobs: BulkJobsRepository,
    private readonly history: JobHistoryService,
    private readonly vehicles: VehiclesRepository,
    private readonly edits: VehicleEditsService,
    private readonly commands: CommandsRepository,
    private readonly activity: ActivityRepository,
  ) {}

  async send(caller: OperatorCaller, { vehicleIds, ...work }: JobOrder): Promise<BulkJob> {
    if (!maySendJob(caller.role, work.kind)) {
      throw forbidden("Only a supervisor can send hardware actions in bulk");
    }
    return this.run(caller, work, vehicleIds);
  }

  async command(caller: OperatorCaller, vehicleId: string, order: CommandOrder): Promise<BulkJob> {
    if (!maySendCommand(caller.role, order.action)) throw forbidden();
    if (!(await this.vehicles.find(caller.fleetId, vehicleId))) throw notFound("Vehicle");
    return this.run(caller, { kind: "hardware", payload: order }, [vehicleId]);
  }

  undo(caller: OperatorCaller, id: string): Promise<BulkJob> {
    const { fleetId } = caller;
    const author = { fleetId, operatorId: caller.id, jobId: randomUUID() };
    return this.writer.write(fleetId, "interactive", async (stamp) => {
      const job = await this.history.get(fleetId, id);
      if (!mayUndoJob(caller, job))
        throw forbidden("Only its author or a supervisor can undo a job");
      const obstacle = whyNotUndoable(job);
      if (obstacle) throw conflict("not_undoable", obstacle);

      const changes = await this.activity.editsOf(fleetId, id);
      const vehicleIds = changes.map(({ vehicleId }) => vehicleId);
      const vehicles = await this.vehicles.targets(fleetId, vehicleIds);
      const reversals = changes.map((change) => reverse(change, vehicles.get(change.vehicleId)!));
      const tally = await this.edits.apply(author, stamp, reversals);
      await this.jobs.add(author, { work: job, vehicleIds, undoOf: id, ...tally });
      return this.history.get(fleetId, author.jobId);
    });
  }

  private run(caller: OperatorCaller, work: JobWork, vehicleIds: string[]): Promise<BulkJob> {
    const { fleetId } = caller;
    const author = { fleetId, operatorId: caller.id, jobId: randomUUID() };
    return this.writer.write(fleetId, "interactive", async (stamp) => {
      const found = await this.vehicles.targets(fleetId, vehicleIds);
      const vehicles = vehicleIds.flatMap((id) => found.get(id) ?? []);
      const { refusals, changedCount } = await (work.kind === "hardware"
        ? this.logCommands(author, work, vehicles)
        : this.edit(author, stamp, work, vehicles));
      for (const id of vehicleIds) if (!found.has(id)) refusals.set(id, FAILURE_REASONS.notFound);

      const job = await this.jobs.add(author, { work, vehicleIds, refusals, changedCount });
      if (work.kind === "hardware") {
        const allowed = vehicles.filter(({ id }) => !refusals.has(id));
        await this.commands.queue(fleetId, job, work.payload.action, allowed);
      }
      return this.history.get(fleetId, job.id);
    });
  }

  private edit(
    author: Author,
    stamp: number,
    work: EditWork,
    vehicles: TargetVehicle[],
  ): Promise<EditTally> {
    const edits = vehicles.map((vehicle) => editFor(work, vehicle));
    return this.edits.apply(author, stamp, edits);
  }

  private async logCommands(
    author: Author,
    work: HardwareWork,
    vehicles: TargetVehicle[],
  ): Promise<EditTally> {
    const command = { kind: "command", before: null, after: work.payload.action } as const;
    const refusals = new Map<string, string>();
    const entries = vehicles.map((vehicle) => {
      const refusal = refusalOf(work, vehicle);
      if (refusal) refusals.set(vehicle.id, refusal);
      return { vehicleId: vehicle.id, refusal, ...command };
    });
    await this.activity.append(author, entries);
    return { refusals, changedCount: 0 };
  }
}
