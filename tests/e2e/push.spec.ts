import { expectOnMap, provoke } from "./support/findings.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  button,
  heading,
  question,
  region,
  setInFront,
  shown,
  tab,
  toggle,
} from "./support/screen.ts";

const notification = (page, { title }) =>
  page.getByRole("complementary", { name: "Notification" }).getByRole("button", { name: title });

const settingsOf = async (member) => (await member.get("/me")).body;

async function registeredToken(member) {
  await expect.poll(async () => (await settingsOf(member)).pushToken).not.toBeNull();
  return (await settingsOf(member)).pushToken;
}

const pushedTo = ({ relay }, token) =>
  relay.pushes.filter((push) => push.token === token).map(({ insightId }) => insightId);

test("acceptance 11: a push reaches the app in the background, and its tap shows the insight's vehicles on the map", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await fleet.addVehicles(5);
  await signIn(fleet.operator, "/vehicles?push=on");
  await registeredToken(fleet.operator);
  await setInFront(page, false);

  const insight = await provoke(stack, fleet, "low_battery_cluster");
  await expect(notification(page, insight)).toContainText(insight.message);
  await notification(page, insight).tap();
  await setInFront(page, true);
  await expectOnMap(page, insight);
});

test("each tap opens its own insight, and a plain launch opens none", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await signIn(fleet.operator, "/?push=on");
  await registeredToken(fleet.operator);
  async function tapPushOf(kind) {
    await setInFront(page, false);
    const insight = await provoke(stack, fleet, kind);
    await notification(page, insight).tap();
    await setInFront(page, true);
    return insight;
  }
  await expectOnMap(page, await tapPushOf("low_battery_cluster"));
  const later = await tapPushOf("misparked");
  await expectOnMap(page, later);
  await expect(tab(page, "Insights, 2")).toBeVisible();

  await page.goto("/");
  await page.waitForResponse(/\/dev\/pushes/);
  await expect(shown(page, "Live · 4 vehicles")).toBeVisible();
  expect(await page.getByText(later.title).count()).toBe(0);
});

test("signing out ends the pushes, and one tapped afterwards opens after sign-in", async ({
  page,
  fleet,
  signIn,
  stack,
  mailedCode,
}) => {
  await signIn(fleet.operator, "/settings?push=on");
  const token = await registeredToken(fleet.operator);
  await setInFront(page, false);
  const insight = await provoke(stack, fleet, "low_battery_cluster");
  await expect(notification(page, insight)).toBeVisible();
  await setInFront(page, true);
  await button(page, "Sign out").tap();
  await button(question(page), "Sign out").tap();
  await expect.poll(async () => (await fleet.operator.get("/me")).status).toBe(401);

  await fleet.supervisor.patch("/me", { pushToken: fleet.supervisor.id });
  const missed = await provoke(stack, fleet, "misparked");
  await expect.poll(() => pushedTo(stack, fleet.supervisor.id)).toEqual([missed.id]);

  await notification(page, insight).tap();
  await page.getByLabel("E-mail address").fill(fleet.operator.email);
  await button(page, "Send code").tap();
  await page.getByRole("textbox", { name: "Code" }).fill(await mailedCode(fleet.operator));
  await expectOnMap(page, insight);
  expect(pushedTo(stack, token)).toEqual([insight.id]);
});

test("a tap asks before it leaves a form with unsaved work", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  const insight = await provoke(stack, fleet, "misparked");
  await signIn(fleet.supervisor, "/insights?push=on");
  await button(page, "Create task").tap();
  await page.getByRole("textbox", { name: "Notes" }).fill("Bring the ramp");
  async function tapScriptedPush() {
    await page.evaluate(
      ({ id, title }) => globalThis.devPush({ insightId: id, title, body: "" }),
      insight,
    );
    await notification(page, insight).tap();
  }

  await tapScriptedPush();
  await button(question(page), "Keep editing").tap();
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Bring the ramp");
  await tapScriptedPush();
  await button(question(page), "Discard").tap();
  await expect(region(page, insight.title)).toBeVisible();
});

test("with permission refused the token is dropped, Settings says why, and the feed loads", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await signIn(fleet.operator, "/?push=on");
  await registeredToken(fleet.operator);
  await page.goto("/settings?push=denied");
  await expect(shown(page, "This phone blocks Kerbhound's notifications")).toBeVisible();
  expect((await settingsOf(fleet.operator)).pushToken).toBeNull();

  const { title } = await provoke(stack, fleet, "misparked");
  await button(page, "Back").tap();
  await tab(page, /^Insights/).tap();
  await expect(heading(page, title)).toBeVisible();

  await page.goto("/settings?push=none");
  await expect(shown(page, "has no push service")).toBeVisible();
});

test("a kind that is switched off is not pushed, and a switch that was not saved goes back", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await signIn(fleet.operator, "/settings?push=on");
  const token = await registeredToken(fleet.operator);
  await toggle(page, /^Low battery cluster/).tap();
  await toggle(page, /^Demand gap/).tap();
  await expect
    .poll(async () => (await settingsOf(fleet.operator)).notifications)
    .toMatchObject({ low_battery_cluster: false, demand_gap: false, misparked: true });
  await page.reload();
  await expect(toggle(page, /^Demand gap/)).not.toBeChecked();

  await page.route("**/api/me", (route) => route.fulfill({ status: 502 }));
  await toggle(page, /^Misparked/).tap();
  await expect(shown(page, "Not saved.")).toBeVisible();
  await expect(toggle(page, /^Misparked/)).toBeChecked();

  await provoke(stack, fleet, "low_battery_cluster");
  const wanted = await provoke(stack, fleet, "misparked");
  await expect.poll(() => pushedTo(stack, token)).toEqual([wanted.id]);
});
