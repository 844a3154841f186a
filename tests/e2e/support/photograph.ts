import type { Page } from "@playwright/test";

import { rest } from "./screen.ts";

export const SMALLEST_PHONE = { width: 360, height: 740 };
const SIZES = [{ width: 412, height: 915 }, { width: 820, height: 1180 }, SMALLEST_PHONE];

/** In every size, dark and light. It leaves the page light, on the smallest phone. */
export async function photograph(page: Page, stem: string) {
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await rest();
      await page.screenshot({ path: `${stem}.${size.width}.${colorScheme}.png` });
    }
  }
}
