import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { listen } from "@kerbhound/dev-stack/listen";
import { createTransport } from "nodemailer";
import { generate } from "selfsigned";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

import { smtpOptions } from "../src/modules/mail/smtp-options.ts";
import { startProcess } from "./support/server-processes.ts";
import { startSignInServer } from "./support/sign-in-server.ts";

const server = await startSignInServer();
const { cert, private: key } = await generate(
  [{ name: "commonName", value: "Private authority" }],
  {
    algorithm: "sha256",
    extensions: [{ name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] }],
  },
);

/** Notes, for each message, whether it came under TLS. */
async function startMailServer(options) {
  const encrypted = [];
  const smtp = new SMTPServer({
    key,
    cert,
    authOptional: true,
    disableReverseLookup: true,
    onData: async (message, { secure }, done) => {
      await text(message);
      encrypted.push(secure);
      done();
    },
    ...options,
  }).on("error", () => {});
  onTestFinished(() => void smtp.server.close());
  return { port: await listen(smtp.server), encrypted };
}

/** With the options for a distant host, aimed at a server on loopback. */
function sendAsToDistantHost(port: number) {
  const options = smtpOptions("smtp://mail.example.com?ignoreTLS=true&requireTLS=false");
  const transport = createTransport({ ...options, host: "127.0.0.1", port, tls: { ca: cert } });
  return transport.sendMail({ from: "a@example.com", to: "b@example.com", text: "code" });
}

test("a code goes over smtps only once its certificate is trusted", async () => {
  const { port, encrypted } = await startMailServer({ secure: true });
  const SMTP_URL = `smtps://127.0.0.1:${port}`;
  const account = await server.newAccount();
  const wary = await server.addInstance({ SMTP_URL });
  expect((await account.askForCode({ at: wary.url })).status).toBe(503);
  expect(encrypted).toEqual([]);

  const folder = await mkdtemp(join(tmpdir(), "kerbhound-tls-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const NODE_EXTRA_CA_CERTS = join(folder, "authority.pem");
  await writeFile(NODE_EXTRA_CA_CERTS, cert);
  const trusting = await startProcess(server.database.url, { SMTP_URL, NODE_EXTRA_CA_CERTS });
  await account.askForCode({ at: trusting.url });
  expect(encrypted).toEqual([true]);
});

test("mail to another host starts TLS, whatever the address asks", async () => {
  const { port, encrypted } = await startMailServer({});
  await sendAsToDistantHost(port);
  expect(encrypted).toEqual([true]);
});

test("nothing goes to another host that offers no TLS", async () => {
  const { port } = await startMailServer({ disabledCommands: ["STARTTLS"] });
  await expect(sendAsToDistantHost(port)).rejects.toMatchObject({ code: "ETLS" });
});
