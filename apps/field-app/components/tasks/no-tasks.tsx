import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openTaskEditor } from "../../lib/tasks/open-task";
import { isAnyChipOn, NO_CHIPS, type TaskChips } from "../../lib/tasks/use-task-list";
import { BlankSlate } from "../ui/blank-slate";

interface Props {
  fleetHasTasks: boolean;
  searching: boolean;
  chips: TaskChips;
  onChips: (chips: TaskChips) => void;
}

export function NoTasks({ fleetHasTasks, searching, chips, onChips }: Props): ReactNode {
  const isSupervisor = useIsSupervisor();
  const create = {
    label: "Create task",
    kind: "primary",
    icon: "add-outline",
    disabled: useOffline(),
    onPress: () => openTaskEditor(),
  } as const;

  if (!fleetHasTasks) {
    return (
      <BlankSlate
        icon="clipboard-outline"
        title="No tasks yet"
        message={
          isSupervisor
            ? "Create one here, or select vehicles on the map and open Actions."
            : "Tasks appear here as soon as a supervisor creates them."
        }
        action={isSupervisor ? create : undefined}
      />
    );
  }
  if (isAnyChipOn(chips)) {
    return (
      <BlankSlate
        icon="funnel-outline"
        title="No tasks match these filters"
        message="Take a filter off to see more."
        action={{ label: "Clear filters", onPress: () => onChips(NO_CHIPS) }}
      />
    );
  }
  const showEnded = {
    label: "Show finished tasks",
    onPress: () => onChips({ ...NO_CHIPS, status: ["done", "cancelled"] }),
  };
  return searching ? (
    <BlankSlate
      icon="search-outline"
      title="No open task matches"
      message="Search by a vehicle's code, or by a word such as Collect."
      action={showEnded}
    />
  ) : (
    <BlankSlate
      icon="checkmark-done-outline"
      tone="success"
      title="Nothing left to do"
      message="Every task in the fleet is done or cancelled."
      action={showEnded}
    />
  );
}
