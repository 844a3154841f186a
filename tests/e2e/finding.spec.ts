import { expect, near, test } from "./support/fixtures.ts";
import {
  button,
  checkbox,
  dialog,
  group,
  heading,
  listedCodes,
  markers,
  middleOf,
  pin,
  radio,
  region,
  shown,
  tab,
  toggle,
} from "./support/screen.ts";

const search = (page, text) => page.getByRole("searchbox").fill(text);

test("acceptance 2: the low-battery filter lists 12% and not 20%", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles([
    { batteryPct: 20 },
    { code: "V-0042", batteryPct: 12 },
    {},
    { neverSeen: true },
  ]);
  await signIn(fleet.operator);
  await button(page, "Low battery 1").tap();
  await expect(markers(page)).toHaveAccessibleName("V-0042, Available, 12%");
  await tab(page, "Vehicles").tap();
  await expect.poll(() => listedCodes(page)).toEqual(["V-0042"]);
  await expect(shown(page, "1 of 4 match")).toBeVisible();
});

test("chips count their values, combine, and clear together", async ({ page, fleet, signIn }) => {
  const hourAgo = new Date(Date.now() - 90 * 60_000).toISOString();
  await fleet.addVehicles([
    { tags: ["event"], batteryPct: 30 },
    { tags: ["event", "worn"], batteryPct: 31 },
    { tags: ["event"], model: "ES400", at: hourAgo },
    { mode: "retired" },
  ]);
  await signIn(fleet.operator, "/vehicles");
  async function narrow(chip, choose, codes) {
    await button(page, chip).tap();
    await choose(dialog(page));
    await button(page, new RegExp(`^Show ${codes.length} vehicle`)).tap();
    await expect.poll(() => listedCodes(page)).toEqual(codes);
  }

  await narrow(
    "Tag",
    async (sheet) => {
      await button(group(sheet, "event"), "With").tap();
      await button(group(sheet, "worn"), "Without").tap();
    },
    ["V-0001", "V-0003"],
  );
  await narrow("Last seen", (sheet) => checkbox(sheet, "1 to 24 h ago 1").tap(), ["V-0003"]);
  await narrow("Model", (sheet) => checkbox(sheet, "Max G30 0").tap(), []);
  await expect(heading(page, "No vehicles match these filters")).toBeVisible();

  await button(page, "Clear all").tap();
  await narrow("State", (sheet) => checkbox(sheet, "Available 2").tap(), ["V-0001", "V-0002"]);
  await narrow(
    "Battery",
    async (sheet) => {
      await sheet.getByLabel("To %").fill("12,5");
      await expect(sheet.getByRole("alert")).toContainText("whole numbers");
      await sheet.getByLabel("To %").fill("30");
    },
    ["V-0001"],
  );
  await button(page, "Clear all").tap();
  await narrow("Mode", (sheet) => checkbox(sheet, "Retired 1").tap(), ["V-0004"]);
});

test("a search flies to its vehicle past the filters, and both are there after a restart", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles([
    { code: "V-0420", batteryPct: 5 },
    { code: "V-0042", ...near(0, 2500) },
    { code: "V-0777", batteryPct: 9, ...near(90, 2400) },
  ]);
  await signIn(fleet.operator);
  await button(page, "Low battery 2").tap();
  await search(page, "42");
  await expect.poll(() => listedCodes(page)).toEqual(["V-0042", "V-0420"]);
  await button(page, /^V-0042 .*Hidden by filters/).tap();
  await expect(region(page, "V-0042")).toContainText("2.5 km away");
  await expect(button(region(page, "V-0042"), "Clear filters")).toBeVisible();
  await expect(pin(page, "V-0420")).toBeHidden();
  await expect(pin(page, "V-0042")).toBeInViewport();

  const place = await middleOf(pin(page, "V-0777"));
  await page.reload();
  await expect(button(page, "Low battery 2, on")).toBeVisible();
  expect((await middleOf(pin(page, "V-0777"))).y).toBeCloseTo(place.y, -1);
  await tab(page, "Vehicles").tap();
  await button(page, "In map view 1").tap();
  await expect.poll(() => listedCodes(page)).toEqual(["V-0777"]);
  await search(page, "v0042");
  await button(page, "Show").tap();
  await expect.poll(() => listedCodes(page)).toEqual(["V-0042", "V-0420"]);
});

