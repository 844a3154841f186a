import { areaAround, type Area, type Point } from "./camera";

/** About 3 km in the middle latitudes. Nothing this near the middle is a stray. */
const ALWAYS_NEAR = 1e-4;

function quantile(values: number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor(share * (values.length - 1))]!;
}

/** Where the fleet is, leaving out strays such as a scooter stolen or still at its factory. */
export function fleetArea(vehicles: readonly Point[]): Area | null {
  if (vehicles.length === 0) return null;
  const middleX = quantile(
    vehicles.map(({ x }) => x),
    0.5,
  );
  const middleY = quantile(
    vehicles.map(({ y }) => y),
    0.5,
  );
  const distances = vehicles.map(({ x, y }) => Math.hypot(x - middleX, y - middleY));
  const reach = Math.max(2 * quantile(distances, 0.8), ALWAYS_NEAR);
  return areaAround(vehicles.filter((_, index) => distances[index]! <= reach));
}
