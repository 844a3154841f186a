import type { ReactNode } from "react";

export function NotificationSettings(): ReactNode {
  return null;
}
