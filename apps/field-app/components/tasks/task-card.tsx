import { isOverdue } from "@kerbhound/domain/task-rules";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import { useLiveVehicle } from "../../lib/fleet/use-live-fleet";
import { formatMoment } from "../../lib/format/times";
import { useDistanceAway } from "../../lib/format/use-formats";
import { useMe } from "../../lib/session/use-me";
import { openTask } from "../../lib/tasks/open-task";
import { placeOfTask, type ShownTask } from "../../lib/tasks/shown-task";
import { describeDue, TASK_STATUS_LOOKS, UNASSIGNED } from "../../lib/tasks/task-labels";
import type { IconName } from "../../lib/theme/look";
import { CARD_GAP, TOUCH } from "../../lib/theme/metrics";
import { Card } from "../ui/card";
import { DashedRule } from "../ui/dashed-rule";
import { Icon } from "../ui/icon";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { NextStepButton } from "./next-step-button";
import { TaskBadges } from "./task-badges";

function Fact({
  icon,
  text,
  urgent = false,
}: {
  icon: IconName;
  text: string;
  urgent?: boolean;
}): ReactNode {
  const ink = urgent ? "danger" : "secondary";
  return (
    <Row gap={6}>
      <Icon name={icon} size={16} ink={ink} />
      <Text kind={urgent ? "labelStrong" : "label"} ink={ink} numberOfLines={1} style={styles.fact}>
        {text}
      </Text>
    </Row>
  );
}

function Timing({ task, overdue }: { task: ShownTask; overdue: boolean }): ReactNode {
  const { timezone } = useMe().fleet;
  const { endedAt, status, waiting } = task;
  const text = useTicking((nowMs) =>
    endedAt
      ? formatMoment(Date.parse(endedAt), nowMs, timezone)
      : describeDue(task, nowMs, timezone),
  );
  const sending = useOffline() ? "Sends when you are back online" : "Sending…";
  if (waiting?.move === "complete") return <Fact icon="cloud-upload-outline" text={sending} />;
  return (
    <Fact
      icon={endedAt ? TASK_STATUS_LOOKS[status].icon : "time-outline"}
      text={text}
      urgent={overdue}
    />
  );
}

/** Apart from its card, so that the user's steps redraw these words alone. */
function Distance({ task }: { task: ShownTask }): ReactNode {
  return useDistanceAway(placeOfTask(task, useLiveVehicle(task.vehicleIds[0]!)));
}

function summaryOf({ waiting, completionNotes, notes }: ShownTask): string {
  if (waiting?.move !== "complete") return completionNotes || notes;
  return `Completed on this phone${waiting.hasPhoto ? ", with a photo" : ""}.`;
}

export const TaskCard = memo(function TaskCard({ task }: { task: ShownTask }): ReactNode {
  const overdue = useTicking((nowMs) => isOverdue(task, nowMs));
  const mine = task.assigneeId === useMe().operator.id;
  const summary = summaryOf(task);
  return (
    <Card role="group" aria-label={task.title} edge={overdue && "danger"} style={styles.card}>
      <Touchable onPress={() => openTask(task)} style={styles.head}>
        <Row>
          <Row grow wrap gap={6}>
            <TaskBadges task={task} />
          </Row>
          <Text kind="figure" ink="secondary">
            <Distance task={task} />
          </Text>
        </Row>
        <Column gap={2}>
          <Text kind="cardTitle" numberOfLines={2}>
            {task.title}
          </Text>
          {!!summary && (
            <Text kind="label" ink="secondary" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </Column>
      </Touchable>
      <DashedRule />
      <Row style={styles.foot}>
        <Column grow gap={3}>
          <Timing task={task} overdue={overdue} />
          <Fact
            icon={mine ? "person" : "person-outline"}
            text={mine ? "You" : (task.assigneeName ?? UNASSIGNED)}
          />
        </Column>
        <NextStepButton key={task.id} task={task} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, paddingBottom: 10 },
  // The target reaches into the card's padding.
  head: { gap: 8, margin: -12, padding: 12 },
  foot: { minHeight: TOUCH + 2 },
  fact: { flex: 1 },
});
