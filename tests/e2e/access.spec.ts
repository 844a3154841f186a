import { accessFaults, expectAccessible } from "./support/access-check.ts";
import { provoke } from "./support/findings.ts";
import { expect, near, test } from "./support/fixtures.ts";
import { SMALLEST_PHONE } from "./support/photograph.ts";
import { button, checkbox, dialog, radio, tab, toggle } from "./support/screen.ts";

test.use({ viewport: SMALLEST_PHONE });
test.slow();

const LONG_CODE = "LAKESHORE-CARGO-TRIKE-000042";
const FIFTY_TAGS = Array.from({ length: 50 }, (_, at) => `neighbourhood festival zone ${at}`);

/** Each step is a name, and the controls to press on the way there. */
async function tour(page, steps) {
  for (const [name, ...controls] of steps) {
    for (const control of controls) await control.first().tap();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await expectAccessible(page, name);
  }
}

test("the check notices a small, unnamed control and a raw value", async ({ page }) => {
  await page.setContent('<html lang="en"><title>A page</title><button></button> in_trip');
  expect((await accessFaults(page)).join()).toMatch(/Under 48.*in_trip.*button-name/);
});

test("sign-in is accessible", async ({ page, fleet }) => {
  await page.goto("/");
  await page.getByLabel("E-mail address").fill(fleet.operator.email);
  await expectAccessible(page, "sign-in");
  await tour(page, [["code", button(page, "Send code"), button(page, "Dismiss notification")]]);
});

test("the core job's screens are accessible", async ({ page, fleet, signIn }) => {
  const pile = { ...near(0, 200), batteryPct: 9 };
  const [, rider] = await fleet.addVehicles([
    {
      code: LONG_CODE,
      model: "Segway Ninebot Max Plus X Cargo Edition 2027",
      mode: "maintenance",
      tags: FIFTY_TAGS,
      alarmOn: true,
      ...near(0, 0),
    },
    pile,
    pile,
    { neverSeen: true },
  ]);
  await fleet.startTrip(rider);
  await signIn(fleet.supervisor);
  const press = (name) => button(page, name);
  await tour(page, [
    ["peek", press(/^LAKESHORE/)],
    ["lasso", toggle(page, "Lasso")],
    ["pile", toggle(page, "Lasso"), press("Show all vehicles"), press(/^Cluster/)],
    ["state-filter", press("Close"), press("State")],
    ["battery-filter", press("Clear"), press("Battery")],
    ["tag-filter", press("Clear"), press("Tag")],
    ["list", press("Clear"), tab(page, "Vehicles"), press("Select all 4")],
    ["sort", press(/^Sort/)],
    ["scan", press("Cancel"), press("Scan a QR code")],
    ["review", press("Back"), press(/^4 selected/)],
    ["bulk-hardware", press("Actions for 4"), radio(page, "Reboot IoT")],
    ["danger", press("Reboot 4 vehicles")],
    ["bulk-tags", press("Cancel").last(), tab(page, "Tags")],
    ["progress", tab(page, "Mode"), radio(page, "Storage"), press("Set 4 to storage")],
    ["vehicle", press(/^LAKESHORE/)],
    ["vehicle-mode", press("Mode")],
    ["vehicle-tags", press("Cancel"), press("Tags")],
    ["close-trip", press("Cancel"), press("Back"), press(/^V-0002/), press("Close trip")],
    ["history", press("Cancel"), press("Back"), press("Done"), press("Job history")],
    ["settings", press("Back"), press("Settings")],
    ["sign-out", press("Sign out")],
  ]);
});

test("a full selection is accessible", async ({ page, fleet, signIn }) => {
  await fleet.addVehicles(240);
  await signIn(fleet.supervisor);
  await page.getByRole("searchbox").fill("V-0");
  const press = (name) => button(page, name);
  await tour(page, [
    ["search", checkbox(page, "V-0001")],
    ["too-many", press("Select all")],
    ["200-selected", press("Select nearest 199")],
    ["200-bulk", press("Actions"), radio(page, "Unlock")],
  ]);
});

test("tasks, spots and insights are accessible", async ({ page, fleet, signIn, stack }) => {
  await fleet.addMember("operator", "Maximiliane Wojciechowska-Featherstonehaugh");
  const name = "North Michigan Avenue & East Wacker Drive riverwalk, lower level";
  await fleet.supervisor.post("/spots", { name, ...near(0, 60), radiusM: 30, capacity: 100 });
  await provoke(stack, fleet, "low_battery_cluster");
  await signIn(fleet.supervisor, "/tasks");
  const press = (label) => button(page, label);
  await tour(page, [
    ["insights", tab(page, /^Insights/)],
    ["dismiss-insight", press("Dismiss insight")],
    ["insight-on-map", press("Keep it"), press("Show on map")],
    [
      "choose-spot",
      press("Select all 3"),
      press("Actions"),
      press("Reserve into a spot"),
      radio(page, /^North/),
    ],
    ["task-editor", press("Reserve 3 vehicles"), press("Create task")],
    ["assignee", press(/^Unassigned/)],
    ["due-day", radio(page, /^Maximiliane/), press("No due time")],
    ["due-time", tab(page, "Time")],
    ["tasks", press("Set due time"), press("Create task"), tab(page, /^Tasks/)],
    ["task-filter", press("Assignee")],
    ["task", press("Show tasks"), press(/^Start/), press(/In progress/)],
    ["cancel-task", press("Cancel task")],
    ["complete-task", press("Keep it"), press(/^Complete/)],
    ["spots", press("Back"), press("Back"), tab(page, "Spots")],
    ["release-flat", press(/^North/), press("Release V-0001")],
    ["spot", press("Release anyway")],
    ["cancel-hold", press(/^Cancel the reservation/)],
    ["pick-vehicles", press("Keep it"), press("Reserve vehicles")],
    ["spot-editor", button(dialog(page), "Cancel"), press("Edit")],
    ["discard", toggle(page, /^Active/), press("Back")],
    ["spots-map", press("Discard"), press("Back"), tab(page, "On a map")],
  ]);
});
