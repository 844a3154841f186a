import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { photograph } from "./photograph.ts";

const CONTROLS =
  "button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";

/** Runs in the page. */
function layoutFaults(controls: HTMLElement[]) {
  const inView = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const small = controls
    .filter(
      (control) => inView(control) && Math.min(control.offsetWidth, control.offsetHeight) < 48,
    )
    .map((control) => `Under 48 points: ${control.ariaLabel ?? control.textContent}`);
  const raw =
    document.body.innerText.match(
      /\b[a-z]+_[a-z_]+\b|\d{4}-\d\d-\d\dT|[\da-f]{8}-[\da-f]{4}-(?!\S*@)|undefined|NaN/g,
    ) ?? [];
  return [...small, ...raw.map((text) => `Not worded for people: ${text}`)];
}

/** Small targets, raw values, and axe's serious findings in light and dark. */
export async function accessFaults(page: Page) {
  const faults = await page.locator(CONTROLS).evaluateAll(layoutFaults);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === "dark" ? axe.withRules("color-contrast") : axe
    ).analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === "serious" || impact === "critical")
        faults.push(`${id} (${colorScheme}): ${nodes[0].html.slice(0, 300)}`);
    }
  }
  return faults;
}

export async function expectAccessible(page: Page, name: string) {
  expect.soft(await accessFaults(page), name).toEqual([]);
  if (process.env.SCREENSHOT_DIR) await photograph(page, `${process.env.SCREENSHOT_DIR}/${name}`);
}
