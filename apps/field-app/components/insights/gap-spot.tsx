import type { Insight } from "@kerbhound/domain/insight";
import type { ReactNode } from "react";

import { countOf } from "../../lib/format/quantities";
import { openSpot } from "../../lib/spots/open-spot";
import { RowCard } from "../ui/card";
import { FactRow } from "../ui/fact-row";

/** The way from a demand gap to reserving its spot. Nothing for other kinds. */
export function GapSpot({ insight: { demand, vehicleIds } }: { insight: Insight }): ReactNode {
  if (!demand) return null;
  const { spot } = demand;
  return (
    <RowCard>
      <FactRow
        icon="golf-outline"
        label={spot ? `Reserve ${spot.name}` : "No spot with room nearby"}
        note={
          vehicleIds.length > 0
            ? `${countOf(vehicleIds.length, "idle vehicle")} to bring`
            : "No idle vehicles to spare"
        }
        onPress={spot ? () => openSpot(spot.id, { reserve: vehicleIds }) : undefined}
      />
    </RowCard>
  );
}
