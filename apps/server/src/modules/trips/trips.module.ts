import { Module } from "@nestjs/common";

import { ActivityModule } from "../activity/activity.module.ts";
import { CommandsModule } from "../commands/commands.module.ts";
import { SpotsModule } from "../spots/spots.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { TripsRepository } from "./trips.repository.ts";
import { TripsService } from "./trips.service.ts";

@Module({
  imports: [ActivityModule, CommandsModule, SpotsModule, VehiclesModule],
  providers: [TripsRepository, TripsService],
  exports: [TripsRepository, TripsService],
})
export class TripsModule {}
