import { createServer, type Server } from "node:http";
import type { Socket } from "node:net";

import express from "express";
import { createProxyMiddleware, type RequestHandler } from "http-proxy-middleware";

import { devRoutes, type DevSources } from "./dev-routes.ts";
import { listen, LOOPBACK, shutDown } from "./listen.ts";

interface FrontDoorOptions extends DevSources {
  serverUrl: string;
  app: { metroUrl: string } | { exportFolder: string };
  /** The first port to try. Without it, any free one. */
  port?: number;
  host?: string;
}

export interface FrontDoor {
  /** On loopback, whatever else it listens on. */
  url: string;
  port: number;
  stop: () => void;
}

/** When the target is down the caller's connection drops, as it would with no proxy between. */
function passTo(target: string): RequestHandler {
  return createProxyMiddleware({
    target,
    on: {
      error: (_error, request) => request.socket.destroy(),
      proxyRes: (reply, request) => reply.on("error", () => request.socket.destroy()),
    },
  });
}

async function listenFrom(server: Server, port: number, host: string): Promise<number> {
  try {
    return await listen(server, port, host);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return listenFrom(server, port + 1, host);
  }
}

/** One origin for the app, the server and the dev routes, so that the product needs no CORS. */
export async function startFrontDoor(options: FrontDoorOptions): Promise<FrontDoor> {
  // Other paths under /dev fall through, since Metro serves the bundle from /dev/browser.
  const routes = express().use("/api", passTo(options.serverUrl)).use("/dev", devRoutes(options));
  const server = createServer(routes);

  if ("metroUrl" in options.app) {
    const metro = passTo(options.app.metroUrl);
    routes.use(metro);
    server.on("upgrade", (request, socket, head) => metro.upgrade(request, socket as Socket, head));
  } else {
    const root = options.app.exportFolder;
    routes.use(express.static(root));
    routes.get("/{*route}", (_request, response) => response.sendFile("index.html", { root }));
  }

  const port = await listenFrom(server, options.port ?? 0, options.host ?? LOOPBACK);
  return { url: `http://${LOOPBACK}:${port}`, port, stop: () => shutDown(server) };
}
