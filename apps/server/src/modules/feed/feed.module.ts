import { Module } from "@nestjs/common";

import { FeedController } from "./feed.controller.ts";
import { FeedRepository } from "./feed.repository.ts";
import { FeedService } from "./feed.service.ts";

@Module({ controllers: [FeedController], providers: [FeedRepository, FeedService] })
export class FeedModule {}
