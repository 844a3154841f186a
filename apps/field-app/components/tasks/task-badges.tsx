import type { ReactNode } from "react";

import type { ShownTask } from "../../lib/tasks/shown-task";
import { PRIORITY_LOOKS, TASK_STATUS_LOOKS } from "../../lib/tasks/task-labels";
import { Badge } from "../ui/badge";

export function TaskBadges({ task }: { task: ShownTask }): ReactNode {
  return (
    <>
      <Badge {...PRIORITY_LOOKS[task.priority]} />
      {task.waiting ? (
        <Badge label="Waiting to send" tone="warning" />
      ) : (
        <Badge {...TASK_STATUS_LOOKS[task.status]} />
      )}
    </>
  );
}
