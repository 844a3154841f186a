import { createScratchDatabase } from "../../../apps/server/tests/support/scratch-database.ts";
import { addTask } from "../../../apps/server/tests/support/task-samples.ts";
import { createFleet, near } from "../../e2e/support/fleet.ts";
import { startStack } from "../../e2e/support/stack.ts";

/** The built server, with a fleet that has a record of every kind that a route can show. */
export async function startDepot() {
  const database = await createScratchDatabase();
  const stack = await startStack(database.url);
  const fleet = await createFleet(stack);
  const { get, post, id: assigneeId } = fleet.supervisor;

  const vehicles = await fleet.addVehicles([
    near(-100, 100),
    { ...near(100, 100), batteryPct: 12 },
    { ...near(0, -100), tippedOver: true },
  ]);
  const vehicleIds = [vehicles[0].id];
  const task = await addTask(fleet, { vehicleIds, assigneeId, status: "in_progress" });
  const job = await post("/bulk-jobs", { kind: "tags", payload: { add: ["event"] }, vehicleIds });
  const spot = await post("/spots", {
    name: "Depot gate",
    ...near(0, 0),
    radiusM: 30,
    capacity: 4,
  });
  await stack.admin("analyse", "--fleet", fleet.id);
  const [insight] = (await get("/insights")).body.items;

  return {
    ...{ stack, fleet, vehicles, task, insight, job: job.body, spot: spot.body },
    stop: () => stack.stop().finally(database.drop),
  };
}
