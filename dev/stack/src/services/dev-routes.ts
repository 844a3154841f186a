import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import type { Position } from "@kerbhound/domain/geo";
import type { Role } from "@kerbhound/domain/operator";
import { Router } from "express";

import { readChicagoTiles } from "../fleets/chicago-tiles.ts";
import type { Inbox } from "./inbox.ts";
import type { PushRelay } from "./push-relay.ts";
import { repositoryPath } from "./repository-path.ts";

const MAILS_SHOWN = 20;
/** Served whole, since Metro warns about the url() rules in a style sheet that it bundles. */
const LEAFLET_CSS = createRequire(repositoryPath("dev/browser/")).resolve(
  "leaflet/dist/leaflet.css",
);

export interface Login {
  email: string;
  name: string;
  role: Role;
}

interface DevInfo {
  fleetName: string;
  logins: readonly Login[];
  /** Where the dev user stands. */
  location: Position;
}

export interface DevSources {
  info: () => DevInfo;
  inbox: Inbox;
  relay: PushRelay;
  /** Chicago's by default. */
  tiles?: Map<string, Buffer>;
}

/** What the dev entries read, in place of a phone's mail app, push service and map tiles. */
export function devRoutes({ info, inbox, relay, tiles = readChicagoTiles() }: DevSources): Router {
  return Router()
    .get("/info", (_request, response) => response.json(info()))
    .get("/mail", (_request, response) =>
      response.json({ items: inbox.mails.slice(-MAILS_SHOWN).reverse() }),
    )
    .get("/pushes", ({ query }, response) => {
      const items = relay.pushes
        .filter(({ id, token }) => token === query.token && id > Number(query.after ?? 0))
        .map(({ token, ...push }) => push);
      response.json({ items });
    })
    .get("/leaflet.css", (_request, response) =>
      response.type("css").send(readFileSync(LEAFLET_CSS)),
    )
    .get("/tiles/:name.mvt", ({ params }, response) =>
      response
        .type("application/vnd.mapbox-vector-tile")
        .set("Cache-Control", "max-age=86400")
        .send(tiles.get(params.name) ?? Buffer.alloc(0)),
    );
}
