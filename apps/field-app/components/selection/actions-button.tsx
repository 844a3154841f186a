import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { showSelectionSheet, useSelectedIds } from "../../lib/selection/selection-store";
import { Button } from "../ui/button";

/** Leads from a sheet of vehicles to the bulk sheet. */
export function ActionsButton({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { size } = useSelectedIds();
  const offline = useOffline();
  return (
    <Button
      label={offline ? "Offline: no actions" : size > 0 ? `Actions for ${size}` : "Tick to select"}
      kind="primary"
      icon="flash"
      large
      grow
      disabled={offline || size === 0}
      onPress={() => {
        onLeave?.();
        showSelectionSheet("actions");
      }}
    />
  );
}
