import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { showSelectionSheet, useSelectedIds } from "../../lib/selection/selection-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openTaskEditor } from "../../lib/tasks/open-task";
import { Button } from "../ui/button";

export function TaskFromSelection(): ReactNode {
  const ids = useSelectedIds();
  const offline = useOffline();
  if (!useIsSupervisor()) return null;
  function open(): void {
    showSelectionSheet(null);
    openTaskEditor({ vehicleIds: [...ids], from: "selection" });
  }
  return (
    <Button label="Create task" icon="clipboard-outline" grow disabled={offline} onPress={open} />
  );
}
