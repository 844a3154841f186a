import { setTimeout as sleep } from "node:timers/promises";

import { SECOND_MS } from "@kerbhound/domain/durations";
import type { Vehicle } from "@kerbhound/domain/vehicle";

import { SeededRandom } from "../fleets/random.ts";
import type { GatewayLink } from "./gateway-link.ts";
import { searchesBetween } from "./hot-spots.ts";
import { SimulatedFleet } from "./simulated-fleet.ts";
import { traitOf } from "./traits.ts";

const SEND_EVERY_MS = 200;
const MOVE_EVERY_MS = 2 * SECOND_MS;
/** The list is the one costly call, so a larger fleet asks for it less often. */
const LIST_EVERY_MS = { least: 5 * SECOND_MS, perVehicle: 3 };

/**
 * Carries on from what the server holds, and resolves once every working vehicle has reported.
 * Without `inChicago` there are no streets, so vehicles only report and answer.
 */
export async function startSimulator(
  gateway: GatewayLink,
  inChicago: boolean,
  signal: AbortSignal,
): Promise<void> {
  const random = new SeededRandom(Date.now());
  const fleet = new SimulatedFleet(inChicago ? traitOf : () => "still", random);

  async function follow(): Promise<Vehicle[]> {
    const vehicles = await gateway.listVehicles();
    fleet.follow(vehicles, Date.now());
    return vehicles;
  }

  // A report goes ahead of its answer, so that "ok" never shows beside the old lock state.
  async function send(): Promise<void> {
    const { trips, reports, answers } = fleet.takeOutbox();
    await persist(() => gateway.send("trips", trips));
    await persist(() => gateway.send("reports", reports));
    await persist(() => gateway.send("commands/results", answers));
  }

  /** Outlasts a restart of the database. Every gateway call is safe to repeat. */
  async function persist<Result>(call: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        return await call();
      } catch (error) {
        await sleep(3 * SECOND_MS, null, { signal });
        console.warn(`The simulator is trying again: ${(error as Error).message}`);
      }
    }
  }

  async function every(
    pauseMs: number,
    step: (fromMs: number, nowMs: number) => unknown,
  ): Promise<never> {
    for (let fromMs = Date.now(); ;) {
      await sleep(pauseMs, null, { signal });
      const nowMs = Date.now();
      await step(fromMs, nowMs);
      fromMs = nowMs;
    }
  }

  const vehicles = await follow();
  await send();
  // After a pause all were listed as offline, which hides their holds, so none was rented.
  if (vehicles.every(({ state }) => state === "offline")) await follow();

  Promise.all([
    every(Math.max(LIST_EVERY_MS.least, vehicles.length * LIST_EVERY_MS.perVehicle), () =>
      persist(follow),
    ),
    every(0, async () => fleet.dispatch(await persist(() => gateway.claimCommands()), Date.now())),
    every(MOVE_EVERY_MS, async (fromMs, nowMs) => {
      fleet.move(nowMs - fromMs, nowMs);
      const searches = inChicago ? searchesBetween(fromMs, nowMs, random) : [];
      await persist(() => gateway.send("rider-events", searches));
    }),
    every(SEND_EVERY_MS, (_fromMs, nowMs) => {
      fleet.deliverCommands(nowMs);
      return send();
    }),
  ]).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
}
