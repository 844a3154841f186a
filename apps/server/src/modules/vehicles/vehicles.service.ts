import type { Vehicle, VehicleEdit } from "@kerbhound/domain/vehicle";
import { deriveState } from "@kerbhound/domain/vehicle-state";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { conflict, notFound } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { VehicleEditsService } from "./vehicle-edits.service.ts";
import { VehiclesRepository, type StoredVehicle } from "./vehicles.repository.ts";

function withState(stored: StoredVehicle): Vehicle {
  const { key, inTrip, alarmOn, heldUntil, offlineAfterMin, ...vehicle } = stored;
  const lastSeenMs = vehicle.lastSeenAt === null ? null : Date.parse(vehicle.lastSeenAt);
  const heldUntilMs = heldUntil === null ? null : Date.parse(heldUntil);
  const facts = { inTrip, alarmOn, lastSeenMs, heldUntilMs };
  return Object.assign(vehicle, { state: deriveState(facts, Date.now(), offlineAfterMin) });
}

@Injectable()
export class VehiclesService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly vehicles: VehiclesRepository,
    private readonly edits: VehicleEditsService,
  ) {}

  async *list(fleetId: string): AsyncGenerator<Vehicle[]> {
    for await (const slice of this.vehicles.all(fleetId)) yield slice.map(withState);
  }

  async get(fleetId: string, id: string): Promise<Vehicle> {
    const stored = await this.vehicles.find(fleetId, id);
    if (!stored) throw notFound("Vehicle");
    return withState(stored);
  }

  edit(caller: OperatorCaller, id: string, { version, ...wanted }: VehicleEdit): Promise<Vehicle> {
    const { fleetId } = caller;
    return this.writer.write(fleetId, "interactive", async (stamp) => {
      const vehicle = (await this.vehicles.targets(fleetId, [id])).get(id);
      if (!vehicle) throw notFound("Vehicle");
      if (vehicle.version !== version) {
        throw conflict(
          "version_mismatch",
          "This vehicle was just changed. Check it and try again.",
        );
      }
      const author = { fleetId, operatorId: caller.id };
      const { refusals } = await this.edits.apply(author, stamp, [{ vehicle, ...wanted }]);
      if (refusals.size > 0) {
        throw conflict("in_trip", "This vehicle is in a trip. Try again when it has ended.");
      }
      return this.get(fleetId, id);
    });
  }
}
