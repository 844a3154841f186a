import { Module } from "@nestjs/common";

import { HealthCheckController } from "./health.controller.ts";
import { HealthCheckRepository } from "./health.repository.ts";

@Module({ controllers: [HealthCheckController], providers: [HealthCheckRepository] })
export class HealthCheckModule {}
