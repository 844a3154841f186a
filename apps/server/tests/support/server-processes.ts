import { startServerProcess } from "@kerbhound/dev-stack/server-process";
import { onTestFinished } from "vitest";

/** The built server as a process of its own, with what it prints. It ends with the test. */
export async function startProcess(databaseUrl: string, env = {}) {
  const lines: string[] = [];
  const child = await startServerProcess(databaseUrl, { env, onLine: (line) => lines.push(line) });
  onTestFinished(() => child.stop("SIGKILL"));
  return { ...child, lines };
}
