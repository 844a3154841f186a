import { Module } from "@nestjs/common";

import { AccountsModule } from "../accounts/accounts.module.ts";
import { MailModule } from "../mail/mail.module.ts";
import { SignInController } from "./sign-in.controller.ts";
import { SignInService } from "./sign-in.service.ts";

@Module({
  imports: [AccountsModule, MailModule],
  controllers: [SignInController],
  providers: [SignInService],
})
export class SignInModule {}
