import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { taskSchema, type Task } from "@kerbhound/domain/task";
import { latestTasks } from "@kerbhound/domain/task-feed";
import { matchesTask, type TaskFilters } from "@kerbhound/domain/task-filters";
import { ACTIVE_STATUSES, isActive } from "@kerbhound/domain/task-rules";
import { readTaskSearch } from "@kerbhound/domain/task-search";
import { useEffect, useMemo, useState } from "react";

import { usePagedRead, type PagedRead } from "../backend/use-read";
import { findVehicle } from "../fleet/find-vehicle";
import { useLiveFleet } from "../fleet/use-live-fleet";
import { useKeptOrder } from "../lists/use-kept-order";
import { useVisit } from "../lists/use-visit";
import { useMyPosition, usePositionStore } from "../location/my-position";
import { useMe } from "../session/use-me";
import { placeOfTask, type ShownTask } from "./shown-task";
import { useWithQueue } from "./use-held-tasks";

export type TaskChips = Omit<TaskFilters, "near" | "search"> & { nearMe: boolean };

export const NO_CHIPS: TaskChips = {
  status: [],
  type: [],
  priority: [],
  assigneeId: [],
  nearMe: false,
};

export function isAnyChipOn({ nearMe, ...lists }: TaskChips): boolean {
  return nearMe || Object.values(lists).some((chosen) => chosen.length > 0);
}

const TYPING_PAUSE_MS = 300;
const taskPageSchema = pagedSchema(taskSchema);

/** Ended tasks that are too old for the phone to hold, when the status chip asks for them. */
function useOlderTasks(chips: TaskChips, text: string): PagedRead<Paged<Task>> {
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  // The position is taken once a question, or every step would start the pages again.
  const params = useMemo(() => {
    const from = chips.nearMe ? usePositionStore.getState().position : null;
    return {
      q,
      status: chips.status.filter((status) => !isActive({ status })).join(),
      type: chips.type.join(),
      priority: chips.priority.join(),
      assigneeId: chips.assigneeId.join(),
      near: from && `${from.lat},${from.lng}`,
    };
  }, [chips, q]);
  return usePagedRead(
    { path: "/tasks", params, reply: taskPageSchema },
    { enabled: !!params.status },
  );
}

function countMisplaced(rows: Task[], places: ReadonlyMap<Task, number>): number {
  const staying = rows.flatMap((task) => places.get(task) ?? []);
  return rows.length - staying.filter((place, at) => place > (staying[at - 1] ?? -1)).length;
}

interface TaskList {
  rows: ShownTask[];
  /** Active tasks that the search finds and the chips hide. */
  hiddenCount: number;
  older: PagedRead<Paged<Task>>;
  /** How many tasks other chips would list. Undefined where only the server could say. */
  countWith: (chips: TaskChips) => number | undefined;
  /** Rows that a refresh would move or take away, other than those that the user completed. */
  changedCount: number;
  refresh: () => void;
}

export function useTaskList(held: readonly Task[], chips: TaskChips, text: string): TaskList {
  const older = useOlderTasks(chips, text);
  const pages = older.data?.pages;
  const all = useWithQueue(
    useMemo(
      () => (pages ? latestTasks([...held, ...pages.flatMap(({ items }) => items)]) : held),
      [held, pages],
    ),
  );

  const fleet = useLiveFleet();
  const vehicles = fleet?.vehicles;
  const search = useMemo(
    () => (text ? readTaskSearch(text, vehicles ?? []) : null),
    [text, vehicles],
  );
  const myPosition = useMyPosition();
  const passing = ({ nearMe, ...lists }: TaskChips): ShownTask[] => {
    const filters = { ...lists, search, near: nearMe ? myPosition : null };
    // With no status chosen the list is of work in hand, which includes what is still to be sent.
    const inHand = lists.status.length > 0 ? filters : { ...filters, status: ACTIVE_STATUSES };
    return all.filter((task) => {
      const place = nearMe ? placeOfTask(task, findVehicle(fleet, task.vehicleIds[0]!)) : task;
      return matchesTask(task, task.waiting ? filters : inHand, place);
    });
  };
  const matches = passing(chips);
  const places = new Map(matches.map((task, place) => [task, place]));

  const myId = useMe().operator.id;
  const [visit, refresh] = useVisit();
  const rows = useKeptOrder(matches, JSON.stringify([chips, text, visit, !myPosition]), all);
  return {
    rows,
    hiddenCount:
      search && isAnyChipOn(chips)
        ? passing(NO_CHIPS).filter((task) => !places.has(task)).length
        : 0,
    older,
    countWith: (other) =>
      other.status.every((status) => isActive({ status })) ? passing(other).length : undefined,
    changedCount: countMisplaced(
      rows.filter(({ completedBy }) => completedBy !== myId),
      places,
    ),
    refresh,
  };
}
