import type { ReactNode } from "react";

import { countOf } from "../../lib/format/quantities";
import { useQueueState } from "../../lib/tasks/use-task-queue";
import { Notice } from "../ui/notice";

export function UnsentWorkNotice(): ReactNode {
  const count = useQueueState(({ entries }) => new Set(entries.map(({ taskId }) => taskId)).size);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      message={`Your work on ${countOf(count, "task")} has not been sent. It waits on this phone until you sign in here again.`}
    />
  );
}
