import type { ReactNode } from "react";

export function TaskQueueSender(): ReactNode {
  return null;
}
