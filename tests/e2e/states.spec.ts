import { addTask, samplePhoto } from "../../apps/server/tests/support/task-samples.ts";
import { expectAccessible } from "./support/access-check.ts";
import { provoke } from "./support/findings.ts";
import { expect, near, test } from "./support/fixtures.ts";
import { SMALLEST_PHONE } from "./support/photograph.ts";
import { button, dialog, heading, shown, tab } from "./support/screen.ts";
import { photoOn, taskFor } from "./support/task-screens.ts";

test.use({ viewport: SMALLEST_PHONE });

const FAULT = { code: "server_error", message: "The server hit a problem. Try again." };
const skeleton = (within) => within.getByRole("progressbar").first();
const fault = (within) => within.getByRole("alert").filter({ hasText: FAULT.message }).first();

/** Holds the calls until it is told to fail them. */
async function holdCalls(page, calls: RegExp) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(calls, (route) =>
    failing.then(() => route.fulfill({ status: 500, json: { error: FAULT } })),
  );
  return fail;
}

const post = async ({ supervisor }, path, body) => (await supervisor.post(path, body)).body;

/** By the first part of a link, the record that its ID stands for. */
const RECORDS = {
  vehicles: (_, [id]) => ({ id }),
  jobs: (fleet, vehicleIds) =>
    post(fleet, "/bulk-jobs", { kind: "tags", payload: { add: ["event"] }, vehicleIds }),
  tasks: (fleet, vehicleIds) => addTask(fleet, { vehicleIds, status: "in_progress" }),
  spots: (fleet) =>
    post(fleet, "/spots", { name: "Depot gate", ...near(0, 60), radiusM: 30, capacity: 4 }),
  insights: (fleet, _, stack) => provoke(stack, fleet, "misparked"),
};

/** Each screen that reads from the server: its link, and a text that shows once it has loaded. */
const SCREENS = {
  map: ["/", "80%"],
  vehicles: ["/vehicles", "V-0001"],
  vehicle: ["/vehicles/ID", "4.12.1"],
  jobs: ["/jobs", "Tag V-0001"],
  job: ["/jobs/ID", "Tag V-0001"],
  tasks: ["/tasks", "Collect V-0001"],
  task: ["/tasks/ID", "Available"],
  "edit-task": ["/tasks/ID/edit", "Available"],
  "complete-task": ["/tasks/ID/complete", "Mark as done"],
  spots: ["/spots", "Depot gate"],
  spot: ["/spots/ID", "No reservations yet"],
  "edit-spot": ["/spots/ID/edit", "Save changes"],
  insights: ["/insights", "V-0002 tipped over"],
  insight: ["/insights/ID", "V-0002 tipped over"],
};

for (const [name, [link, text]] of Object.entries(SCREENS)) {
  test(`${name} shows that it is loading, has failed or is offline, and recovers by itself`, async ({
    page,
    context,
    fleet,
    stack,
    signIn,
  }) => {
    const vehicleIds = [(await fleet.addVehicle()).id];
    const record = await RECORDS[link.split("/")[1]]?.(fleet, vehicleIds, stack);
    const fail = await holdCalls(page, /\/api\/(?!me$|health)/);
    await signIn(fleet.supervisor, link.replace("ID", record?.id));
    await expect(skeleton(page)).toBeVisible();
    await expectAccessible(page, `loading-${name}`);

    fail();
    await expect(button(fault(page), "Retry")).toBeVisible();
    await expectAccessible(page, `failed-${name}`);

    await context.setOffline(true);
    await page.unrouteAll();
    await expect(shown(page, "Not saved on this phone")).toBeVisible();
    await expectAccessible(page, `unsaved-${name}`);

    await context.setOffline(false);
    await expect(shown(page, text).first()).toBeVisible();
    await context.setOffline(true);
    await expect(shown(page, "You are offline")).toBeVisible();
    await expect(shown(page, text).first()).toBeVisible();
    await expectAccessible(page, `offline-${name}`);
  });
}

test("a fleet that loads slowly once the network is back is not said to have failed", async ({
  page,
  context,
  fleet,
  signIn,
}) => {
  const fail = await holdCalls(page, /\/vehicles\/feed/);
  await signIn(fleet.operator);
  fail();
  await expect(fault(page)).toBeVisible();
  await context.setOffline(true);
  await page.unrouteAll();
  await expect(shown(page, "Not saved on this phone")).toBeVisible();

  await holdCalls(page, /\/vehicles\/feed/);
  await context.setOffline(false);
  await expect(skeleton(page)).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("each screen of a new fleet says why it is empty", async ({ page, fleet, signIn }) => {
  await signIn(fleet.supervisor);
  for (const [name, title, ...controls] of [
    ["map", "No vehicles yet"],
    ["spots", "No spots — create one", tab(page, "Spots")],
    ["insights", "No insights yet", tab(page, "Insights")],
    ["tasks", "No tasks yet", tab(page, "Tasks")],
    ["picker", "No vehicles yet", button(page, "New task"), button(page, "Pick vehicles")],
    [
      "vehicles",
      "No vehicles yet",
      button(page, "Done"),
      button(page, "Back"),
      tab(page, "Vehicles"),
    ],
    ["jobs", "No jobs yet", button(page, "Job history")],
  ]) {
    for (const control of controls) await control.tap();
    await expect(heading(page, title)).toBeVisible();
    await expectAccessible(page, `empty-${name}`);
  }
});

test("a list of vehicles that the fleet has not loaded for says so", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicleIds = [(await fleet.addVehicle()).id];
  (await holdCalls(page, /\/vehicles\/feed/))();
  await signIn(fleet.supervisor, `/jobs/${(await RECORDS.jobs(fleet, vehicleIds)).id}`);
  await expect(button(page, "Undo")).toBeVisible();
  await expect(fault(page)).toBeVisible();
  await expectAccessible(page, "fleetless-job");

  await page.goto(`/tasks/${(await RECORDS.tasks(fleet, vehicleIds)).id}`);
  await expect(fault(page)).toBeVisible();
  await expectAccessible(page, "fleetless-task");
  await button(page, "Edit task").tap();
  await expect(fault(page)).toBeVisible();
  await button(page, "Pick vehicles").tap();
  await expect(fault(dialog(page))).toBeVisible();
  await expectAccessible(page, "fleetless-picker");

  await page.unrouteAll();
  await expect(shown(dialog(page), "V-0001")).toBeVisible();
});

test("a photo that does not load is named, and comes with Retry", async ({
  page,
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {}, { status: "done", photo: await samplePhoto() });
  (await holdCalls(page, /\/photo$/))();
  await signIn(fleet.operator, `/tasks/${task.id}`);
  await expect(page.getByRole("alert")).toContainText("The photo did not load.");
  await page.unrouteAll();
  await button(page, "Retry").tap();
  await expect(photoOn(page)).toBeVisible();
});
