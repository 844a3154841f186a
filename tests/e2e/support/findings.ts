import { expect, type Page } from "@playwright/test";

import { near, type TestFleet } from "./fleet.ts";
import { markers, pin, region } from "./screen.ts";
import type { Stack } from "./stack.ts";

/** What makes the engine raise a kind. Each is far from the user, so the map must move to show it. */
const CAUSES = {
  low_battery_cluster: [0, 1, 2].map((step) => ({ batteryPct: 9, ...near(4000, 80 * step) })),
  misparked: [{ tippedOver: true, ...near(-4000, 0) }],
};

export async function analyse(stack: Stack, fleet: TestFleet, kind?: string) {
  await stack.admin("analyse", "--fleet", fleet.id);
  const { items } = (await fleet.supervisor.get("/insights")).body;
  return items.find((insight) => insight.kind === kind);
}

/** Adds the cause, lets the engine find it, and gives the insight with its vehicles. */
export async function provoke(stack: Stack, fleet: TestFleet, kind: keyof typeof CAUSES) {
  const vehicles = await fleet.addVehicles(CAUSES[kind]);
  return { ...(await analyse(stack, fleet, kind)), vehicles };
}

export async function expectOnMap(page: Page, { title, message, vehicles }) {
  await expect(region(page, title)).toContainText(message);
  for (const { code } of vehicles) await expect(pin(page, code)).toBeInViewport();
  await expect(markers(page)).toHaveCount(vehicles.length);
}
