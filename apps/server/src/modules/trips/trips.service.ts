import { isDeepStrictEqual } from "node:util";

import { DEVICE_FAULTS, type TripNotice } from "@kerbhound/domain/gateway";
import type { GatewayBatch } from "@kerbhound/domain/gateway-batch";
import type { Vehicle } from "@kerbhound/domain/vehicle";
import { Injectable } from "@nestjs/common";

import type { OperatorCaller } from "../../common/access/access.types.ts";
import { conflict, notFound } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ActivityRepository } from "../activity/activity.repository.ts";
import { CommandsRepository } from "../commands/commands.repository.ts";
import { DeparturesService } from "../spots/departures.service.ts";
import { VehicleRegistryRepository } from "../vehicles/vehicle-registry.repository.ts";
import { VehiclesService } from "../vehicles/vehicles.service.ts";
import { mergeTrips, tripFrom } from "./trip-merge.ts";
import { TripsRepository, type StoredTrip } from "./trips.repository.ts";

@Injectable()
export class TripsService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly trips: TripsRepository,
    private readonly vehicles: VehiclesService,
    private readonly registry: VehicleRegistryRepository,
    private readonly commands: CommandsRepository,
    private readonly activity: ActivityRepository,
    private readonly departures: DeparturesService,
  ) {}

  async take(fleetId: string, batch: GatewayBatch<TripNotice>): Promise<void> {
    const notices = [...batch.items.values()];
    if (notices.length === 0) return;
    await this.writer.write(
      fleetId,
      notices.some(({ endedAt }) => endedAt == null) ? "urgent" : "routine",
      async (stamp) => this.store(fleetId, stamp, await this.newsIn(fleetId, batch)),
      notices.length,
    );
  }

  /** Ends a trip whose end never came. The gateway's own end still replaces this one. */
  close({ fleetId, id }: OperatorCaller, vehicleId: string, tripId: string): Promise<Vehicle> {
    return this.writer.write(fleetId, "interactive", async (stamp) => {
      const trip = (await this.trips.byId(fleetId, [tripId])).get(tripId);
      if (trip?.vehicleId !== vehicleId) throw notFound("Trip");
      if (trip.endedAt) throw conflict("trip_ended", "This trip has already ended");
      const endedAt = new Date(Math.max(Date.now(), Date.parse(trip.startedAt))).toISOString();
      await this.store(fleetId, stamp, [{ ...trip, endedAt }]);
      await this.activity.append({ fleetId, operatorId: id }, [
        { vehicleId, kind: "trip_closed", before: tripId, after: null },
      ]);
      return this.vehicles.get(fleetId, vehicleId);
    });
  }

  /** The trips that a batch adds or changes, each as it now stands. A repeat is not among them. */
  private async newsIn(fleetId: string, batch: GatewayBatch<TripNotice>): Promise<StoredTrip[]> {
    const notices = [...batch.items.values()];
    const deviceIds = notices.map(({ deviceId }) => deviceId);
    const tripIds = notices.map(({ id }) => id);
    const vehicles = await this.registry.byDevice(fleetId, deviceIds);
    const stored = await this.trips.byId(fleetId, tripIds);
    const news = new Map<string, StoredTrip>();

    for (const [index, notice] of batch.items) {
      const vehicle = vehicles.get(notice.deviceId);
      const held = news.get(notice.id) ?? stored.get(notice.id);
      if (!vehicle) {
        batch.reject(index, "deviceId", DEVICE_FAULTS.unknown);
      } else if (held && held.vehicleId !== vehicle.id) {
        batch.reject(index, "id", "Names another vehicle's trip");
      } else if (!held && vehicle.fittedAt && notice.startedAt < Date.parse(vehicle.fittedAt)) {
        batch.reject(index, "startedAt", DEVICE_FAULTS.beforeFitting);
      } else {
        const sent = tripFrom(notice, vehicle.id);
        const trip = held ? mergeTrips(held, sent) : sent;
        if (!isDeepStrictEqual(trip, held)) news.set(trip.id, trip);
      }
    }
    return [...news.values()];
  }

  /** Everything that follows from a new or changed trip belongs here. */
  private async store(fleetId: string, stamp: number, trips: StoredTrip[]): Promise<void> {
    if (trips.length === 0) return;
    await this.trips.save(fleetId, stamp, trips);
    await this.commands.failThoseEndangeringRiders(fleetId);
    await this.departures.followTrips(fleetId, stamp, trips);
  }
}
