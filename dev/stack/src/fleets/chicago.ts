import { METRES_A_DEGREE, narrowingAt, type Position } from "@kerbhound/domain/geo";

export const CHICAGO_TIMEZONE = "America/Chicago";

/** Where the dev user stands: Wells and Ohio, in River North. */
export const DEV_LOCATION: Position = { lat: 41.8924, lng: -87.63408 };

// Across one city the earth is flat enough.
export const METRES_A_DEGREE_EAST = METRES_A_DEGREE * narrowingAt(DEV_LOCATION.lat);

/** A place in Chicago, so many metres from another, to the six decimals that a GPS unit gives. */
export function shifted(from: Position, eastM: number, northM: number): Position {
  return {
    lat: Math.round((from.lat + northM / METRES_A_DEGREE) * 1e6) / 1e6,
    lng: Math.round((from.lng + eastM / METRES_A_DEGREE_EAST) * 1e6) / 1e6,
  };
}

export interface District extends Position {
  name: string;
  /** How far from the centre its vehicles typically stand. */
  spreadM: number;
}

/** Each with its percentage of the fleet. */
const DISTRICTS: [District, number][] = [
  [{ name: "River North", lat: 41.8935, lng: -87.6325, spreadM: 520 }, 12],
  [{ name: "The Loop", lat: 41.8805, lng: -87.6305, spreadM: 520 }, 10],
  [{ name: "West Loop", lat: 41.8835, lng: -87.6515, spreadM: 650 }, 9],
  [{ name: "Old Town", lat: 41.9085, lng: -87.6365, spreadM: 600 }, 7],
  [{ name: "Lincoln Park", lat: 41.9235, lng: -87.6505, spreadM: 750 }, 9],
  [{ name: "Wrigleyville", lat: 41.9445, lng: -87.6565, spreadM: 700 }, 9],
  [{ name: "Wicker Park", lat: 41.9085, lng: -87.6765, spreadM: 700 }, 9],
  [{ name: "Logan Square", lat: 41.9255, lng: -87.7015, spreadM: 750 }, 7],
  [{ name: "West Town", lat: 41.8975, lng: -87.6645, spreadM: 700 }, 6],
  [{ name: "South Loop", lat: 41.8625, lng: -87.6265, spreadM: 600 }, 7],
  [{ name: "Little Italy", lat: 41.8695, lng: -87.6535, spreadM: 550 }, 5],
  [{ name: "Pilsen", lat: 41.8565, lng: -87.6615, spreadM: 550 }, 5],
  [{ name: "Bronzeville", lat: 41.8345, lng: -87.6235, spreadM: 700 }, 5],
];
const DISTRICT_BY_PERCENT = DISTRICTS.flatMap(([district, percent]) =>
  Array<District>(percent).fill(district),
);

/** The district where a vehicle is parked and ridden. The stride scatters consecutive codes. */
export function homeDistrict(serial: number): District {
  return DISTRICT_BY_PERCENT[(serial * 43) % DISTRICT_BY_PERCENT.length] as District;
}
