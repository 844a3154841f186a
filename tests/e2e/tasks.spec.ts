import { expect, near, test } from "./support/fixtures.ts";
import { button, group, shown } from "./support/screen.ts";
import { choosePhoto, expectTitles, readTask, taskFor } from "./support/task-screens.ts";

test.use({ timezoneId: "Asia/Tokyo" });

async function filter(page, chip, value) {
  await button(page, chip).click();
  await page.getByRole("checkbox", { name: value }).click();
  await button(page, "Show tasks").click();
}

test("acceptance 9: searching for a code shows only that vehicle's task", async ({
  fleet,
  signIn,
}) => {
  await taskFor(fleet, { code: "V-0420" });
  await taskFor(fleet, { code: "V-0042" }, { type: "swap_battery" });
  const page = await signIn(fleet.operator, "/tasks");
  await expectTitles(page, ["Collect V-0420", "Swap battery V-0042"]);
  await expect(page.getByRole("tab", { name: "Tasks, 2" })).toBeVisible();
  await page.getByRole("searchbox").fill("V-0042");
  await expectTitles(page, ["Swap battery V-0042"]);
  await page.getByRole("searchbox").fill("collect");
  await expectTitles(page, ["Collect V-0420"]);
});

test("chips filter the list, and a new task moves no row until it is refreshed", async ({
  fleet,
  signIn,
}) => {
  await taskFor(fleet, near(0, 2100), { dueAt: new Date(Date.now() - 600_000) });
  await taskFor(fleet, {}, { assigneeId: null });
  await taskFor(fleet, {}, { status: "done" });
  const page = await signIn(fleet.operator, "/tasks");
  await expect(shown(page, "1 assigned to you · 1 overdue")).toBeVisible();
  await button(page, "Mine 1").click();
  await expectTitles(page, ["Collect V-0001"]);
  await filter(page, "Status", "Done");
  await expectTitles(page, ["Collect V-0003"]);
  await button(page, "Clear all").click();
  await button(page, "Near me").click();
  await expectTitles(page, ["Collect V-0002"]);

  await taskFor(fleet, {}, { priority: "high" });
  await expectTitles(page, ["Collect V-0002", "Collect V-0004"]);
  await button(page, "Show 1 change").click();
  await expectTitles(page, ["Collect V-0004", "Collect V-0002"]);
});

test("an operator claims a task, is seen on the way, and completes it", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {}, { assigneeId: null });
  const page = await signIn(fleet.operator, "/tasks");
  await expect(button(page, "New task")).toBeHidden();
  await button(page, `Start: ${task.title}`).click();
  await expect(group(page, task.title)).toContainText("In progress");
  await page.getByRole("tab", { name: "Map" }).click();
  await button(page, /^V-0001, /).click();
  await expect(shown(page, "You are on the way")).toBeVisible();
  await button(page, "View").click();
  await button(page, "Complete").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("In the van");
  await choosePhoto(page, Buffer.from("Not a picture"));
  await expect(page.getByRole("alert")).toContainText("not an image");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Mark as done").click();
  await expect(page.getByRole("tab", { name: "Tasks", exact: true, selected: true })).toBeVisible();
  await expect
    .poll(() => readTask(fleet, task))
    .toMatchObject({
      status: "done",
      completionNotes: "In the van",
      completedBy: fleet.operator.id,
      photoUrl: null,
    });
});

test("a new fleet has no tasks until one is made from a selection, due by the fleet's clock", async ({
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles(3);
  const page = await signIn(fleet.supervisor, "/tasks");
  await expect(shown(page, "No tasks yet")).toBeVisible();
  await page.getByRole("tab", { name: "Vehicles" }).click();
  for (const name of ["V-0001", "V-0002"]) await page.getByRole("checkbox", { name }).click();
  await button(page, "Actions").click();
  await button(page, "Create task").click();
  await expect(page.getByRole("heading", { name: "New task" })).toBeVisible();
  await button(page, "Create task").click();
  await expect(shown(page, "Choose a type")).toBeVisible();

  const choose = (name) => page.getByRole("radio", { name }).click();
  await choose("Repair");
  await button(page, /^Unassigned/).click();
  await choose(fleet.operator.name);
  await button(page, "No due time").click();
  await button(page, "Next month").click();
  await choose(/ 15 /);
  await page.getByRole("tab", { name: "Time" }).click();
  await choose("Hour 23");
  await choose("Minute 30");
  await button(page, "Set due time").click();
  await button(page, "Create task").click();

  await expect(page.getByRole("checkbox", { name: "V-0001" })).not.toBeChecked();
  const { items } = (await fleet.operator.get("/tasks")).body;
  const vehicleIds = [vehicles[0].id, vehicles[1].id];
  expect(items).toMatchObject([{ type: "repair", vehicleIds, assigneeId: fleet.operator.id }]);
  const due = new Date(items[0].dueAt).toLocaleString("sv", { timeZone: "America/Chicago" });
  expect(due).toMatch(/-15 23:30:00$/);
});

test("an edit that clashes keeps both changes, and the task can then be cancelled", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {});
  await fleet.addVehicle({ code: "V-0042" });
  const page = await signIn(fleet.supervisor, `/tasks/${task.id}`);
  await button(page, "Edit task").click();
  await button(page, "Pick vehicles").click();
  await page.getByRole("searchbox").fill("42");
  await page.getByRole("checkbox", { name: "V-0042" }).click();
  await button(page, "Done").click();
  await fleet.supervisor.patch(`/tasks/${task.id}`, { notes: "From the office" });
  await button(page, "Save").click();
  await expect(shown(page, "Someone else has just changed this task")).toBeVisible();
  await button(page, "Save").click();
  await button(page, "Cancel task").click();
  await button(page.getByRole("alertdialog"), "Cancel task").click();
  await expect
    .poll(() => readTask(fleet, task))
    .toMatchObject({
      title: "Collect V-0001 +1",
      notes: "From the office",
      status: "cancelled",
    });
});
