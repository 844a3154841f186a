import { fileURLToPath } from "node:url";

import { DEV_LOCATION } from "@kerbhound/dev-stack/chicago";
import { startFrontDoor } from "@kerbhound/dev-stack/front-door";
import { startInbox } from "@kerbhound/dev-stack/inbox";
import { startPushRelay } from "@kerbhound/dev-stack/push-relay";
import { runAdmin, startServerProcess } from "@kerbhound/dev-stack/server-process";
import pg from "pg";

const EXPORTED_APP = fileURLToPath(new URL("../../../dev/browser/dist", import.meta.url));

/** The built server and the exported app, behind the front door that `npm run dev` uses. */
export async function startStack(databaseUrl: string) {
  const [inbox, relay] = await Promise.all([startInbox(), startPushRelay()]);
  const env = { SMTP_URL: inbox.url, PUSH_RELAY_URL: relay.url };
  const server = await startServerProcess(databaseUrl, { env, onLine: console.error });
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 }).on("error", () => {});
  const info = { fleetName: "Test fleet", logins: [], location: DEV_LOCATION };
  const frontDoor = await startFrontDoor({
    serverUrl: server.url,
    app: { exportFolder: EXPORTED_APP },
    inbox,
    relay,
    info: () => info,
    // Streets are slow to draw, and only a picture needs them.
    ...(!process.env.SCREENSHOT_DIR && { tiles: new Map() }),
  });
  return {
    url: frontDoor.url,
    serverUrl: server.url,
    inbox,
    relay,
    sql: async (text: string, values: unknown[] = []) => (await pool.query(text, values)).rows,
    admin: (...words: string[]) => runAdmin(databaseUrl, words, { env }),
    async stop() {
      frontDoor.stop();
      await server.stop("SIGKILL");
      await Promise.all([pool.end(), inbox.stop(), relay.stop()]);
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
