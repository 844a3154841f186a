import type { Trip, VehicleDetail } from "@kerbhound/domain/vehicle-detail";
import { memo, useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { formatDistance, NO_VALUE } from "../../lib/format/quantities";
import { formatSpan } from "../../lib/format/times";
import { useMomentFormat } from "../../lib/format/use-formats";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { useUnits } from "../../lib/settings/preferences-store";
import { useCloseTrip } from "../../lib/vehicles/use-vehicle-detail";
import { Button } from "../ui/button";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { WriteDialog } from "../ui/write-dialog";

function CloseTripButton({ trip }: { trip: Trip }): ReactNode {
  const [asking, setAsking] = useState(false);
  const closing = useCloseTrip(trip.vehicleId, () => showReceipt({ message: "Trip closed" }));
  const offline = useOffline();
  return (
    <>
      <Button label="Close trip" disabled={offline} onPress={() => setAsking(true)} />
      {asking && (
        <WriteDialog
          write={closing}
          title="Close this trip?"
          message="Only if nobody is riding it. Once the trip is closed, the vehicle can be locked."
          confirm={{
            label: "Close trip",
            kind: "danger",
            onPress: () => closing.mutate({ tripId: trip.id }),
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export const TripList = memo(function TripList({ vehicle }: { vehicle: VehicleDetail }): ReactNode {
  const moment = useMomentFormat();
  const units = useUnits();
  const isSupervisor = useIsSupervisor();
  return (
    <Section title="Last trips">
      <RowCard>
        {vehicle.trips.length === 0 && <FactRow icon="bicycle-outline" label="No trips yet" />}
        {vehicle.trips.map((trip, place) =>
          place === 0 && vehicle.inTrip ? (
            <FactRow
              key={trip.id}
              icon="navigate-outline"
              label={moment(trip.startedAt)}
              note="Under way"
            >
              {isSupervisor && <CloseTripButton trip={trip} />}
            </FactRow>
          ) : (
            <FactRow
              key={trip.id}
              icon="bicycle-outline"
              label={moment(trip.startedAt)}
              note={
                trip.endedAt
                  ? formatSpan(Date.parse(trip.endedAt) - Date.parse(trip.startedAt))
                  : "Its end was never reported"
              }
              value={
                trip.distanceKm === null ? NO_VALUE : formatDistance(trip.distanceKm * 1000, units)
              }
              figure
            />
          ),
        )}
      </RowCard>
    </Section>
  );
});
