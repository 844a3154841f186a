import { createServer } from "node:http";
import { gzipSync } from "node:zlib";

import { expect, onTestFinished, test } from "vitest";

import { startFrontDoor } from "../src/services/front-door.ts";
import { listen, shutDown } from "../src/services/listen.ts";

/** The server and Metro are both played by one that answers with the path that it was asked. */
async function frontDoorToEcho() {
  const echo = createServer((request, response) =>
    response.setHeader("Content-Encoding", "gzip").end(gzipSync(request.url)),
  );
  const echoUrl = `http://127.0.0.1:${await listen(echo)}`;
  const { url, stop } = await startFrontDoor({
    serverUrl: `${echoUrl}/server`,
    app: { metroUrl: `${echoUrl}/metro` },
  });
  onTestFinished(() => {
    stop();
    shutDown(echo);
  });
  return { url, echo };
}

test.each([
  ["/api/vehicles/feed?since=1.2", "/server/vehicles/feed?since=1.2"],
  ["/dev/browser/index.tsx.bundle", "/metro/dev/browser/index.tsx.bundle"],
])("%s is passed on, and its reply stays compressed", async (path, passedAs) => {
  const { url } = await frontDoorToEcho();
  const response = await fetch(url + path);
  expect(response.headers.get("Content-Encoding")).toBe("gzip");
  expect(await response.text()).toBe(passedAs);
});

test("a call gets no answer at all while the server is down", async () => {
  const { url, echo } = await frontDoorToEcho();
  shutDown(echo);
  await expect(fetch(`${url}/api/health`)).rejects.toThrow("fetch failed");
});
