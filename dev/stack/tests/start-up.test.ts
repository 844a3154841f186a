import { tmpdir } from "node:os";
import path from "node:path";

import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";

import { createScratchDatabase } from "../../../apps/server/tests/support/scratch-database.ts";
import { connectDatabase } from "../src/seed/connect-database.ts";
import { DevDatabase } from "../src/seed/dev-database.ts";
import { freePort } from "../src/services/listen.ts";
import { repositoryPath } from "../src/services/repository-path.ts";
import { runAdmin } from "../src/services/server-process.ts";
import { chooseFleet } from "../src/start/run-fleet.ts";

const SMALL = { vehicleCount: 5 };

/** A database that did not exist until it was connected to. */
async function newDatabase() {
  const { url, drop } = await createScratchDatabase();
  await drop();
  const client = await connectDatabase(url);
  onTestFinished(async () => {
    await client.end();
    await drop();
  });
  return {
    url,
    client,
    database: new DevDatabase(client),
    addFleet: (name) => runAdmin(url, ["fleet", "create", "--name", name, "--timezone", "UTC"]),
    fleetNames: async () =>
      (await client.query("SELECT name FROM fleets")).rows.map(({ name }) => name),
  };
}

async function refusalOf(...words) {
  const { exitCode, stderr } = await execa("npm", ["run", "--silent", "dev", "--", ...words], {
    cwd: repositoryPath(""),
    env: { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/kerbhound_dev` },
    reject: false,
  });
  expect(exitCode).toBe(1);
  return stderr;
}

test("with no database it says in two lines what to set, and keeps the password to itself", async () => {
  const message = await refusalOf();
  expect(message.split("\n")).toEqual([
    expect.stringContaining("Cannot use PostgreSQL at 127.0.0.1"),
    expect.stringContaining("set DATABASE_URL"),
  ]);
  expect(message).not.toContain("hunter2");
});

test("a count with a separator is refused, not read as a smaller one", async () => {
  expect(await refusalOf("--vehicles", "20.000")).toContain("in digits alone");
});

test("a fleet that it did not seed is left alone, also when told to start afresh", async () => {
  const { database, addFleet, fleetNames } = await newDatabase();
  await addFleet("Lakeshore Scooters");
  await expect(chooseFleet(database, undefined)).rejects.toThrow("did not seed");
  await expect(chooseFleet(database, SMALL)).rejects.toThrow("did not seed");
  expect(await fleetNames()).toEqual(["Lakeshore Scooters"]);
});

test("another program's database is left alone", async () => {
  const { client, database } = await newDatabase();
  await client.query("CREATE TABLE invoices (id integer)");
  await expect(chooseFleet(database, SMALL)).rejects.toThrow("other data, in public.invoices");
});

test("a second run at the same time is refused", async () => {
  const { url, database } = await newDatabase();
  await chooseFleet(database, SMALL);
  const second = await connectDatabase(url);
  await expect(chooseFleet(new DevDatabase(second), SMALL)).rejects.toThrow("in use by another");
  await second.end();
});

test("an interrupted seed is begun again, for the fleet that was asked for", async () => {
  const { database, addFleet, fleetNames } = await newDatabase();
  await addFleet((await chooseFleet(database, SMALL)).name);
  expect((await chooseFleet(database, undefined)).vehicles).toHaveLength(5);
  await expect(fleetNames()).rejects.toThrow("does not exist");
});

test("a finished seed outlasts a wrong file, and is refused once another fleet joins it", async () => {
  const { database, addFleet } = await newDatabase();
  const { id } = await addFleet((await chooseFleet(database, SMALL)).name);
  await database.noteFleet(id);
  await database.noteFinished("key");

  const file = path.join(tmpdir(), "no-such-fleet.json");
  await expect(chooseFleet(database, { file })).rejects.toThrow("There is no such file");
  expect(await chooseFleet(database, undefined)).toMatchObject({ fleetId: id, gatewayKey: "key" });

  await addFleet("Mine");
  await expect(chooseFleet(database, SMALL)).rejects.toThrow('did not seed, "Mine"');
});
