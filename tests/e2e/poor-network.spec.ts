import { expect, test } from "./support/fixtures.ts";
import {
  button,
  heading,
  listedCodes,
  nextPoll,
  pin,
  setInFront,
  shown,
  tab,
  tick,
} from "./support/screen.ts";

test("a cold start with no network shows saved vehicles, greyed, with actions off until it returns", async ({
  page,
  context,
  fleet,
  signIn,
}) => {
  const [, flat] = await fleet.addVehicles([{}, { code: "V-0042", batteryPct: 12 }, {}]);
  await signIn(fleet.operator);
  const figure = pin(page, "V-0042").getByText("12%");
  await expect(figure).toHaveCSS("color", "rgb(180, 35, 24)");
  await expect
    .poll(async () => JSON.stringify(await context.storageState({ indexedDB: true })))
    .toContain('"cache/fleet"');

  await page.route(/\/api\//, (route) => route.abort());
  await page.reload();
  await expect(shown(page, "You are offline")).toBeVisible();
  await expect(figure).toHaveCSS("color", "rgb(71, 85, 105)");
  await tab(page, "Vehicles").tap();
  await button(page, "Low battery 1").tap();
  await page.getByRole("searchbox").fill("42");
  await expect.poll(() => listedCodes(page)).toEqual(["V-0042"]);
  await tick(page, [flat]);
  await expect(button(page, "Actions")).toBeDisabled();
  await button(page, /^V-0042 /).tap();
  await expect(button(page, "Ring")).toBeDisabled();

  await page.unrouteAll();
  await expect(button(page, "Ring")).toBeEnabled();
  await expect(shown(page, "4.12.1")).toBeVisible();
  await expect(shown(page, "You are offline")).toBeHidden();
});

test("a server fault is shown in line with Retry, and the pins are said to be stale", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles(1);
  await page.clock.install();
  await signIn(fleet.operator);
  await expect(shown(page, "Live · 1 vehicle")).toBeVisible();
  const error = { code: "server_error", message: "The server hit a problem." };
  await page.route(/\/feed/, (route) => route.fulfill({ status: 500, json: { error } }));
  await expect(page.getByRole("alert")).toContainText(error.message);
  await page.clock.fastForward(10_000);
  await expect(shown(page, /Last update \d\d s ago/)).toBeVisible();
  await expect(pin(page, "V-0001")).toBeVisible();

  await Promise.all([nextPoll(page), button(page, "Retry").tap()]);
  await page.unrouteAll();
  await expect(shown(page, "Live · 1 vehicle")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("polling stops in the background and resumes on return", async ({ page, fleet, signIn }) => {
  const vehicle = await fleet.addVehicle();
  await page.clock.install();
  await signIn(fleet.operator);
  await expect(pin(page, vehicle.code)).toBeVisible();
  await nextPoll(page);
  await setInFront(page, false);
  await fleet.report(vehicle, { batteryPct: 41 });
  await page.clock.runFor(1000);
  const polls = [];
  page.on("request", (request) => request.url().includes("/feed") && polls.push(request.url()));
  await page.clock.runFor(20_000);
  expect(polls).toEqual([]);
  await setInFront(page, true);
  await expect(pin(page, vehicle.code)).toHaveText(/41%/);
});

test("a hidden map is drawn for no poll and no other screen, and is current on return", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicle = await fleet.addVehicle();
  await signIn(fleet.operator);
  await expect(pin(page, vehicle.code)).toHaveText(/80%/);
  await tab(page, "Vehicles").tap();
  await nextPoll(page);
  await fleet.report(vehicle, { batteryPct: 41 });
  await button(page, /41%$/).tap();
  await expect(shown(page, "4.12.1")).toBeVisible();
  await button(page, "Back").tap();
  await expect(page.locator('[aria-label="V-0001, Available, 80%"]')).toBeAttached();

  await tab(page, "Map").tap();
  await expect(pin(page, vehicle.code)).toHaveText(/41%/);
});

test("a link that leads nowhere says so, and offers the way back", async ({
  page,
  fleet,
  signIn,
}) => {
  await signIn(fleet.operator, `/vehicles/${crypto.randomUUID()}`);
  await expect(heading(page, "Vehicle not found")).toBeVisible();
  await page.goto("/jobs/..%2Fme");
  await expect(heading(page, "Nothing at this link")).toBeVisible();
  await page.goto("/no/such/screen");
  await button(page, "Open the map").tap();
  await expect(heading(page, "No vehicles yet")).toBeVisible();
});
