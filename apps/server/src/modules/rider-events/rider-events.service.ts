import { DEVICE_FAULTS } from "@kerbhound/domain/gateway";
import type { BatchReceipt, GatewayBatch } from "@kerbhound/domain/gateway-batch";
import type { RiderEvent } from "@kerbhound/domain/rider-event";
import { Injectable } from "@nestjs/common";

import { VehicleRegistryRepository } from "../vehicles/vehicle-registry.repository.ts";
import { RiderEventsRepository, type StoredRiderEvent } from "./rider-events.repository.ts";

@Injectable()
export class RiderEventsService {
  constructor(
    private readonly registry: VehicleRegistryRepository,
    private readonly events: RiderEventsRepository,
  ) {}

  async take(fleetId: string, batch: GatewayBatch<RiderEvent>): Promise<BatchReceipt> {
    const deviceIds = [...batch.items.values()].flatMap(({ deviceId }) => deviceId ?? []);
    const vehicles = await this.registry.byDevice(fleetId, deviceIds);
    const events: StoredRiderEvent[] = [];
    for (const [index, { deviceId, ...event }] of batch.items) {
      const vehicle = deviceId ? vehicles.get(deviceId) : undefined;
      if (deviceId && !vehicle) batch.reject(index, "deviceId", DEVICE_FAULTS.unknown);
      else if (vehicle?.fittedAt && event.at < Date.parse(vehicle.fittedAt)) {
        batch.reject(index, "at", DEVICE_FAULTS.beforeFitting);
      } else events.push({ ...event, vehicleId: vehicle?.id ?? null });
    }
    await this.events.add(fleetId, events);
    return batch.receipt();
  }
}
