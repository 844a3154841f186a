import { isPlaced } from "@kerbhound/domain/geo";
import { isInSpot } from "@kerbhound/domain/spot-rules";
import type { Trip } from "@kerbhound/domain/vehicle-detail";
import { Injectable } from "@nestjs/common";

import type { Author } from "../activity/activity.repository.ts";
import { HoldsService } from "../holds/holds.service.ts";
import { ReservationsRepository } from "../holds/reservations.repository.ts";
import { VehicleEditsService } from "../vehicles/vehicle-edits.service.ts";
import { VehiclesRepository } from "../vehicles/vehicles.repository.ts";
import { StaysRepository, type Stay } from "./stays.repository.ts";

function vehicleIdsOf(trips: Trip[]): string[] {
  return [...new Set(trips.map(({ vehicleId }) => vehicleId))];
}

/** Trips arrive late and in any order, and none may undo what an operator did after it began. */
function beganSince(trip: Trip, at: string): boolean {
  return Date.parse(trip.startedAt) >= Date.parse(at);
}

function endsStay(trip: Trip, stay: Stay | undefined): boolean {
  if (!stay || !beganSince(trip, stay.releasedAt)) return false;
  const end = { lat: trip.endLat, lng: trip.endLng };
  return !isInSpot(stay.spot, isPlaced(end) ? end : stay.lastFix);
}

/** What riders' trips do to holds, and to the vehicles released into spots. */
@Injectable()
export class DeparturesService {
  constructor(
    private readonly reservations: ReservationsRepository,
    private readonly holds: HoldsService,
    private readonly stays: StaysRepository,
    private readonly vehicles: VehiclesRepository,
    private readonly edits: VehicleEditsService,
  ) {}

  /** Call under `FleetWriter`, with the trips that are new or changed. */
  async followTrips(fleetId: string, stamp: number, trips: Trip[]): Promise<void> {
    const system = { fleetId, operatorId: null };
    await this.cancelHolds(system, stamp, trips);
    const ended = trips.filter(({ endedAt }) => endedAt !== null);
    if (ended.length > 0) await this.endStays(system, stamp, ended);
  }

  private async cancelHolds(system: Author, stamp: number, trips: Trip[]): Promise<void> {
    const holds = await this.reservations.holdsOf(system.fleetId, vehicleIdsOf(trips));
    const ridden = holds.filter(({ vehicleId, createdAt }) =>
      trips.some((trip) => trip.vehicleId === vehicleId && beganSince(trip, createdAt)),
    );
    await this.holds.cancel(system, stamp, ridden, "trip");
  }

  private async endStays(system: Author, stamp: number, trips: Trip[]): Promise<void> {
    const stays = await this.stays.of(system.fleetId, vehicleIdsOf(trips));
    const leaving = trips.filter((trip) => endsStay(trip, stays.get(trip.vehicleId)));
    if (leaving.length === 0) return;
    const vehicles = await this.vehicles.targets(system.fleetId, vehicleIdsOf(leaving));
    const edits = [...vehicles.values()].map((vehicle) => ({ vehicle, spotId: null }));
    await this.edits.apply(system, stamp, edits);
  }
}
