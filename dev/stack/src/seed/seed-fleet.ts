import { SeededRandom } from "../fleets/random.ts";
import { GatewayLink } from "../simulator/gateway-link.ts";
import { sendHistory } from "../simulator/history.ts";
import { openingReports } from "../simulator/opening-scene.ts";
import type { Backend } from "./backend.ts";
import { hireCrew } from "./crew.ts";
import type { DevDatabase } from "./dev-database.ts";
import { isInChicago, type FleetPlan } from "./fleet-plan.ts";
import { SEED_STEPS } from "./seed-steps.ts";

async function connectVehicles(
  backend: Backend,
  fleetId: string,
  { source, vehicles }: FleetPlan,
): Promise<{ key: string; gateway: GatewayLink }> {
  const { key } = await backend.admin<{ key: string }>(["key", "create", `--fleet=${fleetId}`]);
  const gateway = new GatewayLink(backend.callerWith(key));
  await gateway.send(
    "vehicles",
    vehicles.map(({ deviceId, code, model }) => ({ deviceId, code, model })),
  );
  if (isInChicago(source)) {
    await gateway.send("reports", openingReports(vehicles));
    await sendHistory(gateway, await gateway.listVehicles());
  } else {
    await gateway.send(
      "reports",
      vehicles.map(({ code, model, ...report }) => report),
    );
  }
  return { key, gateway };
}

/** Fills an empty database. A real fleet's snapshot goes in as it is, with nothing invented. */
export async function seedFleet(
  backend: Backend,
  database: DevDatabase,
  plan: FleetPlan,
): Promise<{ fleetId: string; gateway: GatewayLink }> {
  const { id: fleetId } = await backend.admin<{ id: string }>([
    "fleet",
    "create",
    `--name=${plan.name}`,
    `--timezone=${plan.timezone}`,
  ]);
  await database.noteFleet(fleetId);
  const [crew, { key, gateway }] = await Promise.all([
    hireCrew(backend, fleetId),
    connectVehicles(backend, fleetId, plan),
  ]);
  for (const step of isInChicago(plan.source) ? SEED_STEPS : []) {
    const vehicles = await gateway.listVehicles();
    await step({ crew, vehicles, gateway, random: new SeededRandom(1) });
  }
  await database.noteFinished(key);
  return { fleetId, gateway };
}
