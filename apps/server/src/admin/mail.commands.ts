import { emailSchema } from "@kerbhound/domain/sign-in";
import type { Command } from "commander";

import { readMailSettings } from "../config/settings.ts";
import { MailService, type Letter } from "../modules/mail/mail.service.ts";
import { parsedBy } from "./admin-options.ts";
import { printing, type AdminOutcome } from "./admin-output.ts";

const TEST_LETTER: Letter = {
  subject: "Kerbhound can send mail",
  text: "Your mail settings work. Sign-in codes will come from this sender.",
};

async function sendTest({ to }: { to: string }): Promise<AdminOutcome> {
  const mail = new MailService(readMailSettings(process.env));
  await mail.send(to, TEST_LETTER).catch((cause: unknown) => {
    throw new Error("The message was not sent. Check SMTP_URL and MAIL_FROM.", { cause });
  });
  return { json: { to, sent: true }, text: `The mail server took a message for ${to}.` };
}

export function addMailCommands(program: Command): void {
  program
    .command("mail")
    .description("check the mail settings")
    .command("test")
    .description("send a message the way that sign-in codes are sent")
    .requiredOption("--to <address>", "who gets it", parsedBy(emailSchema))
    .action(printing(sendTest));
}
