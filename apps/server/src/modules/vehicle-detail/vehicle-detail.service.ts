import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import { Injectable } from "@nestjs/common";

import { ActivityRepository } from "../activity/activity.repository.ts";
import { ReservationsRepository } from "../holds/reservations.repository.ts";
import { InsightsService } from "../insights/insights.service.ts";
import { TaskReadsService } from "../tasks/task-reads.service.ts";
import { TelemetryRepository } from "../telemetry/telemetry.repository.ts";
import { TripsRepository } from "../trips/trips.repository.ts";
import { VehiclesService } from "../vehicles/vehicles.service.ts";

const TRIPS_SHOWN = 10;
const ACTIVITY_SHOWN = 30;

@Injectable()
export class VehicleDetailService {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly reservations: ReservationsRepository,
    private readonly telemetry: TelemetryRepository,
    private readonly trips: TripsRepository,
    private readonly tasks: TaskReadsService,
    private readonly insights: InsightsService,
    private readonly activity: ActivityRepository,
  ) {}

  async get(fleetId: string, id: string): Promise<VehicleDetail> {
    const [vehicle, activity, [lastCommand = null], [hold = null]] = await Promise.all([
      this.vehicles.get(fleetId, id),
      this.activity.latest(fleetId, id, ACTIVITY_SHOWN),
      this.activity.latest(fleetId, id, 1, "command"),
      this.reservations.holdsOf(fleetId, [id]),
    ]);
    // Read after the commands, so that a confirmed lock never shows beside an open one.
    const [{ inTrip, ...readings }, trips, tasks, insights] = await Promise.all([
      this.telemetry.hardwareOf(fleetId, id),
      this.trips.latest(fleetId, id, TRIPS_SHOWN),
      this.tasks.activeFor(fleetId, id),
      this.insights.flagging(fleetId, id),
    ]);
    const hardware = { ...readings, iotOnline: vehicle.state !== "offline" };
    return { ...vehicle, inTrip, hold, hardware, trips, tasks, insights, activity, lastCommand };
  }
}
