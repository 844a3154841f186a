import { HOLD_MINUTES, type Reservation } from "@kerbhound/domain/reservation";
import type { SpotDetail } from "@kerbhound/domain/spot";
import { isInSpot } from "@kerbhound/domain/spot-rules";
import { useState, type ReactNode } from "react";

import { findVehicle, findVehicles } from "../../lib/fleet/find-vehicle";
import { useLiveFleet, useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { useKeptOrder } from "../../lib/lists/use-kept-order";
import { useReleaseAll } from "../../lib/spots/use-reservations";
import { BlankSlate } from "../ui/blank-slate";
import { Card, Section } from "../ui/card";
import { GrowingRows } from "../ui/growing-rows";
import { FailureNotice } from "../ui/notice";
import { AfterFleet } from "../vehicles/after-fleet";
import { VehicleRow } from "../vehicles/vehicle-row";
import { ReleaseButton } from "./release-button";
import { ReservationRow } from "./reservation-row";

function isHold({ status }: Reservation): boolean {
  return status === "held";
}

/** For unloading a van. Once shown it stays, so that the rows under it do not jump. */
function ReleaseAll({ spot }: { spot: SpotDetail }): ReactNode {
  const fleet = useLiveFleet();
  const releasing = useReleaseAll(spot.id);
  const holds = spot.reservations.filter(isHold);
  const [offered, setOffered] = useState(false);
  if (!offered && holds.length > 1) setOffered(true);
  if (!offered) return null;

  const vehicles = findVehicles(
    fleet,
    holds.map(({ vehicleId }) => vehicleId),
  ).filter((vehicle) => isInSpot(spot, vehicle));
  const arrived = holds.filter(({ vehicleId }) => vehicles.some(({ id }) => id === vehicleId));
  return (
    <>
      <ReleaseButton
        label={`Release all in the spot (${arrived.length})`}
        icon="checkmark-done-outline"
        vehicles={vehicles}
        disabled={arrived.length === 0}
        busy={releasing.isPending}
        onPress={() => releasing.mutate(arrived)}
      />
      <FailureNotice
        error={releasing.error}
        onRetry={() => releasing.variables && releasing.mutate(releasing.variables)}
      />
    </>
  );
}

export function SpotReservations({ spot }: { spot: SpotDetail }): ReactNode {
  const fleet = useLiveFleet();
  // A new hold orders them afresh, or it would go below those that have ended.
  const newestAt = spot.reservations
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  const rows = useKeptOrder(spot.reservations, newestAt ?? "");
  return (
    <Section title="Reservations">
      <ReleaseAll spot={spot} />
      {rows.length === 0 ? (
        <Card>
          <BlankSlate
            compact
            icon="bookmark-outline"
            title="No reservations yet"
            message={`A reservation keeps a slot for ${HOLD_MINUTES} minutes while you bring the vehicle here.`}
          />
        </Card>
      ) : (
        <GrowingRows items={rows}>
          {(reservation) => (
            <ReservationRow
              key={reservation.id}
              reservation={reservation}
              spot={spot}
              vehicle={findVehicle(fleet, reservation.vehicleId)}
            />
          )}
        </GrowingRows>
      )}
    </Section>
  );
}

export function PresentVehicles({ ids }: { ids: string[] }): ReactNode {
  const vehicles = useLiveVehicles(ids);
  if (ids.length === 0) return null;
  return (
    <Section title="Present">
      <AfterFleet>
        <GrowingRows items={vehicles} first={10}>
          {(vehicle) => <VehicleRow key={vehicle.id} vehicle={vehicle} />}
        </GrowingRows>
      </AfterFleet>
    </Section>
  );
}
