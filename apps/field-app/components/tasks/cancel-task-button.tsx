import type { Task } from "@kerbhound/domain/task";
import { useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { pathTo } from "../../lib/backend/use-read";
import { useTaskWrite } from "../../lib/tasks/use-task";
import { Button } from "../ui/button";
import { WriteDialog } from "../ui/write-dialog";

export function CancelTaskButton({ task }: { task: Task }): ReactNode {
  const [asking, setAsking] = useState(false);
  const cancelling = useTaskWrite("Cancelled", () => ({
    path: pathTo("tasks", task.id, "cancel"),
  }));
  return (
    <>
      <Button
        label="Cancel task"
        icon="close-circle-outline"
        disabled={useOffline()}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <WriteDialog
          write={cancelling}
          title="Cancel this task?"
          message={`${task.title} is closed for everyone, and cannot be opened again.`}
          confirm={{
            label: "Cancel task",
            kind: "danger",
            onPress: cancelling.mutate,
          }}
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
