import {
  METRES_A_DEGREE,
  metresBetween,
  worldToPosition,
  type Position,
} from "@kerbhound/domain/geo";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";

import { readChicagoTiles } from "./chicago-tiles.ts";
import { METRES_A_DEGREE_EAST, shifted, type District } from "./chicago.ts";
import type { SeededRandom } from "./random.ts";

const RIDEABLE = new Set(["street", "street_limited", "tertiary", "secondary", "primary"]);

// Tiles drop the vertex where two straight streets cross, so they hold no graph. Streets are drawn
// onto a grid instead, where cells that touch are connected.
const CELL_M = 20;
const ROW = 2 ** 21;
const TOUCHING = [-ROW - 1, -ROW, -ROW + 1, -1, 1, ROW - 1, ROW, ROW + 1];
const MOST_ROUTE_STEPS = 500;

function cellOf({ lat, lng }: Position): number {
  const row = Math.floor((lat * METRES_A_DEGREE) / CELL_M);
  return row * ROW + Math.floor((lng * METRES_A_DEGREE_EAST) / CELL_M);
}

function* streetLines(): Generator<Position[]> {
  for (const [name, bytes] of readChicagoTiles()) {
    const [zoom, column, row] = name.split("-").map(Number) as [number, number, number];
    const roads = new VectorTile(new Pbf(bytes)).layers.road;
    for (let index = 0; roads && index < roads.length; index++) {
      const road = roads.feature(index);
      if (!RIDEABLE.has(String(road.properties.class))) continue;
      for (const line of road.loadGeometry()) {
        yield line.map(({ x, y }) =>
          worldToPosition(
            (column + x / road.extent) / 2 ** zoom,
            (row + y / road.extent) / 2 ** zoom,
          ),
        );
      }
    }
  }
}

export function partWay(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

function drawGrid(): Map<number, Position> {
  const grid = new Map<number, Position>();
  for (const line of streetLines()) {
    line.reduce((from, to) => {
      const steps = Math.ceil(metresBetween(from, to) / (CELL_M * 0.9)) || 1;
      for (let step = 0; step <= steps; step++) {
        const point = partWay(from, to, step / steps);
        grid.set(cellOf(point), point);
      }
      return to;
    });
  }
  return grid;
}

let drawnGrid: Map<number, Position> | undefined;

function streetAt(cell: number): Position | undefined {
  return (drawnGrid ??= drawGrid()).get(cell);
}

/** A parking place beside a street, most often near the district's centre. */
export function kerbIn(district: District, random: SeededRandom): Position {
  for (;;) {
    const aim = shifted(district, random.bell(district.spreadM), random.bell(district.spreadM));
    const street = streetAt(cellOf(aim));
    if (street) return shifted(street, random.between(-6, 6), random.between(-6, 6));
  }
}

/**
 * The points after `from` on a way along streets: always the turn that leads nearest to the goal,
 * backing out of dead ends. It stops short where a river or a railway makes the search long.
 */
export function streetRoute(from: Position, goal: Position): Position[] {
  const route = [from];
  const seen = new Set<Position>();
  for (let step = 0; step < MOST_ROUTE_STEPS; step++) {
    const here = route.at(-1);
    if (!here || metresBetween(here, goal) < CELL_M) break;
    const [next] = TOUCHING.flatMap((offset) => streetAt(cellOf(here) + offset) ?? [])
      .filter((point) => !seen.has(point))
      .sort((left, right) => metresBetween(left, goal) - metresBetween(right, goal));
    if (next) {
      seen.add(next);
      route.push(next);
    } else {
      route.pop();
    }
  }
  return route.slice(1);
}
