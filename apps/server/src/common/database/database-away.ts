import pg from "pg";

import { unavailable } from "../errors/refusal.ts";

/**
 * SQLSTATEs that blame the database's condition and not the statement: a broken or refused
 * connection, a missing or closed database, exhausted resources, a shutdown, a standby, and
 * tables that a restore has not brought back yet.
 */
const AWAY_STATES = /^(08|28|3D|53|57P|55000|25006|25P03|42P01)/;

function meansAway(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return AWAY_STATES.test(error.code ?? "");
  // Any other error of the driver's comes from its socket, or from a value it could not write.
  return !(error instanceof TypeError || error instanceof RangeError);
}

/** Throws the driver's error again, as a 503 if trying later may help. */
export function rethrowFromDriver(error: unknown): never {
  throw meansAway(error)
    ? unavailable("database_away", "The server cannot reach its database. Try again soon.", error)
    : error;
}
