import { execa } from "execa";

import { startChildService, type ChildOptions, type ChildService } from "./child-service.ts";
import { freePort, LOOPBACK } from "./listen.ts";
import { repositoryPath } from "./repository-path.ts";

export interface ServerProcess extends ChildService {
  url: string;
}

/** Names every setting, so that none leaks in from a shell that is set up for production. */
function settingsFor(databaseUrl: string): Record<string, string | undefined> {
  return {
    DATABASE_URL: databaseUrl,
    // Never dialled: whoever sends mail starts an inbox and names it.
    SMTP_URL: `smtp://${LOOPBACK}`,
    MAIL_FROM: "Kerbhound <sign-in@example.com>",
    AUTH_SECRET: "a secret that only development ever uses",
    HOST: LOOPBACK,
    LOG_LEVEL: "warn",
    PUSH_RELAY_URL: undefined,
    PUSH_RELAY_TOKEN: undefined,
    TRUST_PROXY: undefined,
  };
}

/** Starts the built server, which migrates the database, on a free port unless `env` names one. */
export async function startServerProcess(
  databaseUrl: string,
  options: ChildOptions = {},
): Promise<ServerProcess> {
  const port = options.env?.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const service = await startChildService({
    ...options,
    name: "The server",
    nodeArguments: [repositoryPath("apps/server/dist/main.js")],
    env: { ...settingsFor(databaseUrl), ...options.env, PORT: port },
    readyUrl: `${url}/health`,
  });
  return { ...service, url };
}

/** Runs a built admin command and resolves to its JSON, or rejects with the cause it printed. */
export async function runAdmin<Reply>(
  databaseUrl: string,
  words: string[],
  { env, signal }: Omit<ChildOptions, "onLine"> = {},
): Promise<Reply> {
  const { failed, stdout, stderr, shortMessage } = await execa(
    process.execPath,
    [repositoryPath("apps/server/dist/admin.js"), ...words, "--json"],
    {
      env: { ...settingsFor(databaseUrl), ...env },
      ...(signal && { cancelSignal: signal }),
      reject: false,
    },
  );
  if (failed) throw new Error(stderr || shortMessage);
  return JSON.parse(stdout) as Reply;
}
