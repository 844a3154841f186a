import { randomUUID } from "node:crypto";

import type { BulkJob } from "@kerbhound/domain/bulk-job";
import { FAILURE_REASONS, mayUndoJob, whyNotUndoable } from "@kerbhound/domain/job-rules";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { conflict, forbidden } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ActivityRepository, type ReversibleEdit } from "../activity/activity.repository.ts";
import { VehicleEditsService, type WantedEdit } from "../vehicles/vehicle-edits.service.ts";
import { VehiclesRepository, type TargetVehicle } from "../vehicles/vehicles.repository.ts";
import { BulkJobsRepository } from "./bulk-jobs.repository.ts";
import { JobHistoryService } from "./job-history.service.ts";

function reverse(edit: ReversibleEdit, vehicle: TargetVehicle): WantedEdit {
  const editedSince = edit.setAgain || vehicle.version !== edit.version;
  const refusal = editedSince ? FAILURE_REASONS.changedSince : undefined;
  return edit.kind === "tags"
    ? { vehicle, refusal, tags: edit.before }
    : { vehicle, refusal, mode: edit.before, spotId: edit.leftSpotId ?? vehicle.spotId };
}

@Injectable()
export class JobUndoService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly jobs: BulkJobsRepository,
    private readonly history: JobHistoryService,
    private readonly vehicles: VehiclesRepository,
    private readonly edits: VehicleEditsService,
    private readonly activity: ActivityRepository,
  ) {}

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
}
