import type { Task } from "@kerbhound/domain/task";
import { isOverdue } from "@kerbhound/domain/task-rules";
import type { FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import { useTicking } from "../../lib/backend/server-clock";
import type { PagedRead } from "../../lib/backend/use-read";
import { dotted, formatCount } from "../../lib/format/quantities";
import { useIsSupervisor } from "../../lib/session/use-me";
import { openTaskEditor } from "../../lib/tasks/open-task";
import type { ShownTask } from "../../lib/tasks/shown-task";
import { TASKS_WHILE_OFFLINE } from "../../lib/tasks/task-labels";
import { useActiveTasks, useHeldTasksQuery } from "../../lib/tasks/use-held-tasks";
import { useMyActiveTasks } from "../../lib/tasks/use-open-task-count";
import { NO_CHIPS, useTaskList } from "../../lib/tasks/use-task-list";
import { Button } from "../ui/button";
import { ChangesButton } from "../ui/changes-button";
import { Column } from "../ui/layout";
import { NotLoaded, RefreshFailure, type Loadable } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { Notice } from "../ui/notice";
import { ScrollBody, TabScreen, Toolbar } from "../ui/screen";
import { SearchBox } from "../ui/search-box";
import { Skeleton } from "../ui/skeleton";
import { SquareButton } from "../ui/square-button";
import { NoTasks } from "./no-tasks";
import { QueueNotices } from "./queue-notices";
import { TaskCard } from "./task-card";
import { TaskChipRow } from "./task-chips";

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

/** Its children show once nothing more is awaited from the server. */
function ListEnd({
  older,
  children,
}: {
  older: PagedRead<unknown>;
  children: ReactNode;
}): ReactNode {
  if (useOffline() && older.isEnabled)
    return <Notice tone="neutral" message="Older finished tasks need a connection." />;
  if (older.isLoading || older.isFetchingNextPage) return <Skeleton rows={2} />;
  if (older.error) return <RefreshFailure query={older} />;
  if (!older.hasNextPage) return children;
  return <Button label="Show older" onPress={() => void older.fetchNextPage()} />;
}

function TaskList({ held, query }: { held: readonly Task[]; query: Loadable<unknown> }): ReactNode {
  const [typed, setTyped] = useState("");
  const [chips, setChips] = useState(NO_CHIPS);
  const text = useDeferredValue(typed.trim());
  const { rows, hiddenCount, older, countWith, changedCount, refresh } = useTaskList(
    held,
    chips,
    text,
  );
  const list = useRef<FlashListRef<ShownTask>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [chips, text]);

  return (
    <>
      <Toolbar>
        <SearchBox placeholder="Search code or title" value={typed} onChangeText={setTyped} />
      </Toolbar>
      <Toolbar edgeToEdge>
        <TaskChipRow chips={chips} countWith={countWith} onChange={setChips} />
      </Toolbar>
      <LongList
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TaskCard task={item} />}
        onEndReached={() => older.hasNextPage && void older.fetchNextPage({ cancelRefetch: false })}
        refreshing={false}
        onRefresh={refresh}
        ListHeaderComponent={
          <Column gap={8} style={styles.notices}>
            <RefreshFailure query={query} />
            <QueueNotices />
            {hiddenCount > 0 && (
              <Notice
                tone="warning"
                icon="eye-off"
                message={`${formatCount(hiddenCount)} hidden by filters`}
                action={{ label: "Show", onPress: () => setChips(NO_CHIPS) }}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <ListEnd older={older}>
            {rows.length === 0 && (
              <NoTasks
                fleetHasTasks={held.length > 0}
                searching={!!text}
                chips={chips}
                onChips={setChips}
              />
            )}
          </ListEnd>
        }
      />
      <ChangesButton count={changedCount} onPress={refresh} />
    </>
  );
}

export function TaskListScreen(): ReactNode {
  const query = useHeldTasksQuery();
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
        <TaskList held={query.data.items} query={query} />
      ) : (
        <ScrollBody>
          <NotLoaded query={query} />
        </ScrollBody>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: 8 } });
