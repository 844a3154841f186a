import { nullAsAbsent, orWholeRecord } from "@kerbhound/domain/request-forms";
import { PassThrough } from "node:stream";

import {
  vehicleEditSchema,
  vehicleSchema,
  type Vehicle,
  type VehicleEdit,
} from "@kerbhound/domain/vehicle";
import { vehicleDetailSchema } from "@kerbhound/domain/vehicle-detail";
import { Body, Controller, Get, Patch, StreamableFile } from "@nestjs/common";
import { z } from "zod";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { AnyCaller, OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { WritesFleet } from "../../common/operator-writes/writes-fleet.decorator.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { VehiclesService } from "./vehicles.service.ts";

const editSchema = nullAsAbsent(orWholeRecord(vehicleEditSchema, vehicleDetailSchema));

@Controller("vehicles")
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  @Get()
  @OpenTo(["operator", "gateway"])
  @Replies("Every vehicle, straight from the database", z.object({ items: z.array(vehicleSchema) }))
  async list(@Caller() { fleetId }: AnyCaller): Promise<StreamableFile> {
    // Turned into bytes a slice at a time, so a large fleet neither fills the heap nor stalls polls.
    const body = new PassThrough();
    body.write('{"items":[');
    let separator = "";
    for await (const slice of this.vehicles.list(fleetId)) {
      body.write(separator + JSON.stringify(slice).slice(1, -1));
      separator = ",";
    }
    return new StreamableFile(body.end("]}"), { type: "application/json; charset=utf-8" });
  }

  @Patch(":id")
  @OpenTo(["operator"])
  @WritesFleet()
  @Replies("Set a vehicle's mode or tags, if its version still stands", vehicleSchema)
  edit(
    @Caller() caller: OperatorCaller,
    @IdParam() id: string,
    @Body({ schema: editSchema }) edit: VehicleEdit,
  ): Promise<Vehicle> {
    return this.vehicles.edit(caller, id, edit);
  }
}
