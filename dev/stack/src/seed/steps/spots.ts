import { isPlaced, metresBetween, type Position } from "@kerbhound/domain/geo";
import type { Reservation, ReservationList } from "@kerbhound/domain/reservation";
import type { Spot } from "@kerbhound/domain/spot";
import type { Vehicle } from "@kerbhound/domain/vehicle";

import { DEV_LOCATION, shifted } from "../../fleets/chicago.ts";
import { HOT_SPOTS } from "../../simulator/hot-spots.ts";
import { traitOf } from "../../simulator/traits.ts";
import type { Crew } from "../crew.ts";
import type { SeedContext } from "../seed-context.ts";

/** How many vehicles are in each condition. A `stray` stands in the spot with no reservation. */
interface Scene {
  van?: keyof Crew;
  present?: number;
  arrived?: number;
  onTheWay?: number;
  cancelled?: number;
  stray?: number;
  active?: boolean;
}

type SpotPlan = [name: string, lat: number, lng: number, radiusM: number, capacity: number, Scene];

const PLANS: SpotPlan[] = [
  [
    "Grand & State",
    41.89167,
    -87.62802,
    30,
    10,
    { van: "operator", present: 3, arrived: 2, onTheWay: 1, cancelled: 1, stray: 2 },
  ],
  ["Merchandise Mart", 41.88915, -87.63395, 40, 8, { present: 8 }],
  ["Erie & Orleans", 41.89393, -87.63705, 30, 10, { present: 3 }],
  ["Chicago Brown Line", 41.89662, -87.63575, 25, 6, { present: 2, onTheWay: 2 }],
  ["Union Station, Canal Street", 41.87872, -87.63965, 60, 30, { present: 14, onTheWay: 4 }],
  ["Millennium Park", 41.88325, -87.62445, 50, 20, { present: 9 }],
  ["Fulton & Morgan", 41.88672, -87.65215, 30, 12, { present: 5 }],
  ["Roosevelt & Wabash", 41.86742, -87.62595, 35, 12, { present: 1 }],
  ["Damen Blue Line", 41.91035, -87.67742, 35, 14, { van: "northVan", present: 6, onTheWay: 3 }],
  ["Addison & Clark", 41.94718, -87.65648, 80, 40, { van: "northVan", present: 7 }],
  ["Grant Park festival gate", 41.87572, -87.62085, 120, 60, { active: false }],
  // Empty, so that the demand gaps there stay open and have a spot to name.
  ...HOT_SPOTS.map(({ name, lat, lng }): SpotPlan => [name, lat, lng, 40, 15, {}]),
];

/** The streets around the dev user keep the vehicles that they were given. */
const UNDISTURBED_M = 600;

async function stage(
  { crew, gateway, random }: SeedContext,
  spot: Spot,
  scene: Scene,
  take: (count?: number) => Vehicle[],
): Promise<void> {
  const van = crew[scene.van ?? "nightVan"];
  const spread = (): number => random.between(-spot.radiusM / 3, spot.radiusM / 3);

  async function bring(vehicles: Vehicle[]): Promise<Vehicle[]> {
    await gateway.send(
      "reports",
      vehicles.map(({ deviceId }) => ({ deviceId, ...shifted(spot, spread(), spread()) })),
    );
    return vehicles;
  }

  async function reserve(vehicles: Vehicle[]): Promise<Reservation[]> {
    if (vehicles.length === 0) return [];
    const vehicleIds = vehicles.map(({ id }) => id);
    return (await van.post<ReservationList>(`/spots/${spot.id}/reservations`, { vehicleIds }))
      .items;
  }

  for (const { id } of await reserve(await bring(take(scene.present))))
    await van.post(`/reservations/${id}/release`);
  for (const { id } of await reserve(take(scene.cancelled)))
    await van.post(`/reservations/${id}/cancel`);
  await reserve(take(scene.onTheWay));
  await reserve(await bring(take(scene.arrived)));
  await bring(take(scene.stray));
}

export async function seedSpots(context: SeedContext): Promise<void> {
  const spare = context.vehicles
    .filter(isPlaced)
    .filter(
      ({ code, mode, batteryPct }) =>
        traitOf(code) === "ordinary" && mode === "live" && (batteryPct ?? 0) >= 50,
    )
    .filter((vehicle) => metresBetween(vehicle, DEV_LOCATION) > UNDISTURBED_M);

  for (const [name, lat, lng, radiusM, capacity, scene] of PLANS) {
    const fields = { name, lat, lng, radiusM, capacity, active: scene.active };
    const spot = await context.crew.supervisor.post<Spot>("/spots", fields);
    const metresTo = (vehicle: Position): number => metresBetween(vehicle, spot);
    spare.sort((one, other) => metresTo(one) - metresTo(other));
    await stage(context, spot, scene, (count = 0) => spare.splice(0, count));
  }
}
