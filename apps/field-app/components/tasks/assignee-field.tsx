import type { Task, TaskFields } from "@kerbhound/domain/task";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { countOf } from "../../lib/format/quantities";
import { UNASSIGNED } from "../../lib/tasks/task-labels";
import { useActiveTasks } from "../../lib/tasks/use-held-tasks";
import { useColleagues } from "../../lib/tasks/use-task";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { Loaded } from "../ui/loaded";
import { OptionRow } from "../ui/option-row";
import { Sheet } from "../ui/sheet";
import { Labelled } from "../ui/text-field";

const FIRST_COME = "Whoever starts it takes it";

interface Props {
  control: Control<TaskFields>;
  task: Task | undefined;
}

export function AssigneeField({ control, task }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: "assigneeId" }).field;
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const colleagues = useColleagues();
  const name =
    colleagues.data?.items.find(({ id }) => id === value)?.displayName ?? task?.assigneeName;
  const active = useActiveTasks();
  const takenAway = task?.status === "in_progress" && value !== task.assigneeId;

  function workloadOf(id: string): string {
    const count = active.filter(({ assigneeId }) => assigneeId === id).length;
    return count > 0 ? `${countOf(count, "task")} to do` : "Nothing to do";
  }

  function option(id: string | null, label: string, note: string): ReactNode {
    const choose = (): void => {
      onChange(id);
      close();
    };
    return (
      <OptionRow key={id} single label={label} note={note} chosen={id === value} onPress={choose} />
    );
  }

  return (
    <Labelled
      label="Assignee"
      hint={
        takenAway
          ? `${task.assigneeName} has started it. Reassigning makes it open again.`
          : undefined
      }
    >
      <RowCard>
        <FactRow
          icon="person-outline"
          label={(value && name) ?? UNASSIGNED}
          note={value ? undefined : FIRST_COME}
          onPress={() => setChoosing(true)}
        />
      </RowCard>
      {choosing && (
        <Sheet
          title="Assign to"
          onClose={close}
          footer={<Button label="Cancel" large grow onPress={close} />}
        >
          <Loaded query={colleagues} shape="part">
            {({ items }) => (
              <RowCard>
                {option(null, UNASSIGNED, FIRST_COME)}
                {items.map(({ id, displayName }) => option(id, displayName, workloadOf(id)))}
              </RowCard>
            )}
          </Loaded>
        </Sheet>
      )}
    </Labelled>
  );
}
