import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";

import type { ShownTask } from "../../lib/tasks/shown-task";
import { useTask } from "../../lib/tasks/use-task";
import { NotLoaded, type Loadable } from "../ui/loaded";
import { DetailScreen, ScrollBody } from "../ui/screen";

export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: Loadable<unknown>;
}): ReactNode {
  return (
    <DetailScreen title={title}>
      <ScrollBody>
        <NotLoaded query={query} />
      </ScrollBody>
    </DetailScreen>
  );
}

interface Props {
  /** Heads the screen until the task has loaded. */
  title: string;
  children: (task: ShownTask, query: Loadable<unknown>) => ReactNode;
}

/** Draws a screen about the task that its route names. */
export function LinkedTask({ title, children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  if (!query.data) return <PendingScreen title={title} query={query} />;
  return <Fragment key={id}>{children(query.data, query)}</Fragment>;
}
