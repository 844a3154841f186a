import { CODE_LIFETIME_MIN } from "@kerbhound/domain/sign-in";

import type { Letter } from "../mail/mail.service.ts";

/** The code leads the subject, so that it can be read from the phone's notification. */
export function codeLetter(code: string): Letter {
  return {
    subject: `${code} is your Kerbhound code`,
    text: [
      `Your Kerbhound sign-in code is ${code}.`,
      `It works once, within ${CODE_LIFETIME_MIN} minutes. Never give it to anyone.`,
      "If you did not ask for it, you can ignore this message.",
    ].join("\n\n"),
  };
}
