import { z } from "zod";

export interface Position {
  lat: number;
  lng: number;
}

/** Anything that has no place until its first GPS fix. */
export interface MaybePlaced {
  lat: number | null;
  lng: number | null;
}

const LATITUDE_RULE = "Must be a number from -90 to 90";
const LONGITUDE_RULE = "Must be a number from -180 to 180";
export const latitudeSchema = z.number(LATITUDE_RULE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_RULE).min(-180).max(180);

export const NEAR_ME_M = 2000;
export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
/** Of latitude. A degree of longitude is shorter, by `narrowingAt`. */
export const METRES_A_DEGREE = EARTH_RADIUS_M * RADIANS;
const MERCATOR_LATITUDE_LIMIT = 85.051129;

export function isPlaced<Thing extends MaybePlaced>(thing: Thing): thing is Thing & Position {
  return thing.lat !== null && thing.lng !== null;
}

export function narrowingAt(lat: number): number {
  return Math.cos(lat * RADIANS);
}

/** Haversine distance. */
export function metresBetween(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord =
    north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

// "World" coordinates are Web Mercator scaled to 0-1, with x eastward and y southward.

export function lngToWorldX(lng: number): number {
  return lng / 360 + 0.5;
}

export function latToWorldY(lat: number): number {
  const drawable = Math.max(-MERCATOR_LATITUDE_LIMIT, Math.min(MERCATOR_LATITUDE_LIMIT, lat));
  return 0.5 - Math.atanh(Math.sin(drawable * RADIANS)) / (2 * Math.PI);
}

export function worldToPosition(x: number, y: number): Position {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: (x - 0.5) * 360 };
}
