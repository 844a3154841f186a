import {
  codeAnswerSchema,
  codeRequestSchema,
  signedInSchema,
  type CodeAnswer,
  type CodeRequest,
  type SignedIn,
} from "@kerbhound/domain/sign-in";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";

import { Caller, OpenTo } from "../../common/access/access.decorators.ts";
import type { OperatorCaller } from "../../common/access/access.types.ts";
import { Replies } from "../../common/replies.decorator.ts";
import { Requester } from "./requester.decorator.ts";
import { SignInService } from "./sign-in.service.ts";

@Controller("auth")
export class SignInController {
  constructor(private readonly signIn: SignInService) {}

  @Post("code")
  @OpenTo(["anyone"])
  @HttpCode(204)
  @Replies("E-mail a one-time code to an operator")
  sendCode(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @Requester() requester: string,
  ): Promise<void> {
    return this.signIn.sendCode(email, requester);
  }

  @Post("verify")
  @OpenTo(["anyone"])
  @HttpCode(200)
  @Replies("Exchange a code for a session token", signedInSchema)
  verify(
    @Body({ schema: codeAnswerSchema }) answer: CodeAnswer,
    @Requester() requester: string,
  ): Promise<SignedIn> {
    return this.signIn.verify(answer, requester);
  }

  @Post("sign-out")
  @OpenTo(["operator"])
  @HttpCode(204)
  @Replies("End this session, and its push token with it")
  signOut(@Caller() caller: OperatorCaller): Promise<void> {
    return this.signIn.signOut(caller.tokenHash);
  }
}
