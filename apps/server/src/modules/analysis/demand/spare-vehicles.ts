import { metresBetween, type Position } from "@kerbhound/domain/geo";

import type { FleetMoment, StreetVehicle } from "../analysis.types.ts";
import { idleness } from "../detectors/vehicle-rules.ts";
import { shortfall, type CellBalance } from "./cell-balance.ts";

/** As a share of the fleet's idle limit. A vehicle ridden more lately is doing well where it is. */
const LEAST_IDLENESS = 0.25;
const LONGEST_DRIVE_M = 10_000;

/** The idle vehicles that their own cells can do without. Each is handed out once. */
export class SpareVehicles {
  /** A cell's vehicles past the idle limit are one pool and its others a second, idlest first. */
  private readonly pools: { pastLimit: boolean; vehicles: StreetVehicle[] }[] = [];

  constructor(private readonly fleet: FleetMoment) {}

  offer(balance: CellBalance, exceptIds: ReadonlySet<string>): void {
    const spare = balance.rideable
      .filter((one) => idleness(one, this.fleet) >= LEAST_IDLENESS && !exceptIds.has(one.id))
      .sort((a, b) => a.unriddenSinceMs - b.unriddenSinceMs)
      .slice(0, Math.max(0, -shortfall(balance)));
    for (const pastLimit of [true, false]) {
      const vehicles = spare.filter((one) => idleness(one, this.fleet) >= 1 === pastLimit);
      if (vehicles.length > 0) this.pools.push({ pastLimit, vehicles });
    }
  }

  /** Those past the idle limit first, and of either sort the nearest first. */
  take(count: number, place: Position): StreetVehicle[] {
    const bestFirst = this.pools
      .map((pool) => ({
        pool,
        metres: pool.vehicles[0] ? metresBetween(place, pool.vehicles[0]) : Infinity,
      }))
      .filter(({ metres }) => metres <= LONGEST_DRIVE_M)
      .sort((a, b) => Number(b.pool.pastLimit) - Number(a.pool.pastLimit) || a.metres - b.metres);
    const taken: StreetVehicle[] = [];
    for (const { pool } of bestFirst) {
      if (taken.push(...pool.vehicles.splice(0, count - taken.length)) === count) break;
    }
    return taken;
  }
}
