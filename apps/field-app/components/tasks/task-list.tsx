import type { Task } from "@kerbhound/domain/task";
import type { FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOffline } from "../../lib/backend/connection-store";
import type { PagedRead } from "../../lib/backend/use-read";
import { useReach } from "../../lib/lists/use-reach";
import type { ShownTask } from "../../lib/tasks/shown-task";
import { NO_CHIPS, useTaskList } from "../../lib/tasks/use-task-list";
import { HiddenHits } from "../filters/hidden-hits";
import { Button } from "../ui/button";
import { ChangesButton } from "../ui/changes-button";
import { Column } from "../ui/layout";
import { RefreshFailure, type Loadable } from "../ui/loaded";
import { LongList } from "../ui/long-list";
import { Notice } from "../ui/notice";
import { Toolbar } from "../ui/screen";
import { Skeleton } from "../ui/skeleton";
import { NoTasks } from "./no-tasks";
import { QueueNotices } from "./queue-notices";
import { TaskCard } from "./task-card";
import { TaskChipRow } from "./task-chips";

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
  if (older.isLoading || older.isFetchingNextPage) return <Skeleton shape="part" />;
  if (older.error) return <RefreshFailure query={older} />;
  if (!older.hasNextPage) return children;
  return <Button label="Show older" onPress={() => void older.fetchNextPage()} />;
}

interface Props {
  held: readonly Task[];
  query: Loadable<unknown>;
  text: string;
}

export const TaskList = memo(function TaskList({ held, query, text }: Props): ReactNode {
  const [chips, setChips] = useState(NO_CHIPS);
  const { rows, hiddenCount, older, countWith, changedCount, refresh } = useTaskList(
    held,
    chips,
    text,
  );
  const list = useRef<FlashListRef<ShownTask>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [chips, text]);

  const { reached, reachFurther } = useReach(rows, JSON.stringify([chips, text]));
  function showMore(): void {
    if (reachFurther) reachFurther();
    else if (older.hasNextPage) void older.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <Toolbar edgeToEdge>
        <TaskChipRow chips={chips} countWith={countWith} onChange={setChips} />
      </Toolbar>
      <LongList
        ref={list}
        data={reached}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TaskCard task={item} />}
        onEndReached={showMore}
        refreshing={false}
        onRefresh={refresh}
        ListHeaderComponent={
          <Column gap={8} style={styles.notices}>
            <RefreshFailure query={query} />
            <QueueNotices />
            <HiddenHits count={hiddenCount} onShow={() => setChips(NO_CHIPS)} />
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
});

const styles = StyleSheet.create({ notices: { paddingBottom: 8 } });
