import type { Task } from "@kerbhound/domain/task";
import { whyNotMove } from "@kerbhound/domain/task-rules";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { pathTo } from "../../lib/backend/use-read";
import { showReceipt } from "../../lib/receipts/receipt-store";
import { useMe } from "../../lib/session/use-me";
import { openTaskForm } from "../../lib/tasks/open-task";
import { useTaskWrite } from "../../lib/tasks/use-task";
import { useQueueWork } from "../../lib/tasks/use-task-queue";
import { Button } from "../ui/button";

const SHOW_FAILURE = { onError: ({ message }: Error) => showReceipt({ message, failed: true }) };

/** Start or Complete, if the user may do either. */
export function NextStepButton({
  task,
  large = false,
}: {
  task: Task;
  large?: boolean;
}): ReactNode {
  const { operator } = useMe();
  const offline = useOffline();
  const queuing = useQueueWork();
  const claiming = useTaskWrite("Started", (id: string) => ({
    path: pathTo("tasks", id, "start"),
  }));
  const size = { large, grow: large };

  if (!whyNotMove("complete", task, operator)) {
    return (
      <Button
        label="Complete"
        name={large ? "Complete" : `Complete: ${task.title}`}
        kind="primary"
        icon={large ? "checkmark" : undefined}
        {...size}
        onPress={() => openTaskForm(task, "complete")}
      />
    );
  }
  if (whyNotMove("start", task, operator)) return null;

  // Only one's own task is queued: two people offline could both claim an unassigned one.
  const own = task.assigneeId === operator.id;
  return (
    <Button
      label="Start"
      name={large ? "Start" : `Start: ${task.title}`}
      {...size}
      {...(large && { kind: "primary", icon: "play" })}
      disabled={offline && !own}
      busy={queuing.isPending || claiming.isPending}
      onPress={() =>
        own
          ? queuing.mutate({ move: "start", task }, SHOW_FAILURE)
          : claiming.mutate(task.id, SHOW_FAILURE)
      }
    />
  );
}
