import { refusalOf } from "@kerbhound/domain/job-rules";
import { sameTags } from "@kerbhound/domain/tags";
import type { VehicleMode } from "@kerbhound/domain/vehicle";
import { Injectable } from "@nestjs/common";

import {
  ActivityRepository,
  type ActivityEntry,
  type Author,
} from "../activity/activity.repository.ts";
import { HoldsService } from "../holds/holds.service.ts";
import {
  VehiclesRepository,
  type EditableFields,
  type TargetVehicle,
} from "./vehicles.repository.ts";

const OFF_STREET_MODES: readonly VehicleMode[] = ["storage", "retired"];

/** The values wanted for one vehicle. What is left out stays. */
export interface WantedEdit {
  vehicle: TargetVehicle;
  mode?: VehicleMode | undefined;
  tags?: string[] | undefined;
  spotId?: string | null | undefined;
  /** The caller's own reason to turn it down, which is logged like any other. */
  refusal?: string | undefined;
}

export interface EditTally {
  /** By vehicle id. */
  refusals: Map<string, string>;
  changedCount: number;
}

/** The vehicle's new values, or nothing if it has them already. */
function valuesAfter({ vehicle, ...wanted }: WantedEdit): EditableFields | undefined {
  const { mode = vehicle.mode, tags = vehicle.tags, spotId = vehicle.spotId } = wanted;
  const after = { mode, tags, spotId: OFF_STREET_MODES.includes(mode) ? null : spotId };
  const same = mode === vehicle.mode && after.spotId === vehicle.spotId;
  return same && sameTags(tags, vehicle.tags) ? undefined : after;
}

/** The one way to change a vehicle's mode, tags or spot. */
@Injectable()
export class VehicleEditsService {
  constructor(
    private readonly vehicles: VehiclesRepository,
    private readonly activity: ActivityRepository,
    private readonly holds: HoldsService,
  ) {}

  /**
   * Call under `FleetWriter`, with targets read there. An edit that changes nothing keeps the
   * version but is logged, because someone wanted that value and an undo must not override them.
   */
  async apply(author: Author, stamp: number, edits: WantedEdit[]): Promise<EditTally> {
    const refusals = new Map<string, string>();
    const changes = new Map<string, EditableFields>();
    const entries: ActivityEntry[] = [];

    for (const edit of edits) {
      const { vehicle, mode, tags } = edit;
      const refusal =
        edit.refusal ?? (mode && refusalOf({ kind: "mode", payload: { mode } }, vehicle));
      const after = refusal ? undefined : valuesAfter(edit);
      if (refusal) refusals.set(vehicle.id, refusal);
      if (after) changes.set(vehicle.id, after);

      const entry = { vehicleId: vehicle.id, refusal, version: after && vehicle.version + 1 };
      const leftSpotId = after?.spotId === null ? vehicle.spotId : null;
      if (mode)
        entries.push({ kind: "mode", before: vehicle.mode, after: mode, leftSpotId, ...entry });
      if (tags) entries.push({ kind: "tags", before: vehicle.tags, after: tags, ...entry });
    }
    await this.store(author, stamp, changes, entries);
    return { refusals, changedCount: changes.size };
  }

  /** Everything that follows from an edit belongs here. */
  private async store(
    author: Author,
    stamp: number,
    changes: Map<string, EditableFields>,
    entries: ActivityEntry[],
  ): Promise<void> {
    await this.vehicles.saveEdits(author.fleetId, stamp, changes);
    await this.activity.append(author, entries);
    await this.holds.followEdits(author, stamp, entries);
  }
}
