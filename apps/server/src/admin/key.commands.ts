import { idSchema } from "@kerbhound/domain/primitives";
import type { INestApplicationContext } from "@nestjs/common";
import type { Command } from "commander";

import { hashBearerSecret, newBearerSecret } from "../common/access/bearer-secrets.ts";
import { notFound } from "../common/errors/refusal.ts";
import { GatewayKeysRepository } from "../modules/accounts/gateway-keys.repository.ts";
import { withServices } from "./admin-context.ts";
import { fleetOption, parsedBy } from "./admin-options.ts";
import { drawTable, type AdminOutcome } from "./admin-output.ts";

async function create(
  services: INestApplicationContext,
  { fleet }: { fleet: string },
): Promise<AdminOutcome> {
  const key = newBearerSecret("khg");
  const { id } = await services.get(GatewayKeysRepository).add(fleet, hashBearerSecret(key));
  return {
    json: { id, key },
    text: `Created key ${id}. Copy it now; it cannot be shown again.\n\n  ${key}\n`,
  };
}

async function list(
  services: INestApplicationContext,
  { fleet }: { fleet?: string },
): Promise<AdminOutcome> {
  const keys = await services.get(GatewayKeysRepository).list(fleet);
  const rows = keys.map((key) => ({
    Id: key.id,
    Fleet: key.fleetId,
    Created: key.createdAt,
    Revoked: key.revokedAt ?? "no",
  }));
  return { json: keys, text: drawTable(rows, "No keys yet. Make one with `key create`.") };
}

async function revoke(
  services: INestApplicationContext,
  { id }: { id: string },
): Promise<AdminOutcome> {
  const key = await services.get(GatewayKeysRepository).revoke(id);
  if (!key) throw notFound("Key");
  return { json: key, text: `Revoked key ${id}.` };
}

export function addKeyCommands(program: Command): void {
  const key = program.command("key").description("manage the keys that IoT gateways call with");
  key
    .command("create")
    .description("create a key and show it, once")
    .addOption(fleetOption())
    .action(withServices(create));
  key
    .command("list")
    .description("list the keys' ids, revoked ones too")
    .addOption(fleetOption({ mandatory: false }))
    .action(withServices(list));
  key
    .command("revoke")
    .description("refuse a key from now on")
    .requiredOption("--id <id>", "the key's id, from `key list`", parsedBy(idSchema))
    .action(withServices(revoke));
}
