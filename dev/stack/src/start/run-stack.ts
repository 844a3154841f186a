import { execa } from "execa";

import type { Backend } from "../seed/backend.ts";
import { connectDatabase } from "../seed/connect-database.ts";
import { DevDatabase } from "../seed/dev-database.ts";
import { LOGINS } from "../seed/logins.ts";
import { startFrontDoor } from "../services/front-door.ts";
import { startInbox } from "../services/inbox.ts";
import { freePort, LOOPBACK } from "../services/listen.ts";
import { startPushRelay } from "../services/push-relay.ts";
import { repositoryPath } from "../services/repository-path.ts";
import { serverCaller } from "../services/server-caller.ts";
import { runAdmin, startServerProcess } from "../services/server-process.ts";
import { lanAddress } from "./lan-address.ts";
import type { StackLifetime } from "./lifetime.ts";
import { startMetro, troubleOnly, warmBundle } from "./metro.ts";
import type { DevOptions } from "./options.ts";
import { chooseFleet, runFleet } from "./run-fleet.ts";
import { printMail, printOutputOf, printProgress, printWelcome } from "./terminal.ts";

/** Starts everything, the server's side and the app's at once, and prints where to go. */
export async function runStack(options: DevOptions, lifetime: StackLifetime): Promise<void> {
  const { databaseUrl, phone } = options;
  const { signal } = lifetime;
  const host = phone ? lanAddress() : LOOPBACK;
  const database = new DevDatabase(await connectDatabase(databaseUrl));
  const fleet = await chooseFleet(database, options.freshFleet);

  const [inbox, relay] = await Promise.all([startInbox(printMail), startPushRelay()]);
  const [serverPort, metroPort] = await Promise.all([freePort(), freePort()]);
  const serverUrl = `http://${LOOPBACK}:${serverPort}`;
  const metroUrl = `http://${LOOPBACK}:${metroPort}`;
  const { port } = await startFrontDoor({
    port: options.port,
    host: phone ? "0.0.0.0" : LOOPBACK,
    serverUrl,
    app: { metroUrl },
    inbox,
    relay,
    info: () => ({
      fleetName: fleet.name,
      logins: Object.values(LOGINS),
      location: fleet.location,
    }),
  });
  const origin = `http://${host}:${port}`;

  async function startServerSide(): Promise<void> {
    printProgress("Building the server");
    await lifetime.awaited(
      execa("npm", ["run", "--silent", "build"], { cwd: repositoryPath(""), cancelSignal: signal }),
    );
    const env = { PORT: String(serverPort), SMTP_URL: inbox.url, PUSH_RELAY_URL: relay.url };
    await lifetime.needed(
      startServerProcess(databaseUrl, { env, signal, onLine: printOutputOf("server") }),
    );
    const backend: Backend = {
      admin: (words) => lifetime.awaited(runAdmin(databaseUrl, words, { env, signal })),
      callerWith: (token) => serverCaller(serverUrl, signal, token),
      inbox,
    };
    await runFleet(backend, database, fleet, signal);
  }

  async function startAppSide(): Promise<void> {
    printProgress(phone ? "Starting Expo" : "Bundling the app (a minute or so, the first time)");
    const onLine = troubleOnly(printOutputOf("app"));
    await lifetime.needed(startMetro(metroUrl, phone ? origin : undefined, { signal, onLine }));
    if (phone) return;
    const built = await warmBundle(metroUrl, signal);
    printProgress(built ? "The app is bundled" : "The app does not build. Mend it and reload");
  }

  await Promise.all([startServerSide(), startAppSide()]);
  printWelcome(origin, phone);
}
