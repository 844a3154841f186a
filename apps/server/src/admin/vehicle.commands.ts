import { deviceIdSchema, vehicleCodeSchema } from "@kerbhound/domain/gateway";
import type { INestApplicationContext } from "@nestjs/common";
import type { Command } from "commander";

import { VehicleRegistryService } from "../modules/vehicles/vehicle-registry.service.ts";
import { VehiclesModule } from "../modules/vehicles/vehicles.module.ts";
import { withServices } from "./admin-context.ts";
import { fleetOption, parsedBy } from "./admin-options.ts";
import type { AdminOutcome } from "./admin-output.ts";
import { importVehicleList, type ListImport } from "./vehicle-list/import-vehicle-list.ts";

async function importList(
  services: INestApplicationContext,
  order: ListImport,
): Promise<AdminOutcome> {
  const counts = await importVehicleList(services.get(VehicleRegistryService), order);
  const summary = `${counts.added} added, ${counts.updated} updated, ${counts.unchanged} unchanged.`;
  const text = order.dryRun ? `Nothing was written. An import would give: ${summary}` : summary;
  return { json: counts, text };
}

async function setDevice(
  services: INestApplicationContext,
  { fleet, code, deviceId }: { fleet: string; code: string; deviceId: string },
): Promise<AdminOutcome> {
  const vehicle = await services.get(VehicleRegistryService).setDevice(fleet, code, deviceId);
  return { json: vehicle, text: `${vehicle.code} now has device ${vehicle.deviceId}.` };
}

export function addVehicleCommands(program: Command): void {
  const vehicles = program.command("vehicles").description("register hardware");
  vehicles
    .command("import")
    .description("register a supplier's list, all of it or nothing")
    .argument("<file>", "a CSV file with the columns code, deviceId (or IMEI) and model")
    .addOption(fleetOption())
    .option("--dry-run", "check and count, but write nothing")
    .action((file: string, options: Omit<ListImport, "file">, command: Command) =>
      withServices(importList, [VehiclesModule])({ ...options, file }, command),
    );
  vehicles
    .command("set-device")
    .description("bind a vehicle to a swapped IoT unit, failing its pending commands")
    .addOption(fleetOption())
    .requiredOption("--code <code>", "the vehicle's code", parsedBy(vehicleCodeSchema))
    .requiredOption("--device-id <id>", "the new unit's id", parsedBy(deviceIdSchema))
    .action(withServices(setDevice, [VehiclesModule]));
}
