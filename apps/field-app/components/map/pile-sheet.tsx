import type { LiveFleet } from "@kerbhound/domain/live-fleet";
import { sortVehicles } from "@kerbhound/domain/vehicle-order";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";
import { useState, type ReactNode } from "react";

import { findVehicles } from "../../lib/fleet/find-vehicle";
import { countOf, formatCount } from "../../lib/format/quantities";
import { useMapStore } from "../../lib/map/map-store";
import { ActionsButton } from "../selection/actions-button";
import { SelectAllButton } from "../selection/select-all-button";
import { SelectableRow } from "../selection/selectable-row";
import { Button } from "../ui/button";
import { GrowingRows } from "../ui/growing-rows";
import { Sheet } from "../ui/sheet";
import { RingButton } from "../vehicles/ring-button";

function close(): void {
  useMapStore.setState({ pileIds: null });
}

/** Vehicles that no zoom can tell apart. Ring finds each one in the heap. */
export function PileSheet({ fleet, ids }: { fleet: LiveFleet; ids: readonly string[] }): ReactNode {
  const [lowestFirst] = useState(() =>
    sortVehicles(findVehicles(fleet, ids), { by: "battery", descending: false }).map(
      ({ id }) => id,
    ),
  );
  const vehicles = findVehicles(fleet, lowestFirst);
  const lowCount = vehicles.filter(({ batteryPct }) =>
    isLowBattery(batteryPct, fleet.batteryLowPct),
  ).length;
  return (
    <Sheet
      title={`${countOf(vehicles.length, "vehicle")} here`}
      subtitle={
        lowCount > 0
          ? `${formatCount(lowCount)} low on battery · lowest first`
          : "Lowest battery first"
      }
      action={<SelectAllButton vehicles={vehicles} />}
      onClose={close}
      footer={
        <>
          <Button label="Close" large onPress={close} />
          <ActionsButton onLeave={close} />
        </>
      }
    >
      <GrowingRows items={vehicles}>
        {(vehicle) => (
          <SelectableRow key={vehicle.id} vehicle={vehicle} note={vehicle.model}>
            <RingButton vehicle={vehicle} square />
          </SelectableRow>
        )}
      </GrowingRows>
    </Sheet>
  );
}
