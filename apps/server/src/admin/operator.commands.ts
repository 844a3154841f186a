import { roleSchema, type Role } from "@kerbhound/domain/operator";
import { emailSchema } from "@kerbhound/domain/sign-in";
import type { INestApplicationContext } from "@nestjs/common";
import { Option, type Command } from "commander";

import { OperatorsRepository, type StaffMember } from "../modules/accounts/operators.repository.ts";
import { StaffService } from "../modules/accounts/staff.service.ts";
import { withServices } from "./admin-context.ts";
import { checkChangesSomething, fleetOption, parsedBy, parseName } from "./admin-options.ts";
import { drawTable, type AdminOutcome } from "./admin-output.ts";

interface SetOptions {
  email: string;
  newEmail?: string;
  name?: string;
  role?: Role;
  enable?: true;
  unblock?: true;
}

const parseEmail = parsedBy(emailSchema);

function staffTable(staff: StaffMember[]): string {
  const rows = staff.map((member) => ({
    "E-mail": member.email,
    Name: member.displayName,
    Role: member.role,
    Account: member.disabled ? "disabled" : "enabled",
    Fleet: member.fleetId,
  }));
  return drawTable(rows, "No operators yet. Add one with `operator add`.");
}

function outcome(headline: string, member: StaffMember): AdminOutcome {
  return { json: member, text: `${headline}\n${staffTable([member])}` };
}

async function add(
  services: INestApplicationContext,
  { fleet, email, name, role }: { fleet: string; email: string; name: string; role: Role },
): Promise<AdminOutcome> {
  const operator = { fleetId: fleet, email, displayName: name, role };
  return outcome("Added. They can sign in now.", await services.get(StaffService).add(operator));
}

async function list(
  services: INestApplicationContext,
  { fleet }: { fleet?: string },
): Promise<AdminOutcome> {
  const staff = await services.get(OperatorsRepository).listStaff(fleet);
  return { json: staff, text: staffTable(staff) };
}

async function set(
  services: INestApplicationContext,
  { email, ...changes }: SetOptions,
): Promise<AdminOutcome> {
  checkChangesSomething(changes);
  const { newEmail, name, role, enable, unblock } = changes;
  const edit = { email: newEmail, displayName: name, role, disabled: enable ? false : undefined };
  return outcome("Saved.", await services.get(StaffService).edit(email, edit, { unblock }));
}

async function disable(
  services: INestApplicationContext,
  { email }: { email: string },
): Promise<AdminOutcome> {
  const member = await services.get(StaffService).edit(email, { disabled: true });
  return outcome("Disabled, and signed out on every phone.", member);
}

function roleOption(): Option {
  return new Option("--role <role>", "what they may do").choices(roleSchema.options);
}

export function addOperatorCommands(program: Command): void {
  const operator = program.command("operator").description("manage who can sign in");
  operator
    .command("add")
    .description("give someone an account in a fleet")
    .addOption(fleetOption())
    .requiredOption("--email <address>", "where their sign-in codes go", parseEmail)
    .requiredOption("--name <name>", "the name that colleagues see", parseName)
    .addOption(roleOption().makeOptionMandatory())
    .action(withServices(add));
  operator
    .command("list")
    .description("list the accounts, disabled ones too")
    .addOption(fleetOption({ mandatory: false }))
    .action(withServices(list));
  operator
    .command("set")
    .description("change, enable or unblock an account")
    .requiredOption("--email <address>", "the account's address", parseEmail)
    .option("--new-email <address>", "move it to this address, ending its sessions", parseEmail)
    .option("--name <name>", "the name that colleagues see", parseName)
    .addOption(roleOption())
    .option("--enable", "let a disabled account sign in again")
    .option("--unblock", "forget its wrong guesses and unused codes")
    .action(withServices(set));
  operator
    .command("disable")
    .description("end an account's sessions and refuse its sign-in; its history stays")
    .requiredOption("--email <address>", "the account's address", parseEmail)
    .action(withServices(disable));
}
