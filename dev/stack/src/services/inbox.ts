import { EventEmitter, once } from "node:events";
import { buffer } from "node:stream/consumers";

import { CODE_LENGTH } from "@kerbhound/domain/sign-in";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { listen, LOOPBACK } from "./listen.ts";

const CODE = new RegExp(`\\b[0-9]{${CODE_LENGTH}}\\b`);

export interface Mail {
  id: number;
  to: string;
  subject: string;
  /** Null in a message that holds no sign-in code. */
  code: string | null;
  at: string;
}

export interface Inbox {
  /** For the server's SMTP_URL. */
  url: string;
  /** Oldest first. */
  mails: readonly Mail[];
  /** Takes the next message to an address, which is then neither listed nor announced. */
  takeNext: (to: string) => Promise<Mail>;
  stop: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(onMail?: (mail: Mail) => void): Promise<Inbox> {
  const mails: Mail[] = [];
  const takers = new EventEmitter();
  let lastId = 0;

  async function receive(source: NodeJS.ReadableStream, recipients: string[]): Promise<void> {
    const { subject = "", text = "" } = await PostalMime.parse(await buffer(source));
    const code = CODE.exec(`${subject} ${text}`)?.[0] ?? null;
    for (const to of recipients) {
      const mail = { id: ++lastId, to, subject, code, at: new Date().toISOString() };
      if (takers.emit(to, mail)) continue;
      mails.push(mail);
      onMail?.(mail);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(source, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receive(source, recipients).then(() => done(), done);
    },
  });
  // A sender that is stopped mid-message resets its connection, which is no fault of the inbox.
  smtp.on("error", () => {});

  return {
    url: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
    mails,
    takeNext: async (to) => (await once(takers, to))[0] as Mail,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
