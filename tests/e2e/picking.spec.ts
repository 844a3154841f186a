import { generateChicagoFleet } from "@kerbhound/dev-stack/chicago-fleet";

import { expect, near, test } from "./support/fixtures.ts";
import {
  button,
  checkbox,
  circleAround,
  dialog,
  group,
  listedCodes,
  markers,
  middleOf,
  nextPoll,
  pin,
  question,
  radio,
  region,
  shown,
  tab,
  tick,
  toggle,
  trace,
} from "./support/screen.ts";

test("seven touches set every low vehicle in an area to collect", async ({
  page,
  fleet,
  signIn,
}) => {
  const low = (eastM, northM) => ({ batteryPct: 9, ...near(eastM, northM) });
  const vehicles = await fleet.addVehicles([
    low(0, 0),
    low(0, 150),
    low(0, 150),
    near(90, 60),
    low(0, -500),
  ]);
  await signIn(fleet.operator);

  await button(page, "Low battery 4").tap();
  await toggle(page, "Lasso").tap();
  await trace(page, circleAround(await middleOf(pin(page, "V-0001")), 170));
  await button(page, "Actions").tap();
  await tab(page, "Mode").tap();
  await radio(page, "Collect").tap();
  await button(page, "Set 3 to collect").tap();

  await expect(group(page, "OK 3")).toBeVisible();
  const modes = await Promise.all(
    vehicles.map(async (vehicle) => (await fleet.read(vehicle)).mode),
  );
  expect(modes).toEqual(["collect", "collect", "collect", "live", "live"]);
});

test("a long press and the peek card add to one selection, which outlasts a restart", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles([near(0, 0), { batteryPct: 9, ...near(0, 150) }, near(0, 300)]);
  await signIn(fleet.operator);
  await trace(page, [await middleOf(pin(page, "V-0001"))], () =>
    expect(shown(page, "1 selected")).toBeVisible(),
  );
  await expect(region(page, "V-0001")).toBeHidden();
  await pin(page, "V-0002").tap();
  await button(page, "Select").tap();

  await tab(page, "Vehicles").tap();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
  await page.reload();
  await button(page, "Low battery 1").tap();
  await button(page, "2 selected 1 hidden by filters").tap();
  await button(dialog(page), "Remove").tap();
  await expect(checkbox(dialog(page, "1 selected"), "V-0001")).not.toBeChecked();
});

test("14 vehicles on one point open as a list, which ten polls leave as it was", async ({
  page,
  fleet,
  signIn,
  hardware,
}) => {
  const pile = await fleet.addVehicles(
    Array.from({ length: 14 }, (_, at) => ({
      ...near(0, 100),
      batteryPct: 99 - 7.5 * at - (at % 2) / 2,
    })),
  );
  const newcomer = await fleet.addVehicle(near(0, -100));
  await page.clock.install();
  await signIn(fleet.operator);
  await button(page, "Cluster of 14 vehicles, 3 low").tap();
  const sheet = dialog(page, "14 vehicles here");
  await expect.poll(() => listedCodes(sheet)).toEqual(pile.map(({ code }) => code).reverse());
  await button(sheet, "Ring V-0014").tap();
  await expect(shown(page, "Ring V-0014 confirmed")).toBeVisible();
  expect(hardware.received).toMatchObject([{ deviceId: "unit-V-0014", action: "ring" }]);

  await tick(page, pile.slice(-5));
  const place = await middleOf(button(page, /^Cluster.* 5 selected$/));
  await fleet.report(newcomer, near(0, 100));
  for (let polls = 0; polls < 10; polls++)
    await Promise.all([nextPoll(page), page.clock.runFor(3000)]);
  expect(await middleOf(button(page, "Cluster of 15 vehicles, 3 low, 5 selected"))).toEqual(place);
  await expect(sheet.getByRole("checkbox", { checked: true })).toHaveCount(5);
  await button(sheet, "Select all 14").tap();
  await expect(button(sheet, "Actions for 14")).toBeEnabled();
});

