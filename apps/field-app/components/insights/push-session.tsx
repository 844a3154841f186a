import type { ReactNode } from "react";

export function PushSession(): ReactNode {
  return null;
}
