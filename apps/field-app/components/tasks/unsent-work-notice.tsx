import type { ReactNode } from "react";

export function UnsentWorkNotice(): ReactNode {
  return null;
}
