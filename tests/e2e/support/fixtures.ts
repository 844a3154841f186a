import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { createScratchDatabase } from "../../../apps/server/tests/support/scratch-database.ts";
import { openSignedIn, prepareDevice } from "./device.ts";
import { createFleet, type TestFleet } from "./fleet.ts";
import { startHardware } from "./hardware.ts";
import { startStack, type Stack } from "./stack.ts";

export { expect };
export { near } from "./fleet.ts";

type Member = TestFleet["operator"];
type OpenAs = (member: Member, path?: string) => Promise<Page>;

interface TestFixtures {
  fleet: TestFleet;
  /** Commands are answered only in a test that names this. */
  hardware: ReturnType<typeof startHardware>;
  /** Opens the app in `page`, already signed in. */
  signIn: OpenAs;
  /** Opens the app on another phone, already signed in. */
  secondDevice: OpenAs;
  /** Waits for a sign-in code to arrive, and gives the newest. */
  mailedCode: (member: Member) => Promise<string>;
  /** Must be empty when a test ends. One that causes a fault on purpose takes it out. */
  faults: string[];
}

export const test = base.extend<TestFixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const database = await createScratchDatabase();
      try {
        const stack = await startStack(database.url);
        await use(stack);
        await stack.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: "worker" },
  ],

  baseURL: ({ stack }, use) => use(stack.url),

  // eslint-disable-next-line no-empty-pattern -- As above.
  faults: ({}, use) => use([]),

  async context({ context, stack, faults }, use) {
    await prepareDevice(context, stack.url, faults);
    await use(context);
    expect(faults, "The browser met no fault").toEqual([]);
  },

  fleet: async ({ stack }, use) => use(await createFleet(stack)),

  async hardware({ fleet }, use) {
    const hardware = startHardware(fleet);
    await use(hardware);
    await hardware.stop();
  },

  signIn: ({ page, stack }, use) =>
    use((member, path) => openSignedIn(page, stack.url, member, path)),

  async secondDevice({ context, stack, faults }, use) {
    const devices: BrowserContext[] = [];
    await use(async (member, path) => {
      const device = await context.browser().newContext();
      devices.push(device);
      await prepareDevice(device, stack.url, faults);
      return openSignedIn(await device.newPage(), stack.url, member, path);
    });
    await Promise.all(devices.map((device) => device.close()));
  },

  mailedCode: ({ stack }, use) =>
    use(async ({ email }) => {
      const newest = () => stack.inbox.mails.findLast(({ to }) => to === email)?.code;
      await expect.poll(newest, `A code is mailed to ${email}`).toBeTruthy();
      return newest();
    }),
});
