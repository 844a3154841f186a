import type { ReactNode } from "react";

export function VehicleInsights(_props: { vehicle: object }): ReactNode {
  return null;
}
