import {
  insightCountSchema,
  insightKindSchema,
  insightPageSchema,
  insightSchema,
  type Insight,
  type InsightCount,
  type InsightKind,
  type InsightPage,
} from "@kerbhound/domain/insight";
import { idSchema, timeSchema } from "@kerbhound/domain/primitives";
import { Controller, Get, HttpCode, Post, Query } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { WritesFleet } from "../../common/operator-writes/writes-fleet.decorator.ts";
import { afterSchema } from "../../common/paging.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { InsightsService } from "./insights.service.ts";

const createdAfterSchema = timeSchema.transform((time) => new Date(time)).optional();

@Controller("insights")
export class InsightsController {
  constructor(private readonly insights: InsightsService) {}

  @Get()
  @OpenTo(["operator"])
  @Replies("The open insights, newest first", insightPageSchema)
  page(
    @Caller() { fleetId }: OperatorCaller,
    @Query("kind", { schema: insightKindSchema.optional() }) kind?: InsightKind,
    @Query("after", { schema: afterSchema(idSchema) }) afterId?: string,
  ): Promise<InsightPage> {
    return this.insights.page(fleetId, kind, afterId);
  }

  @Get("count")
  @OpenTo(["operator"])
  @Replies("How many open insights were raised after a time", insightCountSchema)
  count(
    @Caller() { fleetId }: OperatorCaller,
    @Query("createdAfter", { schema: createdAfterSchema }) createdAfter?: Date,
  ): Promise<InsightCount> {
    return this.insights.count(fleetId, createdAfter);
  }

  @Get(":id")
  @OpenTo(["operator"])
  @Replies("One insight, even if closed or dismissed", insightSchema)
  get(@Caller() { fleetId }: OperatorCaller, @IdParam() id: string): Promise<Insight> {
    return this.insights.get(fleetId, id);
  }

  @Post(":id/dismiss")
  @HttpCode(200)
  @OpenTo(["supervisor"])
  @WritesFleet()
  @Replies("Closes an insight and keeps it away for 24 hours", insightSchema)
  dismiss(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<Insight> {
    return this.insights.dismiss(caller, id);
  }
}
