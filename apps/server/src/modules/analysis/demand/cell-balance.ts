import type { Position } from "@kerbhound/domain/geo";

import { eachUnhurried } from "../../../common/unhurried.ts";
import type { SpotRoom, StreetVehicle } from "../analysis.types.ts";
import {
  cellAt,
  CHART_HOURS,
  CHART_HOURS_BEFORE,
  WINDOW_HOURS,
  type CellOutlook,
  type DemandOutlook,
} from "./demand-cells.ts";

export interface DemandEvidence {
  outlook: DemandOutlook;
  rideable: StreetVehicle[];
  missedSearches: Position[];
  spots: SpotRoom[];
}

/** One cell's demand and supply. */
export interface CellBalance extends CellOutlook {
  cell: string;
  missedSearches: number;
  rideable: StreetVehicle[];
  reservedCount: number;
}

/** The starts forecast for the window's first `hours`. */
export function ridesExpected({ rides }: CellBalance, hours = WINDOW_HOURS): number {
  return rides
    .slice(CHART_HOURS_BEFORE, CHART_HOURS_BEFORE + hours)
    .reduce((sum, some) => sum + some, 0);
}

/** The vehicles lacking by the end of the window's first `hours`; below zero, those to spare. */
export function shortfall(balance: CellBalance, hours = WINDOW_HOURS): number {
  const demand = ridesExpected(balance, hours) + (balance.missedSearches * hours) / WINDOW_HOURS;
  return Math.round(demand) - balance.rideable.length - balance.reservedCount;
}

export async function balanceCells({
  outlook,
  rideable,
  missedSearches,
  spots,
}: DemandEvidence): Promise<CellBalance[]> {
  const balances = new Map<string, CellBalance>();
  function balanceAt(place: Position, cell = cellAt(place)): CellBalance {
    let balance = balances.get(cell);
    if (!balance) {
      const rides = outlook.cells.get(cell)?.rides ?? new Array<number>(CHART_HOURS).fill(0);
      const { lat, lng } = place;
      balance = { cell, lat, lng, rides, missedSearches: 0, rideable: [], reservedCount: 0 };
      balances.set(cell, balance);
    }
    return balance;
  }
  outlook.cells.forEach((place, cell) => balanceAt(place, cell));
  await eachUnhurried(missedSearches, (search) => balanceAt(search).missedSearches++);
  await eachUnhurried(rideable, (vehicle) => balanceAt(vehicle).rideable.push(vehicle));
  for (const spot of spots) balanceAt(spot).reservedCount += spot.reservedCount;
  return [...balances.values()];
}
