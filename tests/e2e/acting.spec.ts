import { expect, test } from "./support/fixtures.ts";
import { button, dialog, group, heading, question, radio, shown, tab } from "./support/screen.ts";

async function actOnAll(page) {
  await button(page, /^Select all/).tap();
  await button(page, "Actions").tap();
}

test("acceptance 3: a bulk lock of five fails the one in a trip", async ({
  page,
  fleet,
  signIn,
  hardware,
}) => {
  const vehicles = await fleet.addVehicles(5);
  await fleet.startTrip(vehicles[3]);
  await signIn(fleet.supervisor, "/vehicles");
  await actOnAll(page);
  await radio(page, "Lock").tap();
  await expect(dialog(page)).toContainText(/Will be sent4.*In trip, will be refused1/);
  expect(hardware.received).toEqual([]);
  await button(page, "Lock 5 vehicles").tap();
  await expect(button(page, /^V-/)).toHaveText([/V-0004in trip/, ...Array(4).fill(/ok$/)]);
  expect(hardware.received).toHaveLength(4);
});

test("acceptance 4: an operator's tag on three vehicles shows in each one's detail", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles(3);
  await signIn(fleet.operator, "/vehicles");
  await actOnAll(page);
  await page.getByLabel("Add a tag").fill(" Event ");
  await button(page, "Tag 3 vehicles").tap();
  for (const { code } of vehicles) {
    await button(page, `${code} ok`).tap();
    await expect(heading(page, code)).toBeVisible();
    await expect(shown(page, /^event$/)).toBeVisible();
    await button(page, "Back").tap();
  }
});

test("acceptance 5: an operator's bulk sheet has no Hardware tab", async ({
  page,
  fleet,
  signIn,
}) => {
  await fleet.addVehicles(2);
  await signIn(fleet.operator, "/vehicles");
  await actOnAll(page);
  await expect(tab(dialog(page))).toHaveText(["Tags", "Mode"]);
});

test("a job left running is found in the history, and Retry sends only its failures", async ({
  page,
  fleet,
  signIn,
  hardware,
  stack,
}) => {
  const [, silent] = await fleet.addVehicles(5);
  hardware.ignore(silent);
  await signIn(fleet.supervisor, "/vehicles");
  await actOnAll(page);
  await radio(page, "Ring").tap();
  await button(page, "Ring 5 vehicles").tap();
  await expect(group(page, "OK 4")).toBeVisible();
  await button(page, "Done").tap();
  await expect(shown(page, "5 selected")).toBeHidden();

  await button(page, "Job history").tap();
  await button(page, /^Ring 5 vehicles .* 1 pending$/).tap();
  await stack.sql("UPDATE commands SET expires_at = now() WHERE fleet_id = $1", [fleet.id]);
  await expect(button(page, "V-0002 timed out")).toBeVisible();
  hardware.confirm(silent);
  const [request] = await Promise.all([
    page.waitForRequest(/bulk-jobs$/),
    button(page, "Retry 1 failed").tap(),
  ]);
  expect(request.postDataJSON().vehicleIds).toEqual([silent.id]);
  await expect(button(page, "V-0002 ok")).toBeVisible();
});

test("a bulk unlock asks again, and a double tap or a lost reply still makes one job", async ({
  page,
  fleet,
  signIn,
  hardware,
}) => {
  await fleet.addVehicles(2);
  await signIn(fleet.supervisor, "/vehicles");
  await actOnAll(page);
  await radio(page, "Unlock").tap();
  await button(page, "Unlock 2 vehicles").tap();
  await page.route(/bulk-jobs$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(question(page, "Unlock 2 vehicles?"), "Unlock 2 vehicles").tap();
  await expect(page.getByRole("alert")).toContainText("No answer");
  await radio(page, "Lock").tap();
  await expect(button(page, "Retry"), "It would unlock, with Lock chosen").toBeHidden();
  await radio(page, "Unlock").tap();
  await button(page, "Review").tap();
  await button(page, "Actions for 2").dblclick();
  await expect(question(page), "The second tap fell on the send button").toBeHidden();
  await button(page, "Retry").evaluate((retry) => [retry.click(), retry.click()]);
  await expect(group(page, "OK 2")).toBeVisible();
  expect((await fleet.supervisor.get("/bulk-jobs")).body.items).toHaveLength(1);
  expect(hardware.received).toHaveLength(2);
});

test("Undo reverses only what its job changed, and the vehicles can be selected again", async ({
  page,
  fleet,
  signIn,
}) => {
  const vehicles = await fleet.addVehicles([{ tags: ["event"] }, {}, {}]);
  await signIn(fleet.operator, "/vehicles");
  await actOnAll(page);
  await expect(group(page, "event")).toContainText("On 1 of 3");
  await button(group(page, "event"), "Add").tap();
  await button(page, "Tag 3 vehicles").tap();
  await expect(group(page, "OK 3")).toBeVisible();

  await fleet.edit(vehicles[2], { tags: ["event", "worn"] });
  await button(page, "Undo").tap();
  await expect(button(page, /^V-/)).toHaveText([/V-0003changed since/, /V-0002ok/]);
  const tags = await Promise.all(vehicles.map(async (vehicle) => (await fleet.read(vehicle)).tags));
  expect(tags).toEqual([["event"], [], ["event", "worn"]]);
  await button(page, "Select these again").tap();
  await expect(shown(page, "2 selected")).toBeVisible();
});
