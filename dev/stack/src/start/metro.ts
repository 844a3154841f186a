import { createRequire } from "node:module";

import {
  startChildService,
  type ChildOptions,
  type ChildService,
} from "../services/child-service.ts";
import { repositoryPath } from "../services/repository-path.ts";

/**
 * Metro listens on loopback alone. With `phoneOrigin` it serves the phone's entry, which reaches
 * it through the front door at that address.
 */
export function startMetro(
  url: string,
  phoneOrigin: string | undefined,
  options: ChildOptions,
): Promise<ChildService> {
  const cwd = repositoryPath(phoneOrigin ? "dev/phone/" : "dev/browser/");
  return startChildService({
    ...options,
    name: "Expo",
    cwd,
    nodeArguments: [
      createRequire(cwd).resolve("expo/bin/cli"),
      ...["start", "--localhost", "--port", new URL(url).port],
      ...(phoneOrigin ? ["--dev-client"] : []),
    ],
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      // Else Expo downloads its debugger and announces itself on the local network.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PACKAGER_PROXY_URL: phoneOrigin,
      KERBHOUND_DEV_ORIGIN: phoneOrigin,
    },
    readyUrl: `${url}/status`,
  });
}

/** Asks for the page's scripts as a browser would. False if one does not build; Expo says why. */
export async function warmBundle(url: string, signal: AbortSignal): Promise<boolean> {
  const page = await fetch(url, { signal, headers: { Accept: "text/html" } });
  for (const [, source = ""] of (await page.text()).matchAll(/<script src="(\/[^/"][^"]*)"/g)) {
    const bundle = await fetch(url + source, { signal });
    await bundle.arrayBuffer();
    if (!bundle.ok) return false;
  }
  return page.ok;
}

/**
 * Passes on Expo's warnings and errors with the lines under them. Its greeting names a port that is
 * not the one to open, and its chatter would bury the sign-in codes.
 */
export function troubleOnly(print: (line: string) => void): (line: string) => void {
  let inTrouble = false;
  return (line) => {
    if (/\b(LOG|INFO|Bundled|Waiting on)\b/.test(line)) inTrouble = false;
    else if (/\b(WARN|ERROR|failed)\b|Error\b/.test(line)) inTrouble = true;
    if (inTrouble) print(line);
  };
}
