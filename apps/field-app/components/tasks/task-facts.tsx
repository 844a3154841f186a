import type { Task } from "@kerbhound/domain/task";
import { isOverdue } from "@kerbhound/domain/task-rules";
import type { ReactNode } from "react";

import { useTicking } from "../../lib/backend/server-clock";
import { useMomentFormat } from "../../lib/format/use-formats";
import { TASK_STATUS_LOOKS, TASK_TYPE_LOOKS, UNASSIGNED } from "../../lib/tasks/task-labels";
import { RowCard, Section } from "../ui/card";
import { FactRow } from "../ui/fact-row";

export function TaskFacts({ task }: { task: Task }): ReactNode {
  const moment = useMomentFormat();
  const overdue = useTicking((nowMs) => isOverdue(task, nowMs));
  const type = TASK_TYPE_LOOKS[task.type];
  return (
    <Section title="Details">
      <RowCard>
        <FactRow icon={type.icon} label="Type" value={type.label} />
        <FactRow icon="person-outline" label="Assignee" value={task.assigneeName ?? UNASSIGNED} />
        <FactRow
          icon="time-outline"
          label="Due"
          value={task.dueAt ? moment(task.dueAt) : "Any time"}
          ink={overdue ? "danger" : "text"}
        />
        <FactRow
          icon="add-circle-outline"
          label="Created"
          note={task.createdByName}
          value={moment(task.createdAt)}
        />
        {!!task.startedAt && (
          <FactRow icon="play-circle-outline" label="Started" value={moment(task.startedAt)} />
        )}
        {!!task.endedAt && (
          <FactRow
            icon={TASK_STATUS_LOOKS[task.status].icon}
            label={task.status === "done" ? "Completed" : "Cancelled"}
            note={task.endedByName ?? undefined}
            value={moment(task.endedAt)}
          />
        )}
      </RowCard>
    </Section>
  );
}
