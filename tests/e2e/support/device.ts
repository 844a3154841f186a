import type { BrowserContext, Page } from "@playwright/test";

const NOT_OURS = [
  // Chromium, for a refusal or a lost connection, which tests bring about.
  /^Failed to load resource: /,
  // The browser map's library, for a tile that it asks for while offline.
  /^TypeError: Failed to fetch.*ZxySource/s,
  // react-native-web, when Paper asks for an animation that only a phone has.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Notes whatever no test may cause. A request to anywhere but the front door is never sent. */
async function watchForFaults(context: BrowserContext, origin: string, faults: string[]) {
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await context.routeWebSocket(/./, (socket) => faults.push(`WebSocket to ${socket.url()}`));
  context.on("weberror", (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on("console", (message) => {
    const ours = !NOT_OURS.some((pattern) => pattern.test(message.text()));
    if (["error", "warning"].includes(message.type()) && ours) {
      faults.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
}

export async function prepareDevice(context: BrowserContext, origin: string, faults: string[]) {
  await watchForFaults(context, origin, faults);
  // Else the scheduled analysis could drop a notification on any test. `?push=on` asks for them.
  await context.addInitScript(() => {
    if (location.protocol === "http:") sessionStorage["kerbhound.push"] ??= "none";
  });
}

/** The token is stored once, so a sign-out or a 401 later in the test really ends the session. */
export async function openSignedIn(page: Page, origin: string, { token }, path = "/") {
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "kerbhound.token", value: token }] }],
  });
  await page.goto(path);
  return page;
}
