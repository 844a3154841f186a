import { createServer } from "node:http";

import express from "express";
import { z } from "zod";

import { listen, LOOPBACK, shutDown } from "./listen.ts";

const pushSchema = z.object({
  token: z.string(),
  title: z.string(),
  body: z.string(),
  insightId: z.string(),
});
export type RelayedPush = z.infer<typeof pushSchema> & { id: number };

export interface PushRelay {
  /** For the server's PUSH_RELAY_URL. */
  url: string;
  /** Oldest first. */
  pushes: readonly RelayedPush[];
  stop: () => void;
}

/** Keeps the server's pushes for the dev push channel to fetch. */
export async function startPushRelay(): Promise<PushRelay> {
  const pushes: RelayedPush[] = [];
  // Ids rise across restarts too, since a page left open asks for those after the last it saw.
  let lastId = Date.now();
  const app = express().post("/", express.json(), (request, response) => {
    const push = pushSchema.safeParse(request.body);
    if (push.success) pushes.push({ id: ++lastId, ...push.data });
    response.sendStatus(push.success ? 204 : 400);
  });
  const server = createServer(app);
  const port = await listen(server);
  return { url: `http://${LOOPBACK}:${port}`, pushes, stop: () => shutDown(server) };
}
