import { router } from "expo-router";

export function vehicleRoute({ id }: { id: string }): string {
  return `/vehicles/${id}`;
}

export function openVehicle(vehicle: { id: string }): void {
  router.navigate(vehicleRoute(vehicle));
}
