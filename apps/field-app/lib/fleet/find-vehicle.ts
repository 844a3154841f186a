import type { LiveFleet, LiveVehicle } from "@kerbhound/domain/live-fleet";

// A vehicle keeps its place in the array from poll to poll, so the index is seldom rebuilt.
let places = new Map<string, number>();
let indexed: readonly LiveVehicle[] = [];

export function findVehicle(
  fleet: LiveFleet | undefined,
  id: string | null,
): LiveVehicle | undefined {
  if (!fleet || id === null) return undefined;
  const vehicle = fleet.vehicles[places.get(id) ?? -1];
  if (vehicle?.id === id) return vehicle;
  if (indexed === fleet.vehicles) return undefined;
  indexed = fleet.vehicles;
  places = new Map();
  indexed.forEach((one, place) => places.set(one.id, place));
  return findVehicle(fleet, id);
}

export function findVehicles(fleet: LiveFleet | undefined, ids: Iterable<string>): LiveVehicle[] {
  return [...ids].flatMap((id) => findVehicle(fleet, id) ?? []);
}
