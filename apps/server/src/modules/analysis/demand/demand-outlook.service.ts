import { HOUR_MS } from "@kerbhound/domain/durations";
import { Injectable } from "@nestjs/common";

import { eachUnhurried, mapUnhurried } from "../../../common/unhurried.ts";
import { Postgres } from "../../../common/database/postgres.ts";
import type { FleetMoment } from "../analysis.types.ts";
import {
  cellAt,
  CHART_HOURS,
  CHART_HOURS_BEFORE,
  HISTORY_MS,
  type DemandOutlook,
} from "./demand-cells.ts";
import { DemandForecaster } from "./demand-forecaster.ts";
import { HourlyTripsRepository, type CellTrips } from "./hourly-trips.repository.ts";
import { wallClockHour } from "./week-tally.ts";

const FEWEST_DAYS_OF_HISTORY = 7;

@Injectable()
export class DemandOutlookService {
  /** A forecast stands until the clock moves its window or a late trip changes its history. */
  private readonly latest = new Map<string, { basis: string; outlook: DemandOutlook | null }>();

  constructor(
    private readonly postgres: Postgres,
    private readonly hourly: HourlyTripsRepository,
  ) {}

  /** The rides to expect from the nearest whole hour on. Null with too little history. */
  async get(fleet: FleetMoment): Promise<DemandOutlook | null> {
    const thisHour = new Date(Math.floor(fleet.nowMs / HOUR_MS) * HOUR_MS);
    await this.hourly.forgetBefore(fleet.id, new Date(thisHour.getTime() - HISTORY_MS));
    // Only ever backward, so that trips arriving meanwhile cannot keep the run here.
    let before: string | undefined = thisHour.toISOString();
    while (before) before = await this.recountSomeHours(fleet.id, before);

    const windowStartMs = Math.round(fleet.nowMs / HOUR_MS) * HOUR_MS;
    const revision = await this.hourly.latestRevision(fleet.id, thisHour);
    const basis = JSON.stringify([thisHour, windowStartMs, revision, fleet.timezone]);
    const latest = this.latest.get(fleet.id);
    if (latest?.basis === basis) return latest.outlook;

    const outlook = await this.forecast(fleet, thisHour, windowStartMs);
    this.latest.set(fleet.id, { basis, outlook });
    return outlook;
  }

  /** Gives the oldest hour that it counted, if any. */
  private recountSomeHours(fleetId: string, before: string): Promise<string | undefined> {
    return this.postgres.transaction(async () => {
      const hours = await this.hourly.takeUncounted(fleetId, before);
      for (const hour of hours) {
        const cells = new Map<string, CellTrips>();
        await eachUnhurried(await this.hourly.listPlaces(fleetId, hour), (place) => {
          const cell = cellAt(place);
          const [, starts, arrivals, lat, lng] = cells.get(cell) ?? [
            cell,
            0,
            0,
            place.lat,
            place.lng,
          ];
          cells.set(cell, [cell, starts + place.starts, arrivals + place.arrivals, lat, lng]);
        });
        await this.hourly.store(fleetId, { hour, cells: [...cells.values()] });
      }
      return hours[0];
    });
  }

  private async forecast(
    { id: fleetId, timezone }: FleetMoment,
    thisHour: Date,
    windowStartMs: number,
  ): Promise<DemandOutlook | null> {
    const forecaster = new DemandForecaster(wallClockHour(thisHour.getTime(), timezone));
    const busiest = new Map<string, CellTrips>();
    for await (const { hour, cells } of this.hourly.hoursBefore(fleetId, thisHour)) {
      const localHour = wallClockHour(Date.parse(hour), timezone);
      await eachUnhurried(cells, (counted) => {
        const [cell, starts, arrivals] = counted;
        forecaster.learn(localHour, cell, starts, arrivals);
        if (starts >= (busiest.get(cell)?.[1] ?? 0)) busiest.set(cell, counted);
      });
    }
    if (forecaster.daysOfHistory < FEWEST_DAYS_OF_HISTORY) return null;

    const hours = Array.from({ length: CHART_HOURS }, (_, at) =>
      wallClockHour(windowStartMs + (at - CHART_HOURS_BEFORE) * HOUR_MS, timezone),
    );
    const cells = await mapUnhurried(forecaster.forecast(hours), ([cell, rides]) => {
      const [, , , lat, lng] = busiest.get(cell)!;
      return [cell, { lat, lng, rides }] as const;
    });
    return { windowStartMs, cells: new Map(cells) };
  }
}
