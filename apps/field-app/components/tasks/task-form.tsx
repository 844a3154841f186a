import { zodResolver } from "@hookform/resolvers/zod";
import {
  taskFieldsSchema,
  taskPrioritySchema,
  taskTypeSchema,
  type Task,
  type TaskFields,
} from "@kerbhound/domain/task";
import { useEffect, type ReactNode } from "react";
import { Controller, useForm, type DefaultValues } from "react-hook-form";

import { useOffline } from "../../lib/backend/connection-store";
import type { Write } from "../../lib/backend/use-write";
import { PRIORITY_LOOKS, TASK_TYPE_LOOKS } from "../../lib/tasks/task-labels";
import { Button } from "../ui/button";
import { ControlledField } from "../ui/controlled-field";
import { Column } from "../ui/layout";
import { LeaveGuard } from "../ui/leave-guard";
import { FailureNotice, Notice } from "../ui/notice";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { Segments } from "../ui/segments";
import { Labelled } from "../ui/text-field";
import { Tile, TileGrid } from "../ui/tile";
import { AssigneeField } from "./assignee-field";
import { DueField } from "./due-field";
import { VehiclesField } from "./vehicles-field";

const PRIORITIES = taskPrioritySchema.options.map((value) => ({ value, ...PRIORITY_LOOKS[value] }));

interface Props {
  title: string;
  action: string;
  /** As it is now, if it exists already. */
  task?: Task;
  initial: DefaultValues<TaskFields>;
  saving: Write<TaskFields, Task>;
  clashed?: boolean;
  /** Why it can no longer be saved. */
  obstacle?: string | undefined;
  onSaved: () => void;
}

export function TaskForm({
  title,
  action,
  task,
  initial,
  saving,
  clashed,
  obstacle,
  onSaved,
}: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm<TaskFields>({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: initial,
  });
  const { errors, isDirty } = formState;
  const submit = (): void => void handleSubmit((fields) => saving.mutate(fields))();
  const saved = saving.isSuccess;
  // After a render, by when the guard has stood down.
  useEffect(() => {
    if (saved) onSaved();
  }, [saved, onSaved]);
  // These two fields are at the top, and may be scrolled out of sight.
  const missing = [errors.type && "type", errors.vehicleIds && "vehicles"].filter(Boolean);

  return (
    <DetailScreen
      title={title}
      subtitle={task?.title}
      offlineMessage="Saving a task needs a connection."
      footer={
        <Column grow gap={8}>
          {obstacle ? (
            <Notice tone="danger" message={`${obstacle}.`} />
          ) : missing.length > 0 ? (
            <Notice tone="danger" message={`Check the ${missing.join(" and ")} above.`} />
          ) : clashed ? (
            <Notice
              tone="warning"
              message="Someone else has just changed this task. Save again to add your changes to theirs."
            />
          ) : (
            <FailureNotice error={saving.error} onRetry={submit} />
          )}
          <Button
            label={action}
            icon="checkmark"
            kind="primary"
            large
            disabled={useOffline() || !!obstacle}
            busy={saving.isPending || saved}
            onPress={submit}
          />
        </Column>
      }
    >
      <LeaveGuard unsaved={isDirty && !saved} />
      <ScrollBody>
        <Column gap={20}>
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <Labelled label="Type" problem={errors.type?.message}>
                <TileGrid>
                  {taskTypeSchema.options.map((type) => (
                    <Tile
                      key={type}
                      {...TASK_TYPE_LOOKS[type]}
                      chosen={type === field.value}
                      onPress={() => field.onChange(type)}
                    />
                  ))}
                </TileGrid>
              </Labelled>
            )}
          />
          <VehiclesField control={control} taskId={task?.id} />
          <AssigneeField control={control} task={task} />
          <Controller
            control={control}
            name="priority"
            render={({ field }) => (
              <Labelled label="Priority">
                <Segments options={PRIORITIES} value={field.value} onChange={field.onChange} />
              </Labelled>
            )}
          />
          <DueField control={control} />
          <ControlledField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Where to look, and what to bring"
            multiline
          />
        </Column>
      </ScrollBody>
    </DetailScreen>
  );
}
