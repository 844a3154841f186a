import type { Backend } from "../seed/backend.ts";
import { isFinished, type DevDatabase, type FinishedSeed } from "../seed/dev-database.ts";
import { isInChicago, planFleet, type FleetPlan, type FleetSource } from "../seed/fleet-plan.ts";
import { resumeFleet } from "../seed/resume-fleet.ts";
import { seedFleet } from "../seed/seed-fleet.ts";
import { startSimulator } from "../simulator/simulator.ts";
import { DEFAULT_FLEET } from "./options.ts";
import { printProgress } from "./terminal.ts";

/** Keeps a finished seed unless told otherwise. One that was interrupted is begun again. */
export async function chooseFleet(
  database: DevDatabase,
  freshFleet: FleetSource | undefined,
): Promise<FinishedSeed | FleetPlan> {
  const earlier = await database.claim();
  if (earlier && isFinished(earlier) && !freshFleet) return earlier;
  // Planned first, so that a wrong file costs no data.
  const plan = await planFleet(freshFleet ?? earlier?.source ?? DEFAULT_FLEET);
  await database.startAfresh(plan);
  return plan;
}

/** Resolves once the fleet is stored, simulated and analysed. */
export async function runFleet(
  backend: Backend,
  database: DevDatabase,
  fleet: FinishedSeed | FleetPlan,
  signal: AbortSignal,
): Promise<void> {
  printProgress(
    isFinished(fleet)
      ? `Carrying on with ${fleet.name} (--reset starts afresh)`
      : `Seeding ${fleet.name} with ${fleet.vehicles.length.toLocaleString("en")} vehicles`,
  );
  const { fleetId, gateway } = isFinished(fleet)
    ? await resumeFleet(backend, database, fleet)
    : await seedFleet(backend, database, fleet);
  await startSimulator(gateway, isInChicago(fleet.source), signal);
  const { open } = await backend.admin<{ open: number }>(["analyse", `--fleet=${fleetId}`]);
  printProgress(`The fleet is live. Open findings: ${open}`);
}
