import { areaAround, isInArea, type Point } from "./camera";

const BANDS = 64;

type Edge = [from: Point, to: Point];

/** By winding number, so that a loop drawn past its own start still holds all that it circles. */
function isCircled({ x, y }: Point, edges: readonly Edge[]): boolean {
  let winding = 0;
  for (const [from, to] of edges) {
    if (from.y <= y === to.y <= y) continue;
    if (x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x))
      winding += to.y > from.y ? 1 : -1;
  }
  return winding !== 0;
}

/** The things inside a loop, which is closed from its last point to its first. */
export function insideLoop<Thing extends Point>(
  things: readonly Thing[],
  loop: readonly Point[],
): Thing[] {
  const area = areaAround(loop);
  if (!(area.bottom > area.top)) return [];
  // A finger draws hundreds of edges, and each thing meets only those at its own height.
  const bandOf = (y: number): number =>
    Math.floor(((y - area.top) / (area.bottom - area.top)) * BANDS);
  const bands = Array.from({ length: BANDS + 1 }, (): Edge[] => []);
  loop.forEach((to, index) => {
    const from = loop.at(index - 1)!;
    const last = bandOf(Math.max(from.y, to.y));
    for (let band = bandOf(Math.min(from.y, to.y)); band <= last; band++)
      bands[band]!.push([from, to]);
  });
  return things.filter(
    (thing) => isInArea(thing, area) && isCircled(thing, bands[bandOf(thing.y)]!),
  );
}
