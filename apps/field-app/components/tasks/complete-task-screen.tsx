import { zodResolver } from "@hookform/resolvers/zod";
import { taskCompletionSchema, type Task, type TaskCompletion } from "@kerbhound/domain/task";
import { whyNotMove } from "@kerbhound/domain/task-rules";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { countOf, firstFew } from "../../lib/format/quantities";
import { usePastDoubleTap } from "../../lib/navigation/use-past-double-tap";
import type { PhotoSource } from "../../lib/services/photo-picker";
import { useServices } from "../../lib/services/services";
import { useMe } from "../../lib/session/use-me";
import { goToTasks } from "../../lib/tasks/open-task";
import { photoUri, TASK_TYPE_LOOKS } from "../../lib/tasks/task-labels";
import {
  forgetInterrupted,
  pickKeepingNotes,
  useUnfinishedCompletion,
} from "../../lib/tasks/unfinished-completion";
import { useQueueWork } from "../../lib/tasks/use-task-queue";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { FactRow } from "../ui/fact-row";
import { Column, Row } from "../ui/layout";
import { LeaveGuard } from "../ui/leave-guard";
import { FailureNotice, Notice } from "../ui/notice";
import { PendingScreen } from "../ui/pending-screen";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { Labelled, TextField } from "../ui/text-field";
import { Tile, TileGrid } from "../ui/tile";
import { LinkedTask } from "./linked-task";
import { TaskPhoto } from "./task-photo";

const TITLE = "Complete task";
const PHOTO_SOURCES = [
  { source: "camera", label: "Take photo", icon: "camera-outline" },
  { source: "library", label: "Choose photo", icon: "images-outline" },
] as const;

function CompletionForm({ task, kept }: { task: Task; kept: TaskCompletion }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskCompletionSchema),
    defaultValues: kept,
  });
  const notes = useController({ control, name: "notes" });
  const photo = useController({ control, name: "photo" }).field;
  const services = useServices();
  const picking = useMutation({
    mutationFn: (source: PhotoSource) =>
      pickKeepingNotes(services, source, { taskId: task.id, notes: notes.field.value ?? "" }),
    onSuccess: (picked) => picked && photo.onChange(picked),
    gcTime: 0,
  });

  // As the form opened, so that a vehicle added meanwhile is not signed off unseen.
  const [vehicleIds] = useState(task.vehicleIds);
  const codes = useLiveVehicles(vehicleIds).map(({ code }) => code);
  // The form's button comes up under the one that opened it, and done cannot be undone.
  const ready = usePastDoubleTap() && !picking.isPending;
  const queuing = useQueueWork();
  const queued = queuing.isSuccess;
  const storing = queuing.isPending || queued;
  const obstacle = whyNotMove("complete", task, useMe().operator);
  const blocked = !storing && obstacle;
  const submit = handleSubmit((values) =>
    queuing.mutate({ move: "complete", task: { ...task, vehicleIds }, ...values }),
  );
  useEffect(() => {
    if (!queued) return;
    forgetInterrupted(services, task.id);
    goToTasks();
  }, [queued, services, task.id]);

  return (
    <DetailScreen
      title={TITLE}
      subtitle={task.title}
      offlineMessage="This will be saved now and sent later."
      footer={
        <Column grow gap={8}>
          {blocked && <Notice tone="danger" message={`${blocked.message}.`} />}
          <FailureNotice error={queuing.error} />
          <Row>
            <Button
              label="Mark as done"
              icon="checkmark"
              kind="primary"
              large
              grow
              disabled={!!blocked || !ready}
              busy={storing}
              onPress={() => void submit()}
            />
          </Row>
        </Column>
      }
    >
      <LeaveGuard unsaved={formState.isDirty && !queued} />
      <ScrollBody>
        <Column gap={20}>
          <RowCard>
            <FactRow
              icon={TASK_TYPE_LOOKS[task.type].icon}
              label={`Covers ${countOf(vehicleIds.length, "vehicle")}`}
              note={firstFew(codes, 12)}
            />
          </RowCard>
          <TextField
            label="Notes (optional)"
            placeholder="What you found, and what you did"
            multiline
            value={notes.field.value ?? ""}
            onChangeText={notes.field.onChange}
            problem={notes.fieldState.error?.message}
          />
          <Labelled label="Photo (optional)" problem={picking.error?.message}>
            {photo.value ? (
              <>
                <TaskPhoto uri={photoUri(photo.value)} />
                <Button
                  label="Remove photo"
                  icon="trash-outline"
                  onPress={() => photo.onChange(null)}
                />
              </>
            ) : (
              <TileGrid>
                {PHOTO_SOURCES.map(({ source, ...look }) => (
                  <Tile
                    key={source}
                    {...look}
                    busy={picking.isPending && picking.variables === source}
                    onPress={() => picking.mutate(source)}
                  />
                ))}
              </TileGrid>
            )}
          </Labelled>
        </Column>
      </ScrollBody>
    </DetailScreen>
  );
}

function Completion({ task }: { task: Task }): ReactNode {
  const kept = useUnfinishedCompletion(task.id);
  if (!kept.data) return <PendingScreen title={TITLE} shape="form" query={kept} />;
  return <CompletionForm task={task} kept={kept.data} />;
}

export function CompleteTaskScreen(): ReactNode {
  return (
    <LinkedTask title={TITLE} shape="form">
      {(task) => <Completion task={task} />}
    </LinkedTask>
  );
}
