import pg from "pg";
import { pino } from "pino";
import { afterAll } from "vitest";

import { migrate } from "../../src/common/database/migrate.ts";
import { readSettings } from "../../src/config/settings.ts";
import { startHttpServer } from "../../src/http-server.ts";
import { httpCaller } from "./http-caller.ts";
import { createScratchDatabase } from "./scratch-database.ts";
import { createTestFleet } from "./test-fleet.ts";

/**
 * The real server on a database of its own, with the scheduler off. Await it at the top of a test
 * file; it ends with the file. Give each test a fleet of its own.
 */
export async function startTestServer(environment = {}) {
  const database = await createScratchDatabase();
  const settings = {
    DATABASE_URL: database.url,
    // Never dialled: a test that sends mail starts an inbox and names it.
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Kerbhound <sign-in@example.com>",
    AUTH_SECRET: "a secret that only the tests ever use",
    PORT: "0",
    ...environment,
  };
  const log = pino({ level: process.env.LOG_LEVEL ?? "silent" });
  await migrate(database.url, log);
  const pool = new pg.Pool({ connectionString: database.url, max: 2 }).on("error", () => {});
  const sql = async (text: string, values = []) => (await pool.query(text, values)).rows;

  const apps = [];
  async function addInstance(ownEnvironment = {}, ownLog = log) {
    const app = await startHttpServer(readSettings({ ...settings, ...ownEnvironment }), ownLog);
    apps.push(app);
    return { app, url: await app.getUrl() };
  }
  afterAll(async () => {
    await Promise.all([pool.end(), ...apps.map((app) => app.close())]);
    await database.drop();
  });

  const { app, url } = await addInstance();
  return {
    app,
    url,
    sql,
    database,
    addInstance,
    stranger: httpCaller(url),
    createFleet: (options = {}) => createTestFleet({ url, sql }, options),
  };
}
