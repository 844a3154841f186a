import { createServer } from "node:net";
import { text } from "node:stream/consumers";

import { listen } from "@kerbhound/dev-stack/listen";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

import { startProcess } from "./support/server-processes.ts";
import { startSignInServer } from "./support/sign-in-server.ts";

const server = await startSignInServer();
const { newAccount } = server;
const MAIL_FAILED = { status: 503, body: { error: { code: "mail_failed" } } };

async function processMailingTo(mailServer, credentials = "") {
  const port = await listen(mailServer);
  onTestFinished(() => void mailServer.close());
  return startProcess(server.database.url, { SMTP_URL: `smtp://${credentials}127.0.0.1:${port}` });
}

test("a failed send is a clear error that spoils no code and uses no allowance", async () => {
  const { url } = await processMailingTo(createServer((socket) => socket.resetAndDestroy()));
  const account = await newAccount();
  const code = await account.getCode();
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await account.askForCode({ at: url })).toMatchObject(MAIL_FAILED);
  }
  expect((await account.verify(code)).status).toBe(200);
});

test("a hanging mail server holds up nothing else, and is given up on", async () => {
  const hanging = [];
  const { url } = await processMailingTo(
    createServer((socket) => hanging.push(socket.on("error", () => {}))),
  );
  const fleet = await server.createFleet();
  // More than the server has database connections.
  const accounts = await Promise.all(Array.from({ length: 25 }, () => newAccount(fleet)));
  const asking = accounts.map((account) => account.askForCode({ at: url }));
  await expect.poll(() => hanging.length).toBe(25);

  const firstReply = await Promise.race([...asking, fleet.operator.at(url).get("/me")]);
  expect(firstReply.status).toBe(200);
  for (const reply of await Promise.all(asking)) expect(reply).toMatchObject(MAIL_FAILED);
});

test("the log gives a mail server's refusal, without the code that it quotes", async () => {
  let login, code;
  const refusing = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) => {
      login = [username, password];
      done(null, { user: username });
    },
    onData: async (message, _session, done) => {
      code = /Subject: (\d+)/.exec(await text(message))[1];
      done(new Error(`Spam: ${code} is your Kerbhound code`));
    },
  }).on("error", () => {});
  const { url, lines } = await processMailingTo(refusing.server, "me%40example.com:p%2Fw@");

  expect(await (await newAccount()).askForCode({ at: url })).toMatchObject(MAIL_FAILED);
  expect(login).toEqual(["me@example.com", "p/w"]);
  await expect.poll(() => lines.join()).toContain("Spam: [code] is your Kerbhound code");
  expect(lines.join()).not.toContain(`${code} is`);
});
