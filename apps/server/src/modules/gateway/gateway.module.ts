import { Module } from "@nestjs/common";

import { CommandsModule } from "../commands/commands.module.ts";
import { TelemetryModule } from "../telemetry/telemetry.module.ts";
import { TripsModule } from "../trips/trips.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { GatewayCommandsController } from "./gateway-commands.controller.ts";
import { GatewayIntakeController } from "./gateway-intake.controller.ts";

@Module({
  imports: [CommandsModule, TelemetryModule, TripsModule, VehiclesModule],
  controllers: [GatewayCommandsController, GatewayIntakeController],
})
export class GatewayModule {}
