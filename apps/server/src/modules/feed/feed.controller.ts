import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import { Controller, Get, Query, Res } from "@nestjs/common";
import type { Response } from "express";
import { z } from "zod";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { FeedService } from "./feed.service.ts";

const sinceSchema = z.string("Must be the cursor of an earlier reply").max(200).optional();

@Controller("vehicles/feed")
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @OpenTo(["operator"])
  @Replies("What changed since a cursor, or the whole fleet; see docs/live-feed.md")
  async poll(
    @Caller() { fleetId }: OperatorCaller,
    @Query("since", { schema: sinceSchema }) since: string | undefined,
    @Res() response: Response,
  ): Promise<void> {
    const gzipped = await this.feed.gzippedReply(fleetId, since);
    response.type("json").vary("Accept-Encoding");
    if (response.req.acceptsEncodings("gzip"))
      response.set("Content-Encoding", "gzip").end(gzipped);
    else response.end(await promisify(gunzip)(gzipped));
  }
}
