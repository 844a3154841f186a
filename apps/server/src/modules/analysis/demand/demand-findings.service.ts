import { HOUR_MS, MINUTE_MS } from "@kerbhound/domain/durations";
import type { Position } from "@kerbhound/domain/geo";
import { freeSlots } from "@kerbhound/domain/spot-rules";
import { Injectable } from "@nestjs/common";

import { mapUnhurried } from "../../../common/unhurried.ts";
import { FindingsService } from "../../insights/findings.service.ts";
import type { Finding } from "../../insights/insights.types.ts";
import { SpotsService } from "../../spots/spots.service.ts";
import type { FleetMoment, StreetVehicle } from "../analysis.types.ts";
import { detectDemandGaps, RIDER_WALK_M } from "../detectors/demand-gap.detector.ts";
import { isRideable } from "../detectors/vehicle-rules.ts";
import { EvidenceRepository } from "../evidence.repository.ts";
import { NearbyStartsRepository } from "../nearby-starts.repository.ts";
import { PointGrid } from "../point-grid.ts";
import { WINDOW_HOURS, type DemandOutlook } from "./demand-cells.ts";

/** A trip that starts near a search this soon after it is taken to be that rider's. */
const SEARCH_TO_RIDE_MS = 10 * MINUTE_MS;

/** Gathers the evidence on demand and supply, and hands it to the demand gap detector. */
@Injectable()
export class DemandFindingsService {
  constructor(
    private readonly evidence: EvidenceRepository,
    private readonly starts: NearbyStartsRepository,
    private readonly findings: FindingsService,
    private readonly spots: SpotsService,
  ) {}

  async find(
    fleet: FleetMoment,
    vehicles: StreetVehicle[],
    outlook: DemandOutlook,
    aboutVehicles: Finding[],
  ): Promise<Finding[]> {
    const rideable = vehicles.filter((vehicle) => isRideable(vehicle, fleet));
    const suspects = aboutVehicles.filter(({ kind }) => kind === "damage_suspected");
    const spots = (await this.spots.list(fleet.id)).filter(({ active }) => active);
    return detectDemandGaps(
      {
        outlook,
        rideable,
        spots: spots.map((spot) => ({ ...spot, room: freeSlots(spot) })),
        missedSearches: await this.missedSearches(fleet, rideable),
        openCells: await this.findings.openCells(fleet.id),
        suspectIds: new Set(suspects.flatMap(({ vehicleIds }) => vehicleIds)),
      },
      fleet,
    );
  }

  /** Recent searches that led to no trip, in places that still have nothing to ride. */
  private async missedSearches(fleet: FleetMoment, rideable: StreetVehicle[]): Promise<Position[]> {
    const since = new Date(fleet.nowMs - WINDOW_HOURS * HOUR_MS);
    const places = await this.evidence.listSearches(fleet.id, since);
    const supply = new PointGrid(rideable, RIDER_WALK_M);
    const probes = await mapUnhurried(places, ({ timesMs, ...place }) =>
      supply.near(place, 1).length > 0
        ? undefined
        : timesMs.map((fromMs) => ({ ...place, fromMs, toMs: fromMs + SEARCH_TO_RIDE_MS })),
    );
    return this.starts.withoutAny(fleet.id, probes.flat(), RIDER_WALK_M);
  }
}
