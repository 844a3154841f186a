import type { ReactNode } from "react";

export function ReserveVehicle(_props: { vehicle: object; grow: boolean }): ReactNode {
  return null;
}
