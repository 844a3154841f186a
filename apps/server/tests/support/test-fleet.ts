import { randomUUID } from "node:crypto";

import { hashBearerSecret, newBearerSecret } from "../../src/common/access/bearer-secrets.ts";
import { httpCaller } from "./http-caller.ts";

/** A fleet with a gateway key, a supervisor and an operator, both signed in. */
export async function createTestFleet({ url, sql }, { timezone = "America/Chicago" } = {}) {
  const [{ id }] = await sql(
    "INSERT INTO fleets (name, timezone) VALUES ('Test fleet', $1) RETURNING id",
    [timezone],
  );
  await sql("INSERT INTO fleet_counters (fleet_id) VALUES ($1)", [id]);
  const key = newBearerSecret("khg");
  await sql("INSERT INTO gateway_keys (fleet_id, key_hash) VALUES ($1, $2)", [
    id,
    hashBearerSecret(key),
  ]);

  async function addMember(role: string, name: string) {
    const email = `${randomUUID()}@example.com`;
    const token = newBearerSecret("khs");
    const [member] = await sql(
      "INSERT INTO operators (fleet_id, email, display_name, role) VALUES ($1, $2, $3, $4) RETURNING id",
      [id, email, name, role],
    );
    await sql(
      `INSERT INTO sessions (token_hash, fleet_id, operator_id, expires_at)
       VALUES ($1, $2, $3, now() + interval '1 day')`,
      [hashBearerSecret(token), id, member.id],
    );
    return { id: member.id, email, name, ...httpCaller(url, token) };
  }

  return {
    id,
    gateway: httpCaller(url, key),
    supervisor: await addMember("supervisor", "Sam Supervisor"),
    operator: await addMember("operator", "Olga Operator"),
    addMember,
  };
}
