import { isPlaced } from "@kerbhound/domain/geo";
import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";
import { searchHitTest } from "@kerbhound/domain/vehicle-filters";
import type { ReactNode } from "react";

import { useFilters } from "../../lib/filters/filter-store";
import { useInsightInAddress } from "../../lib/insights/use-insight-in-address";
import { useMapStore } from "../../lib/map/map-store";
import { InsightMapCard } from "../insights/insight-map-card";
import { BlankSlate } from "../ui/blank-slate";
import { NotLoaded, type Loadable } from "../ui/loaded";
import { Text } from "../ui/text";
import { NoVehicles } from "../vehicles/no-vehicles";
import { FloatingCard } from "./floating-card";
import { PeekCard } from "./peek-card";
import { SpotlightCard } from "./spotlight-card";

export function AwaitedFleetCard({ query }: { query: Loadable<unknown> }): ReactNode {
  return (
    <FloatingCard name="Why the map is empty">
      <Text kind="cardTitle">Waiting for the fleet</Text>
      <NotLoaded query={query} shape="part" />
    </FloatingCard>
  );
}

interface Props {
  fleet: LiveFleet;
  shown: readonly LiveVehicle[];
  focused: LiveVehicle | undefined;
}

/** The one card at the foot of the map, if there is anything to say. */
export function MapCard({ fleet, shown, focused }: Props): ReactNode {
  const filters = useFilters();
  const spotlight = useMapStore((state) => state.spotlight);
  useInsightInAddress();
  if (focused)
    return (
      <PeekCard
        key={focused.id}
        vehicle={focused}
        hidden={!spotlight && !searchHitTest(fleet, filters)(focused)}
      />
    );
  if (spotlight?.insightId !== undefined)
    return <InsightMapCard id={spotlight.insightId} fleet={fleet} />;
  if (spotlight) return <SpotlightCard caption={spotlight} vehicles={shown} />;
  if (shown.some(isPlaced)) return null;
  return (
    <FloatingCard name="Why the map is empty">
      {shown.length === 0 ? (
        <NoVehicles fleet={fleet} compact />
      ) : (
        <BlankSlate
          compact
          icon="location-outline"
          title="No GPS fix yet"
          message="These vehicles get a pin once they report. Until then, find them under Vehicles."
        />
      )}
    </FloatingCard>
  );
}
