import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import { HOUR_MS } from "@kerbhound/domain/durations";
import { metresBetween, NEAR_ME_M } from "@kerbhound/domain/geo";
import type { DemandGap } from "@kerbhound/domain/insight";

import { eachUnhurried, mapUnhurried } from "../../../common/unhurried.ts";
import type { Finding } from "../../insights/insights.types.ts";
import type { FleetMoment, SpotRoom } from "../analysis.types.ts";
import {
  balanceCells,
  ridesExpected,
  shortfall,
  type CellBalance,
  type DemandEvidence,
} from "../demand/cell-balance.ts";
import { CHART_HOURS_BEFORE, WINDOW_HOURS } from "../demand/demand-cells.ts";
import { SpareVehicles } from "../demand/spare-vehicles.ts";
import { PointGrid } from "../point-grid.ts";
import { clockTime, counted, sentences } from "../wording.ts";
import { severity } from "./finding-parts.ts";

/** How far a rider walks to a vehicle. */
export const RIDER_WALK_M = 300;
const FEWEST_WORTH_A_DRIVE = 3;
/** A spot this close lends the place its name. */
const SPOT_NAMES_PLACE_M = 500;

interface GapEvidence extends DemandEvidence {
  /** The cells whose gap is open already. */
  openCells: ReadonlySet<string>;
  /** The vehicles suspected of damage, which are not worth moving. */
  suspectIds: ReadonlySet<string>;
}

function isGap(balance: CellBalance, isOpen: boolean): boolean {
  // Starts vary by about their square root from chance alone.
  const worthRaising = Math.max(FEWEST_WORTH_A_DRIVE, Math.sqrt(ridesExpected(balance)));
  // Half of that keeps it open, or each vehicle that came and went would raise it anew.
  return shortfall(balance) >= (isOpen ? worthRaising / 2 : worthRaising);
}

/** The start of the hour in which the cell runs out. */
function runsOutMs(balance: CellBalance, windowStartMs: number): number {
  let hours = 0;
  while (hours + 1 < WINDOW_HOURS && shortfall(balance, hours + 1) <= 0) hours++;
  return windowStartMs + hours * HOUR_MS;
}

function chart({ rides }: CellBalance, windowStartMs: number): DemandGap["hours"] {
  return rides.map((expected, index) => {
    const ahead = index - CHART_HOURS_BEFORE;
    return {
      at: new Date(windowStartMs + ahead * HOUR_MS).toISOString(),
      rides: Math.round(expected * 10) / 10,
      inWindow: ahead >= 0 && ahead < WINDOW_HOURS,
    };
  });
}

function explain(balance: CellBalance, spot: SpotRoom | undefined, until: string): string {
  const { rideable, reservedCount, missedSearches } = balance;
  const rides = Math.round(ridesExpected(balance));
  const spotM = spot ? metresBetween(balance, spot) : Infinity;
  const where = spot && spotM <= SPOT_NAMES_PLACE_M ? `near ${spot.name}` : "here";
  const expected = rides === 0 ? "Few rides" : `About ${counted(rides, "ride")}`;
  const ready =
    rideable.length === 0
      ? "no vehicle is"
      : counted(rideable.length, "vehicle is", "vehicles are");
  const coming = reservedCount > 0 ? ` and ${reservedCount} on the way` : "";
  return sentences(
    `${expected} expected ${where} by ${until}; ${ready} ready${coming}.`,
    missedSearches > 0 &&
      `${counted(missedSearches, "search", "searches")} in the last ${WINDOW_HOURS} hours led to no ride.`,
    spot &&
      spotM > SPOT_NAMES_PLACE_M &&
      `The nearest spot with room is ${spot.name}, ${(spotM / 1000).toFixed(1)} km away.`,
  );
}

export async function detectDemandGaps(
  evidence: GapEvidence,
  fleet: FleetMoment,
): Promise<Finding[]> {
  const { windowStartMs } = evidence.outlook;
  const until = clockTime(windowStartMs + WINDOW_HOURS * HOUR_MS, fleet.timezone);
  const spotsWithRoom = new PointGrid(
    evidence.spots.filter(({ room }) => room > 0),
    NEAR_ME_M,
  );
  const balances = await balanceCells(evidence);
  const spare = new SpareVehicles(fleet);
  await eachUnhurried(balances, (balance) => spare.offer(balance, evidence.suspectIds));
  // The widest gap has first pick of the spare vehicles.
  const gaps = balances
    .filter((balance) => isGap(balance, evidence.openCells.has(balance.cell)))
    .sort((a, b) => shortfall(b) - shortfall(a));

  return mapUnhurried(gaps, (balance): Finding => {
    const needed = shortfall(balance);
    const byMs = runsOutMs(balance, windowStartMs);
    const when = byMs <= fleet.nowMs ? "now" : `by ${clockTime(byMs, fleet.timezone)}`;
    const [spot] = spotsWithRoom
      .near(balance)
      .sort((a, b) => metresBetween(balance, a) - metresBetween(balance, b));
    return {
      kind: "demand_gap",
      cell: balance.cell,
      lat: balance.lat,
      lng: balance.lng,
      vehicleIds: spare.take(Math.min(needed, MAX_JOB_VEHICLES), balance).map(({ id }) => id),
      score: severity(0.2, 1, needed / 8),
      title: `${counted(needed, "more vehicle")} needed ${when}`,
      message: explain(balance, spot, until),
      demand: {
        vehiclesNeeded: needed,
        hours: chart(balance, windowStartMs),
        spot: spot ? { id: spot.id, name: spot.name } : null,
      },
    };
  });
}
