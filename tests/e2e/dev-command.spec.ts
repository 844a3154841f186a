import { join } from "node:path";

import { freePort } from "@kerbhound/dev-stack/listen";
import { expect, test } from "@playwright/test";
import { execa } from "execa";

import { createScratchDatabase } from "../../apps/server/tests/support/scratch-database.ts";
import { button, heading, markers, shown, tab } from "./support/screen.ts";

/** Runs `use` while the command is up, then presses Ctrl-C. */
async function withDevCommand(databaseUrl, options, use) {
  const command = execa("npm", ["run", "dev", "--", ...options], {
    cwd: join(import.meta.dirname, "../.."),
    env: { DATABASE_URL: databaseUrl },
    all: true,
    detached: true,
    reject: false,
  });
  const signalAll = (signal) => process.kill(-command.pid, signal);
  let output = "";
  for await (const line of command.iterable({ from: "all" })) {
    output += `${line}\n`;
    if (line.includes("Ctrl-C")) await use().finally(() => signalAll("SIGINT"));
  }
  expect(output).toContain("operator@example.com");
  await expect(() => expect(() => signalAll(0)).toThrow("ESRCH")).toPass({ timeout: 20_000 });
}

test("npm run dev leads a newcomer to the fleet, and a second run keeps their session", async ({
  page,
}) => {
  test.setTimeout(420_000);
  const database = await createScratchDatabase();
  const port = String(await freePort());
  const address = `http://127.0.0.1:${port}`;
  try {
    await withDevCommand(database.url, ["--port", port, "--vehicles", "120"], async () => {
      await page.goto(address);
      await page.getByLabel("E-mail address").fill("operator@example.com");
      await button(page, "Send code").tap();
      const [code] = /\d{6}/.exec(await shown(page, /is your Kerbhound code/).textContent());
      await page.getByRole("textbox", { name: "Code" }).fill(code);
      await expect(markers(page).first()).toBeVisible();
      await page.goto("about:blank");
    });
    await withDevCommand(database.url, ["--port", port], async () => {
      await page.goto(address);
      await tab(page, /^Insights/).tap();
      await expect(heading(page.getByRole("article")).first()).toBeVisible();
    });
  } finally {
    await database.drop();
  }
});
