import { meEditSchema, meSchema, type Me, type MeEdit } from "@kerbhound/domain/me";
import { colleagueSchema, type Colleague } from "@kerbhound/domain/operator";
import { pagedSchema, type Paged } from "@kerbhound/domain/primitives";
import { Body, Controller, Get, Patch } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { OperatorsRepository } from "./operators.repository.ts";
import { OwnAccountService } from "./own-account.service.ts";

@Controller()
@OpenTo(["operator"])
export class AccountsController {
  constructor(
    private readonly ownAccount: OwnAccountService,
    private readonly operators: OperatorsRepository,
  ) {}

  @Get("me")
  @Replies("Read the caller's account, fleet and notification settings", meSchema)
  me(@Caller() caller: OperatorCaller): Promise<Me> {
    return this.ownAccount.read(caller);
  }

  @Patch("me")
  @Replies("Set this session's push token, or the caller's notification toggles", meSchema)
  editMe(
    @Caller() caller: OperatorCaller,
    @Body({ schema: meEditSchema }) edit: MeEdit,
  ): Promise<Me> {
    return this.ownAccount.edit(caller, edit);
  }

  @Get("operators")
  @Replies("List the fleet's enabled operators", pagedSchema(colleagueSchema))
  async colleagues(@Caller() caller: OperatorCaller): Promise<Paged<Colleague>> {
    return { items: await this.operators.listColleagues(caller.fleetId), next: null };
  }
}
