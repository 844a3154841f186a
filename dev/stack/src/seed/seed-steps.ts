import type { SeedContext } from "./seed-context.ts";
import { seedSpots } from "./steps/spots.ts";
import { seedTagsAndModes } from "./steps/tags-and-modes.ts";
import { seedTasks } from "./steps/tasks.ts";

/** What the crew has done before the first sign-in. Each runs once on a new Chicago fleet. */
export const SEED_STEPS: ((context: SeedContext) => Promise<void>)[] = [
  seedTagsAndModes,
  seedSpots,
  seedTasks,
];
