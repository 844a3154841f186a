import {
  latToWorldY,
  lngToWorldX,
  METRES_A_DEGREE,
  narrowingAt,
  worldToPosition,
  type Position,
} from "@kerbhound/domain/geo";

/** At zoom 0 the world is 256 points wide, and each step doubles it. */
export interface Camera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** In world coordinates. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** How many points at the map's top and bottom are covered by controls. */
export interface Cover {
  top: number;
  bottom: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 17;
/** Room for half a pin around whatever is framed. */
const FRAME_MARGIN = 48;

export function worldWidth(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** The zoom at which `points` on screen show `worldSpan` of the world. */
export function zoomShowing(worldSpan: number, points: number): number {
  return Math.log2(points / (worldSpan * worldWidth(0)));
}

export function toWorld({ lat, lng }: Position): Point {
  return { x: lngToWorldX(lng), y: latToWorldY(lat) };
}

export function areaInView(camera: Camera, size: Size): Area {
  const { x, y } = toWorld(camera);
  const halfWidth = size.width / 2 / worldWidth(camera.zoom);
  const halfHeight = size.height / 2 / worldWidth(camera.zoom);
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function isInArea({ x, y }: Point, area: Area): boolean {
  return x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;
}

export function screenToWorld(point: Point, camera: Camera, size: Size): Point {
  const { left, top } = areaInView(camera, size);
  return {
    x: left + point.x / worldWidth(camera.zoom),
    y: top + point.y / worldWidth(camera.zoom),
  };
}

export function areaAround(points: readonly Point[]): Area {
  const area = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    area.left = Math.min(area.left, x);
    area.top = Math.min(area.top, y);
    area.right = Math.max(area.right, x);
    area.bottom = Math.max(area.bottom, y);
  }
  return area;
}

export function areaOfCircle(centre: Position, radiusM: number): Area {
  const { x, y } = toWorld(centre);
  const radius = radiusM / (360 * METRES_A_DEGREE * narrowingAt(centre.lat));
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}

/** The closest camera, up to `maxZoom`, that shows the area clear of the controls. */
export function cameraFraming(
  area: Area,
  size: Size,
  maxZoom: number,
  cover: Cover = { top: 0, bottom: 0 },
): Camera {
  const room = (points: number): number => Math.max(points - 2 * FRAME_MARGIN, points / 2, 1);
  const fitting = Math.min(
    zoomShowing(area.right - area.left, room(size.width)),
    zoomShowing(area.bottom - area.top, room(size.height - cover.top - cover.bottom)),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, fitting));
  const shift = (cover.bottom - cover.top) / 2 / worldWidth(zoom);
  return {
    ...worldToPosition((area.left + area.right) / 2, (area.top + area.bottom) / 2 + shift),
    zoom,
  };
}
