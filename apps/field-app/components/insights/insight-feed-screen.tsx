import type { ReactNode } from "react";

export function InsightFeedScreen(): ReactNode {
  return null;
}
