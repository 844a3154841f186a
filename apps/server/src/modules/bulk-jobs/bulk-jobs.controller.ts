import {
  bulkJobSchema,
  commandOrderSchema,
  jobOrderSchema,
  type BulkJob,
  type CommandOrder,
  type JobOrder,
} from "@kerbhound/domain/bulk-job";
import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import { z } from "zod";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { IdParam } from "../../common/id-param.decorator.ts";
import { WritesFleet } from "../../common/operator-writes/writes-fleet.decorator.ts";
import { afterTimeSchema, type AfterTime } from "../../common/paging.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { BulkJobsService } from "./bulk-jobs.service.ts";
import { JobHistoryService } from "./job-history.service.ts";

const mineSchema = z.stringbool("Must be true or false").optional();

@Controller()
@OpenTo(["operator"])
export class BulkJobsController {
  constructor(
    private readonly jobs: BulkJobsService,
    private readonly history: JobHistoryService,
  ) {}

  @Post("bulk-jobs")
  @WritesFleet()
  @Replies("Act on up to 200 vehicles; hardware jobs are a supervisor's", bulkJobSchema)
  send(
    @Caller() caller: OperatorCaller,
    @Body({ schema: jobOrderSchema }) order: JobOrder,
  ): Promise<BulkJob> {
    return this.jobs.send(caller, order);
  }

  @Post("vehicles/:id/commands")
  @WritesFleet()
  @Replies("Send one vehicle a command, as a job of one; reboot is a supervisor's", bulkJobSchema)
  command(
    @Caller() caller: OperatorCaller,
    @IdParam() vehicleId: string,
    @Body({ schema: commandOrderSchema }) order: CommandOrder,
  ): Promise<BulkJob> {
    return this.jobs.command(caller, vehicleId, order);
  }

  @Get("bulk-jobs")
  @Replies("The fleet's jobs, or the caller's own, newest first", pagedSchema(bulkJobSchema))
  list(
    @Caller() caller: OperatorCaller,
    @Query("after", { schema: afterTimeSchema }) after: AfterTime,
    @Query("mine", { schema: mineSchema }) mine: boolean | undefined,
  ): Promise<Paged<BulkJob>> {
    return this.history.page(caller.fleetId, mine ? caller.id : undefined, after);
  }

  @Get("bulk-jobs/:id")
  @Replies("A job, with each vehicle's result so far", bulkJobSchema)
  get(@Caller() { fleetId }: OperatorCaller, @IdParam() id: string): Promise<BulkJob> {
    return this.history.get(fleetId, id);
  }

  @Post("bulk-jobs/:id/undo")
  @WritesFleet()
  @Replies("Reverse what a tags or mode job changed, as a new job", bulkJobSchema)
  undo(@Caller() caller: OperatorCaller, @IdParam() id: string): Promise<BulkJob> {
    return this.jobs.undo(caller, id);
  }
}