test("a poll that lands under the finger does not change which cluster the tap opens", async ({
  page,
  fleet,
  signIn,
}) => {
  const [mover] = await fleet.addVehicles([
    near(0, 300),
    near(0, 150),
    near(0, 150),
    ...Array(3).fill(near(0, 0)),
  ]);
  await signIn(fleet.operator);
  const { x, y } = await middleOf(button(page, "Cluster of 2 vehicles"));
  const drawn = await button(page, "Cluster of 2 vehicles").elementHandle();
  await fleet.report(mover, near(0, 0));
  await expect(button(page, "Cluster of 4 vehicles")).toBeVisible();
  expect(await drawn.evaluate((marker) => marker.isConnected)).toBe(true);
  await page.touchscreen.tap(x, y);
  await expect.poll(() => listedCodes(page)).toEqual(["V-0002", "V-0003"]);
});

test("8,000 vehicles make few markers that add up, and a pick of them offers the nearest 200", async ({
  page,
  fleet,
  signIn,
}) => {
  const city = generateChicagoFleet(8200)
    .filter(({ lat, lng }) => lat !== null && Math.abs(lng + 87.6) < 1)
    .slice(0, 8000);
  await fleet.addVehicles(city.map(({ lat, lng }) => ({ lat, lng })));
  await signIn(fleet.operator, "/?location=denied");
  await expect(markers(page).first()).toBeVisible();
  await page.mouse.move(200, 450);
  await page.mouse.wheel(0, 120);
  const counts = () =>
    markers(page).evaluateAll((all) =>
      all.map(({ ariaLabel }) =>
        Number(/^Cluster of (\S+)/.exec(ariaLabel)?.[1].replace(",", "") ?? 1),
      ),
    );
  await expect.poll(async () => (await counts()).reduce((sum, count) => sum + count)).toBe(8000);
  expect((await counts()).length).toBeLessThanOrEqual(150);

  await toggle(page, "Lasso").tap();
  await button(page, "Select all 8,000 in view").tap();
  await expect(question(page, "8,000 vehicles match")).toContainText(
    "nearest to the middle of the map",
  );
  await button(question(page), "Select nearest 200").tap();
  await button(page, "Clear selection").tap();
  await button(page, "Undo").tap();
  await expect(shown(page, "200 selected")).toBeVisible();
});

test("a tick stays with its vehicle through 640 rows and a new order", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles(640);
  await signIn(fleet.operator, "/vehicles");
  await tick(page, [vehicles[2]]);
  await page.mouse.move(200, 500);
  const reached = button(page, /^V-0640 /);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(reached).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);

  await button(page, "Job history").tap();
  await expect(shown(page, "No jobs yet")).toBeVisible();
  expect(await page.locator("[role=checkbox]").count(), "Rows in hiding").toBeLessThan(100);
  await button(page, "Back").tap();
  await expect(reached).toBeInViewport();

  for (const [order, first] of [
    ["Farthest first", "V-0640"],
    ["Nearest first", "V-0001"],
  ]) {
    await button(page, /^Sort/).tap();
    await radio(page, order).tap();
    await expect.poll(async () => (await listedCodes(page))[0]).toBe(first);
  }
  await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName("V-0003");

  async function sentIds(tag) {
    await button(page, "Actions").tap();
    await page.getByLabel("Add a tag").fill(tag);
    const [request] = await Promise.all([
      page.waitForRequest(/bulk-jobs$/),
      button(page, /^Tag \d/).tap(),
    ]);
    await button(page, "Done").tap();
    return request.postDataJSON().vehicleIds.sort();
  }
  expect(await sentIds("one")).toEqual([vehicles[2].id]);
  await button(page, "Select nearest 200").dblclick();
  await expect(button(page, "Selection is full")).toBeDisabled();
  await expect(question(page)).toBeHidden();
  expect(await sentIds("many")).toEqual(
    vehicles
      .slice(0, 200)
      .map(({ id }) => id)
      .sort(),
  );
});

test("polls change a row's values, but its place only when the user asks", async ({
  page,
  fleet,
  signIn,
}) => {
  const [, second, third] = await fleet.addVehicles([{ batteryPct: 10 }, { batteryPct: 15 }, {}]);
  await signIn(fleet.operator, "/vehicles");
  await button(page, "Low battery 2").tap();
  await fleet.report(third, { batteryPct: 1 });
  await fleet.report(second, { batteryPct: 5 });
  await expect(button(page, /^V-0002 .* 5%$/)).toBeVisible();
  expect(await listedCodes(page)).toEqual(["V-0001", "V-0002"]);
  await button(page, "Show 1 change").tap();
  await expect.poll(() => listedCodes(page)).toEqual(["V-0003", "V-0002", "V-0001"]);
});
