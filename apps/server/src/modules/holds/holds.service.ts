import {
  holdEndingModeSchema,
  type CancelReason,
  type Reservation,
} from "@kerbhound/domain/reservation";
import { Injectable } from "@nestjs/common";

import {
  ActivityRepository,
  type ActivityEntry,
  type Author,
} from "../activity/activity.repository.ts";
import { HoldsRepository } from "./holds.repository.ts";
import { ReservationsRepository } from "./reservations.repository.ts";

function idsOf(holds: Reservation[]): string[] {
  return holds.map(({ id }) => id);
}

function entriesFor(kind: "reserved" | "released", holds: Reservation[]): ActivityEntry[] {
  return holds.map(({ vehicleId, spotName }) => ({
    vehicleId,
    kind,
    before: null,
    after: spotName,
  }));
}

/** Begins and ends holds, and logs each step. Call it under `FleetWriter`, with holds read there. */
@Injectable()
export class HoldsService {
  constructor(
    private readonly holds: HoldsRepository,
    private readonly reservations: ReservationsRepository,
    private readonly activity: ActivityRepository,
  ) {}

  async begin(
    author: Author,
    stamp: number,
    spotId: string,
    vehicleIds: string[],
  ): Promise<Reservation[]> {
    const ids = await this.holds.add(author, stamp, spotId, vehicleIds);
    const holds = await this.reservations.byIds(author.fleetId, ids);
    await this.activity.append(author, entriesFor("reserved", holds));
    return holds;
  }

  async release(author: Author, stamp: number, holds: Reservation[]): Promise<Reservation[]> {
    await this.holds.release(author.fleetId, stamp, idsOf(holds));
    await this.activity.append(author, entriesFor("released", holds));
    return this.reservations.byIds(author.fleetId, idsOf(holds));
  }

  async cancel(
    author: Author,
    stamp: number,
    holds: Reservation[],
    reason: CancelReason,
  ): Promise<void> {
    if (holds.length === 0) return;
    await this.holds.cancel(author.fleetId, stamp, idsOf(holds), reason);
    await this.activity.append(
      author,
      holds.map(({ vehicleId, spotName }) => ({
        vehicleId,
        kind: "hold_cancelled",
        before: spotName,
        after: reason,
      })),
    );
  }

  /** A mode set to the value it had counts too: someone has just said that the vehicle is unfit. */
  async followEdits(author: Author, stamp: number, edits: ActivityEntry[]): Promise<void> {
    for (const mode of holdEndingModeSchema.options) {
      const vehicleIds = edits
        .filter(({ kind, after, refusal }) => kind === "mode" && after === mode && !refusal)
        .map(({ vehicleId }) => vehicleId);
      if (vehicleIds.length === 0) continue;
      const holds = await this.reservations.holdsOf(author.fleetId, vehicleIds);
      await this.cancel(author, stamp, holds, mode);
    }
  }
}
