import { Module } from "@nestjs/common";

import { InsightPushService } from "./insight-push.service.ts";
import { RelayClient } from "./relay.client.ts";
import { WaitingPushesRepository } from "./waiting-pushes.repository.ts";

@Module({
  providers: [InsightPushService, RelayClient, WaitingPushesRepository],
  exports: [InsightPushService],
})
export class InsightPushModule {}
