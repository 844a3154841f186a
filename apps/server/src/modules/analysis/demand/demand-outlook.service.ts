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
import {
  HourlyTripsRepository,
  STEPS_A_DEGREE,
  type CellTrips,
  type PlaceTrips,
} from "./hourly-trips.repository.ts";
import { wallClockHour } from "./week-tally.ts";

const FEWEST_DAYS_OF_HISTORY = 7;

/** Each cell takes the position of the first of its places. */
async function tallyByCell(places: PlaceTrips[]): Promise<CellTrips[]> {
  const cells = new Map<string, CellTrips>();
  await eachUnhurried(places, ([north, east, starts, arrivals]) => {
    const place = { lat: north / STEPS_A_DEGREE, lng: east / STEPS_A_DEGREE };
    const cell = cellAt(place);
    const tally = cells.get(cell) ?? [cell, 0, 0, place.lat, place.lng];
    tally[1] += starts;
    tally[2] += arrivals;
    cells.set(cell, tally);
  });
  return [...cells.values()];
}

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
      const counted = [];
      let places = hours[0] ? await this.hourly.listPlaces(fleetId, hours[0]) : [];
      for (const [at, hour] of hours.entries()) {
        // PostgreSQL reads the next hour while this one is tallied.
        const nextHour = hours[at + 1];
        const [nextPlaces, cells] = await Promise.all([
          nextHour ? this.hourly.listPlaces(fleetId, nextHour) : [],
          tallyByCell(places),
        ]);
        counted.push({ hour, cells });
        places = nextPlaces;
      }
      await this.hourly.store(fleetId, counted);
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
