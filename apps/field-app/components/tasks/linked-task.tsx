import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";

import type { ShownTask } from "../../lib/tasks/shown-task";
import { useTask } from "../../lib/tasks/use-task";
import type { Loadable } from "../ui/loaded";
import { PendingScreen } from "../ui/pending-screen";
import type { Shape } from "../ui/skeleton";

interface Props {
  /** Heads the screen until the task has loaded. */
  title: string;
  shape: Shape;
  children: (task: ShownTask, query: Loadable<unknown>) => ReactNode;
}

/** Draws a screen about the task that its route names. */
export function LinkedTask({ children, ...pending }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTask(id);
  if (!query.data) return <PendingScreen {...pending} query={query} />;
  return <Fragment key={id}>{children(query.data, query)}</Fragment>;
}
