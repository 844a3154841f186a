import { MAX_JOB_VEHICLES, type JobWork } from "@kerbhound/domain/bulk-job";
import { isPlaced, metresBetween } from "@kerbhound/domain/geo";
import type { Vehicle, VehicleMode } from "@kerbhound/domain/vehicle";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import { DEV_LOCATION } from "../../fleets/chicago.ts";
import { traitOf, type Trait } from "../../simulator/traits.ts";
import type { CrewMember } from "../crew.ts";
import type { SeedContext } from "../seed-context.ts";

const DIVERSEY_PARKWAY_LAT = 41.9325;
const CERMAK_ROAD_LAT = 41.853;

const tag = (name: string): JobWork => ({ kind: "tags", payload: { add: [name], remove: [] } });
const setMode = (mode: VehicleMode): JobWork => ({ kind: "mode", payload: { mode } });

export async function seedTagsAndModes({ crew, vehicles, random }: SeedContext): Promise<void> {
  const cast = (trait: Trait): Vehicle[] => vehicles.filter(({ code }) => traitOf(code) === trait);
  const share = (part: number, of: Vehicle[]): Vehicle[] => of.filter(() => random.chance(part));

  const onStreet = cast("ordinary").filter(isPlaced);
  const nearby = onStreet.filter((vehicle) => metresBetween(vehicle, DEV_LOCATION) < 500);
  const flat = onStreet.filter(({ batteryPct }) => isLowBattery(batteryPct, 8));
  const stored = cast("depot");
  const inRepair = stored.splice(0, stored.length * 0.4);
  const writtenOff = stored.splice(0, stored.length * 0.2);

  const jobs: [CrewMember, JobWork, Vehicle[]][] = [
    [crew.supervisor, tag("north-side"), onStreet.filter(({ lat }) => lat > DIVERSEY_PARKWAY_LAT)],
    [crew.supervisor, tag("equity-zone"), onStreet.filter(({ lat }) => lat < CERMAK_ROAD_LAT)],
    [crew.supervisor, setMode("retired"), writtenOff],
    [crew.workshop, tag("new"), cast("never_seen")],
    [crew.workshop, setMode("storage"), stored],
    [crew.workshop, setMode("maintenance"), inRepair],
    [crew.workshop, tag("awaiting-parts"), share(0.5, inRepair)],
    [crew.northVan, tag("brake-check"), share(0.02, onStreet)],
    [crew.northVan, tag("graffiti"), share(0.01, onStreet)],
    [crew.operator, tag("festival"), [...cast("landmark"), ...share(0.5, nearby)]],
    [crew.nightVan, setMode("collect"), share(0.7, flat)],
  ];
  for (const [member, work, picked] of jobs) {
    const ids = picked.map(({ id }) => id);
    while (ids.length > 0) {
      await member.post("/bulk-jobs", { ...work, vehicleIds: ids.splice(0, MAX_JOB_VEHICLES) });
    }
  }
}
