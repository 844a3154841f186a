import { promisify } from "node:util";

import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import express, { type Response } from "express";
import type { Observable } from "rxjs";

import type { CallerRequest } from "../access/access.types.ts";
import { invalidInput, Refusal } from "../errors/refusal.ts";
import { BodyLimit, type BodyAllowance } from "./body-limit.decorator.ts";

function allowance(bytes: number, size: string): BodyAllowance {
  return { bytes, message: `This call takes a body of at most ${size}` };
}

const USUAL_ALLOWANCES = {
  stranger: allowance(2_000, "2 kB"),
  operator: allowance(100_000, "100 kB"),
  gateway: allowance(8_000_000, "8 MB"),
};

async function readJsonBody(
  request: CallerRequest,
  response: Response,
  { bytes, message }: BodyAllowance,
): Promise<void> {
  if (request.is("json") === false && request.headers["content-length"] !== "0") {
    throw new Refusal(
      415,
      "not_json",
      "Send the body as JSON, with Content-Type: application/json",
    );
  }
  const parse = express.json({
    limit: bytes,
    strict: false,
    verify: (_request, _response, rawBody) => {
      request.rawBody = rawBody;
    },
  });
  await promisify(parse)(request, response).catch((error: Error & { type?: string }) => {
    if (error.type === "entity.too.large") throw new Refusal(413, "too_large", message);
    if (error.type === "entity.parse.failed") {
      throw invalidInput(`The body is not valid JSON: ${error.message}`);
    }
    throw error;
  });
}

/**
 * Reads the body after the guard, where middleware would read it before, so that only a caller who
 * may use a route can make the server hold and parse a large one.
 */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<CallerRequest>();
    if (request.method !== "GET" && request.method !== "HEAD") {
      const limit =
        this.reflector.get(BodyLimit, context.getHandler()) ??
        USUAL_ALLOWANCES[request.caller?.kind ?? "stranger"];
      await readJsonBody(request, http.getResponse<Response>(), limit);
    }
    return next.handle();
  }
}
