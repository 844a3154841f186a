import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import { useStoreInView } from "../../lib/navigation/use-store-in-view";
import {
  selectNearest,
  toggleSelected,
  useSelectionStore,
} from "../../lib/selection/selection-store";
import { Button, type ButtonProps } from "../ui/button";

export function SelectAllButton({
  vehicles,
  ...button
}: Pick<ButtonProps, "kind" | "grow"> & { vehicles: readonly LiveVehicle[] }): ReactNode {
  const allSelected = useStoreInView(useSelectionStore, ({ ids }) =>
    vehicles.every(({ id }) => ids.has(id)),
  );
  const anySelected = useStoreInView(useSelectionStore, ({ ids }) => ids.size > 0);
  const full = useStoreInView(useSelectionStore, ({ ids }) => ids.size === MAX_JOB_VEHICLES);
  const [first, second] = vehicles;
  if (!first) return null;

  const tooMany = vehicles.length > MAX_JOB_VEHICLES;
  // With nothing selected, the label is the whole offer. Otherwise a dialog says how many still fit.
  if (tooMany && !anySelected)
    return (
      <Button
        label={`Select nearest ${MAX_JOB_VEHICLES}`}
        {...button}
        onPress={() => selectNearest(vehicles)}
      />
    );
  const label = second ? `Select all ${formatCount(vehicles.length)}` : `Select ${first.code}`;
  return (
    <Button
      label={allSelected ? "Select none" : full ? "Selection is full" : label}
      disabled={full && !allSelected}
      {...button}
      onPress={() => toggleSelected(vehicles)}
    />
  );
}
