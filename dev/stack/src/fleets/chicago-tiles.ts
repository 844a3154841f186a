import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

/** Vector tiles of Chicago by `z-x-y`. Map data © OpenStreetMap contributors, ODbL. */
export function readChicagoTiles(): Map<string, Buffer> {
  const manifest = createRequire(import.meta.url).resolve("@mapbox/mvt-fixtures/package.json");
  const folder = path.join(path.dirname(manifest), "real-world", "chicago");
  return new Map(
    readdirSync(folder).map((file) => [
      path.basename(file, ".mvt"),
      readFileSync(path.join(folder, file)),
    ]),
  );
}
