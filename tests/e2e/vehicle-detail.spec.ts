import { expect, near, test } from "./support/fixtures.ts";
import { button, dialog, group, question, radio, shown, tab } from "./support/screen.ts";

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

test("acceptance 12: the hardware panel confirms a ring, or shows that it failed", async ({
  page,
  fleet,
  signIn,
  hardware,
  stack,
}) => {
  const vehicle = await fleet.addVehicle();
  await signIn(fleet.operator, `/vehicles/${vehicle.id}`);
  await button(page, "Ring").tap();
  await expect(shown(page, /^Ring confirmed$/)).toBeVisible();
  await button(page, "Unlock").tap();
  await expect(shown(page, /^Unlocked$/)).toBeVisible();
  await expect(button(page, "Reboot IoT")).toBeHidden();

  hardware.ignore(vehicle);
  await button(page, "Ring").tap();
  await expect(shown(page, "Ring sent, waiting")).toBeVisible();
  await stack.sql("UPDATE commands SET expires_at = now() WHERE fleet_id = $1", [fleet.id]);
  await expect(shown(page, /^Ring failed: timed out$/)).toBeVisible();
});

test("an edit that clashes reloads the vehicle and keeps the change for a retry", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicle = await fleet.addVehicle();
  await signIn(fleet.operator, `/vehicles/${vehicle.id}`);
  await button(page, "Tags").tap();
  await page.getByLabel("Add a tag").fill("mine");
  let rival;
  await page.route(`**/api/vehicles/${vehicle.id}`, async (route) => {
    if (route.request().method() === "PATCH")
      await (rival ??= fleet.edit(vehicle, { tags: ["theirs"] }));
    await route.continue();
  });
  await button(page, "Save").tap();
  await expect(dialog(page)).toContainText("check it and save again");
  await expect(shown(page, /^theirs$/)).toBeVisible();
  await button(page, "Save").tap();
  await expect(dialog(page)).toBeHidden();

  await button(page, "Mode").tap();
  await radio(page, "Maintenance").tap();
  await button(page, "Save").tap();
  await expect(shown(page, "Live → Maintenance")).toBeVisible();
  await expect(shown(page, fleet.operator.name)).toHaveCount(2);
  expect(await fleet.read(vehicle)).toMatchObject({
    mode: "maintenance",
    tags: ["theirs", "mine"],
  });
});

test("a trip turns off what would endanger its rider, until a supervisor closes it", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicle = await fleet.addVehicle();
  await fleet.startTrip(vehicle, { startedAt: minutesAgo(600) });
  await signIn(fleet.supervisor, `/vehicles/${vehicle.id}`);
  await expect(button(page, "Ring")).toBeEnabled();
  for (const name of ["Lock", "Battery lid", "Reboot IoT"])
    await expect(button(page, name)).toBeDisabled();
  await button(page, "Close trip").tap();
  await button(question(page), "Close trip").tap();
  await expect(button(page, "Lock")).toBeEnabled();
});

test("units chosen in Settings are used everywhere, and kept", async ({ page, fleet, signIn }) => {
  const vehicle = await fleet.addVehicle({ ...near(0, 140), rangeKm: 4.8 });
  await fleet.startTrip(vehicle, {
    startedAt: minutesAgo(30),
    endedAt: minutesAgo(20),
    distanceKm: 3.22,
  });
  await signIn(fleet.operator, "/settings");
  await expect(shown(page, /^Kerbhound \d+\.\d+\.\d+$/)).toBeVisible();
  await tab(page, "Miles").tap();
  await button(page, "Back").tap();
  await page.goto("/vehicles");
  await button(page, /^V-0001 Available · 460 ft/).tap();
  await expect(group(page, "Range 3.0 mi")).toBeVisible();
  await expect(shown(page, "2.0 mi")).toBeVisible();
});

test.describe("a phone in Tokyo whose clock is 20 minutes fast", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("shows a Berlin fleet's true ages and its own times", async ({
    page,
    fleet,
    signIn,
    stack,
  }) => {
    await stack.sql("UPDATE fleets SET timezone = 'Europe/Berlin' WHERE id = $1", [fleet.id]);
    const fixAt = minutesAgo(182);
    const vehicle = await fleet.addVehicle({ at: fixAt });
    await fleet.report(vehicle, { at: minutesAgo(2.1) });
    await page.clock.setSystemTime(Date.now() + 20 * 60_000);
    await signIn(fleet.operator, "/vehicles");
    await button(page, /^V-0001 Available .* 2 min ago/).tap();
    await expect(shown(page, "GPS fix 3 h ago")).toBeVisible();
    const inBerlin = new Date(fixAt).toLocaleTimeString("de-DE", {
      timeZone: "Europe/Berlin",
      timeStyle: "short",
    });
    await expect(shown(page, inBerlin)).toBeVisible();
  });
});
