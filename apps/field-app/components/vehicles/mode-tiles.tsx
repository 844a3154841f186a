import { vehicleModeSchema, type VehicleMode } from "@kerbhound/domain/vehicle";
import type { ReactNode } from "react";

import { MODE_LOOKS } from "../../lib/vehicles/vehicle-labels";
import { Tile, TileGrid } from "../ui/tile";

interface Props {
  chosen: VehicleMode | undefined;
  onChoose: (mode: VehicleMode) => void;
  isRefused?: (mode: VehicleMode) => boolean;
}

export function ModeTiles({ chosen, onChoose, isRefused = () => false }: Props): ReactNode {
  return (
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
  );
}
