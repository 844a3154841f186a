import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { clearSelection, useSelectedIds } from "../../lib/selection/selection-store";
import { Button } from "../ui/button";
import { ChooseSpotSheet } from "./choose-spot-sheet";

export function ReserveSelection(): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const ids = useSelectedIds();
  return (
    <>
      <Button
        label="Reserve"
        name="Reserve into a spot"
        icon="golf-outline"
        grow
        disabled={useOffline()}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChooseSpotSheet
          vehicleIds={ids}
          onReserved={clearSelection}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
