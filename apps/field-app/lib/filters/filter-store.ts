import {
  NO_FILTERS,
  vehicleFiltersSchema,
  type VehicleFilters,
} from "@kerbhound/domain/vehicle-filters";
import { z } from "zod";

import { useStoreInView } from "../navigation/use-store-in-view";
import { createSessionBoundStore } from "../session/session-store";

export const savedFiltersSchema = z.object({
  filters: vehicleFiltersSchema,
  order: z.object({ by: z.enum(["battery", "distance", "lastSeen"]), descending: z.boolean() }),
  /** The list alone is narrowed by this. */
  inMapView: z.boolean(),
});
type FilterState = z.infer<typeof savedFiltersSchema>;
export type ListOrder = FilterState["order"];

/** One set of filters serves the map and the list. */
export const useFilterStore = createSessionBoundStore<FilterState>({
  filters: NO_FILTERS,
  order: { by: "battery", descending: false },
  inMapView: false,
});

export function useFilters(): VehicleFilters {
  return useStoreInView(useFilterStore, ({ filters }) => filters);
}

export function changeFilters(change: Partial<VehicleFilters>): void {
  useFilterStore.setState(({ filters }) => ({ filters: { ...filters, ...change } }));
}

export function clearFilters(): void {
  useFilterStore.setState({ filters: NO_FILTERS, inMapView: false });
}
