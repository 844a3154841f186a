import { insightPageSchema } from "@kerbhound/domain/insight";
import { createBackend } from "@kerbhound/field-app/lib/backend/backend";
import type { InsightPush } from "@kerbhound/field-app/lib/services/push-channel";
import type { Services } from "@kerbhound/field-app/lib/services/services";

import type { LocalPushChannel } from "./local-push-channel";

async function pushOfNewestInsight(services: Services): Promise<InsightPush> {
  const { items } = await createBackend(services)({ path: "/insights", reply: insightPageSchema });
  if (!items[0]) throw new Error("This fleet has no insight to push.");
  return { insightId: items[0].id, title: items[0].title, body: items[0].message };
}

/** Gives the console `devPush(push?)`, which spares the wait for the engine's next finding. */
export function offerScriptedPush(channel: LocalPushChannel, services: Services): void {
  Object.assign(globalThis, {
    devPush: async (push?: InsightPush) =>
      channel.emit(push ?? (await pushOfNewestInsight(services))),
  });
}
