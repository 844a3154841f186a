import { z } from "zod";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations.ts";
import type { LiveFleet, LiveVehicle } from "./live-fleet.ts";
import { isLowBattery } from "./vehicle-state.ts";
import { vehicleModeSchema, vehicleStateSchema } from "./vehicle.ts";

const seenBandSchema = z.enum(["minutes", "hour", "day", "longer", "never"]);
export type SeenBand = z.infer<typeof seenBandSchema>;

/** Chips combine with AND, and the values of one chip with OR. An empty list admits all. */
export const vehicleFiltersSchema = z.object({
  lowBattery: z.boolean(),
  flagged: z.boolean(),
  states: z.array(vehicleStateSchema),
  modes: z.array(vehicleModeSchema),
  battery: z.object({ min: z.number(), max: z.number() }).nullable(),
  tags: z.array(z.string()),
  withoutTags: z.array(z.string()),
  models: z.array(z.string()),
  seen: z.array(seenBandSchema),
});
export type VehicleFilters = z.infer<typeof vehicleFiltersSchema>;

export const NO_FILTERS: VehicleFilters = {
  lowBattery: false,
  flagged: false,
  states: [],
  modes: [],
  battery: null,
  tags: [],
  withoutTags: [],
  models: [],
  seen: [],
};

export function hasFilters(filters: VehicleFilters): boolean {
  return Object.values(filters).some((value) => (Array.isArray(value) ? value.length > 0 : value));
}

export function seenBandOf(lastSeenMs: number | null, nowMs: number): SeenBand {
  if (lastSeenMs === null) return "never";
  const ageMs = nowMs - lastSeenMs;
  if (ageMs <= 10 * MINUTE_MS) return "minutes";
  if (ageMs <= HOUR_MS) return "hour";
  return ageMs <= DAY_MS ? "day" : "longer";
}

type VehicleTest = (vehicle: LiveVehicle) => boolean;

const isInService: VehicleTest = (vehicle) => vehicle.mode !== "retired";

/** One test made of only the chips that are on, since it runs for every vehicle at every poll. */
export function filterTest(fleet: LiveFleet, filters: VehicleFilters): VehicleTest {
  const { states, modes, battery, tags, withoutTags, models, seen } = filters;
  const tests: (VehicleTest | false | null)[] = [
    filters.lowBattery && (({ batteryPct }) => isLowBattery(batteryPct, fleet.batteryLowPct)),
    filters.flagged && (({ flags }) => flags.length > 0),
    states.length > 0 && (({ state }) => states.includes(state)),
    modes.length > 0 ? ({ mode }) => modes.includes(mode) : isInService,
    battery &&
      (({ batteryPct }) =>
        batteryPct !== null && batteryPct >= battery.min && batteryPct <= battery.max),
    tags.length > 0 && ((vehicle) => tags.some((tag) => vehicle.tags.includes(tag))),
    withoutTags.length > 0 && ((vehicle) => !withoutTags.some((tag) => vehicle.tags.includes(tag))),
    models.length > 0 && (({ model }) => models.includes(model)),
    seen.length > 0 &&
      (({ lastSeenMs }) => seen.includes(seenBandOf(lastSeenMs, fleet.serverTimeMs))),
  ];
  return tests
    .filter((test) => !!test)
    .reduce((earlier, test) => (vehicle) => earlier(vehicle) && test(vehicle));
}

export interface FilteredFleet {
  matches: LiveVehicle[];
  /** The fleet's size: retired vehicles count only while the filters ask for them. */
  total: number;
  /** How many would match with that chip on and the others as they are. */
  lowBatteryCount: number;
  flaggedCount: number;
}

export function filterFleet(fleet: LiveFleet, filters: VehicleFilters): FilteredFleet {
  const { vehicles, batteryLowPct } = fleet;
  const passes = filterTest(fleet, filters);
  let lowBatteryCount = 0;
  let flaggedCount = 0;
  const matches = vehicles.filter((vehicle) => {
    if (!passes(vehicle)) return false;
    if (isLowBattery(vehicle.batteryPct, batteryLowPct)) lowBatteryCount++;
    if (vehicle.flags.length > 0) flaggedCount++;
    return true;
  });
  const isWholeFleet = !hasFilters(filters);
  const counted = filters.modes.includes("retired")
    ? vehicles
    : isWholeFleet
      ? matches
      : vehicles.filter(isInService);

  return { matches, total: counted.length, lowBatteryCount, flaggedCount };
}

/** How many of the vehicles that pass `filters` have each value. */
export function countValues<Value>(
  fleet: LiveFleet,
  filters: VehicleFilters,
  valuesOf: (vehicle: LiveVehicle) => readonly Value[],
): Map<Value, number> {
  const passes = filterTest(fleet, filters);
  const counts = new Map<Value, number>();
  for (const vehicle of fleet.vehicles) {
    // A value that only hidden vehicles have is still listed, with a count of 0.
    const weight = passes(vehicle) ? 1 : 0;
    for (const value of valuesOf(vehicle)) counts.set(value, (counts.get(value) ?? 0) + weight);
  }
  return counts;
}

/** The filters as they apply to search hits: searching for a retired vehicle asks for it. */
export function searchFilters(filters: VehicleFilters): VehicleFilters {
  return filters.modes.length > 0 ? filters : { ...filters, modes: vehicleModeSchema.options };
}

export function searchHitTest(fleet: LiveFleet, filters: VehicleFilters): VehicleTest {
  return filterTest(fleet, searchFilters(filters));
}
