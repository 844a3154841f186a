import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { clearFilters } from "../../lib/filters/filter-store";
import { BlankSlate } from "../ui/blank-slate";

export const noSuchCode = (
  <BlankSlate
    icon="search-outline"
    title="No vehicle has this code"
    message="Check the sticker, or try its device id."
  />
);

export function NoVehiclesYet({ compact = false }: { compact?: boolean }): ReactNode {
  return (
    <BlankSlate
      compact={compact}
      icon="bicycle-outline"
      title="No vehicles yet"
      message="They appear here as soon as their hardware is registered with this fleet."
    />
  );
}

/** Why the map or the list is empty. */
export function NoVehicles({
  fleet,
  compact = false,
}: {
  fleet: LiveFleet;
  compact?: boolean;
}): ReactNode {
  return fleet.vehicles.length === 0 ? (
    <NoVehiclesYet compact={compact} />
  ) : (
    <BlankSlate
      compact={compact}
      icon="funnel-outline"
      title="No vehicles match these filters"
      message="Turn a chip off, or start again."
      action={{ label: "Clear filters", onPress: clearFilters }}
    />
  );
}
