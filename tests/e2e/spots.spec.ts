import { metresBetween } from "@kerbhound/domain/geo";

import { expect, near, test } from "./support/fixtures.ts";
import {
  button,
  checkbox,
  dialog,
  group,
  heading,
  middleOf,
  question,
  radio,
  shown,
  tab,
  tick,
} from "./support/screen.ts";

const CORNER = near(0, 60);

async function addSpot(fleet, fields = {}) {
  const spot = { name: "Grand & State", ...CORNER, radiusM: 30, capacity: 2, ...fields };
  return (await fleet.supervisor.post("/spots", spot)).body;
}
async function reserve(fleet, spot, vehicles) {
  const vehicleIds = vehicles.map(({ id }) => id);
  return (await fleet.operator.post(`/spots/${spot.id}/reservations`, { vehicleIds })).body.items;
}
const readSpot = async (fleet, { id }) => (await fleet.operator.get(`/spots/${id}`)).body;
const field = (page, name) => page.getByRole("textbox", { name });

test("acceptance 6: a spot of two that holds two refuses a third vehicle", async ({
  fleet,
  signIn,
}) => {
  const [first, second, third] = await fleet.addVehicles(3);
  const spot = await addSpot(fleet);
  await reserve(fleet, spot, [first, second]);
  const page = await signIn(fleet.operator, `/vehicles/${third.id}`);
  await button(page, "Reserve").tap();
  await radio(page, /^Grand & State/).tap();
  await expect(page.getByRole("alert").getByText("Spot full", { exact: true })).toBeVisible();
  await expect(button(page, "Reserve V-0003")).toBeDisabled();

  await page.goto(`/spots/${spot.id}`);
  await expect(button(page, "Spot full")).toBeDisabled();
});

test("acceptance 7: a vehicle 150 m outside the spot is not released until it arrives", async ({
  fleet,
  signIn,
}) => {
  const at = new Date(Date.now() - 185_000).toISOString();
  const vehicle = await fleet.addVehicle({ ...near(0, 240), at, mode: "collect" });
  const spot = await addSpot(fleet);
  await reserve(fleet, spot, [vehicle]);
  const before = await fleet.read(vehicle);
  const page = await signIn(fleet.operator, `/spots/${spot.id}`);
  await button(page, "Release V-0001").tap();
  await expect(shown(page, /^Vehicle not in spot \(150 m away\)$/)).toBeVisible();
  await expect(shown(page, "GPS fix 3 min ago")).toBeVisible();
  expect(await fleet.read(vehicle)).toEqual(before);

  await fleet.report(vehicle, CORNER);
  await expect(shown(page, "Vehicle not in spot")).toBeHidden();
  await button(page, "Release V-0001").tap();
  await expect(shown(page, "1 present")).toBeVisible();
  expect(await fleet.read(vehicle)).toMatchObject({ mode: "live", spotId: spot.id });
});

test("acceptance 8: a reservation made 46 minutes ago is expired, and its slot is free", async ({
  fleet,
  signIn,
  stack,
}) => {
  const spot = await addSpot(fleet, { capacity: 1 });
  await reserve(fleet, spot, await fleet.addVehicles(1));
  await stack.sql(
    "UPDATE reservations SET created_at = created_at - $2::interval, expires_at = expires_at - $2 WHERE spot_id = $1",
    [spot.id, "46 minutes"],
  );
  const page = await signIn(fleet.operator, "/spots");
  await button(page, /^Grand & State/).tap();
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await expect(shown(page, /^1 slot free$/)).toBeVisible();
  await expect(button(page, "Reserve vehicles")).toBeEnabled();
});

