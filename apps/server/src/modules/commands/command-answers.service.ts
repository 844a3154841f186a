import type { HardwareAction } from "@kerbhound/domain/bulk-job";
import type { CommandAnswer } from "@kerbhound/domain/gateway";
import type { GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { Injectable } from "@nestjs/common";

import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { TelemetryRepository, type Switches } from "../telemetry/telemetry.repository.ts";
import { CommandsRepository, type LiveCommand } from "./commands.repository.ts";

const UNEXPLAINED_FAILURE = "refused by the vehicle";

const EFFECTS: Partial<Record<HardwareAction, [keyof Switches, boolean]>> = {
  lock: ["locked", true],
  unlock: ["locked", false],
  headlight_on: ["headlightOn", true],
  headlight_off: ["headlightOn", false],
};

/** What the new answers confirm. A vehicle obeys in order, whatever order its answers come in. */
function confirmedSwitches(
  commands: LiveCommand[],
  answered: ReadonlyMap<string, unknown>,
): Map<string, Switches> {
  const byVehicle = new Map<string, Switches>();
  for (const { id, vehicleId, action, status } of commands) {
    const effect = EFFECTS[action];
    if (!effect || status !== "ok") continue;
    const [name, on] = effect;
    if (answered.has(id)) byVehicle.set(vehicleId, { ...byVehicle.get(vehicleId), [name]: on });
    else delete byVehicle.get(vehicleId)?.[name];
  }
  return byVehicle;
}

@Injectable()
export class CommandAnswersService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly commands: CommandsRepository,
    private readonly telemetry: TelemetryRepository,
  ) {}

  async take(fleetId: string, batch: GatewayBatch<CommandAnswer>): Promise<void> {
    const { size } = batch.items;
    if (size === 0) return;
    await this.writer.write(fleetId, "urgent", (stamp) => this.settle(fleetId, stamp, batch), size);
  }

  private async settle(
    fleetId: string,
    stamp: number,
    batch: GatewayBatch<CommandAnswer>,
  ): Promise<void> {
    const ids = Array.from(batch.items.values(), ({ id }) => id);
    const commands = await this.commands.liveFrom(fleetId, ids);
    const byId = new Map(commands.map((command) => [command.id, command]));
    const failures = new Map<string, string | null>();

    for (const [index, { id, ok, reason }] of batch.items) {
      const command = byId.get(id);
      const status = ok ? "ok" : "failed";
      if (!command) {
        batch.reject(index, "id", "Names no command, or one that has timed out");
      } else if (command.status === "claimed") {
        command.status = status;
        failures.set(id, ok ? null : reason || UNEXPLAINED_FAILURE);
      } else if (command.status !== status) {
        batch.reject(index, "ok", "This command already has another result");
      }
    }
    await this.commands.settle(fleetId, failures);
    await this.telemetry.setSwitches(fleetId, stamp, confirmedSwitches(commands, failures));
  }
}
