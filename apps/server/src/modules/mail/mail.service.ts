import { Inject, Injectable } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";

import { SETTINGS, type MailSettings } from "../../config/settings.ts";
import { smtpOptions } from "./smtp-options.ts";

export interface Letter {
  subject: string;
  text: string;
}

@Injectable()
export class MailService {
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) settings: MailSettings) {
    this.transport = createTransport(smtpOptions(settings.SMTP_URL), {
      from: settings.MAIL_FROM,
      headers: { "Auto-Submitted": "auto-generated" },
    });
  }

  /** Resolves once the mail server has taken the message. */
  async send(to: string, letter: Letter): Promise<void> {
    await this.transport.sendMail({ to, ...letter });
  }
}
