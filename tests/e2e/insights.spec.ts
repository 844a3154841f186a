import { DAY_MS, HOUR_MS } from "@kerbhound/domain/durations";

import { analyse, expectOnMap, provoke } from "./support/findings.ts";
import { expect, near, test } from "./support/fixtures.ts";
import {
  button,
  dialog,
  heading,
  pin,
  question,
  radio,
  region,
  shown,
  tab,
} from "./support/screen.ts";

const card = (page, name?: string) => page.getByRole("article", { name });
/** From the top down, which in a recycling list is not the document's order. */
const cardNames = (page) =>
  card(page).evaluateAll((cards) =>
    cards
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map(({ ariaLabel }) => ariaLabel),
  );

test("the feed starts empty, counts what is new, filters by kind, and opens with no network", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await signIn(fleet.operator, "/insights");
  await expect(heading(page, "No insights yet")).toBeVisible();
  await tab(page, "Map").tap();
  const older = await provoke(stack, fleet, "low_battery_cluster");
  await tab(page, /^Insights/).tap();
  await expect(card(page, `${older.title}, new`)).toContainText(older.message);
  await tab(page, "Map").tap();

  const newer = await provoke(stack, fleet, "misparked");
  await page.reload();
  await tab(page, "Insights, 1").tap();
  await expect(shown(page, /^1 new · analysed/)).toBeVisible();
  await expect(tab(page, "Insights")).toBeVisible();
  await expect.poll(() => cardNames(page)).toEqual([`${newer.title}, new`, older.title]);

  await button(page, "Battery 1").tap();
  await expect(heading(card(page))).toHaveText([older.title]);
  await button(page, "Demand 0").tap();
  await button(page, "Show all kinds").tap();
  await expect(card(page)).toHaveCount(2);

  await page.route(/\/api\//, (route) => route.abort());
  await page.reload();
  await expect.poll(() => cardNames(page)).toEqual([newer.title, older.title]);
});

test("Show on map frames the vehicles ready to select, from the feed and from a vehicle", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await fleet.addVehicles(5);
  const insight = await provoke(stack, fleet, "low_battery_cluster");
  await signIn(fleet.operator, "/insights");
  await expect(button(card(page))).toHaveCount(1);
  await button(page, "Show on map").tap();
  await expectOnMap(page, insight);
  await page.reload();
  await expectOnMap(page, insight);
  await button(page, "Select all 3").tap();
  await button(page, "Show the whole fleet").tap();
  await expect(shown(page, "Live · 8 vehicles")).toBeVisible();
  await expect(shown(page, /^3 selected$/)).toBeVisible();
  await expect(page).toHaveURL("/");

  const fallen = await provoke(stack, fleet, "misparked");
  await page.goto(`/vehicles/${fallen.vehicleIds[0]}`);
  await button(page, /^Misparked/).tap();
  await expectOnMap(page, fallen);
});

test("a link opens its insight, and says so if it has closed or never was", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await fleet.addVehicles(20);
  const insight = await provoke(stack, fleet, "misparked");
  await signIn(fleet.supervisor, `/insights/${insight.id}`);
  await expectOnMap(page, insight);
  await expect(button(page, "Create task")).toBeVisible();

  await fleet.report(insight.vehicles[0], { tippedOver: false });
  await analyse(stack, fleet);
  await page.reload();
  await expect(region(page, insight.title)).toContainText("No longer true");
  await expect(button(page, "Create task")).toBeHidden();

  await page.goto(`/insights/${fleet.id}`);
  await expect(region(page, "No such insight")).toBeVisible();
});

test("a supervisor's dismissal empties the feed and clears the flag", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  const insight = await provoke(stack, fleet, "misparked");
  await signIn(fleet.supervisor, "/insights");
  await button(page, "Dismiss insight").tap();
  await button(question(page), "Dismiss for 24 hours").tap();
  await expect(heading(page, "No insights yet")).toBeVisible();

  await page.goto(`/insights/${insight.id}`);
  await expect(region(page, insight.title)).toContainText("Dismissed by a supervisor");
  await pin(page, insight.vehicles[0].code).tap();
  await button(page, "Details").tap();
  await expect(shown(page, "Not flagged")).toBeVisible();
});

test("Create task opens the editor filled in, and the task is at the insight's place", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  const { title, message, lat, lng, vehicleIds } = await provoke(
    stack,
    fleet,
    "low_battery_cluster",
  );
  await signIn(fleet.supervisor, "/insights");
  await button(page, "Create task").tap();
  await expect(radio(page, "Collect")).toBeChecked();
  await button(page, "Create task").tap();
  await expect(heading(page, "Insights")).toBeVisible();
  expect((await fleet.supervisor.get("/tasks")).body.items).toMatchObject([
    { type: "collect", notes: `${title}. ${message}`, lat, lng, vehicleIds },
  ]);
});

test("a demand gap charts its rides and leads to reserving its spot for the idle vehicles that fit", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  const station = near(3000, 0);
  const idle = await fleet.addVehicles(3);
  const workhorse = await fleet.addVehicle({ mode: "storage" });
  const spot = (
    await fleet.supervisor.post("/spots", {
      name: "Union Station",
      ...station,
      radiusM: 30,
      capacity: 2,
      active: true,
    })
  ).body;
  function trip({ deviceId }, agoMs, { lat, lng }) {
    const at = new Date(Date.now() - agoMs).toISOString();
    return {
      id: deviceId + at,
      deviceId,
      startedAt: at,
      endedAt: at,
      startLat: lat,
      startLng: lng,
      distanceKm: 2,
    };
  }
  await fleet.send("trips", [
    ...idle.map((vehicle) => trip(vehicle, 3.5 * DAY_MS, vehicle)),
    ...Array.from({ length: 720 }, (_, index) => trip(workhorse, (index * HOUR_MS) / 3, station)),
  ]);
  const { title, vehicleIds } = await analyse(stack, fleet, "demand_gap");

  await signIn(fleet.operator, "/insights");
  await expect(card(page, title).getByRole("img")).toHaveAccessibleName(
    /^Rides expected: \d from \d\d:00/,
  );
  await button(page, /^Reserve Union Station/).tap();
  await button(dialog(page), /^Reserve 2/).tap();
  await expect
    .poll(async () => (await fleet.operator.get(`/spots/${spot.id}`)).body.reservedCount)
    .toBe(2);
  const suggested = await Promise.all(vehicleIds.map((id) => fleet.read({ id })));
  expect(suggested.map(({ state }) => state)).toEqual(["reserved", "reserved", "available"]);
});