test("a pasted list is selected whole, and its unknown codes are named", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles([{}, {}, { mode: "retired" }, { neverSeen: true }]);
  await signIn(fleet.operator);
  await search(page, "v-0001\nV-0003\nV-9999\n4");
  await expect(shown(page, "Not found: V-9999")).toBeVisible();
  await expect(button(page, /^V-0004 .*Never seen/)).toBeVisible();
  await button(page, "Select all").tap();
  await expect(shown(page, "3 selected")).toBeVisible();
});

test("a scan opens its vehicle, or adds one after another to the selection", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles(3);
  await signIn(fleet.operator);
  async function scan(text) {
    await page.getByLabel("What the camera sees").fill(text);
    await page.keyboard.press("Enter");
  }
  await button(page, "Scan a QR code").tap();
  await scan("https://ride.example.com/unlock?code=V-0002");
  await expect(heading(page, "V-0002")).toBeVisible();
  await button(page, "Back").tap();

  await button(page, "Scan a QR code").tap();
  await toggle(page, "Torch").tap();
  await expect(toggle(page, "Torch")).toBeChecked();
  await tab(page, "Select many").tap();
  for (const text of ["V-0001", "https://ride.example.com/v/V-0003", "V-0001"]) await scan(text);
  await expect(shown(page, "V-0001 is selected already")).toBeVisible();
  await scan("https://example.com/menu/2");
  await expect(page.getByRole("alert")).toContainText("Not a vehicle of this fleet");
  await expect(shown(page, "2 selected")).toBeVisible();
});

test("a cluster zooms to its vehicles, whose pins then follow their reports", async ({
  page,
  fleet,
  signIn,
}) => {
  const [rider] = await fleet.addVehicles([near(0, 0), near(60, 0), near(2500, 0)]);
  await signIn(fleet.operator, "/?location=denied");
  await button(page, "Cluster of 2 vehicles").tap();
  const before = await middleOf(pin(page, "V-0001"));
  await expect(pin(page, "V-0002")).toBeInViewport();
  await fleet.startTrip(rider);
  await fleet.report(rider, { ...near(0, 30), batteryPct: 41 });
  await expect(pin(page, "V-0001")).toHaveAccessibleName("V-0001, In trip, 41%");
  expect((await middleOf(pin(page, "V-0001"))).y).toBeLessThan(before.y - 100);
});

test("a pin that its own card would cover is moved clear of it", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles([{ tags: ["event"], ...near(0, -900) }, near(0, 900)]);
  await signIn(fleet.operator);
  await pin(page, "V-0001").tap();
  const card = await region(page, "V-0001").boundingBox();
  await expect.poll(async () => (await middleOf(pin(page, "V-0001"))).y).toBeLessThan(card.y - 26);
});

test("Navigate hands the vehicle's place to the map app", async ({
  page,
  context,
  fleet,
  signIn,
}) => {
  await context.route(/google\.com\/maps/, (route) => route.fulfill({ body: "" }));
  const vehicle = await fleet.addVehicle(near(0, 2000));
  await signIn(fleet.operator);
  await pin(page, vehicle.code).tap();
  const opened = context.waitForEvent("request", (request) => request.url().includes("google.com"));
  await button(page, "Navigate").tap();
  expect((await opened).url()).toContain(`${vehicle.lat.toFixed(6)},${vehicle.lng.toFixed(6)}`);
  await button(page, "Go to my position").tap();
  await expect(page.getByRole("img", { name: "Your position" })).toBeInViewport();
});

test("with no location and no tiles, the map frames the fleet less its stray, and pins work", async ({
  page,
  fleet,
  signIn,
  faults,
}) => {
  await page.route(/\/dev\/tiles\//, (route) => route.abort());
  await fleet.addVehicles([near(0, 0), near(300, 0), near(0, 300), near(1_000_000, 0)]);
  await signIn(fleet.operator, "/?location=denied");
  await expect(markers(page)).toHaveCount(3);
  await pin(page, "V-0003").tap();
  await expect(region(page, "V-0003")).toContainText(/Live\s*Seen/);
  await expect(button(page, /Navigate|Go to my position/)).toBeHidden();
  await tab(page, "Vehicles").tap();
  await button(page, /^Sort/).tap();
  await expect(radio(page)).toHaveText([/Lowest/, /Highest/, /unseen/, /Last seen/]);
  // The tile library logs each tile that it could not fetch.
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes("Failed to fetch")));
});
