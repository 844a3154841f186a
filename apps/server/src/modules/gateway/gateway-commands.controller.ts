import {
  ANSWER_RULES,
  claimedCommandSchema,
  commandClaimSchema,
  type ClaimedCommand,
  type CommandAnswer,
  type CommandClaim,
} from "@kerbhound/domain/gateway";
import {
  batchReceiptSchema,
  type BatchReceipt,
  type GatewayBatch,
} from "@kerbhound/domain/gateway-batch";
import { Body, Controller, HttpCode, Post, Res } from "@nestjs/common";
import type { Response } from "express";
import { z } from "zod";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { GatewayCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { CommandAnswersService } from "../commands/command-answers.service.ts";
import { CommandClaimsService } from "../commands/command-claims.service.ts";
import { BatchBody } from "./batch-body.decorator.ts";

@Controller("gateway/commands")
@OpenTo(["gateway"])
export class GatewayCommandsController {
  constructor(
    private readonly claims: CommandClaimsService,
    private readonly answers: CommandAnswersService,
  ) {}

  @Post("claim")
  @HttpCode(200)
  @Replies(
    "Take the waiting commands, or wait for some",
    z.object({ items: z.array(claimedCommandSchema) }),
  )
  async claim(
    @Caller() { fleetId }: GatewayCaller,
    @Body({ schema: commandClaimSchema }) { waitSeconds }: CommandClaim,
    @Res({ passthrough: true }) response: Response,
  ): Promise<{ items: ClaimedCommand[] }> {
    const line = new AbortController();
    response.once("close", () => line.abort());
    if (response.closed) line.abort();
    return { items: await this.claims.claim(fleetId, waitSeconds, line.signal) };
  }

  @Post("results")
  @HttpCode(200)
  @Replies("Say how claimed commands went", batchReceiptSchema)
  async takeResults(
    @Caller() { fleetId }: GatewayCaller,
    @BatchBody(ANSWER_RULES) batch: GatewayBatch<CommandAnswer>,
  ): Promise<BatchReceipt> {
    await this.answers.take(fleetId, batch);
    return batch.receipt();
  }
}
