import { vehicleSchema, type Vehicle } from "@kerbhound/domain/vehicle";
import {
  tripClosureSchema,
  vehicleDetailSchema,
  type TripClosure,
  type VehicleDetail,
} from "@kerbhound/domain/vehicle-detail";
import { Body, Controller, Get, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { WritesFleet } from "../../common/operator-writes/writes-fleet.decorator.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { TripsService } from "../trips/trips.service.ts";
import { VehicleDetailService } from "./vehicle-detail.service.ts";

@Controller("vehicles/:id")
export class VehicleDetailController {
  constructor(
    private readonly details: VehicleDetailService,
    private readonly trips: TripsService,
  ) {}

  @Get()
  @OpenTo(["operator"])
  @Replies("A vehicle with its hardware, trips, tasks, insights and activity", vehicleDetailSchema)
  get(@Caller() { fleetId }: OperatorCaller, @IdParam() id: string): Promise<VehicleDetail> {
    return this.details.get(fleetId, id);
  }

  @Post("close-trip")
  @HttpCode(200)
  @OpenTo(["supervisor"])
  @WritesFleet()
  @Replies("End a trip whose end the gateway never sent", vehicleSchema)
  closeTrip(
    @Caller() caller: OperatorCaller,
    @IdParam() id: string,
    @Body({ schema: tripClosureSchema }) { tripId }: TripClosure,
  ): Promise<Vehicle> {
    return this.trips.close(caller, id, tripId);
  }
}
