import { randomBytes } from "node:crypto";

import pg from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@127.0.0.1:5432/kerbhound_dev";

function urlOf(database: string) {
  return Object.assign(new URL(SERVER_URL), { pathname: database }).href;
}

export async function asDatabaseAdmin(sql: string) {
  const client = new pg.Client(urlOf("postgres"));
  await client.connect();
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

/** An empty database on the server that DATABASE_URL names, whose own database is never touched. */
export async function createScratchDatabase() {
  const name = `kerbhound_test_${randomBytes(6).toString("hex")}`;
  await asDatabaseAdmin(`CREATE DATABASE ${name}`);
  return {
    name,
    url: urlOf(name),
    drop: () => asDatabaseAdmin(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
