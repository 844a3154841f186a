import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import { vehicleModeSchema } from "@kerbhound/domain/vehicle";
import {
  countValues,
  seenBandOf,
  type SeenBand,
  type VehicleFilters,
} from "@kerbhound/domain/vehicle-filters";

import { inNameOrder } from "../lists/names";
import type { Look } from "../theme/look";
import { MODE_LOOKS, STATE_LOOKS } from "../vehicles/vehicle-labels";

/** The chips whose sheet is a plain list of values. */
export type FacetName = "states" | "modes" | "models" | "seen";

type ValueLook = Pick<Look, "label"> & Partial<Look>;

interface Facet {
  title: string;
  valueOf: (vehicle: LiveVehicle, fleet: LiveFleet) => string;
  /** Every value in order, unless the values are the fleet's own. */
  looks?: Record<string, ValueLook>;
}

const SEEN_LOOKS: Record<SeenBand, ValueLook> = {
  minutes: { label: "Last 10 min" },
  hour: { label: "10 min to 1 h ago" },
  day: { label: "1 to 24 h ago" },
  longer: { label: "Over a day ago" },
  never: { label: "Never seen" },
};

export const FACETS: Record<FacetName, Facet> = {
  states: { title: "State", valueOf: ({ state }) => state, looks: STATE_LOOKS },
  modes: { title: "Mode", valueOf: ({ mode }) => mode, looks: MODE_LOOKS },
  models: { title: "Model", valueOf: ({ model }) => model },
  seen: {
    title: "Last seen",
    valueOf: ({ lastSeenMs }, fleet) => seenBandOf(lastSeenMs, fleet.serverTimeMs),
    looks: SEEN_LOOKS,
  },
};

export function lookOfValue(name: FacetName, value: string): ValueLook {
  return FACETS[name].looks?.[value] ?? { label: value };
}

/** Each value with how many vehicles it would show, given the other chips. */
export function facetValues(
  name: FacetName,
  fleet: LiveFleet,
  filters: VehicleFilters,
): { value: string; count: number }[] {
  const { valueOf, looks } = FACETS[name];
  const otherChips = { ...filters, [name]: name === "modes" ? vehicleModeSchema.options : [] };
  const counts = countValues(fleet, otherChips, (vehicle) => [valueOf(vehicle, fleet)]);
  // A chosen value stays listed after its last vehicle has gone, so that it can be turned off.
  const values = looks ? Object.keys(looks) : inNameOrder([...counts.keys(), ...filters[name]]);
  return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
}
