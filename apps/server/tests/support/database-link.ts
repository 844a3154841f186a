import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import { listen } from "@kerbhound/dev-stack/listen";
import { onTestFinished } from "vitest";

/** A way to the database that a test can cut, as a failing network would. */
export async function startDatabaseLink(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.resetAndDestroy();
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const host = `127.0.0.1:${await listen(relay)}`;
  onTestFinished(() => void relay.close());
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}
