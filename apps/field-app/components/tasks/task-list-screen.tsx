import { isOverdue } from "@kerbhound/domain/task-rules";
import { memo, useDeferredValue, useState, type ReactNode } from "react";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import { dotted, formatCount } from "../../lib/format/quantities";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openTaskEditor } from "../../lib/tasks/open-task";
import { TASKS_WHILE_OFFLINE } from "../../lib/tasks/task-labels";
import { useActiveTasks, useHeldTasksQuery } from "../../lib/tasks/use-held-tasks";
import { useMyActiveTasks } from "../../lib/tasks/use-open-task-count";
import { NotLoaded } from "../ui/loaded";
import { ScrollBody, TabScreen, Toolbar } from "../ui/screen";
import { SearchBox } from "../ui/search-box";
import { SquareButton } from "../ui/square-button";
import { TaskList } from "./task-list";

/** An operator's own work, or a supervisor's whole fleet. */
function useWorkload(): string {
  const mine = useMyActiveTasks();
  const all = useActiveTasks();
  const [tasks, whose] = useIsSupervisor() ? [all, "to do"] : [mine, "assigned to you"];
  const overdue = useTicking((nowMs) => tasks.filter((task) => isOverdue(task, nowMs)).length);
  return dotted(
    `${tasks.length > 0 ? formatCount(tasks.length) : "None"} ${whose}`,
    overdue > 0 && `${formatCount(overdue)} overdue`,
  );
}

export const TaskListScreen = memo(function TaskListScreen(): ReactNode {
  const query = useHeldTasksQuery();
  const [typed, setTyped] = useState("");
  const text = useDeferredValue(typed.trim());
  const workload = useWorkload();
  const offline = useOffline();
  return (
    <TabScreen
      title="Tasks"
      subtitle={query.data && workload}
      offlineMessage={TASKS_WHILE_OFFLINE}
      actions={
        useIsSupervisor() && (
          <SquareButton
            name="New task"
            icon="add-outline"
            disabled={offline}
            onPress={() => openTaskEditor()}
          />
        )
      }
    >
      {query.data ? (
        <>
          <Toolbar>
            <SearchBox placeholder="Search code or title" value={typed} onChangeText={setTyped} />
          </Toolbar>
          <TaskList held={query.data.items} query={query} text={text} />
        </>
      ) : (
        <ScrollBody>
          <NotLoaded query={query} shape="cards" />
        </ScrollBody>
      )}
    </TabScreen>
  );
});
