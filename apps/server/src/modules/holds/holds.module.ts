import { Module } from "@nestjs/common";

import { ActivityModule } from "../activity/activity.module.ts";
import { HoldsRepository } from "./holds.repository.ts";
import { HoldsService } from "./holds.service.ts";
import { ReservationsRepository } from "./reservations.repository.ts";

/** Apart from the spots module, since a release edits a vehicle and an edit can cancel a hold. */
@Module({
  imports: [ActivityModule],
  providers: [HoldsRepository, HoldsService, ReservationsRepository],
  exports: [HoldsService, ReservationsRepository],
})
export class HoldsModule {}
