import { provoke } from "./support/findings.ts";
import { expect, near, test } from "./support/fixtures.ts";
import { button, group, radio, shown, tab } from "./support/screen.ts";

test("a shift: from an insight to a task, a collection, a spot and a completion offline", async ({
  page: desk,
  fleet,
  signIn,
  secondDevice,
  stack,
}) => {
  const corner = near(0, 60);
  await fleet.supervisor.post("/spots", {
    name: "Grand & State",
    ...corner,
    radiusM: 30,
    capacity: 5,
  });
  const { vehicles } = await provoke(stack, fleet, "low_battery_cluster");

  await signIn(fleet.supervisor, "/insights");
  await button(desk, "Create task").tap();
  await button(desk, /^Unassigned/).tap();
  await radio(desk, new RegExp(fleet.operator.name)).tap();
  await button(desk, "Create task").tap();

  const van = await secondDevice(fleet.operator);
  await tab(van, "Tasks, 1").tap();
  await button(van, /^Start/).tap();
  await tab(van, /^Insights/).tap();
  await button(van, "Show on map").tap();
  await button(van, "Select all 3").tap();
  await button(van, "Actions").tap();
  await tab(van, "Mode").tap();
  await radio(van, "Collect").tap();
  await button(van, "Set 3 to collect").tap();
  await expect(group(van, "OK 3")).toBeVisible();

  await button(van, "Select these again").tap();
  await button(van, "Actions").tap();
  await button(van, "Reserve into a spot").tap();
  await radio(van, /^Grand & State/).tap();
  await button(van, "Reserve 3 vehicles").tap();
  for (const vehicle of vehicles) await fleet.report(vehicle, { ...corner, batteryPct: 100 });
  await tab(van, "Spots").tap();
  await button(van, /^Grand & State/).tap();
  await button(van, "Release all in the spot (3)").tap();
  await expect(shown(van, "3 present")).toBeVisible();
  await button(van, "Back").tap();

  await van.context().setOffline(true);
  await tab(van, "Tasks, 1").tap();
  await button(van, /^Complete/).tap();
  await button(van, "Mark as done").tap();
  await expect(shown(van, /^Waiting to send$/)).toBeVisible();
  await van.context().setOffline(false);

  await expect
    .poll(async () => (await fleet.supervisor.get("/tasks")).body.items)
    .toMatchObject([{ status: "done" }]);
  expect(await fleet.read(vehicles[0])).toMatchObject({ mode: "live", spotId: expect.any(String) });
});
