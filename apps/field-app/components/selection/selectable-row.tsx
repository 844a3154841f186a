import { memo, type ReactNode } from "react";

import { toggleSelected, useIsSelected } from "../../lib/selection/selection-store";
import { VehicleRow, type VehicleRowProps } from "../vehicles/vehicle-row";

/** Its tick is read from the selection by id, so a recycled row cannot carry one over. */
export const SelectableRow = memo(function SelectableRow(
  props: Omit<VehicleRowProps, "tick">,
): ReactNode {
  const ticked = useIsSelected(props.vehicle.id);
  return (
    <VehicleRow {...props} tick={{ ticked, onToggle: () => toggleSelected([props.vehicle]) }} />
  );
});
