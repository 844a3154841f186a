import { stampIn, writeCursor } from "@kerbhound/domain/feed-cursor";
import type { Paged } from "@kerbhound/domain/primitives";
import type { Task } from "@kerbhound/domain/task";
import { ENDED_TASKS_HELD, latestTasks, type TaskFeed } from "@kerbhound/domain/task-feed";
import {
  compareRanks,
  matchesTask,
  rankOfTask,
  sortTasks,
  type TaskFilters,
} from "@kerbhound/domain/task-filters";
import { isActive } from "@kerbhound/domain/task-rules";
import { Injectable } from "@nestjs/common";

import { notFound } from "../../common/errors/refusal.ts";
import { PAGE_ROWS, toPage } from "../../common/paging.ts";
import type { TaskQuery } from "./task-query.ts";
import { TaskRowsRepository } from "./task-rows.repository.ts";
import { TaskSearchService } from "./task-search.service.ts";
import { TasksRepository } from "./tasks.repository.ts";

/** A phone further behind than this starts afresh, since most of what it missed has ended. */
const MOST_CHANGES = 1000;

@Injectable()
export class TaskReadsService {
  constructor(
    private readonly rows: TaskRowsRepository,
    private readonly tasks: TasksRepository,
    private readonly searches: TaskSearchService,
  ) {}

  async get(fleetId: string, id: string): Promise<Task> {
    const task = await this.rows.find(fleetId, id);
    if (!task) throw notFound("Task");
    return task;
  }

  async photo(fleetId: string, id: string): Promise<Buffer> {
    const jpeg = await this.tasks.photo(fleetId, id);
    if (!jpeg) throw notFound("Photo");
    return jpeg;
  }

  async activeFor(fleetId: string, vehicleId: string): Promise<Task[]> {
    return sortTasks(await this.rows.active(fleetId, vehicleId));
  }

  async page(fleetId: string, { q, near, after, ...chosen }: TaskQuery): Promise<Paged<Task>> {
    const search = q ? await this.searches.read(fleetId, q) : null;
    const filters: TaskFilters = { ...chosen, near: near ?? null, search };
    const wants = (active: boolean): boolean =>
      chosen.status.length === 0 || chosen.status.some((status) => isActive({ status }) === active);
    const [afterEnded = 0, , , age = 0] = after ?? [];

    const active = (wants(true) && !afterEnded ? await this.rows.active(fleetId) : []).filter(
      (task) => matchesTask(task, filters) && (!after || compareRanks(rankOfTask(task), after) > 0),
    );
    const ended =
      wants(false) && active.length < PAGE_ROWS
        ? await this.rows.ended(fleetId, PAGE_ROWS, filters, afterEnded ? -age : undefined)
        : [];
    return toPage(latestTasks([...active, ...ended]), rankOfTask);
  }

  /** The cursor is read first, so a change made meanwhile is sent twice and never missed. */
  async feed(fleetId: string, since?: string): Promise<TaskFeed> {
    const place = await this.tasks.feedPlace(fleetId);
    const cursor = writeCursor(place);
    if (since === cursor) return { cursor, whole: false, items: [] };

    const known = stampIn(place.epoch, since);
    if (known > 0 && known < place.stamp && place.stamp - known <= MOST_CHANGES)
      return { cursor, whole: false, items: await this.rows.changedAfter(fleetId, known) };

    const active = await this.rows.active(fleetId);
    const ended = await this.rows.ended(fleetId, ENDED_TASKS_HELD);
    return { cursor, whole: true, items: latestTasks([...active, ...ended]) };
  }
}
