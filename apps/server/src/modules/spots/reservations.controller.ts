import {
  HOLD_MINUTES,
  releaseOrderSchema,
  releaseOutcomeSchema,
  reservationListSchema,
  reservationSchema,
  reserveOrderSchema,
  type ReleaseOrder,
  type ReleaseOutcome,
  type Reservation,
  type ReservationList,
  type ReserveOrder,
} from "@kerbhound/domain/reservation";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { WritesFleet } from "../../common/operator-writes/writes-fleet.decorator.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { ReservationsService } from "./reservations.service.ts";

@Controller()
export class ReservationsController {
  constructor(private readonly reservations: ReservationsService) {}

  @Post("spots/:id/reservations")
  @OpenTo(["operator"])
  @WritesFleet()
  @Replies(
    `Hold a slot for ${HOLD_MINUTES} minutes for each vehicle, or for none`,
    reservationListSchema,
  )
  async reserve(
    @Caller() caller: OperatorCaller,
    @IdParam() spotId: string,
    @Body({ schema: reserveOrderSchema }) { vehicleIds }: ReserveOrder,
  ): Promise<ReservationList> {
    return { items: await this.reservations.reserve(caller, spotId, vehicleIds) };
  }

  @Post("spots/:id/release")
  @HttpCode(200)
  @OpenTo(["operator"])
  @WritesFleet()
  @Replies("Release those of the named holds whose vehicles are in the spot", releaseOutcomeSchema)
  releaseMany(
    @Caller() caller: OperatorCaller,
    @IdParam() spotId: string,
    @Body({ schema: releaseOrderSchema }) { reservationIds }: ReleaseOrder,
  ): Promise<ReleaseOutcome> {
    return this.reservations.releaseMany(caller, spotId, reservationIds);
  }

  @Post("reservations/:id/release")
  @HttpCode(200)
  @OpenTo(["operator"])
  @WritesFleet()
  @Replies("Mark a held vehicle as placed in its spot, which sets it live", reservationSchema)
  release(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<Reservation> {
    return this.reservations.release(caller, id);
  }

  @Post("reservations/:id/cancel")
  @HttpCode(200)
  @OpenTo(["operator"])
  @WritesFleet()
  @Replies("Give up a hold, as its holder or a supervisor", reservationSchema)
  cancel(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<Reservation> {
    return this.reservations.cancel(caller, id);
  }
}
