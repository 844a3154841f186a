import { Controller, Get } from "@nestjs/common";
import { z } from "zod";

import { OpenTo } from "../../common/access/access.decorators.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { HealthCheckRepository } from "./health.repository.ts";

const healthySchema = z.object({ status: z.literal("ok") });

@Controller("health")
export class HealthCheckController {
  constructor(private readonly database: HealthCheckRepository) {}

  @Get()
  @OpenTo(["anyone"])
  @Replies("Check that the server and its database answer", healthySchema)
  async check(): Promise<z.infer<typeof healthySchema>> {
    await this.database.ping();
    return { status: "ok" };
  }
}
