import { MINUTE_MS } from "@kerbhound/domain/durations";
import type { FeedPlace } from "@kerbhound/domain/feed-cursor";
import {
  readTaskSearch,
  type SearchableVehicle,
  type TaskSearch,
} from "@kerbhound/domain/task-search";
import { Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";

import { TasksRepository } from "./tasks.repository.ts";

interface KnownCodes extends Pick<FeedPlace, "stamp"> {
  vehicles: Map<string, SearchableVehicle>;
}

/** Reads a search as the app does. It keeps a fleet's codes, and asks only for what has changed. */
@Injectable()
export class TaskSearchService {
  /** By epoch, which differs between fleets and after a restore. */
  private readonly codes = new LRUCache<string, KnownCodes>({
    max: 30,
    ttl: 10 * MINUTE_MS,
    ttlAutopurge: true,
  });

  constructor(private readonly tasks: TasksRepository) {}

  async read(fleetId: string, text: string): Promise<TaskSearch> {
    const { epoch } = await this.tasks.feedPlace(fleetId);
    const known = this.codes.get(epoch) ?? { stamp: 0, vehicles: new Map() };
    const changed = await this.tasks.searchableVehicles(fleetId, known.stamp);
    // Another search may have brought newer rows meanwhile.
    for (const vehicle of changed.filter(({ stamp }) => stamp > known.stamp)) {
      known.vehicles.set(vehicle.id, vehicle);
      known.stamp = Math.max(known.stamp, vehicle.stamp);
    }
    this.codes.set(epoch, known);
    return readTaskSearch(text, [...known.vehicles.values()]);
  }
}
