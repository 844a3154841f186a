import { Module } from "@nestjs/common";

import { AccountsController } from "./accounts.controller.ts";
import { FleetsRepository } from "./fleets.repository.ts";
import { GatewayKeysRepository } from "./gateway-keys.repository.ts";
import { OperatorsRepository } from "./operators.repository.ts";
import { OwnAccountService } from "./own-account.service.ts";
import { SessionsRepository } from "./sessions.repository.ts";
import { SignInAttemptsRepository } from "./sign-in-attempts.repository.ts";
import { StaffService } from "./staff.service.ts";

@Module({
  controllers: [AccountsController],
  providers: [
    FleetsRepository,
    GatewayKeysRepository,
    OperatorsRepository,
    OwnAccountService,
    SessionsRepository,
    SignInAttemptsRepository,
    StaffService,
  ],
  exports: [FleetsRepository, OperatorsRepository, SessionsRepository, SignInAttemptsRepository],
})
export class AccountsModule {}
