import { expect, test } from "./support/fixtures.ts";
import { button, group, shown } from "./support/screen.ts";
import { complete, expectTitles, photoOn, readTask, taskFor } from "./support/task-screens.ts";

const API = "**/api/**";
const IN_PROGRESS = { status: "in_progress" };

/** Unlike airplane mode, this lets the page itself load again, as an installed app would. */
async function cutNetwork(page, { title }) {
  await expect(group(page, title)).toBeVisible();
  await page.route(API, (route) => route.abort());
}

function corruptCache(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open("kerbhound"));
    const values = database.transaction("values", "readwrite").objectStore("values");
    const keys = await result(values.getAllKeys(IDBKeyRange.bound("cache/", "cache0")));
    for (const key of keys) values.put('{"cursor', key);
    await new Promise((resolve) => (values.transaction.oncomplete = resolve));
    return keys;
  });
}

test("acceptance 10: a task completed in airplane mode is done on a second device after reconnecting", async ({
  fleet,
  signIn,
  secondDevice,
  context,
}) => {
  const task = await taskFor(fleet, {}, IN_PROGRESS);
  const page = await signIn(fleet.operator, "/tasks");
  const office = await secondDevice(fleet.supervisor, "/tasks");
  await expect(group(page, task.title)).toBeVisible();
  await context.setOffline(true);
  await expect(shown(page, "You are offline")).toBeVisible();
  await complete(page, task);
  await expect(group(page, task.title)).toContainText("Waiting to send");
  await expect(group(office, task.title)).toContainText("In progress");

  await context.setOffline(false);
  await expect(group(office, task.title)).toContainText("Done");
  await expect(shown(page, "Waiting to send")).toBeHidden();
});

test("work done offline outlasts restarts and a lost reply, and is done once with its notes and photo", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {});
  await taskFor(fleet, {});
  const page = await signIn(fleet.operator, "/tasks");
  await expect(group(page, task.title)).toBeVisible();
  await page.waitForResponse(/vehicles\/feed\?since=/);
  await cutNetwork(page, task);
  await page.reload();
  await page.getByRole("searchbox").fill("1");
  await expectTitles(page, [task.title]);
  await button(page, `Start: ${task.title}`).click();
  await complete(page, task, { notes: "Behind the bins", photo: true });
  await page.reload();
  await expect(group(page, task.title)).toContainText("Waiting to send");

  const statuses = [];
  await page.route("**/api/tasks/*/complete", async (route) => {
    const response = await route.fetch();
    await (statuses.push(response.status()) === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.unroute(API);
  await expect.poll(() => statuses, { timeout: 30_000 }).toEqual([200, 200]);
  expect(await readTask(fleet, task)).toMatchObject({
    status: "done",
    completionNotes: "Behind the bins",
    // Two tasks made, one start and one completion.
    version: 4,
  });
  await page.goto(`/tasks/${task.id}`);
  await expect(photoOn(page)).toHaveJSProperty("naturalWidth", 1600);
});

test("the queue is whole after a corrupt cache and a 401", async ({
  fleet,
  signIn,
  stack,
  mailedCode,
}) => {
  const task = await taskFor(fleet, {}, IN_PROGRESS);
  const page = await signIn(fleet.operator, "/tasks");
  await cutNetwork(page, task);
  await complete(page, task, { notes: "Still here" });
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toContainText("1 task has not been sent");

  await page.goto("/favicon.svg");
  expect(await corruptCache(page)).toContain(`cache/tasks/${fleet.id}`);
  await stack.sql("DELETE FROM sessions WHERE operator_id = $1", [fleet.operator.id]);
  await page.unroute(API);
  await page.goto("/tasks");
  await page.getByRole("textbox", { name: "E-mail address" }).fill(fleet.operator.email);
  await button(page, "Send code").click();
  expect((await readTask(fleet, task)).status).toBe("in_progress");
  await page.getByRole("textbox", { name: /code/i }).fill(await mailedCode(fleet.operator));
  await expect.poll(() => readTask(fleet, task)).toMatchObject({ completionNotes: "Still here" });
});

test("the server's answers decide whether the app is offline, whatever the phone says", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {}, { assigneeId: null });
  const page = await signIn(fleet.operator, "/tasks");
  const phoneSays = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(navigator, "onLine", { value, configurable: true });
      navigator.connection.dispatchEvent(new Event("change"));
    }, value);
  await expect(group(page, task.title)).toBeVisible();
  await phoneSays(false);
  await button(page, `Start: ${task.title}`).click();
  await expect(group(page, task.title)).toContainText("In progress");
  await expect(shown(page, "You are offline")).toBeHidden();

  await phoneSays(true);
  let silent = true;
  await page.route(API, (route) => silent || route.continue());
  await complete(page, task);
  const patiently = { timeout: 30_000 };
  await expect(group(page, task.title)).toContainText("Sends when you are back online", patiently);
  silent = false;
  await expect.poll(() => readTask(fleet, task), patiently).toMatchObject({ status: "done" });
});

test("a refused completion says why, and is sent again with the notes and photo that were kept", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {}, IN_PROGRESS);
  const vehicleIds = [...task.vehicleIds, (await fleet.addVehicle()).id];
  const page = await signIn(fleet.operator, "/tasks");
  await cutNetwork(page, task);
  await complete(page, task, { notes: "Only found one", photo: true });
  await fleet.supervisor.patch(`/tasks/${task.id}`, { vehicleIds });
  await page.unroute(API);

  await button(page, "Review").click();
  await expect(shown(page, /not accepted. Vehicles were added .* New: V-0002/)).toBeVisible();
  await expect(photoOn(page)).toBeVisible();
  await button(page, "Complete").click();
  await expect(shown(page, "Covers 2 vehicles")).toBeVisible();
  await button(page, "Mark as done").click();
  await expect
    .poll(() => readTask(fleet, task))
    .toMatchObject({
      completionNotes: "Only found one",
      photoUrl: `/tasks/${task.id}/photo`,
    });
  await expect(button(page, "Review")).toBeHidden();
});

test("a completion that the phone cannot store says so, and stays in its form", async ({
  fleet,
  signIn,
}) => {
  const task = await taskFor(fleet, {}, IN_PROGRESS);
  const page = await signIn(fleet.operator, `/tasks/${task.id}/complete`);
  await page.getByRole("textbox", { name: "Notes" }).fill("In the van");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await button(page, "Mark as done").click();
  await expect(page.getByRole("alert")).toContainText("This phone could not save it");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("In the van");
});

test("notes outlast an app that is ended while a photo is being picked", async ({
  fleet,
  signIn,
  context,
}) => {
  const task = await taskFor(fleet, {}, IN_PROGRESS);
  const page = await signIn(fleet.operator, `/tasks/${task.id}/complete`);
  const notes = page.getByRole("textbox", { name: "Notes" });
  await notes.fill("Stem is cracked");
  await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose photo").click()]);
  await expect
    .poll(async () => JSON.stringify(await context.storageState({ indexedDB: true })))
    .toContain("Stem is cracked");
  await page.reload();
  await expect(notes).toHaveValue("Stem is cracked");

  const other = await taskFor(fleet, {}, IN_PROGRESS);
  await page.goto("/tasks");
  await complete(page, other, { photo: true });
  await button(page, `Complete: ${task.title}`).click();
  await expect(notes).toHaveValue("Stem is cracked");
});
