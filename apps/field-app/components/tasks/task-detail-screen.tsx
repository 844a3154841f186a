import { isPlaced } from "@kerbhound/domain/geo";
import { isActive, whyNotMove, type TaskMove } from "@kerbhound/domain/task-rules";
import type { ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import { useLiveVehicles } from "../../lib/fleet/use-live-fleet";
import { countOf, dotted } from "../../lib/format/quantities";
import { useDistanceAway } from "../../lib/format/use-formats";
import { useLocationGranted } from "../../lib/location/my-position";
import { useDirections } from "../../lib/location/use-directions";
import { useMe } from "../../lib/session/use-me";
import { openTaskForm } from "../../lib/tasks/open-task";
import { placeOfTask, type ShownTask } from "../../lib/tasks/shown-task";
import { describeDue, TASKS_WHILE_OFFLINE } from "../../lib/tasks/task-labels";
import { Button } from "../ui/button";
import { Card, Section } from "../ui/card";
import { GrowingRows } from "../ui/growing-rows";
import { Row } from "../ui/layout";
import { RefreshFailure, type Loadable } from "../ui/loaded";
import { Notice } from "../ui/notice";
import { DetailScreen, ScrollBody } from "../ui/screen";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { AfterFleet } from "../vehicles/after-fleet";
import { RingButton } from "../vehicles/ring-button";
import { VehicleRow } from "../vehicles/vehicle-row";
import { CancelTaskButton } from "./cancel-task-button";
import { LinkedTask } from "./linked-task";
import { NextStepButton } from "./next-step-button";
import { RefusedWork } from "./refused-work";
import { TaskBadges } from "./task-badges";
import { TaskFacts } from "./task-facts";
import { TaskMap } from "./task-map";
import { SentPhoto } from "./task-photo";

function NotesCard({
  title,
  notes,
  children,
}: {
  title: string;
  notes: string | null;
  children?: ReactNode;
}): ReactNode {
  if (!notes && !children) return null;
  return (
    <Card>
      <Text kind="caption" ink="secondary">
        {title}
      </Text>
      {!!notes && <Text selectable>{notes}</Text>}
      {children}
    </Card>
  );
}

function TaskDetail({ task, query }: { task: ShownTask; query: Loadable<unknown> }): ReactNode {
  const openDirections = useDirections();
  const { operator, fleet } = useMe();
  const may = (move: TaskMove): boolean => !whyNotMove(move, task, operator);
  const offline = useOffline();
  const vehicles = useLiveVehicles(task.vehicleIds);
  const place = placeOfTask(task, vehicles[0]);
  const away = useDistanceAway(place);
  const due = useTicking((nowMs) => isActive(task) && describeDue(task, nowMs, fleet.timezone));
  const destination = useLocationGranted() && isActive(task) && isPlaced(place) && place;
  const hasStep = may("start") || may("complete");

  return (
    <DetailScreen
      title={task.title}
      subtitle={dotted(due, away && `${away} away`)}
      offlineMessage={TASKS_WHILE_OFFLINE}
      actions={
        may("edit") && (
          <SquareButton
            name="Edit task"
            icon="create-outline"
            kind="sunken"
            disabled={offline}
            onPress={() => openTaskForm(task, "edit")}
          />
        )
      }
      footer={
        (destination || hasStep) && (
          <>
            {destination && (
              <Button
                label="Navigate"
                icon="navigate-outline"
                kind={hasStep ? "secondary" : "primary"}
                large
                grow={!hasStep}
                onPress={() => openDirections(destination)}
              />
            )}
            <NextStepButton task={task} large />
          </>
        )
      }
    >
      <ScrollBody>
        <RefreshFailure query={query} />
        <Row wrap gap={6}>
          <TaskBadges task={task} />
        </Row>
        <RefusedWork task={task} />
        {isPlaced(place) && <TaskMap task={task} place={place} vehicles={vehicles} />}
        <NotesCard title="Notes" notes={task.notes} />
        <NotesCard title="Completion" notes={task.completionNotes ?? task.waiting?.notes ?? null}>
          {task.photoUrl ? (
            <SentPhoto path={task.photoUrl} />
          ) : (
            task.waiting?.hasPhoto && (
              <Notice tone="warning" icon="image" message="Its photo is saved on this phone." />
            )
          )}
        </NotesCard>
        <Section title={countOf(task.vehicleIds.length, "vehicle")}>
          <AfterFleet>
            <GrowingRows items={vehicles} first={8}>
              {(vehicle) => (
                <VehicleRow key={vehicle.id} vehicle={vehicle}>
                  <RingButton vehicle={vehicle} square />
                </VehicleRow>
              )}
            </GrowingRows>
          </AfterFleet>
        </Section>
        <TaskFacts task={task} />
        {may("cancel") && <CancelTaskButton task={task} />}
      </ScrollBody>
    </DetailScreen>
  );
}

export function TaskDetailScreen(): ReactNode {
  return (
    <LinkedTask title="Task" shape="detail">
      {(task, query) => <TaskDetail task={task} query={query} />}
    </LinkedTask>
  );
}
