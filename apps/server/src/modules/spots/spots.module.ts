import { Module } from "@nestjs/common";

import { HoldsModule } from "../holds/holds.module.ts";
import { VehiclesModule } from "../vehicles/vehicles.module.ts";
import { DeparturesService } from "./departures.service.ts";
import { ReservationsController } from "./reservations.controller.ts";
import { ReservationsService } from "./reservations.service.ts";
import { SpotsController } from "./spots.controller.ts";
import { SpotsRepository } from "./spots.repository.ts";
import { SpotsService } from "./spots.service.ts";
import { StaysRepository } from "./stays.repository.ts";

@Module({
  imports: [HoldsModule, VehiclesModule],
  controllers: [ReservationsController, SpotsController],
  providers: [
    DeparturesService,
    ReservationsService,
    SpotsRepository,
    SpotsService,
    StaysRepository,
  ],
  exports: [DeparturesService, SpotsService],
})
export class SpotsModule {}
