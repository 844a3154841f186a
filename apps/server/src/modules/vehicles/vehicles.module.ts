import { Module } from "@nestjs/common";

import { ActivityModule } from "../activity/activity.module.ts";
import { CommandsModule } from "../commands/commands.module.ts";
import { HoldsModule } from "../holds/holds.module.ts";
import { TelemetryModule } from "../telemetry/telemetry.module.ts";
import { VehicleEditsService } from "./vehicle-edits.service.ts";
import { VehicleRegistryRepository } from "./vehicle-registry.repository.ts";
import { VehicleRegistryService } from "./vehicle-registry.service.ts";
import { VehiclesController } from "./vehicles.controller.ts";
import { VehiclesRepository } from "./vehicles.repository.ts";
import { VehiclesService } from "./vehicles.service.ts";

const shared = [
  VehicleEditsService,
  VehicleRegistryRepository,
  VehicleRegistryService,
  VehiclesRepository,
  VehiclesService,
];

@Module({
  imports: [ActivityModule, CommandsModule, HoldsModule, TelemetryModule],
  controllers: [VehiclesController],
  providers: shared,
  exports: shared,
})
export class VehiclesModule {}
