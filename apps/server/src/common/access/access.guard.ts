import { Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";

import { forbidden, Refusal } from "../errors/refusal.ts";
import { OpenTo } from "./access.decorators.ts";
import { AccessRepository } from "./access.repository.ts";
import type { CallerRequest } from "./access.types.ts";
import { hashBearerSecret } from "./bearer-secrets.ts";

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: AccessRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audiences =
      this.reflector.getAllAndOverride(OpenTo, [context.getHandler(), context.getClass()]) ?? [];
    if (audiences.includes("anyone")) return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = secret && (await this.access.findCaller(hashBearerSecret(secret)));
    if (!caller) {
      const message = audiences.includes("gateway")
        ? "Send a valid key as a bearer token"
        : "Sign in again";
      throw new Refusal(401, "unauthorized", message);
    }

    if (caller.kind === "gateway") {
      if (!audiences.includes("gateway")) throw forbidden("A gateway key cannot make this call");
    } else if (!audiences.includes("operator") && !audiences.includes(caller.role)) {
      throw audiences.includes("supervisor")
        ? forbidden()
        : forbidden("An operator cannot make this call");
    }
    request.caller = caller;
    return true;
  }
}
