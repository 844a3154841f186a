import type { ReleaseOutcome, Reservation } from "@kerbhound/domain/reservation";
import { mayCancelHold } from "@kerbhound/domain/spot-rules";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { forbidden, notFound, type Refusal } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import type { Author } from "../activity/activity.repository.ts";
import { HoldsService } from "../holds/holds.service.ts";
import { ReservationsRepository } from "../holds/reservations.repository.ts";
import { VehicleEditsService, type WantedEdit } from "../vehicles/vehicle-edits.service.ts";
import { VehiclesRepository, type StoredVehicle } from "../vehicles/vehicles.repository.ts";
import { refusalToEnd, refusalToRelease, refusalToReserve } from "./reservation-refusals.ts";
import { SpotsService } from "./spots.service.ts";

function placing(vehicle: StoredVehicle, spotId: string): WantedEdit {
  return { vehicle, spotId, mode: vehicle.mode === "live" ? undefined : "live" };
}

@Injectable()
export class ReservationsService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly spots: SpotsService,
    private readonly reservations: ReservationsRepository,
    private readonly holds: HoldsService,
    private readonly vehicles: VehiclesRepository,
    private readonly edits: VehicleEditsService,
  ) {}

  /** Holds a slot for every vehicle, or for none. */
  reserve(caller: OperatorCaller, spotId: string, vehicleIds: string[]): Promise<Reservation[]> {
    const { fleetId } = caller;
    return this.inTurn(caller, async (author, stamp) => {
      const spot = await this.spots.get(fleetId, spotId);
      const vehicles = await this.vehicles.byId(fleetId, vehicleIds);
      if (vehicles.size < vehicleIds.length) throw notFound("Vehicle");
      const theirHolds = await this.reservations.holdsOf(fleetId, vehicleIds);
      const refusal = refusalToReserve(spot, [...vehicles.values()], theirHolds);
      if (refusal) throw refusal;
      return this.holds.begin(author, stamp, spotId, vehicleIds);
    });
  }

  release(caller: OperatorCaller, id: string): Promise<Reservation> {
    return this.inTurn(caller, async (author, stamp) => {
      const hold = await this.get(caller.fleetId, id);
      const { items, refusals } = await this.place(author, stamp, hold.spotId, [hold]);
      if (!items[0]) throw refusals.get(id);
      return items[0];
    });
  }

  /** Releases those that can be, so that one vehicle with a poor fix does not hold up a van. */
  releaseMany(caller: OperatorCaller, spotId: string, ids: string[]): Promise<ReleaseOutcome> {
    return this.inTurn(caller, async (author, stamp) => {
      const named = await this.reservations.byIds(caller.fleetId, ids);
      const here = named.filter((reservation) => reservation.spotId === spotId);
      if (here.length < ids.length) throw notFound("Reservation");
      const { items, refusals } = await this.place(author, stamp, spotId, here);
      const reasons = Object.fromEntries([...refusals].map(([id, { message }]) => [id, message]));
      return { items, reasons };
    });
  }

  cancel(caller: OperatorCaller, id: string): Promise<Reservation> {
    return this.inTurn(caller, async (author, stamp) => {
      const hold = await this.get(caller.fleetId, id);
      if (!mayCancelHold(caller, hold))
        throw forbidden("Only its holder or a supervisor can cancel a reservation");
      const refusal = refusalToEnd(hold);
      if (refusal) throw refusal;
      await this.holds.cancel(author, stamp, [hold], "by_hand");
      return this.get(caller.fleetId, id);
    });
  }

  /** A fleet's writers run one at a time on all instances, so a count read here stays true. */
  private inTurn<Result>(
    { fleetId, id }: OperatorCaller,
    work: (author: Author, stamp: number) => Promise<Result>,
  ): Promise<Result> {
    return this.writer.write(fleetId, "interactive", (stamp) =>
      work({ fleetId, operatorId: id }, stamp),
    );
  }

  private async get(fleetId: string, id: string): Promise<Reservation> {
    const [reservation] = await this.reservations.byIds(fleetId, [id]);
    if (!reservation) throw notFound("Reservation");
    return reservation;
  }

  private async place(
    author: Author,
    stamp: number,
    spotId: string,
    reservations: Reservation[],
  ): Promise<{ items: Reservation[]; refusals: Map<string, Refusal> }> {
    const spot = await this.spots.get(author.fleetId, spotId);
    const vehicleIds = reservations.map(({ vehicleId }) => vehicleId);
    const vehicles = await this.vehicles.byId(author.fleetId, vehicleIds);
    const refusals = new Map<string, Refusal>();
    for (const reservation of reservations) {
      const refusal = refusalToRelease(reservation, spot, vehicles.get(reservation.vehicleId)!);
      if (refusal) refusals.set(reservation.id, refusal);
    }
    const holds = reservations.filter(({ id }) => !refusals.has(id));
    const edits = holds.map(({ vehicleId }) => placing(vehicles.get(vehicleId)!, spotId));
    await this.edits.apply(author, stamp, edits);
    return { items: await this.holds.release(author, stamp, holds), refusals };
  }
}
