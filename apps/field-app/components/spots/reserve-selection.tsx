import type { ReactNode } from "react";

export function ReserveSelection(): ReactNode {
  return null;
}
