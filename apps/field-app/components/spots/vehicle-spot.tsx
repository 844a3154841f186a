import type { ReactNode } from "react";

export function VehicleSpot(_props: { vehicle: object }): ReactNode {
  return null;
}
