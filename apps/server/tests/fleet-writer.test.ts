import { expect, test } from "vitest";

import { FleetWriter } from "../src/common/fleet-writes/fleet-writer.ts";
import { startTestServer } from "./support/test-server.ts";

const server = await startTestServer();
const writer = server.app.get(FleetWriter);

test("urgent writers go ahead of those that came before them", async () => {
  const fleet = await server.createFleet();
  const stamps = await Promise.all(
    ["routine", "routine", "interactive", "urgent"].map((priority) =>
      writer.write(fleet.id, priority, async (stamp) => stamp),
    ),
  );
  expect(stamps).toEqual([1, 4, 3, 2]);
});

test("a failed writer gives its stamp back and blocks nobody", async () => {
  const fleet = await server.createFleet();
  const failed = writer.write(fleet.id, "routine", () => Promise.reject(new Error("no")));
  const next = writer.write(fleet.id, "routine", async (stamp) => stamp);
  await expect(failed).rejects.toThrow("no");
  expect(await next).toBe(1);
});

test("a flood of routine writes gets 429 while an urgent one still goes through", async () => {
  const fleet = await server.createFleet();
  const flood = Promise.allSettled(
    Array.from({ length: 503 }, () => writer.write(fleet.id, "routine", async () => {})),
  );
  expect(await writer.write(fleet.id, "urgent", async (stamp) => stamp)).toBe(2);
  const refused = (await flood).filter(({ status }) => status === "rejected");
  expect(refused.map(({ reason }) => reason.status)).toEqual([429, 429]);
});
