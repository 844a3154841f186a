import { NOBODY } from "@kerbhound/domain/task-filters";
import { useState, type ReactNode } from "react";

import { toggled } from "../../lib/filters/toggled";
import { firstFew } from "../../lib/format/quantities";
import { useLocationGranted } from "../../lib/location/my-position";
import { useMe } from "../../lib/session/use-me";
import {
  PRIORITY_LOOKS,
  TASK_STATUS_LOOKS,
  TASK_TYPE_LOOKS,
  UNASSIGNED,
} from "../../lib/tasks/task-labels";
import { useActiveTasks } from "../../lib/tasks/use-held-tasks";
import { useOpenTaskCount } from "../../lib/tasks/use-open-task-count";
import { useColleagues } from "../../lib/tasks/use-task";
import { isAnyChipOn, NO_CHIPS, type TaskChips } from "../../lib/tasks/use-task-list";
import type { Look } from "../../lib/theme/look";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { Chip, ChipRow } from "../ui/chip";
import { OptionRow } from "../ui/option-row";
import { Sheet } from "../ui/sheet";

interface Facet {
  name: Exclude<keyof TaskChips, "nearMe">;
  title: string;
  looks: Record<string, Pick<Look, "label"> & Partial<Look>>;
}

/** The tasks name their assignees too, which serves offline and for someone who has left. */
function useAssigneeLooks(): Facet["looks"] {
  const looks: Facet["looks"] = {
    [useMe().operator.id]: { label: "You" },
    [NOBODY]: { label: UNASSIGNED },
  };
  const colleagues = useColleagues().data?.items ?? [];
  const tasks = useActiveTasks();
  for (const { id, displayName } of colleagues) looks[id] ??= { label: displayName };
  for (const task of tasks) looks[task.assigneeId ?? NOBODY] ??= { label: task.assigneeName ?? "" };
  return looks;
}

interface Props {
  chips: TaskChips;
  countWith: (chips: TaskChips) => number | undefined;
  onChange: (chips: TaskChips) => void;
}

export function TaskChipRow({ chips, countWith, onChange }: Props): ReactNode {
  const myId = useMe().operator.id;
  const granted = useLocationGranted();
  const facets: Facet[] = [
    { name: "status", title: "Status", looks: TASK_STATUS_LOOKS },
    { name: "type", title: "Type", looks: TASK_TYPE_LOOKS },
    { name: "priority", title: "Priority", looks: PRIORITY_LOOKS },
    { name: "assigneeId", title: "Assignee", looks: useAssigneeLooks() },
  ];
  const [openName, setOpenName] = useState<Facet["name"]>();
  const open = facets.find(({ name }) => name === openName);
  const close = (): void => setOpenName(undefined);
  const chosenOf = ({ name }: Facet): readonly string[] => chips[name];
  const mine = chips.assigneeId.join() === myId;

  function clear({ name }: Facet): void {
    onChange({ ...chips, [name]: [] });
    close();
  }

  return (
    <>
      <ChipRow onClear={isAnyChipOn(chips) ? () => onChange(NO_CHIPS) : undefined}>
        <Chip
          label="Mine"
          count={useOpenTaskCount()}
          on={mine}
          onPress={() => onChange({ ...chips, assigneeId: mine ? [] : [myId] })}
        />
        {granted && (
          <Chip
            label="Near me"
            on={chips.nearMe}
            onPress={() => onChange({ ...chips, nearMe: !chips.nearMe })}
          />
        )}
        {facets.map((facet) => {
          const labels = chosenOf(facet).map((value) => facet.looks[value]?.label ?? facet.title);
          return (
            <Chip
              key={facet.name}
              label={firstFew(labels, 1) || facet.title}
              on={labels.length > 0}
              opens
              onPress={() => setOpenName(facet.name)}
            />
          );
        })}
      </ChipRow>
      {open && (
        <Sheet
          title={open.title}
          onClose={close}
          footer={
            <>
              <Button label="Clear" large onPress={() => clear(open)} />
              <Button label="Show tasks" kind="primary" large grow onPress={close} />
            </>
          }
        >
          <RowCard>
            {Object.entries(open.looks).map(([value, look]) => (
              <OptionRow
                key={value}
                {...look}
                count={countWith({ ...chips, [open.name]: [value] })}
                chosen={chosenOf(open).includes(value)}
                onPress={() => onChange({ ...chips, [open.name]: toggled(chosenOf(open), value) })}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
