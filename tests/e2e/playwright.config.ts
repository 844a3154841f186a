import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./support/chromium.ts";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // A test waits on polls for much of its time, so two cores can run three.
  workers: 3,
  // The longest goes first, or it would run alone at the end.
  projects: [
    { name: "dev", testMatch: "dev-command.spec.ts" },
    { name: "app", testIgnore: "dev-command.spec.ts" },
  ],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
