import path from "node:path";

import { Command, InvalidArgumentError, Option } from "commander";

import type { FleetSource } from "../seed/fleet-plan.ts";

export const DEFAULT_FLEET = { vehicleCount: 2000 };
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/kerbhound_dev";
const MOST_VEHICLES = 100_000;

export interface DevOptions {
  databaseUrl: string;
  port: number;
  phone: boolean;
  /** Set when the data is to be dropped for this fleet. */
  freshFleet: FleetSource | undefined;
}

function wholeNumberUpTo(max: number): (text: string) => number {
  return (text) => {
    if (/^[1-9][0-9]*$/.test(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`It must be from 1 to ${max}, in digits alone.`);
  };
}

export function readDevOptions(): DevOptions {
  const { reset, phone, vehicles, fleet, port } = new Command("npm run dev --")
    .description("Runs the server, a simulated fleet, a mail inbox and the app.")
    .option("--reset", `start afresh with ${DEFAULT_FLEET.vehicleCount} vehicles in Chicago`)
    .option("--vehicles <count>", "start afresh with so many", wholeNumberUpTo(MOST_VEHICLES))
    .addOption(
      new Option("--fleet <file>", "start afresh from a GBFS vehicle snapshot").conflicts(
        "vehicles",
      ),
    )
    .option("--phone", "serve a development build on the local network", false)
    .option("--port <port>", "the first port to try", wholeNumberUpTo(65_535), 8080)
    .parse()
    .opts<{ reset?: true; phone: boolean; vehicles?: number; fleet?: string; port: number }>();

  let freshFleet: FleetSource | undefined = reset && DEFAULT_FLEET;
  if (vehicles) freshFleet = { vehicleCount: vehicles };
  // npm runs a script in the repository's root, and says in INIT_CWD where it was called.
  if (fleet !== undefined) freshFleet = { file: path.resolve(process.env.INIT_CWD ?? "", fleet) };
  return { databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL, port, phone, freshFleet };
}
