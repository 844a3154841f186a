import { GatewayBatch, type BatchReceipt } from "@kerbhound/domain/gateway-batch";
import { RIDER_EVENT_RULES } from "@kerbhound/domain/rider-event";
import { Injectable } from "@nestjs/common";

import { RiderEventsRepository } from "./rider-events.repository.ts";

@Injectable()
export class RiderEventsService {
  constructor(private readonly events: RiderEventsRepository) {}

  async take(fleetId: string, body: unknown[]): Promise<BatchReceipt> {
    const batch = new GatewayBatch(RIDER_EVENT_RULES, body);
    const unknownDevices = await this.events.add(fleetId, [...batch.items.values()]);
    for (const [index, { deviceId }] of batch.items) {
      if (deviceId && unknownDevices.has(deviceId))
        batch.reject(index, "deviceId", "Is not registered");
    }
    return batch.receipt();
  }
}
