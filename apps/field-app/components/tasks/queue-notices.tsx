import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { countOf } from "../../lib/format/quantities";
import { openTask } from "../../lib/tasks/open-task";
import { useDiscard, useQueueState } from "../../lib/tasks/use-task-queue";
import { useSendQueue } from "../../lib/tasks/use-task-sync";
import { Notice } from "../ui/notice";

/** Whatever in the phone's queue needs its operator. */
export function QueueNotices(): ReactNode {
  const { entries, damagedIds, failure } = useQueueState((state) => state);
  const refused = new Map(
    entries.flatMap((entry) => (entry.refusal ? [[entry.taskId, entry]] : [])),
  );
  const sendQueue = useSendQueue();
  const discard = useDiscard();
  const offline = useOffline();
  return (
    <>
      {failure && !offline && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          message={`Your work is not sent yet. ${failure.message}`}
          action={{ label: "Retry", onPress: sendQueue }}
        />
      )}
      {[...refused.values()].map(({ taskId, title, refusal }) => (
        <Notice
          key={taskId}
          tone="danger"
          message={`${title} was not accepted. ${refusal}.`}
          action={{ label: "Review", onPress: () => openTask({ id: taskId }) }}
        />
      ))}
      {damagedIds.length > 0 && (
        <Notice
          tone="danger"
          message={`${countOf(damagedIds.length, "change")} saved on this phone cannot be read. Check that the tasks you finished show as done.`}
          action={{ label: "Dismiss", onPress: () => discard(damagedIds) }}
        />
      )}
    </>
  );
}
