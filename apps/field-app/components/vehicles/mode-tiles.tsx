import { vehicleModeSchema, type VehicleMode } from "@kerbhound/domain/vehicle";
import type { ReactNode } from "react";

import { MODE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Text } from "../ui/text";
import { Tile, TileGrid } from "../ui/tile";

const MEANINGS: Record<VehicleMode, string> = {
  live: "In service, for riders to rent.",
  maintenance: "Out of service until it is mended. This cancels a reservation.",
  collect: "Out of service, and waiting for a van.",
  storage: "Off the street. This cancels a reservation.",
  retired: "Out of the fleet, and hidden unless asked for. This cancels a reservation.",
};

interface Props {
  chosen: VehicleMode | undefined;
  onChoose: (mode: VehicleMode) => void;
  isRefused?: (mode: VehicleMode) => boolean;
}

export function ModeTiles({ chosen, onChoose, isRefused = () => false }: Props): ReactNode {
  return (
    <>
      <TileGrid>
        {vehicleModeSchema.options.map((mode) => (
          <Tile
            key={mode}
            {...MODE_LOOKS[mode]}
            chosen={mode === chosen}
            disabled={isRefused(mode)}
            onPress={() => onChoose(mode)}
          />
        ))}
      </TileGrid>
      {chosen && (
        <Text kind="label" ink="secondary">
          {MEANINGS[chosen]}
        </Text>
      )}
    </>
  );
}
