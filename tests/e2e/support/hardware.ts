import { setTimeout as sleep } from "node:timers/promises";

import { COMMAND_EFFECTS } from "@kerbhound/dev-stack/command-rules";

import type { TestFleet } from "./fleet.ts";

/** A gateway whose vehicles confirm every command at once, unless a test tells one otherwise. */
export function startHardware(fleet: TestFleet) {
  const script = new Map<string, { ok: boolean; reason?: string } | "ignore">();
  const received = [];
  let stopped = false;

  async function serve() {
    while (!stopped) {
      // A claim that waited would hold up the end of every test.
      const { items } = (await fleet.gateway.post("/gateway/commands/claim", { waitSeconds: 0 }))
        .body;
      const answered = items.flatMap((command) => {
        const answer = script.get(command.deviceId) ?? { ok: true };
        return answer === "ignore" ? [] : { ...command, ...answer };
      });
      received.push(...items);
      await fleet.send(
        "reports",
        answered
          .filter(({ ok }) => ok)
          .map(({ deviceId, action }) => ({ deviceId, ...COMMAND_EFFECTS[action] })),
      );
      await fleet.send("commands/results", answered);
      await sleep(200);
    }
  }
  const serving = serve();

  return {
    /** Every command that the gateway was handed: `{id, deviceId, action, expiresAt}`. */
    received,
    confirm: ({ deviceId }) => script.delete(deviceId),
    refuse: ({ deviceId }, reason: string) => script.set(deviceId, { ok: false, reason }),
    ignore: ({ deviceId }) => script.set(deviceId, "ignore"),
    async stop() {
      stopped = true;
      await serving;
    },
  };
}
