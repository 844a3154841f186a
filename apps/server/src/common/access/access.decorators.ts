import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";

import type { CallerRequest } from "./access.types.ts";

/** "operator" admits supervisors too. */
export type Audience = "anyone" | "operator" | "supervisor" | "gateway";

/** Who may call a route. A route without it is closed to everyone. */
export const OpenTo = Reflector.createDecorator<Audience[]>();

/** The operator or gateway that the guard admitted. */
export const Caller = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<CallerRequest>().caller,
);
