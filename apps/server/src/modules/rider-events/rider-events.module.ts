import { Module } from "@nestjs/common";

import { RiderEventsController } from "./rider-events.controller.ts";
import { RiderEventsRepository } from "./rider-events.repository.ts";
import { RiderEventsService } from "./rider-events.service.ts";

@Module({
  controllers: [RiderEventsController],
  providers: [RiderEventsRepository, RiderEventsService],
})
export class RiderEventsModule {}
