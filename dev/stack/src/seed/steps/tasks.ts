import { MINUTE_MS } from "@kerbhound/domain/durations";
import { isPlaced, metresBetween, type Position } from "@kerbhound/domain/geo";
import type { Task, TaskPriority, TaskType } from "@kerbhound/domain/task";
import type { Vehicle } from "@kerbhound/domain/vehicle";
import { isLowBattery } from "@kerbhound/domain/vehicle-state";

import { DEV_LOCATION, shifted } from "../../fleets/chicago.ts";
import { traitOf, type Trait } from "../../simulator/traits.ts";
import type { Crew } from "../crew.ts";
import type { SeedContext } from "../seed-context.ts";

interface Errand {
  type: TaskType;
  notes: string;
  /** So many of these vehicles, the nearest to `around` or else to the user. */
  pick: [count: number, fits: (vehicle: Vehicle) => boolean, around?: Position];
  who?: keyof Crew;
  priority?: TaskPriority;
  dueInMin?: number;
  moves?: ("start" | "complete" | "cancel")[];
  outcome?: string;
}

const cast = (trait: Trait) => (vehicle: Vehicle) => traitOf(vehicle.code) === trait;
const tagged = (tag: string) => (vehicle: Vehicle) => vehicle.tags.includes(tag);
const flat = (vehicle: Vehicle): boolean =>
  cast("ordinary")(vehicle) && isLowBattery(vehicle.batteryPct, 15);
const NORTH = shifted(DEV_LOCATION, -1200, 4000);
const WEST = shifted(DEV_LOCATION, -2500, 0);

const ERRANDS: Errand[] = [
  {
    type: "inspect",
    notes: "Paint over the QR code.",
    pick: [1, tagged("graffiti")],
    who: "operator",
    moves: ["start", "complete"],
    outcome: "Cleaned it and put on a new sticker. It scans again.",
  },
  {
    type: "rebalance",
    notes: "The building manager wants the ramp kept clear.",
    pick: [4, cast("ordinary"), WEST],
    who: "nightVan",
    moves: ["start", "complete"],
    outcome: "Moved all four to the racks across the street.",
  },
  {
    type: "collect",
    notes: "Reported inside a parking garage.",
    pick: [1, cast("ordinary"), NORTH],
    who: "northVan",
    moves: ["cancel"],
  },
  {
    type: "collect",
    notes: "Flat, and all on one loop. Take them to the depot.",
    pick: [3, flat],
    who: "operator",
    priority: "high",
    dueInMin: -15,
    moves: ["start"],
  },
  {
    type: "swap_battery",
    notes: "Check the stem too: a rider said that it rattles.",
    pick: [1, cast("landmark")],
    who: "operator",
    dueInMin: 120,
  },
  {
    type: "inspect",
    notes: "Monthly brake check.",
    pick: [2, tagged("brake-check")],
    who: "operator",
    priority: "low",
  },
  {
    type: "repair",
    notes: "Riders keep giving up on it. Bring a throttle.",
    pick: [1, cast("faulty")],
    who: "workshop",
    priority: "high",
    dueInMin: 240,
  },
  {
    type: "charge",
    notes: "Have them back out before the morning rush.",
    pick: [6, flat, NORTH],
    who: "northVan",
    dueInMin: 300,
    moves: ["start"],
  },
  {
    type: "rebalance",
    notes: "Too many on one corner. Spread them along the block.",
    pick: [8, cast("stacked")],
    dueInMin: 180,
  },
  {
    type: "collect",
    notes: "Silent for a while. Start at its last fix.",
    pick: [1, cast("offline")],
    who: "nightVan",
    dueInMin: 1200,
  },
  {
    type: "inspect",
    notes: "The alarm keeps going off. Look for tampering.",
    pick: [1, cast("alarming")],
    who: "supervisor",
    dueInMin: 150,
  },
];

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export async function seedTasks({ crew, vehicles }: SeedContext): Promise<void> {
  const lastQuarterMs = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  for (const { pick, who, dueInMin, moves = [], outcome, ...fields } of ERRANDS) {
    const [count, fits, around = DEV_LOCATION] = pick;
    const picked = vehicles
      .filter(isPlaced)
      .filter(fits)
      .sort((one, other) => metresBetween(one, around) - metresBetween(other, around))
      .slice(0, count);
    if (picked.length < count) continue;
    const task = await crew.supervisor.post<Task>("/tasks", {
      ...fields,
      vehicleIds: picked.map(({ id }) => id),
      assigneeId: who && crew[who].id,
      dueAt: dueInMin && new Date(lastQuarterMs + dueInMin * MINUTE_MS),
    });
    for (const move of moves)
      await crew[who ?? "supervisor"].post(`/tasks/${task.id}/${move}`, { notes: outcome });
  }
}
