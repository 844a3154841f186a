import type { ReactNode } from "react";

export function TaskListScreen(): ReactNode {
  return null;
}
