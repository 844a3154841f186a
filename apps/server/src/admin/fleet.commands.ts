import type { Fleet } from "@kerbhound/domain/fleet";
import type { INestApplicationContext } from "@nestjs/common";
import type { Command } from "commander";

import { FleetWriter } from "../common/fleet-writes/fleet-writer.ts";
import { FleetsRepository, type FleetEdit } from "../modules/accounts/fleets.repository.ts";
import { withServices } from "./admin-context.ts";
import { checkChangesSomething, fleetOption, parseName, wholeNumber } from "./admin-options.ts";
import { drawTable, type AdminOutcome } from "./admin-output.ts";

function fleetTable(fleets: Fleet[]): string {
  const rows = fleets.map((fleet) => ({
    Id: fleet.id,
    Name: fleet.name,
    "Time zone": fleet.timezone,
    "Low battery": `under ${fleet.batteryLowPct}%`,
    "Offline after": `${fleet.offlineAfterMin} min`,
    "Idle after": `${fleet.idleAfterHours} h`,
  }));
  return drawTable(rows, "No fleets yet. Make one with `fleet create`.");
}

async function knownTimezone(fleets: FleetsRepository, typed: string): Promise<string> {
  const timezone = await fleets.findTimezone(typed.trim());
  if (timezone) return timezone;
  throw new Error(`"${typed}" is not a time zone. Give its IANA name, such as Europe/Berlin.`);
}

async function create(
  services: INestApplicationContext,
  { name, timezone }: Pick<Fleet, "name" | "timezone">,
): Promise<AdminOutcome> {
  const fleets = services.get(FleetsRepository);
  const fleet = await fleets.create(name, await knownTimezone(fleets, timezone));
  return { json: fleet, text: `Created the fleet.\n${fleetTable([fleet])}` };
}

async function list(services: INestApplicationContext): Promise<AdminOutcome> {
  const fleets = await services.get(FleetsRepository).list();
  return { json: fleets, text: fleetTable(fleets) };
}

async function set(
  services: INestApplicationContext,
  { fleet: id, ...edit }: FleetEdit & { fleet: string },
): Promise<AdminOutcome> {
  checkChangesSomething(edit);
  const fleets = services.get(FleetsRepository);
  if (edit.timezone !== undefined) edit.timezone = await knownTimezone(fleets, edit.timezone);
  const fleet = await services
    .get(FleetWriter)
    .write(id, "interactive", () => fleets.edit(id, edit));
  return { json: fleet, text: `Saved.\n${fleetTable([fleet])}` };
}

export function addFleetCommands(program: Command): void {
  const fleet = program.command("fleet").description("create, list and tune fleets");
  fleet
    .command("create")
    .description("create an empty fleet")
    .requiredOption("--name <name>", "the name that its operators see", parseName)
    .requiredOption("--timezone <zone>", "an IANA name, such as Europe/Berlin")
    .action(withServices(create));
  fleet
    .command("list")
    .description("list the fleets and their settings")
    .action(withServices(list));
  fleet
    .command("set")
    .description("change a fleet's settings")
    .addOption(fleetOption())
    .option("--name <name>", "the name that its operators see", parseName)
    .option("--timezone <zone>", "an IANA name, such as Europe/Berlin")
    .option("--battery-low-pct <n>", "a battery under this is low", wholeNumber(0, 100))
    .option("--offline-after-min <n>", "a longer silence is offline", wholeNumber(1, 10_080))
    .option("--idle-after-hours <n>", "this long with no trip is idle", wholeNumber(1, 8_760))
    .action(withServices(set));
}
