import { expect, test } from "./support/fixtures.ts";
import { createFleet } from "./support/fleet.ts";
import { button, heading, pin, question, shown, tab } from "./support/screen.ts";

async function askForCode(page, email) {
  await page.getByLabel("E-mail address").fill(email);
  await button(page, "Send code").tap();
}
const codeField = (page) => page.getByRole("textbox", { name: "Code" });

test("acceptance 1: an address and its mailed code open the map", async ({
  page,
  fleet,
  mailedCode,
}) => {
  await fleet.addVehicles(3);
  await page.goto("/");
  await askForCode(page, ` ${fleet.operator.email.toUpperCase()} `);
  await codeField(page).fill(await mailedCode(fleet.operator));
  await expect(shown(page, "Live · 3 vehicles")).toBeVisible();
  await expect(pin(page, "V-0003")).toBeInViewport();
});

test("a mistyped or unknown address is told so, and stays in its field", async ({ page }) => {
  await page.goto("/");
  await askForCode(page, "stranger@example");
  await expect(page.getByRole("alert")).toContainText("Enter an e-mail address");
  await askForCode(page, "stranger@example.com");
  await expect(page.getByRole("alert")).toContainText("Not an operator of any fleet");
  await expect(page.getByLabel("E-mail address")).toHaveValue("stranger@example.com");
});

test("the code field outlasts a restart and a wrong code, then leads to the link that was opened", async ({
  page,
  fleet,
  mailedCode,
}) => {
  const vehicle = await fleet.addVehicle();
  await page.goto(`/vehicles/${vehicle.id}`);
  await askForCode(page, fleet.operator.email);
  await expect(codeField(page)).toBeFocused();
  const code = await mailedCode(fleet.operator);
  await codeField(page).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("code");

  await page.reload();
  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page, vehicle.code)).toBeVisible();
  await button(page, "Back").tap();
  await expect(pin(page, vehicle.code)).toBeVisible();
});

test("a session that the server has ended returns to sign-in", async ({
  page,
  fleet,
  signIn,
  stack,
}) => {
  await signIn(fleet.operator);
  await expect(heading(page, "No vehicles yet")).toBeVisible();
  await stack.sql("DELETE FROM sessions WHERE operator_id = $1", [fleet.operator.id]);
  await expect(shown(page, "Your session has ended")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("kerbhound.token"))).toBeNull();
});

test("after signing out, a shared phone shows the next fleet nothing of the last", async ({
  page,
  fleet,
  signIn,
  stack,
  mailedCode,
}) => {
  await fleet.addVehicle({ code: "V-0042", batteryPct: 12 });
  await signIn(fleet.operator, "/vehicles");
  await button(page, "Low battery 1").tap();
  await button(page, "Select V-0042").tap();
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain("V-0042");

  await button(page, "Settings").tap();
  await button(page, "Sign out").tap();
  await button(question(page), "Sign out").tap();
  await expect.poll(stored).not.toMatch(/V-0042|khs_/);
  await expect.poll(async () => (await fleet.operator.get("/me")).status).toBe(401);

  const next = await createFleet(stack);
  await next.addVehicle({ code: "V-7000", lat: 52.42, lng: 10.78 });
  await askForCode(page, next.operator.email);
  await codeField(page).fill(await mailedCode(next.operator));
  await expect(pin(page, "V-7000")).toBeInViewport();
  await expect(shown(page, "selected")).toBeHidden();
  await tab(page, "Vehicles").tap();
  await expect(shown(page, "V-0042")).toBeHidden();
});

test("a sign-out with no network reaches the server after a restart", async ({
  page,
  fleet,
  signIn,
}) => {
  await signIn(fleet.operator, "/settings");
  await button(page, "Sign out").tap();
  await page.route(/\/api\//, (route) => route.abort());
  await Promise.all([page.waitForRequest(/sign-out/), button(question(page), "Sign out").tap()]);
  await page.goto("/favicon.svg");
  expect((await fleet.operator.get("/me")).status).toBe(200);

  await page.unrouteAll();
  await page.goto("/");
  await expect(heading(page, "Sign in to Kerbhound")).toBeVisible();
  await expect.poll(async () => (await fleet.operator.get("/me")).status).toBe(401);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
