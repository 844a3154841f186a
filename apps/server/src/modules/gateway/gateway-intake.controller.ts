import {
  REGISTRATION_RULES,
  REPORT_RULES,
  TRIP_RULES,
  type DeviceReport,
  type Registration,
  type TripNotice,
} from "@kerbhound/domain/gateway";
import {
  batchReceiptSchema,
  type BatchReceipt,
  type GatewayBatch,
} from "@kerbhound/domain/gateway-batch";
import { Controller, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { GatewayCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { ReportIntakeService } from "../telemetry/report-intake.service.ts";
import { TripsService } from "../trips/trips.service.ts";
import { VehicleRegistryService } from "../vehicles/vehicle-registry.service.ts";
import { BatchBody } from "./batch-body.decorator.ts";

@Controller("gateway")
@OpenTo(["gateway"])
export class GatewayIntakeController {
  constructor(
    private readonly registry: VehicleRegistryService,
    private readonly reports: ReportIntakeService,
    private readonly trips: TripsService,
  ) {}

  @Post("vehicles")
  @HttpCode(200)
  @Replies("Register vehicles, or update their model", batchReceiptSchema)
  async takeVehicles(
    @Caller() { fleetId }: GatewayCaller,
    @BatchBody(REGISTRATION_RULES) batch: GatewayBatch<Registration>,
  ): Promise<BatchReceipt> {
    await this.registry.take(fleetId, batch);
    return batch.receipt();
  }

  @Post("reports")
  @HttpCode(200)
  @Replies("Store what vehicles report, in any order", batchReceiptSchema)
  async takeReports(
    @Caller() { fleetId }: GatewayCaller,
    @BatchBody(REPORT_RULES) batch: GatewayBatch<DeviceReport>,
  ): Promise<BatchReceipt> {
    await this.reports.take(fleetId, batch);
    return batch.receipt();
  }

  @Post("trips")
  @HttpCode(200)
  @Replies("Store the starts and ends of trips, in any order", batchReceiptSchema)
  async takeTrips(
    @Caller() { fleetId }: GatewayCaller,
    @BatchBody(TRIP_RULES) batch: GatewayBatch<TripNotice>,
  ): Promise<BatchReceipt> {
    await this.trips.take(fleetId, batch);
    return batch.receipt();
  }
}
