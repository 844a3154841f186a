import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { VehicleState } from "@kerbhound/domain/vehicle";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { FLAG_LOOKS, STATE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Badge, TagLabel } from "../ui/badge";

/** Grey while the app is offline, since the state may no longer be true. */
export function StateBadge({ state }: { state: VehicleState }): ReactNode {
  const { label, tone } = STATE_LOOKS[state];
  return <Badge label={label} tone={useOffline() ? "neutral" : tone} />;
}

export function FlagBadges({ flags }: Pick<LiveVehicle, "flags">): ReactNode {
  return flags.map((flag) => <Badge key={flag} {...FLAG_LOOKS[flag]} />);
}

export function TagLabels({ tags, most }: { tags: readonly string[]; most: number }): ReactNode {
  return (
    <>
      {tags.slice(0, most).map((tag) => (
        <TagLabel key={tag} tag={tag} />
      ))}
      {tags.length > most && most > 0 && <TagLabel tag={`+${tags.length - most}`} />}
    </>
  );
}
