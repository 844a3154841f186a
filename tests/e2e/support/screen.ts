import { setTimeout as sleep } from "node:timers/promises";

import { expect, type Locator, type Page } from "@playwright/test";

type Within = Page | Locator;

const byRole = (role) => (within: Within, name?: string | RegExp) =>
  within.getByRole(role, { name, exact: true });
export const button = byRole("button");
export const checkbox = byRole("checkbox");
export const radio = byRole("radio");
export const tab = byRole("tab");
export const dialog = byRole("dialog");
export const question = byRole("alertdialog");
export const region = byRole("region");
export const group = byRole("group");
export const toggle = byRole("switch");
export const heading = byRole("heading");

/** Screens behind the one in view are still in the page. */
export const shown = (within: Within, text: string | RegExp) =>
  within
    .getByText(text)
    .and(within.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });

export const markers = (page: Page) =>
  group(page, "Map").getByRole("button", { name: /^V-|^Cluster/ });
export const pin = (page: Page, code: string) =>
  button(group(page, "Map"), new RegExp(`^${code},`));

/** From top to bottom, which in a recycling list is not the order in the page. */
export function listedCodes(within: Within) {
  return within
    .getByRole("checkbox")
    .evaluateAll((boxes) =>
      boxes
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        .map((box) => box.ariaLabel),
    );
}

export async function tick(page: Page, vehicles) {
  for (const { code } of vehicles) await checkbox(page, code).tap();
}

export async function middleOf(target: Locator) {
  await expect(target).toBeVisible();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger that lifts while moving starts a fling, which swallows the next tap. */
export const rest = () => sleep(150);

/** Moves one finger through the points, and lifts it when `beforeLifting` is done. */
export async function trace(page: Page, [first, ...later], beforeLifting = rest) {
  const input = await page.context().newCDPSession(page);
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [first] });
  for (const point of later)
    await input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  await beforeLifting();
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export function circleAround({ x, y }, radius: number) {
  return Array.from({ length: 20 }, (_, step) => ({
    x: x + radius * Math.cos((step * Math.PI) / 10),
    y: y + radius * Math.sin((step * Math.PI) / 10),
  }));
}

export const nextPoll = (page: Page) => page.waitForResponse(/\/vehicles\/feed/);

/** What a phone does when its user leaves the app or comes back. */
export function setInFront(page: Page, inFront: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
    },
    inFront ? "visible" : "hidden",
  );
}
