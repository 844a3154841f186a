import { Module } from "@nestjs/common";

import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { RiderEventsController } from "./rider-events.controller.ts";
import { RiderEventsRepository } from "./rider-events.repository.ts";
import { RiderEventsService } from "./rider-events.service.ts";

@Module({
  imports: [VehiclesModule],
  controllers: [RiderEventsController],
  providers: [RiderEventsRepository, RiderEventsService],
})
export class RiderEventsModule {}
