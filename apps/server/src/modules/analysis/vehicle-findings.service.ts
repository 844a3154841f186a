import type { Position } from "@kerbhound/domain/geo";
import { Injectable } from "@nestjs/common";

import { collectUnhurried, eachUnhurried, mapUnhurried } from "../../common/unhurried.ts";
import type { Finding } from "../insights/insights.types.ts";
import type { FleetMoment, RiderRecord, StartsProbe, StreetVehicle } from "./analysis.types.ts";
import { HISTORY_MS } from "./demand/demand-cells.ts";
import {
  detectDamage,
  rowToWatch,
  SIDE_BY_SIDE_M,
  type PassingTrade,
} from "./detectors/damage.detector.ts";
import { detectIdle } from "./detectors/idle.detector.ts";
import { detectLowBattery } from "./detectors/low-battery.detector.ts";
import { detectMisparked, STRAY_BEYOND_M } from "./detectors/misparked.detector.ts";
import { GIVEN_UP_WITHIN_MS } from "./detectors/rider-record.ts";
import { isRideable } from "./detectors/vehicle-rules.ts";
import { EvidenceRepository } from "./evidence.repository.ts";
import { NearbyStartsRepository } from "./nearby-starts.repository.ts";
import { PointGrid } from "./point-grid.ts";
import { vanStops, WALK_M, type VanStop } from "./van-stops.ts";

/** Gathers the evidence on a fleet's vehicles, and hands it to the four detectors that judge them. */
@Injectable()
export class VehicleFindingsService {
  constructor(
    private readonly evidence: EvidenceRepository,
    private readonly starts: NearbyStartsRepository,
  ) {}

  async find(
    fleet: FleetMoment,
    vehicles: StreetVehicle[],
    hasHistory: boolean,
  ): Promise<Finding[]> {
    const records = await this.riderRecords(fleet, vehicles);
    const trades = await this.passingTrade(fleet, vehicles);
    const strays = new Set(hasHistory ? await this.strays(fleet, vehicles) : []);
    return [
      ...(await collectUnhurried(detectIdle(vehicles, fleet))),
      ...(await collectUnhurried(detectLowBattery(vehicles, fleet))),
      ...(await collectUnhurried(detectMisparked(vehicles, { records, strays }, fleet))),
      ...(await mapUnhurried(vehicles, (vehicle) =>
        detectDamage(
          vehicle,
          { record: records.get(vehicle.id), trade: trades.get(vehicle) },
          fleet,
        ),
      )),
    ];
  }

  /** Only for the few vehicles that riders may have something against. */
  private async riderRecords(
    fleet: FleetMoment,
    vehicles: StreetVehicle[],
  ): Promise<Map<string, RiderRecord>> {
    const complaints = await this.evidence.listComplaints(fleet.id, GIVEN_UP_WITHIN_MS);
    const ids = vehicles
      .filter(
        ({ id, lastTripMs }) =>
          (lastTripMs ?? Infinity) <= GIVEN_UP_WITHIN_MS || complaints.has(id),
      )
      .map(({ id }) => id);
    const trips = await this.evidence.listLastTrips(fleet.id, ids);
    return new Map(
      ids.map((id) => [id, { trips: trips.get(id) ?? [], complaints: complaints.get(id) ?? [] }]),
    );
  }

  private async passingTrade(
    fleet: FleetMoment,
    vehicles: StreetVehicle[],
  ): Promise<Map<StreetVehicle, PassingTrade>> {
    const rideable = new PointGrid(
      vehicles.filter((one) => isRideable(one, fleet)),
      SIDE_BY_SIDE_M,
    );
    const probes = await mapUnhurried(vehicles, (vehicle) => {
      const rowSize = rowToWatch(vehicle, rideable, fleet);
      if (rowSize === undefined) return undefined;
      const { lat, lng, unriddenSinceMs } = vehicle;
      return { vehicle, rowSize, lat, lng, fromMs: unriddenSinceMs, toMs: fleet.nowMs };
    });
    const rides = await this.starts.count(fleet.id, probes, SIDE_BY_SIDE_M);
    return new Map(
      probes.map(({ vehicle, rowSize }, at) => [vehicle, { rowSize, rides: rides[at] ?? 0 }]),
    );
  }

  /** One start near a van stop clears all its vehicles. The rest are asked about by 10 m squares. */
  private async strays(fleet: FleetMoment, vehicles: StreetVehicle[]): Promise<StreetVehicle[]> {
    const span = { fromMs: fleet.nowMs - HISTORY_MS, toMs: fleet.nowMs };
    const parked = vehicles.filter(({ inTrip }) => !inTrip);
    const stops = await mapUnhurried(vanStops(parked), (stop) => ({ ...stop, ...span }));
    const doubtful = await this.starts.withoutAny(fleet.id, stops, STRAY_BEYOND_M - WALK_M);

    const squareOf = ({ lat, lng }: Position): string => `${lat.toFixed(4)} ${lng.toFixed(4)}`;
    const squares = new Map<string, StartsProbe & VanStop<StreetVehicle>>();
    await eachUnhurried(
      doubtful.flatMap((stop) => stop.vehicles),
      (vehicle) => {
        const square = squareOf(vehicle);
        const probe = squares.get(square) ?? {
          lat: vehicle.lat,
          lng: vehicle.lng,
          ...span,
          vehicles: [],
        };
        probe.vehicles.push(vehicle);
        squares.set(square, probe);
      },
    );
    const far = await this.starts.withoutAny(fleet.id, [...squares.values()], STRAY_BEYOND_M);
    return far.flatMap((square) => square.vehicles);
  }
}
