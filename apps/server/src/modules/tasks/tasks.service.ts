import { randomUUID } from "node:crypto";

import type { NewTask, Task, TaskCompletion, TaskEdit } from "@kerbhound/domain/task";
import { whyNotMove, type TaskMove } from "@kerbhound/domain/task-rules";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { conflict, forbidden, notFound } from "../../common/errors/refusal.ts";
import { OperatorsRepository } from "../accounts/operators.repository.ts";
import { InsightsService } from "../insights/insights.service.ts";
import { VehiclesRepository } from "../vehicles/vehicles.repository.ts";
import { preparePhoto } from "./task-photo.ts";
import { TaskReadsService } from "./task-reads.service.ts";
import { TasksRepository, type TaskRevision } from "./tasks.repository.ts";

@Injectable()
export class TasksService {
  constructor(
    private readonly tasks: TasksRepository,
    private readonly reads: TaskReadsService,
    private readonly vehicles: VehiclesRepository,
    private readonly operators: OperatorsRepository,
    private readonly insights: InsightsService,
  ) {}

  async create({ fleetId, id: authorId }: OperatorCaller, task: NewTask): Promise<Task> {
    await this.checkVehicles(fleetId, task.vehicleIds);
    await this.checkAssignee(fleetId, task.assigneeId);
    const insight = task.insightId ? await this.insights.get(fleetId, task.insightId) : null;
    const revision = { fleetId, id: randomUUID(), version: await this.tasks.takeVersion(fleetId) };
    await this.tasks.add(revision, task, authorId, insight);
    return this.reads.get(fleetId, revision.id);
  }

  edit(caller: OperatorCaller, id: string, { version, ...changes }: TaskEdit): Promise<Task> {
    return this.move("edit", caller, id, async (revision, task) => {
      if (version !== undefined && version !== task.version)
        throw conflict("version_mismatch", "Someone else has just changed this task");
      const edited = Object.assign({ ...task }, changes);
      await this.checkVehicles(task.fleetId, edited.vehicleIds);
      if (edited.assigneeId !== task.assigneeId)
        await this.checkAssignee(task.fleetId, edited.assigneeId);
      await this.tasks.edit(revision, edited);
    });
  }

  start(caller: OperatorCaller, id: string): Promise<Task> {
    return this.move("start", caller, id, (revision) => this.tasks.start(revision, caller.id));
  }

  async complete(caller: OperatorCaller, id: string, completion: TaskCompletion): Promise<Task> {
    const { notes, photo, vehicleIds: covered } = completion;
    if (covered) await this.checkVehicles(caller.fleetId, covered);
    // Before the move, so that the fleet's other tasks do not wait for it.
    const jpeg = photo === null ? null : await preparePhoto(photo);
    return this.move("complete", caller, id, async (revision, task) => {
      const vehicleIds = task.vehicleIds.filter((one) => covered && !covered.includes(one));
      if (vehicleIds.length > 0)
        throw conflict("task_grew", "Vehicles were added to this task meanwhile", { vehicleIds });
      if (jpeg) await this.tasks.addPhoto(revision, jpeg);
      await this.tasks.end(revision, "done", caller.id, notes);
    });
  }

  cancel(caller: OperatorCaller, id: string): Promise<Task> {
    return this.move("cancel", caller, id, (revision) =>
      this.tasks.end(revision, "cancelled", caller.id),
    );
  }

  /** Reads the task after taking a version, so that what it is judged by stays true. */
  private async move(
    move: TaskMove,
    caller: OperatorCaller,
    id: string,
    apply: (revision: TaskRevision, task: Task) => Promise<void>,
  ): Promise<Task> {
    const { fleetId } = caller;
    const version = await this.tasks.takeVersion(fleetId);
    const task = await this.reads.get(fleetId, id);
    const obstacle = whyNotMove(move, task, caller);
    if (obstacle?.code === "forbidden") throw forbidden(obstacle.message);
    if (obstacle) throw conflict(obstacle.code, obstacle.message);
    await apply({ fleetId, id, version }, task);
    return this.reads.get(fleetId, id);
  }

  private async checkVehicles(fleetId: string, ids: string[]): Promise<void> {
    if ((await this.vehicles.targets(fleetId, ids)).size < ids.length) throw notFound("Vehicle");
  }

  private async checkAssignee(fleetId: string, assigneeId: string | null): Promise<void> {
    if (assigneeId === null) return;
    const colleagues = await this.operators.listColleagues(fleetId);
    if (!colleagues.some(({ id }) => id === assigneeId)) throw notFound("Assignee");
  }
}
