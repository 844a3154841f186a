import type { BatchReceipt, GatewayBatch } from "@kerbhound/domain/gateway-batch";
import { RIDER_EVENT_RULES, type RiderEvent } from "@kerbhound/domain/rider-event";
import { Controller, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { GatewayCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { BatchBody } from "../gateway/batch-body.decorator.ts";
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
    @BatchBody(RIDER_EVENT_RULES) batch: GatewayBatch<RiderEvent>,
  ): Promise<BatchReceipt> {
    return this.events.take(fleetId, batch);
  }
}
