import type { ReactNode } from "react";

export function OnTheWay(_props: { vehicleId: string }): ReactNode {
  return null;
}
