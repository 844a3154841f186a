import { MAX_JOB_VEHICLES } from "@kerbhound/domain/bulk-job";
import type { LiveVehicle } from "@kerbhound/domain/live-fleet";
import type { ReactNode } from "react";

import { formatCount } from "../../lib/format/quantities";
import { useStoreInView } from "../../lib/navigation/use-store-in-view";
import { toggleSelected, useSelectionStore } from "../../lib/selection/selection-store";
import { Button, type ButtonProps } from "../ui/button";

export function SelectAllButton({
  vehicles,
  ...button
}: Pick<ButtonProps, "kind" | "grow"> & { vehicles: readonly LiveVehicle[] }): ReactNode {
  const allSelected = useStoreInView(useSelectionStore, ({ ids }) =>
    vehicles.every(({ id }) => ids.has(id)),
  );
  const label =
    vehicles.length > MAX_JOB_VEHICLES
      ? `Select nearest ${MAX_JOB_VEHICLES}`
      : `Select all ${formatCount(vehicles.length)}`;
  if (vehicles.length === 0) return null;
  return (
    <Button
      label={allSelected ? "Select none" : label}
      {...button}
      onPress={() => toggleSelected(vehicles)}
    />
  );
}
