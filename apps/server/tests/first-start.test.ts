import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { startInbox } from "@kerbhound/dev-stack/inbox";
import { runAdmin } from "@kerbhound/dev-stack/server-process";
import { expect, onTestFinished, test } from "vitest";

import { httpCaller } from "./support/http-caller.ts";
import { createScratchDatabase } from "./support/scratch-database.ts";
import { startProcess } from "./support/server-processes.ts";

const run = promisify(execFile);

async function emptyDatabase() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test("from an empty database to a signed-in operator who sees a reported vehicle", async () => {
  const databaseUrl = await emptyDatabase();
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const { url, lines, stop } = await startProcess(databaseUrl, {
    SMTP_URL: inbox.url,
    LOG_LEVEL: "debug",
  });
  const admin = (line) => runAdmin(databaseUrl, line.split(" "));
  expect(await admin("fleet list")).toEqual([]);

  const email = "kim@example.com";
  const fleet = await admin("fleet create --name Harbour --timezone europe/berlin");
  await admin(`operator add --fleet ${fleet.id} --email ${email} --name Kim --role supervisor`);
  const { key } = await admin(`key create --fleet ${fleet.id}`);
  const curl = (path, item) =>
    run("curl", [
      ...["--fail", "--noproxy", "*", url + path, "-d", JSON.stringify([item])],
      ...["-H", `Authorization: Bearer ${key}`, "-H", "Content-Type: application/json"],
    ]);
  await curl("/gateway/vehicles", { deviceId: "0135", code: "V-1", model: "City" });
  const report = await curl("/gateway/reports", { deviceId: "0135", lat: 53.55, lng: 9.99 });
  expect(JSON.parse(report.stdout)).toEqual({ accepted: 1, rejected: [] });

  await httpCaller(url).post("/auth/code", { email });
  const [{ code }] = inbox.mails;
  const { token } = (await httpCaller(url).post("/auth/verify", { email, code })).body;
  const phone = httpCaller(url, token);
  expect((await phone.get("/me")).body.fleet.timezone).toBe("Europe/Berlin");
  const { body, headers } = await phone.get(`/vehicles?token=${token}`);
  expect(body.items).toMatchObject([{ code: "V-1", state: "available", lat: 53.55 }]);

  await stop();
  const log = lines.join("\n");
  expect(log).toContain(headers.get("X-Request-Id"));
  expect(log).not.toContain(token);
  expect(log).not.toContain(key);
  expect(log).not.toMatch(new RegExp(`[" ]${code}\\b`));
});

test("a start with no settings names all that are missing", async () => {
  const main = fileURLToPath(new URL("../dist/main.js", import.meta.url));
  const { code, stderr } = await run(process.execPath, [main], { env: {} }).catch((exit) => exit);
  expect(code).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    "DATABASE_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "AUTH_SECRET",
  ]);
});

test("instances and an admin command that start together on an empty database all work", async () => {
  const databaseUrl = await emptyDatabase();
  const [fleets, ...instances] = await Promise.all([
    runAdmin(databaseUrl, ["fleet", "list"]),
    startProcess(databaseUrl),
    startProcess(databaseUrl),
  ]);
  expect(fleets).toEqual([]);
  expect(instances.flatMap(({ lines }) => lines)).toEqual([]);
});
