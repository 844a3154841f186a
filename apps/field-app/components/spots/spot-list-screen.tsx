import type { ReactNode } from "react";

export function SpotListScreen(): ReactNode {
  return null;
}
