import { createHash } from "node:crypto";

import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { from, lastValueFrom, type Observable } from "rxjs";

import type { CallerRequest, OperatorCaller } from "../access/access.types.ts";
import { Postgres } from "../database/postgres.ts";
import { conflict, invalidInput } from "../errors/refusal.ts";
import { FleetWriter } from "../fleet-writes/fleet-writer.ts";
import { StoredRepliesRepository } from "./stored-replies.repository.ts";
import { WritesFleet } from "./writes-fleet.decorator.ts";

const LONGEST_KEY = 200;

/**
 * Runs each of an operator's writes in one transaction with its Idempotency-Key, so that the work
 * and the reply to repeat are kept together or not at all. A refusal keeps neither.
 */
@Injectable()
export class OperatorWriteInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly postgres: Postgres,
    private readonly fleetWriter: FleetWriter,
    private readonly replies: StoredRepliesRepository,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const { caller, method } = request;
    if (caller?.kind !== "operator" || method === "GET" || method === "HEAD") return next.handle();

    const work = (): Promise<unknown> =>
      this.runOnce(request, caller, () => lastValueFrom(next.handle()));
    return from(
      this.reflector.get(WritesFleet, context.getHandler()) === undefined
        ? this.postgres.transaction(work)
        : this.fleetWriter.inTurn(caller.fleetId, "interactive", work),
    );
  }

  private async runOnce(
    request: CallerRequest,
    caller: OperatorCaller,
    handle: () => Promise<unknown>,
  ): Promise<unknown> {
    const key = request.header("Idempotency-Key");
    if (!key) return handle();
    if (key.length > LONGEST_KEY)
      throw invalidInput(`An Idempotency-Key has at most ${LONGEST_KEY} characters`);

    const requestHash = createHash("sha256")
      .update(`${request.method} ${request.path} `)
      .update(request.rawBody ?? "")
      .digest("hex");
    const earlier = await this.replies.claim(caller, key, requestHash);
    if (earlier) {
      if (earlier.requestHash === requestHash) return earlier.reply;
      throw conflict("key_reused", "This Idempotency-Key was used for a different request");
    }
    const reply = await handle();
    await this.replies.store(caller, key, reply);
    return reply;
  }
}