test("a selection is reserved into a spot, and the van is unloaded there", async ({
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles([
    CORNER,
    { ...CORNER, batteryPct: 9 },
    near(300, 0),
    {},
  ]);
  await fleet.startTrip(vehicles[3]);
  const spot = await addSpot(fleet, { capacity: 3 });
  const page = await signIn(fleet.operator, "/vehicles");
  await tick(page, vehicles);
  await button(page, "Actions").tap();
  await button(page, "Reserve into a spot").tap();
  await radio(page, /^Grand & State/).tap();
  await expect(shown(page, "Left out: V-0004 (in a trip)")).toBeVisible();
  await button(page, "Reserve 3 vehicles").tap();
  await expect(button(page, "Actions")).toBeHidden();

  await tab(page, "Spots").tap();
  await button(page, /^Grand & State/).tap();
  await button(page, "Release all in the spot (2)").tap();
  await expect(question(page)).toContainText("V-0002 (9%)");
  expect((await readSpot(fleet, spot)).presentCount).toBe(0);
  await button(page, "Release anyway").tap();
  await expect(shown(page, "2 present")).toBeVisible();

  await page.context().setOffline(true);
  await expect(button(page, "Release V-0003")).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, "Cancel the reservation for V-0003").tap();
  await button(page, "Cancel reservation").tap();
  await expect(shown(page, /^1 slot free$/)).toBeVisible();
});

test("a link opens the Reserve sheet with the vehicles that fit picked, and takes no more", async ({
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles(3);
  const spot = await addSpot(fleet);
  const page = await signIn(
    fleet.operator,
    `/spots/${spot.id}?reserve=${vehicles.map(({ id }) => id).reverse()}`,
  );
  await expect(button(page, "Reserve 2 vehicles")).toBeEnabled();
  await checkbox(page, "V-0001").tap();
  await expect(dialog(page).getByRole("alert")).toContainText("Spot full");
  await checkbox(page, "V-0002").tap();
  await button(page, "Reserve 2 vehicles").tap();
  await expect(dialog(page)).toBeHidden();

  await button(page, /^V-0003/).tap();
  await expect(button(page, /^Grand & State Reserved by Olga Operator/)).toBeVisible();
  await expect(button(page, "Reserved")).toBeDisabled();
});

test("a spot's label on the map is clear of the vehicles parked in it, and opens it; the spot is kept for an offline start", async ({
  fleet,
  signIn,
}) => {
  const spot = await addSpot(fleet, { capacity: 10 });
  await reserve(fleet, spot, await fleet.addVehicles([CORNER, CORNER, CORNER]));
  const page = await signIn(fleet.operator);
  await shown(group(page, "Map"), "3/10").tap();
  await expect(heading(page, "Grand & State")).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/spots");
  await expect(button(page, /^Grand & State.*3\/10/)).toBeVisible();
});

test("a supervisor creates the first spot and edits it, and an operator can do neither", async ({
  fleet,
  signIn,
  secondDevice,
}) => {
  const operator = await secondDevice(fleet.operator, "/spots/new");
  await expect(heading(operator, "For supervisors only")).toBeVisible();
  await button(operator, "Go back").tap();
  await tab(operator, "Spots").tap();
  await expect(heading(operator, "No spots yet")).toBeVisible();
  await expect(button(operator, "New spot")).toBeHidden();

  const page = await signIn(fleet.supervisor, "/spots");
  await expect(heading(page, "No spots — create one")).toBeVisible();
  await button(page, "Create a spot").tap();
  await field(page, "Radius in metres").fill("12,5");
  await field(page, "Capacity").fill("101");
  await button(page, "Create spot").tap();
  await expect(page.getByRole("alert")).toHaveText([
    "Must not be empty",
    "Must be a whole number from 10 to 200",
    "Must be a whole number from 1 to 100",
  ]);
  await button(page, "Back").tap();
  await button(page, "Keep editing").tap();
  await expect(field(page, "Radius in metres")).toHaveValue("12,5");

  await field(page, "Name").fill("Wells & Ohio");
  await field(page, "Radius in metres").fill(" 25 ");
  await field(page, "Capacity").fill("6");
  const { x, y } = await middleOf(group(page, "Map"));
  await page.touchscreen.tap(x + 100, y);
  await button(page, "Create spot").tap();
  await button(page, /^Wells & Ohio/).tap();
  const [spot] = (await fleet.operator.get("/spots")).body.items;
  expect(spot).toMatchObject({ radiusM: 25, capacity: 6, active: true });
  expect(metresBetween(spot, near(89, 0))).toBeLessThan(15);

  await button(page, "Edit").tap();
  await field(page, "Capacity").fill("8");
  await fleet.supervisor.patch(`/spots/${spot.id}`, { name: "Renamed meanwhile" });
  await button(page, "Save changes").tap();
  await expect(heading(page, "Renamed meanwhile")).toBeVisible();
  await expect(shown(page, /^8 slots free$/)).toBeVisible();
});
