import { searchHitTest } from "@kerbhound/domain/vehicle-filters";
import { useState, type ReactNode } from "react";

import { useFilters } from "../../lib/filters/filter-store";
import { findVehicles } from "../../lib/fleet/find-vehicle";
import { useLiveFleet } from "../../lib/fleet/use-live-fleet";
import { toggleSelected, useSelectedIds } from "../../lib/selection/selection-store";
import { Button } from "../ui/button";
import { GrowingRows } from "../ui/growing-rows";
import { Notice } from "../ui/notice";
import { Sheet } from "../ui/sheet";
import { AfterFleet } from "../vehicles/after-fleet";
import { ActionsButton } from "./actions-button";
import { SelectableRow } from "./selectable-row";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";

function toggleOne(vehicle: LiveVehicle): void {
  toggleSelected([vehicle]);
}

export function ReviewSheet({ onClose }: { onClose: () => void }): ReactNode {
  const fleet = useLiveFleet();
  const filters = useFilters();
  const ids = useSelectedIds();
  // An unticked row stays, so that the rest do not slide under the finger and a slip can be undone.
  const [listedIds] = useState(ids);
  const isShown = fleet ? searchHitTest(fleet, filters) : () => true;
  const hidden = findVehicles(fleet, ids).filter((vehicle) => !isShown(vehicle));
  return (
    <Sheet
      title={`${ids.size} selected`}
      subtitle="Untick a vehicle to leave it out"
      onClose={onClose}
      pinned={
        hidden.length > 0 && (
          <Notice
            tone="warning"
            icon="eye-off"
            message={`${hidden.length} hidden by filters, but still selected`}
            action={{ label: "Remove", onPress: () => toggleSelected(hidden) }}
          />
        )
      }
      footer={
        <>
          <Button label="Close" large onPress={onClose} />
          <ActionsButton />
        </>
      }
    >
      <AfterFleet>
        <GrowingRows items={findVehicles(fleet, listedIds)}>
          {(vehicle) => (
            <SelectableRow
              key={vehicle.id}
              vehicle={vehicle}
              note={isShown(vehicle) ? undefined : "Hidden by filters"}
              onPress={toggleOne}
            />
          )}
        </GrowingRows>
      </AfterFleet>
    </Sheet>
  );
}
