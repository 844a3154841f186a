import {
  newSpotSchema,
  spotDetailSchema,
  spotEditSchema,
  spotListSchema,
  spotSchema,
  type Spot,
  type SpotDetail,
  type SpotEdit,
  type SpotFields,
  type SpotList,
} from "@kerbhound/domain/spot";
import { Body, Controller, Get, Patch, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { SpotsService } from "./spots.service.ts";

@Controller("spots")
export class SpotsController {
  constructor(private readonly spots: SpotsService) {}

  @Get()
  @OpenTo(["operator"])
  @Replies("Every spot with its counts, by name", spotListSchema)
  async list(@Caller() { fleetId }: OperatorCaller): Promise<SpotList> {
    return { items: await this.spots.list(fleetId) };
  }

  @Get(":id")
  @OpenTo(["operator"])
  @Replies("A spot with its reservations and the vehicles present", spotDetailSchema)
  detail(@Caller() { fleetId }: OperatorCaller, @IdParam() id: string): Promise<SpotDetail> {
    return this.spots.detail(fleetId, id);
  }

  @Post()
  @OpenTo(["supervisor"])
  @Replies("Create a spot", spotSchema)
  create(
    @Caller() { fleetId }: OperatorCaller,
    @Body({ schema: newSpotSchema }) fields: SpotFields,
  ): Promise<Spot> {
    return this.spots.create(fleetId, fields);
  }

  @Patch(":id")
  @OpenTo(["supervisor"])
  @Replies("Change some of a spot's fields", spotSchema)
  edit(
    @Caller() { fleetId }: OperatorCaller,
    @IdParam() id: string,
    @Body({ schema: spotEditSchema }) edit: SpotEdit,
  ): Promise<Spot> {
    return this.spots.edit(fleetId, id, edit);
  }
}
