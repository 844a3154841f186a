import type { ReactNode } from "react";

export function VehicleTasks(_props: { vehicle: object }): ReactNode {
  return null;
}
