import type {
  ClaimedCommand,
  CommandAnswer,
  DeviceReport,
  Registration,
  TripNotice,
} from "@kerbhound/domain/gateway";
import { MAX_BATCH_ITEMS, type BatchReceipt } from "@kerbhound/domain/gateway-batch";
import type { RiderEvent } from "@kerbhound/domain/rider-event";
import type { Vehicle } from "@kerbhound/domain/vehicle";

import type { ServerCaller } from "../services/server-caller.ts";

/** An item as it travels, with its times still as text. */
type Sent<Item> = {
  [Field in keyof Item]: Field extends "at" | "startedAt" | "endedAt" ? string : Item[Field];
};
export type SentReport = Sent<DeviceReport>;
export type SentTrip = Sent<TripNotice>;

export type SentRiderEvent = Sent<RiderEvent>;

interface Batches {
  vehicles: Registration;
  reports: SentReport;
  trips: SentTrip;
  "rider-events": SentRiderEvent;
  "commands/results": CommandAnswer;
}

/** The calls that an IoT gateway may make, which are the simulator's only way to the server. */
export class GatewayLink {
  constructor(private readonly caller: ServerCaller) {}

  async send<Path extends keyof Batches>(path: Path, items: Batches[Path][]): Promise<void> {
    for (let start = 0; start < items.length; start += MAX_BATCH_ITEMS) {
      const { rejected } = await this.caller.post<BatchReceipt>(
        `/gateway/${path}`,
        items.slice(start, start + MAX_BATCH_ITEMS),
      );
      if (rejected.length > 0) {
        console.warn(`/gateway/${path} rejected ${rejected.length}, the first:`, rejected[0]);
      }
    }
  }

  async claimCommands(): Promise<ClaimedCommand[]> {
    const path = "/gateway/commands/claim";
    return (await this.caller.post<{ items: ClaimedCommand[] }>(path, { waitSeconds: 25 })).items;
  }

  async listVehicles(): Promise<Vehicle[]> {
    return (await this.caller.get<{ items: Vehicle[] }>("/vehicles")).items;
  }
}

export function isoTime(ms: number): string {
  return new Date(ms).toISOString();
}
