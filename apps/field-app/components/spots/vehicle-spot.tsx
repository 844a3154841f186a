import type { Reservation } from "@kerbhound/domain/reservation";
import { isInSpot } from "@kerbhound/domain/spot-rules";
import type { VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import type { ReactNode } from "react";

import { dotted } from "../../lib/format/quantities";
import { openSpot } from "../../lib/spots/open-spot";
import { fillOf } from "../../lib/spots/spot-wording";
import { useTimeLeft } from "../../lib/spots/use-hold-clock";
import { useSpot } from "../../lib/spots/use-spots";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";

function HeldFor({ hold }: { hold: Reservation }): ReactNode {
  return (
    <FactRow
      icon="bookmark-outline"
      label={hold.spotName}
      note={dotted(`Reserved by ${hold.operatorName}`, `${useTimeLeft(hold)} left`)}
      onPress={() => openSpot(hold.spotId)}
    />
  );
}

function ReleasedInto({ spotId, vehicle }: { spotId: string; vehicle: VehicleDetail }): ReactNode {
  const spot = useSpot(spotId).data;
  return (
    <FactRow
      icon="golf-outline"
      label={spot?.name ?? "Its spot"}
      note={
        spot && !isInSpot(spot, vehicle) ? "Released here, but now outside it" : "Released here"
      }
      value={spot && fillOf(spot)}
      figure
      onPress={() => openSpot(spotId)}
    />
  );
}

export function VehicleSpot({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const { hold, spotId } = vehicle;
  if (!hold && !spotId) return null;
  return (
    <Section title="Spot">
      <RowCard>
        {hold && <HeldFor hold={hold} />}
        {spotId !== null && <ReleasedInto spotId={spotId} vehicle={vehicle} />}
      </RowCard>
    </Section>
  );
}
