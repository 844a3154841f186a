import { batchSchema, type BatchReceipt } from "@kerbhound/domain/gateway-batch";
import { RIDER_EVENT_RULES } from "@kerbhound/domain/rider-event";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { GatewayCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { RiderEventsService } from "./rider-events.service.ts";

@Controller("gateway/rider-events")
export class RiderEventsController {
  constructor(private readonly events: RiderEventsService) {}

  @Post()
  @HttpCode(200)
  @OpenTo(["gateway"])
  @Replies("Stores riders' searches, failed unlocks and reports")
  take(
    @Caller() { fleetId }: GatewayCaller,
    @Body({ schema: batchSchema(RIDER_EVENT_RULES) }) body: unknown[],
  ): Promise<BatchReceipt> {
    return this.events.take(fleetId, body);
  }
}
