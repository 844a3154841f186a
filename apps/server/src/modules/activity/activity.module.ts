import { Module } from "@nestjs/common";

import { ActivityRepository } from "./activity.repository.ts";

@Module({ providers: [ActivityRepository], exports: [ActivityRepository] })
export class ActivityModule {}
