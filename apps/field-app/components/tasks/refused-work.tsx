import type { Task } from "@kerbhound/domain/task";
import { useState, type ReactNode } from "react";

import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { firstFew } from "../../lib/format/quantities";
import { refusedEntries } from "../../lib/tasks/shown-task";
import { photoUri } from "../../lib/tasks/task-labels";
import { useRefusedCompletion } from "../../lib/tasks/unfinished-completion";
import { useDiscard, useQueueState } from "../../lib/tasks/use-task-queue";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { QuestionDialog } from "../ui/question-dialog";
import { Text } from "../ui/text";
import { TaskPhoto } from "./task-photo";

function KeptPhoto({ taskId }: { taskId: string }): ReactNode {
  const photo = useRefusedCompletion(taskId).data?.photo;
  return !!photo && <TaskPhoto uri={photoUri(photo)} />;
}

/** What the server turned down, why, and what the phone has kept of it. */
export function RefusedWork({ task }: { task: Task }): ReactNode {
  const entries = useQueueState((state) => state.entries);
  const [asking, setAsking] = useState(false);
  const discard = useDiscard();
  const refused = refusedEntries(entries, task.id);
  const entry = refused.at(-1);
  const added = useLiveVehicles(
    task.vehicleIds.filter((id) => entry && !entry.vehicleIds.includes(id)),
  );
  if (!entry) return null;

  function discardAll(): void {
    setAsking(false);
    discard(refused.map(({ id }) => id));
  }
  const work = entry.move === "start" ? "start" : "completion";
  const addedCodes = firstFew(
    added.map(({ code }) => code),
    6,
  );
  const message = `Your ${work} was not accepted. ${entry.refusal}.${addedCodes && ` New: ${addedCodes}.`}`;
  if (!entry.notes && !entry.hasPhoto)
    return (
      <Notice tone="danger" message={message} action={{ label: "Dismiss", onPress: discardAll }} />
    );
  return (
    <Card>
      <Notice tone="danger" message={message} />
      <Text kind="caption" ink="secondary">
        Kept on this phone
      </Text>
      {!!entry.notes && <Text selectable>{entry.notes}</Text>}
      <KeptPhoto key={entry.id} taskId={task.id} />
      <Button label="Discard" icon="trash-outline" onPress={() => setAsking(true)} />
      {asking && (
        <QuestionDialog
          title="Discard this completion?"
          message="Its notes and photo are only on this phone."
          confirm={{ label: "Discard", kind: "danger", onPress: discardAll }}
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
