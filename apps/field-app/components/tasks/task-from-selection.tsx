import type { ReactNode } from "react";

export function TaskFromSelection(): ReactNode {
  return null;
}
