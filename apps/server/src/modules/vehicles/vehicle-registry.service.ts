import { REGISTRATION_RULES, type Registration } from "@kerbhound/domain/gateway";
import { GatewayBatch } from "@kerbhound/domain/gateway-batch";
import type { Vehicle } from "@kerbhound/domain/vehicle";
import { Injectable } from "@nestjs/common";

import { conflict, notFound } from "../../common/errors/refusal.ts";
import { FleetWriter } from "../../common/fleet-writes/fleet-writer.ts";
import { ActivityRepository } from "../activity/activity.repository.ts";
import { CommandsRepository } from "../commands/commands.repository.ts";
import { TelemetryRepository } from "../telemetry/telemetry.repository.ts";
import {
  foldCode,
  planRegistrations,
  type RegistrationPlan,
  type RegistrationProblem,
} from "./registration-plan.ts";
import { VehicleRegistryRepository } from "./vehicle-registry.repository.ts";
import { VehiclesService } from "./vehicles.service.ts";

interface ImportOptions {
  dryRun?: boolean | undefined;
  /** Told how many of the new vehicles are written so far. */
  onProgress?: ((done: number, total: number) => void) | undefined;
}

interface ImportTally {
  added: number;
  updated: number;
  unchanged: number;
  problems: RegistrationProblem[];
}

@Injectable()
export class VehicleRegistryService {
  constructor(
    private readonly writer: FleetWriter,
    private readonly registry: VehicleRegistryRepository,
    private readonly vehicles: VehiclesService,
    private readonly telemetry: TelemetryRepository,
    private readonly commands: CommandsRepository,
    private readonly activity: ActivityRepository,
  ) {}

  /** Registers what it can of a gateway's batch. */
  async take(fleetId: string, batch: GatewayBatch<Registration>): Promise<void> {
    const register = async (stamp: number): Promise<void> => {
      const plan = await this.plan(fleetId, batch.items, "allowed");
      for (const { index, field, reason, otherIndex } of plan.clashes) {
        const first = otherIndex === undefined ? "" : `, first at index ${otherIndex}`;
        batch.reject(index, field, reason + first);
      }
      await this.carryOut(fleetId, stamp, plan);
    };
    await this.writer.write(fleetId, "routine", register, batch.items.size);
  }

  /** Registers a whole list, or with any problem in it, nothing. */
  importAll(fleetId: string, rows: unknown[], options: ImportOptions = {}): Promise<ImportTally> {
    const batch = new GatewayBatch(REGISTRATION_RULES, rows);
    const malformed = batch.receipt().rejected.map(({ kept, ...problem }) => problem);
    return this.writer.write(fleetId, "routine", async (stamp) => {
      const plan = await this.plan(fleetId, batch.items, "refused");
      const problems = [...malformed, ...plan.clashes].sort((one, two) => one.index - two.index);
      if (problems.length === 0 && !options.dryRun) {
        await this.carryOut(fleetId, stamp, plan, options.onProgress);
      }
      const { added, updated, unchanged } = plan;
      return { added: added.length, updated: updated.length, unchanged, problems };
    });
  }

  /** Binds a vehicle to the IoT unit that replaced its old one. */
  setDevice(fleetId: string, code: string, deviceId: string): Promise<Vehicle> {
    return this.writer.write(fleetId, "interactive", async (stamp) => {
      const vehicle = (await this.registry.byCode(fleetId, [code])).get(foldCode(code));
      if (!vehicle) throw notFound(`Vehicle ${code}`);
      const { id } = vehicle;
      const owner = (await this.registry.byDevice(fleetId, [deviceId])).get(deviceId);
      if (owner && owner.id !== id) {
        throw conflict("device_taken", `Device ${deviceId} already belongs to ${owner.code}`);
      }
      if (!owner) {
        await this.registry.setDevice(fleetId, stamp, { id, deviceId }, new Date());
        await this.telemetry.followNewDevice(fleetId, stamp, id);
        await this.commands.failForReplacedDevice(fleetId, id);
        await this.activity.append({ fleetId, operatorId: null }, [
          { vehicleId: id, kind: "device", before: vehicle.deviceId, after: deviceId },
        ]);
      }
      return this.vehicles.get(fleetId, id);
    });
  }

  private async plan(
    fleetId: string,
    items: ReadonlyMap<number, Registration>,
    repeats: "allowed" | "refused",
  ): Promise<RegistrationPlan> {
    const codes = Array.from(items.values(), ({ code }) => code);
    const deviceIds = Array.from(items.values(), ({ deviceId }) => deviceId);
    const byCode = await this.registry.byCode(fleetId, codes);
    const byDevice = await this.registry.byDevice(fleetId, deviceIds);
    return planRegistrations(items, { byCode, byDevice }, repeats);
  }

  private async carryOut(
    fleetId: string,
    stamp: number,
    { added, updated }: RegistrationPlan,
    onProgress?: ImportOptions["onProgress"],
  ): Promise<void> {
    await this.registry.setModels(fleetId, stamp, updated);
    await this.registry.add(fleetId, stamp, added, onProgress);
  }
}
